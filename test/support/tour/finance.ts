import { fileOf, type Leg } from "./guide"

const STATEMENT = `Account statement
Date,Description,Amount
03/04/2027,Corner bakery,-4.50
03/05/2027,Refund from the hardware shop on Station Road,19.00
03/06/2027,Card check,0.00`

export const financeLegs: Leg[] = [
  {
    name: "the ledger",
    routes: ["Entries", "Analysis", "Export"],
    async walk(guide, app) {
      await app.openTab("Finance")
      await guide.screen("Finance")
      await guide.peek("Go to a month", /^Month:/)
      await guide.sheet("Finance's menu", "More")
      await guide.screen("Entries", "All entries")
      await guide.peek("Filter by category", /^Categories:/)
      await guide.screen("Analysis", "Back", "Analysis")
      await guide.screen("Export", "Back", "Export")
    },
  },
  {
    name: "the entry form",
    routes: ["TransactionForm"],
    async walk(guide, app) {
      await guide.screen("New expense", "Expense")
      await guide.sheet("Every category", "More categories")
      await guide.peek("A quick new category", "New category")
      await guide.peek("An entry's account", /^Account:/)
      await guide.peek("An entry's repeat", /^Repeat:/)
      await app.choice("Transfer").click()
      await guide.screen("New transfer, refused", "Save")
    },
  },
  {
    name: "accounts, budget and categories",
    routes: ["Accounts", "AccountForm", "Budget", "Categories", "CategoryForm"],
    async walk(guide, app) {
      await app.openTab("Finance")
      await guide.screen("Accounts", "Accounts")
      await guide.sheet("An account's menu", /^Bank/)
      await guide.screen("Edit account", "Rename or edit")
      await guide.screen("Budget", "Back", "Back", "Budget")
      await guide.sheet("A limit's menu", /^Groceries/)
      await guide.peek("Change a limit", "Change limit")
      await guide.screen("Categories", "Back", "More", "Categories")
      await guide.peek("A category's menu", /^Options for Food/)
      await guide.screen("New category", "New category")
    },
  },
  {
    name: "importing a statement",
    routes: ["ImportStatement"],
    async walk(guide, app) {
      await app.openTab("Finance")
      await guide.screen("Import statement", "More", "Import statement")
      await app.pick("Choose a file", fileOf("bank.csv", STATEMENT))
      await app.button("Mar 4, 2027").waitFor()
      await guide.screen("A question about the file")
      await guide.screen("The statement's rows", "Mar 4, 2027")
      await guide.sheet("Columns", "Columns")
      await guide.peek("A column's role", /^Description/)
      await guide.peek("The order of dates", "Close", "Month first")
      await guide.peek("Skipped rows", /rows? skipped/)
      await guide.peek("Import into", /^Into /)
      await guide.peek("A row's menu", /^Corner bakery/)
      await app.choice(/new payees/).click()
      await guide.screen("New payees")
      await guide.peek("A payee's category", /^Corner bakery/)
    },
  },
]
