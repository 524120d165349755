import { expect, test } from "../support/browser"
import { bank } from "../support/finance"

async function add(app, text) {
  await app.field("Quick add").fill(text)
  await app.field("Quick add").press("Enter")
  await expect(app.field("Quick add")).toHaveValue("")
  await expect(app.field("Quick add")).toBeFocused()
}

test("each kind of line goes to its module, and can be undone", async ({ app }) => {
  await add(app, "uber 320 yesterday")
  await expect(app.text("Expense added to Finance")).toBeVisible()
  await add(app, "+52000 salary")
  await add(app, "call the bank tomorrow 5pm")
  await add(app, "note: gate code 4471")
  await add(app, "read chapter 12")
  await expect(app.text("Added to Tasks")).toBeVisible()
  await app.tap("Undo")
  await expect
    .poll(() => app.stored("tasks"))
    .toMatchObject([{ title: "call the bank", dueDate: "2027-03-11", dueTime: "17:00" }])
  expect(await app.stored("notes")).toMatchObject([{ title: "gate code 4471" }])
  expect(await app.stored("transactions")).toMatchObject([
    { type: "expense", amountMinor: 32000, date: "2027-03-09", categoryId: "transport" },
    { type: "income", amountMinor: 5200000, categoryId: "salary" },
  ])
  await expect(app.text("$51,680.00")).toBeVisible()
})

test("chips change what is saved, once, and are remembered for the payee", async ({ app }) => {
  await app.seed({ accounts: [bank] })
  await app.field("Quick add").fill("chai 40")
  await app.tap("Category: Food")
  await app.tap("Groceries")
  await app.tap("Account: Cash")
  await app.tap(/^Bank/)
  await app.tap("Date: Today")
  await app.tap("Yesterday")
  await app.button("Add").evaluate(save => [save.click(), save.click()])
  await expect(app.field("Quick add")).toHaveValue("")
  expect(await app.stored("transactions")).toMatchObject([
    { note: "chai", categoryId: "groceries", accountId: "bank", date: "2027-03-09" },
  ])
  await app.field("Quick add").fill("Chai 5")
  await expect(app.button("Category: Groceries")).toBeVisible()
  await app.tap("Kind: Expense")
  await app.tap("Note")
  await app.tap("Open")
  await expect(app.field("Title")).toHaveValue("Chai 5")
})

test("a pasted message of several lines gives the amount paid", async ({ app, page }) => {
  await app.seed({ settings: { countryCode: "IN", currencyCode: "INR" } })
  await app.field("Quick add").click()
  await page.keyboard.insertText(
    "Sent Rs.250.00\nFrom Bank A/C *1234\nTo CORNER CAFE\nOn 09/03/27\nRef 506812345678\nAvl Bal Rs 9,100.00"
  )
  await page.keyboard.press("Enter")
  await expect
    .poll(() => app.stored("transactions"))
    .toMatchObject([{ note: "CORNER CAFE", amountMinor: 25000, date: "2027-03-09" }])
})

test("a foreign amount must be set, and a failed save keeps everything", async ({ app }) => {
  await app.field("Quick add").fill("lunch €12")
  await app.tap("Add")
  await expect(app.text("€12 is in another currency")).toBeVisible()
  await app.tap("Set the amount")
  await app.field("Amount in USD").fill("13.10")
  await app.tap("Done")
  await app.set("failWrites", true)
  await app.tap("Add")
  await expect(app.text("Couldn’t save")).toBeVisible()
  await expect(app.field("Quick add")).toHaveValue("lunch €12")
  await app.set("failWrites", false)
  await app.tap("Add")
  await expect.poll(() => app.stored("transactions")).toMatchObject([{ amountMinor: 1310 }])
})

test("the full form starts filled in, and the line stays until that is saved", async ({ app }) => {
  await app.field("Quick add").fill("uber 320 yesterday")
  await app.tap("Full form")
  await expect(app.field("Amount")).toHaveValue("320.00")
  await app.tap("Back")
  await app.tap("Full form")
  await app.tap("Save")
  await expect(app.field("Quick add")).toHaveValue("")
  expect(await app.stored("transactions")).toMatchObject([
    { note: "uber", date: "2027-03-09", categoryId: "transport" },
  ])
})

test("a reminder repeats, and one with an amount is a bill", async ({ app }) => {
  await add(app, "remind me to pay rent every month on the 1st")
  await app.tap("Allow")
  await add(app, "netflix 15.49 every month on the 20th")
  await expect(app.text("Bill added to Finance")).toBeVisible()
  expect(await app.stored("reminders")).toMatchObject([
    { title: "pay rent", firstAt: "2027-04-01T09:00", repeat: "monthly" },
    { title: "netflix", bill: { amountMinor: 1549, categoryId: "entertainment" } },
  ])
})

test.describe("in February", () => {
  test.use({ startsAt: "2027-02-10T10:00" })

  test("a task for the 31st keeps its day through the full form", async ({ app }) => {
    await app.field("Quick add").fill("task: back up every month on the 31st")
    await app.tap("Full form")
    await app.tap("Save")
    await expect
      .poll(() => app.stored("tasks"))
      .toMatchObject([{ dueDate: "2027-02-28", repeatFrom: { dueDate: "2027-01-31" } }])
  })
})
