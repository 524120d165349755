import { expect, test } from "../support/browser"

test("the other tabs are drawn ahead, out of sight", async ({ app }) => {
  const emptyTasks = app.page.getByText("No tasks yet")
  await expect(emptyTasks).toBeAttached()
  await expect(emptyTasks).toBeHidden()
  await app.openTab("Tasks")
  await expect(emptyTasks).toBeVisible()
})

test("a short swipe springs back, and a tap closes a swiped row", async ({ app }) => {
  const { mouse } = app.page
  await app.page.emulateMedia({ reducedMotion: "no-preference" })
  await app.loadSample()
  await app.tap("Notes")
  const { y } = await app.part("note-heading").first().boundingBox()
  async function dragLeft(distance) {
    await mouse.move(300, y)
    await mouse.down()
    for (let step = 1; step <= 10; step++) {
      await mouse.move(300 - (distance * step) / 10, y)
      await app.page.waitForTimeout(30)
    }
    await expect(app.button("Delete")).toBeAttached()
    await mouse.up()
  }

  await dragLeft(40)
  await expect(app.button("Delete")).toBeHidden()
  await dragLeft(200)
  await app.button("Delete").hover()
  await mouse.click(60, y)
  await expect(app.button("Delete")).toBeHidden()
  await expect(app.heading("Notes")).toBeVisible()
})
