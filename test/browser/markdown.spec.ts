import { newNote } from "@/lib/notes/actions"

import { expect, test } from "../support/browser"

async function openNote(app, body) {
  await app.seed({ notes: [newNote(new Date("2027-03-01"), { id: "plan", title: "Plan", body })] })
  await app.openFromMenu("Notes")
  await app.tap(/^Plan/)
}

const storedBody = async app => (await app.stored("notes"))[0]?.body

test("the bar formats as one types, and Enter continues a list", async ({ app, page }) => {
  await app.openFromMenu("New note")
  await app.toggle("Heading").click()
  await page.keyboard.type("Trip\nTake ")
  await app.toggle("Bold").click()
  await page.keyboard.type("both keys")
  await expect(app.toggle("Bold")).toBeChecked()
  await app.toggle("Bold").click()
  await page.keyboard.type("\n")
  await app.toggle("Checklist").click()
  await page.keyboard.type("Tent\nMap\n\nDone")
  const typed = "# Trip\nTake **both keys**\n- [ ] Tent\n- [ ] Map\n\n"
  await expect(app.field("Note")).toHaveValue(`${typed}Done`)

  await app.tap("Undo edit")
  await expect(app.field("Note")).toHaveValue(typed)
  await app.tap("Redo edit")
  for (const key of ["ArrowUp", "ArrowUp", "ArrowUp", "End"]) await page.keyboard.press(key)
  await page.keyboard.type("\nPegs")
  await app.tap("Read")
  const lines = ["Trip", "Take both keys", "Tent", "Pegs", "Map", "Done"]
  await expect(app.part("note-line")).toHaveText(lines)
})

test("a new checklist is added to, ticked and counted", async ({ app, page }) => {
  await app.openFromMenu("Notes")
  await app.tap("New checklist")
  await expect(app.field("Add an item")).toBeFocused()
  await page.keyboard.type("Milk\nMilk\nEggs")
  await app.checkbox("Milk").last().click()
  await app.tap("Back")
  await expect(app.text("1 of 3 done")).toBeVisible()
  expect(await storedBody(app)).toBe("- [ ] Milk\n- [x] Milk\n- [ ] Eggs")
})

test("an item added to a long checklist comes into view", async ({ app, page }) => {
  await openNote(app, "- [ ] Old\r\n".repeat(2000))
  await app.field("Add an item").fill("Newest")
  await page.keyboard.press("Enter")
  await expect(app.checkbox("Newest")).toBeInViewport()
  await app.checkbox("Newest").click()
  await expect.poll(() => storedBody(app)).toBe(`${"- [ ] Old\r\n".repeat(2000)}- [x] Newest\r\n`)
})

test("HTML is shown as text and an image is not loaded", async ({ app, page, baseURL }) => {
  const html = `<img src="x" onerror="console.error('ran')">`
  const requests = []
  page.on("request", request => requests.push(request.url()))
  await openNote(app, `# Page\n${html}\n\n![Map](${baseURL}/map.png)`)
  await expect(app.part("note-line")).toHaveText(["Page", html, "Map"])
  expect(requests).not.toContain(`${baseURL}/map.png`)
})

test("a line becomes a task that leads back to its note", async ({ app }) => {
  await openNote(app, "# Jobs\n- [ ] Call the **plumber**\n- [ ] Pay rent\n- [ ] Sweep")
  await app.tap("Call the plumber")
  await app.tap("Tomorrow")
  await expect(app.text("Task added · Tomorrow")).toBeVisible()
  await app.tap("Pay rent")
  await app.tap("Edit this line")
  await app.tap("Make this line a task")
  await app.tap("Today")
  await expect
    .poll(() => app.stored("tasks"))
    .toMatchObject([
      { title: "Call the plumber", dueDate: "2027-03-11", noteId: "plan" },
      { title: "Pay rent", dueDate: "2027-03-10", noteId: "plan" },
    ])

  await app.restart()
  await app.openTab("Tasks")
  await app.tap(/^Call the plumber/)
  await app.tap("Open the note Plan")
  await expect(app.checkbox("Sweep")).toBeVisible()
})

test.describe(() => {
  test.use({ expectedError: /No handler/ })
  test("a paragraph is one target, whose links open and whose lines become tasks", async ({
    app,
    page,
    baseURL,
  }) => {
    await openNote(app, `# Move\nBook the van\nSee the [plan](${baseURL}/plan)\n\nDone\n- Keys`)
    await expect(app.part("note-line")).toHaveCount(4)
    for (const target of await app.part("note-line").all())
      expect((await target.boundingBox()).height).toBeGreaterThanOrEqual(44)

    const opened = []
    await page.exposeFunction("recordOpened", address => opened.push(address))
    await page.evaluate(() => void (window.open = window.recordOpened))
    await app.tap(/^Book the van/)
    await app.tap(/^Open link/)
    await expect.poll(() => opened).toEqual([`${baseURL}/plan`])

    await app.tap(/^Book the van/)
    await app.tap("Today")
    await app.tap("See the plan")
    await expect.poll(() => app.stored("tasks")).toMatchObject([{ title: "See the plan" }])

    await page.evaluate(() => {
      window.open = () => {
        throw new Error("No handler")
      }
    })
    await app.tap(/^Book the van/)
    await app.tap(/^Open link/)
    await expect(app.text("No app on this phone can open that link.")).toBeVisible()
  })
})
