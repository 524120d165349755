import type { ReactElement } from "react"

import { Banner } from "@/components/ui/Banner"
import { useStoreState } from "@/hooks/useRecords"
import { collectionLabels } from "@/lib/records/labels"

export function DamageBanner(): ReactElement | null {
  const damaged = useStoreState(state => state.damaged)
  if (damaged.length === 0) return null
  const names = damaged.map(name => collectionLabels[name].toLowerCase()).join(", ")
  return (
    <Banner
      title="Some of your data didn’t open"
      message={`Part of your ${names} is damaged and isn’t shown. It has been left untouched, and everything else works as usual.`}
    />
  )
}
