import type { ReactElement } from "react"
import { ActivityIndicator, View } from "react-native"
import { createStore, useStore, type StoreApi } from "zustand"

import { Button } from "@/components/ui/Button"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { openSheet } from "@/hooks/sheets"
import { useColors, useHue } from "@/hooks/useColors"
import { createProgress, type ReportProgress } from "@/lib/progress"

import { SheetBody } from "./SheetBody"

/** Runs long work under a sheet with a bar and Cancel. Call it inside `attempt`, which shows failures. */
export function withProgress<Result>(
  title: string,
  work: (report: ReportProgress) => Promise<Result>
): Promise<Result> {
  const percent = createStore(() => 0)
  const { report, cancel } = createProgress(value => percent.setState(value))
  return under(<Progress title={title} percent={percent} onCancel={cancel} />, () => work(report))
}

/** The same for a step that can't be stopped half way. */
export function withSpinner<Result>(title: string, work: () => Promise<Result>): Promise<Result> {
  return under(<Spinner title={title} />, work)
}

async function under<Result>(content: ReactElement, work: () => Promise<Result>): Promise<Result> {
  let closeSheet = (): void => undefined
  void openSheet(
    close => {
      closeSheet = close
      return content
    },
    { isDismissible: false }
  )
  // Lets the sheet draw before the first step.
  await new Promise(resolve => setTimeout(resolve, 16))
  return work().finally(() => closeSheet())
}

function Progress({
  title,
  percent,
  onCancel,
}: {
  title: string
  percent: StoreApi<number>
  onCancel(): void
}): ReactElement {
  return (
    <SheetBody title={title}>
      <ProgressBar label={title} percent={useStore(percent)} className="mb-3" />
      <Button label="Cancel" onPress={onCancel} />
    </SheetBody>
  )
}

function Spinner({ title }: { title: string }): ReactElement {
  const color = useColors()[`${useHue()}-ink`]
  return (
    <SheetBody title={title}>
      <View className="py-6">
        <ActivityIndicator aria-label={title} size="large" color={color} />
      </View>
    </SheetBody>
  )
}
