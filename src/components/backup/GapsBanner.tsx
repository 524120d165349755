import type { ReactElement } from "react"

import { Banner } from "@/components/ui/Banner"
import type { Gaps } from "@/lib/backup/format"
import { describeGaps } from "@/lib/backup/status"

export function GapsBanner({ gaps }: { gaps: Gaps }): ReactElement | null {
  const lines = describeGaps(gaps)
  if (lines.length === 0) return null
  return (
    <Banner
      title="This backup isn’t complete"
      message={["It has everything but what was already damaged:", ...lines].join("\n•  ")}
    />
  )
}
