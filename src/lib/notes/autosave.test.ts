import { afterEach, beforeEach, expect, it, vi } from "vitest"

import { createAutosave } from "./autosave"

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

it("is never a second behind steady typing", async () => {
  let savedAt = 0
  const autosave = createAutosave(
    async ({ at }) => Boolean((savedAt = at)),
    () => {}
  )
  for (let at = 50; at <= 60_000; at += 50) {
    autosave.edit({ at })
    await vi.advanceTimersByTimeAsync(50)
    expect(at - savedAt).toBeLessThan(1000)
  }
})

it("keeps a draft that failed to save, and says saved only once it is", async () => {
  const save = vi.fn().mockResolvedValueOnce(false).mockResolvedValue(true)
  const statuses = []
  const autosave = createAutosave(save, status => statuses.push(status))
  autosave.edit("draft")
  expect([await autosave.flush(), await autosave.flush()]).toEqual([false, true])
  expect(save.mock.calls).toEqual([["draft"], ["draft"]])
  expect(statuses).toEqual(["unsaved", "failed", "saved"])
})
