import type { Leg } from "./guide"

export const homeLegs: Leg[] = [
  {
    name: "a fresh install",
    routes: [],
    isFresh: true,
    async walk(guide, app) {
      await guide.screen("Welcome")
      for (const name of ["Notes", "Reminders", "Vault", "Trash"]) {
        await guide.open(name)
        await guide.screen(`Empty ${name}`)
        await guide.tap("Back")
      }
      for (const name of ["Tasks", "Finance"]) {
        await app.openTab(name)
        await guide.screen(`Empty ${name}`)
      }
      const links = ["Accounts", "Budget", "Analysis", "Export"]
      for (const name of [...links, "Bills and regular income", "Search entries"]) {
        await guide.screen(`Empty ${name}`, name)
        await guide.tap("Back")
      }
    },
  },
  {
    name: "Home and search",
    routes: ["Search"],
    async walk(guide, app) {
      await guide.screen("Home")
      await guide.fill({ "Quick add": "groceries 45 yesterday" })
      await guide.screen("Quick add")
      await guide.peek("Quick add's kind", /^Kind:/)
      await guide.peek("Quick add's amount", /^Amount:/)
      await guide.peek("Quick add's category", /^Category/)
      await guide.fill({ "Quick add": "remind me to stretch every day at 7am" })
      await guide.peek("Quick add's repeat", /^Repeat:/)
      await guide.screen("Search", "Clear", "Search")
      await guide.fill({ "Search everything": "the" })
      await app.heading("Tasks").waitFor()
      await guide.screen("Search results")
      await guide.fill({ "Search everything": "zebra" })
      await app.heading("Nothing matches").waitFor()
      await guide.screen("No search results")
      await guide.tap("Back")
      await app.field("Quick add").waitFor()
      if (await app.button("Menu").isVisible()) await guide.screen("Drawer", "Menu")
    },
  },
]
