import { createPacer } from "./scheduling"

/** The owner stopped a piece of work. It is no failure, and nothing is shown for it. */
export class Cancelled extends Error {
  name = "Cancelled"
}

/**
 * Long work awaits this between steps with the share done, from 0 to 1. It lets the screen draw,
 * and throws `Cancelled` if the owner has asked to stop.
 */
export type ReportProgress = (share: number) => Promise<void>

export const ignoreProgress: ReportProgress = () => Promise.resolve()

/** Reports one stage's 0 to 1 as the stretch from `start` to `end` of the whole. */
export function stageOf(report: ReportProgress, start: number, end: number): ReportProgress {
  return share => report(start + share * (end - start))
}

export function createProgress(onPercent: (percent: number) => void): {
  report: ReportProgress
  cancel(): void
} {
  const pace = createPacer()
  let isCancelled = false
  return {
    async report(share) {
      onPercent(Math.floor(Math.min(1, share || 0) * 100))
      await pace()
      if (isCancelled) throw new Cancelled()
    },
    cancel() {
      isCancelled = true
    },
  }
}
