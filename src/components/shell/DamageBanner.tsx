import type { ReactElement } from "react"

import { BackUpButton } from "@/components/backup/BackUpButton"
import { Banner } from "@/components/ui/Banner"
import { useStoreState } from "@/hooks/useRecords"
import { listCollections } from "@/lib/records/labels"

export function DamageBanner(): ReactElement | null {
  const damaged = useStoreState(state => state.damaged)
  if (damaged.length === 0) return null
  return (
    <Banner
      title="Some of your data didn’t open"
      message={`Part of your ${listCollections(damaged)} is damaged and isn’t shown. It has been left untouched, and everything else works as usual.`}
    >
      <BackUpButton variant="ghost" />
    </Banner>
  )
}
