import type { Leg } from "./guide"

export const planningLegs: Leg[] = [
  {
    name: "tasks",
    routes: ["TaskForm"],
    async walk(guide, app) {
      await app.openTab("Tasks")
      await guide.screen("Tasks")
      await guide.screen("New task, refused", "New task", "Save")
      await guide.screen("Edit task", "Back", /^Pick up the parcel/)
      await guide.peek("Pick a date", /^Due date/)
      await guide.peek("Pick a time", /^Time/)
      await guide.peek("A task's reminder", "Remind me")
      await guide.peek("Attach a document", "Attach")
      await guide.fill({ Title: "Post the parcel" })
      await guide.peek("Discard changes", "Back")
    },
  },
  {
    name: "reminders",
    routes: ["Reminders", "ReminderForm"],
    async walk(guide, app) {
      await guide.open("Reminders")
      await guide.screen("Reminders")
      await guide.screen("Edit reminder", /^Take vitamin D/)
      await guide.screen("New reminder", "Back", "New reminder")
      await guide.peek("Link a reminder", "Task or transaction")
      await app.set("notificationPermission", "denied")
      await app.run("leaveFor", 1000)
      await guide.screen("Notifications are off", "Back")
      await guide.tap("Back", "Search")
      await guide.fill({ "Search everything": "passport expires" })
      await guide.peek("An expiry reminder's menu", /^Passport scan/)
    },
  },
  {
    name: "a first reminder",
    routes: [],
    isFresh: true,
    async walk(guide, app) {
      await app.set("inexactAlarms", true)
      await guide.fill({ "Quick add": "remind me to stretch tomorrow 7am" })
      await guide.sheet("Exact alarms", "Add")
    },
  },
  {
    name: "bills",
    routes: ["Bills"],
    async walk(guide, app) {
      await app.openTab("Finance")
      await guide.screen("Bills", /^Still to pay/)
      await guide.sheet("Pay a bill", /^Broadband/)
      await guide.screen("Edit bill", "Edit")
      await guide.screen("New bill", "Back", "New bill")
    },
  },
]
