import type { ReactElement } from "react"
import { createStore, useStore, type StoreApi } from "zustand"

import { Button } from "@/components/ui/Button"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { openSheet } from "@/hooks/sheets"
import { createProgress, type ReportProgress } from "@/lib/progress"

import { SheetBody } from "./SheetBody"

/** Runs long work under a sheet with a bar and Cancel. Call it inside `attempt`, which shows failures. */
export async function withProgress<Result>(
  title: string,
  work: (report: ReportProgress) => Promise<Result>
): Promise<Result> {
  const percent = createStore(() => 0)
  const { report, cancel } = createProgress(value => percent.setState(value))
  let closeSheet = (): void => undefined
  void openSheet(
    close => {
      closeSheet = close
      return <Progress title={title} percent={percent} onCancel={cancel} />
    },
    { isDismissible: false }
  )
  // Lets the sheet draw before the first step.
  await new Promise(resolve => setTimeout(resolve, 16))
  return work(report).finally(() => closeSheet())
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
