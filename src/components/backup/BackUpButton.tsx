import type { ReactElement } from "react"

import { Button } from "@/components/ui/Button"

import { useBackUp } from "./useBackUp"

export function BackUpButton({ variant }: { variant: "ghost" | "tinted" }): ReactElement {
  const backUp = useBackUp()
  return <Button variant={variant} label="Back up now" onPress={backUp} />
}
