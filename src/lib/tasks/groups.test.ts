import { expect, it } from "vitest"

import { openTestStore } from "../../../test/support/records"
import { saveTask } from "./actions"
import { groupTasks } from "./groups"

it.each([
  [{ dueDate: "2027-03-09" }, "Overdue"],
  [{ dueDate: "2027-03-10", dueTime: "09:59" }, "Overdue"],
  [{ dueDate: "2027-03-10", dueTime: "10:00" }, "Today"],
  [{ dueDate: "2027-03-10" }, "Today"],
  [{ dueDate: "2027-03-11", dueTime: "00:00" }, "Upcoming"],
  [{}, "No date"],
  [{ dueDate: "2027-03-09", done: true }, "Done"],
])("at 10:00 on 10 March, files %j under %s", async (fields, group) => {
  const { store, clock } = await openTestStore()
  await store.commit(saveTask("task", { title: "Task", ...fields }))
  expect(groupTasks(store.records().tasks, clock.now())[group]).toHaveLength(1)
})
