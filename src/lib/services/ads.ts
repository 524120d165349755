import type { ComponentType } from "react"

export interface AdSlotProps {
  /** A banner is ready. Until then the slot is given no room. */
  onLoad(): void
  onFail(): void
}

export type AdSlot = ComponentType<AdSlotProps>
