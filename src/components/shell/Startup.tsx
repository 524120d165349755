import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular"
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium"
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold"
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold"
import { useFonts } from "expo-font"
import { Suspense, useEffect, type ReactElement, type ReactNode } from "react"

import { useRecordStore, useStoreState } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { followOptOut } from "@/lib/telemetry/log"

import { Overlays } from "./Overlays"
import { UnreadableData } from "./UnreadableData"
import { Opening } from "./WhenRead"

const fonts = {
  FigtreeRegular: Figtree_400Regular,
  FigtreeMedium: Figtree_500Medium,
  FigtreeSemiBold: Figtree_600SemiBold,
  FigtreeBold: Figtree_700Bold,
}

/** Keeps the splash up until Home can be shown. Its children start afresh after a restore. */
export function Startup({ children }: { children: ReactNode }): ReactElement | null {
  const { system, usageLog } = useServices()
  const store = useRecordStore()
  const isOpen = useStoreState(state => state.records !== null)
  const problem = useStoreState(state => state.problem)
  const generation = useStoreState(state => state.generation)
  const [hasFonts, fontError] = useFonts(fonts)
  const isReady = (hasFonts || fontError !== null) && (isOpen || problem !== null)

  useEffect(() => followOptOut(store, usageLog), [store, usageLog])
  useEffect(() => void store.open(), [store])
  useEffect(() => {
    if (isReady) system.hideSplash()
  }, [isReady, system])

  if (!isReady) return null
  if (!problem)
    return (
      <Suspense key={generation} fallback={<Opening />}>
        {children}
      </Suspense>
    )
  return (
    <Overlays>
      <UnreadableData problem={problem} />
    </Overlays>
  )
}
