import { expect, it } from "vitest"

import { createMemoryStorage, createTestClock } from "../../../test/support/records"
import { describeError } from "./describeError"
import { createUsageLog, recordBeforeCrash } from "./log"

const open = storage => createUsageLog(storage, createTestClock())
async function storedNames(storage) {
  const log = open(storage)
  await log.flush()
  return log.state.getState().entries.map(entry => entry.name)
}

it("keeps an error's type and frames, and nothing of its message", () => {
  const error = new TypeError("marker\n    at marker (marker.txt:1:2)", { cause: "marker" })
  const described = [error, "marker", { name: "marker" }].map(describeError)
  expect(described.map(({ name }) => name)).toEqual(["TypeError", "Thrown string", "Thrown object"])
  expect(described[0].frames[0]).toMatch(/^anonymous \(log\.test\.ts:\d+:\d+\)$/)
  expect(JSON.stringify(described)).not.toContain("marker")
})

it.each([
  ["at save (address at index.android.bundle:1:90210)", "save (index.android.bundle:1:90210)"],
  ["at save (address at /var/0F-1A/Pocketfold.app/main.jsbundle:1:7)", "save (main.jsbundle:1:7)"],
  [
    "at async Table.all (http://localhost:8081/index.bundle?dev=true:5:6)",
    "Table.all (index.bundle:5:6)",
  ],
])("keeps only the function, file and position of %s", (line, frame) => {
  const error = Object.assign(new Error("x"), { stack: `Error: x\n    ${line}` })
  expect(describeError(error).frames).toEqual([frame])
})

it("is bounded, and events don't push errors out", async () => {
  const storage = createMemoryStorage()
  const log = open(storage)
  for (let count = 0; count < 50; count++) log.recordError(new RangeError())
  for (let count = 0; count < 500; count++) log.track(`event${count}`)
  await log.flush()
  const names = await storedNames(storage)
  expect([names.length, names[0], names.at(-1)]).toEqual([220, "event499", "RangeError"])
})

it("is stopped and cleared by opting out, also after a restart", async () => {
  const storage = createMemoryStorage()
  const log = open(storage)
  log.recordError(new Error())
  await log.setOn(false)
  for (const each of [log, open(storage)]) {
    each.track("later")
    await each.flush()
  }
  expect(await storedNames(storage)).toEqual([])
})

it("stores an uncaught error before the app ends, and lets it end if that fails", async () => {
  const storage = createMemoryStorage()
  const crash = error => new Promise(end => recordBeforeCrash(open(storage), end)(error, true))
  await crash(new SyntaxError())
  expect(storage.values.get("log")).toContain("SyntaxError")
  storage.faults.writesLeft = 0
  expect(await crash(new RangeError())).toBeInstanceOf(RangeError)
})
