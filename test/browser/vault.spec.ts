import { readFileSync } from "node:fs"

import { TEST_PASSWORD } from "../../dev/secrets"
import { expect, test } from "../support/browser"
import { leakedWords } from "../support/leaks"

const MARKER = "quetzalcoatlus"
const PASSPORT = "Passport scan.pdf"
const pdf = { name: "scan.pdf", mimeType: "application/pdf", buffer: Buffer.alloc(2 ** 20, MARKER) }

async function choose(app, name, item) {
  await app.tap(`Options for ${name}`)
  await app.tap(item)
}

async function enterPassword(app, password = TEST_PASSWORD) {
  await app.page.getByLabel("Password", { exact: true }).fill(password)
  await app.page.keyboard.press("Enter")
}

async function handedTo(app, card) {
  const link = app.systemCard(card).getByRole("link")
  const text = await link.evaluate(async ({ href }) => (await fetch(href)).text())
  await app.tap("Dismiss")
  return text
}

test(
  "a password guards a document until it is removed",
  { tag: "@check-6" },
  async ({ app, page }) => {
    await app.tap("Vault")
    await app.pick("Add your first document", pdf)
    await app.tap(/^scan.pdf.*PDF · 1 MB/)
    expect((await handedTo(app, "Viewer")) === String(pdf.buffer)).toBe(true)

    await choose(app, "scan.pdf", "Set password")
    await enterPassword(app)
    await app.tap("Set password")
    await expect(app.text("The two passwords don’t match")).toBeVisible()
    await page.getByLabel("Repeat the password").fill(TEST_PASSWORD)
    await app.tap("Set password")
    await app.tap(/^scan.pdf.*Has a password/)
    await enterPassword(app, TEST_PASSWORD.toUpperCase())
    await expect(app.text("Wrong password")).toBeVisible()
    expect(leakedWords(await app.run("dump"), [MARKER, TEST_PASSWORD])).toEqual([])
    await enterPassword(app)
    expect((await handedTo(app, "Viewer")) === String(pdf.buffer)).toBe(true)

    await choose(app, "scan.pdf", "Remove password")
    await enterPassword(app)
    await expect(app.text("Password removed")).toBeVisible()
    await app.restart()
    await expect.poll(() => app.run("listFiles")).toHaveLength(1)
    await app.tap("Vault")
    await app.tap(/^scan.pdf/)
    await expect(app.systemCard("Viewer")).toBeVisible()
  }
)

test("sharing, saving and deleting pass the same gate", async ({ app, page }) => {
  await app.loadSample()
  await app.tap("Vault")
  await choose(app, PASSPORT, "Share")
  await enterPassword(app)
  expect(await handedTo(app, "Share sheet")).toContain("specimen")

  await choose(app, PASSPORT, "Rename")
  await app.field("Name").fill("My ID")
  await app.tap("Save")
  await choose(app, "My ID", "Save to device")
  const [saved] = await Promise.all([page.waitForEvent("download"), enterPassword(app)])
  expect(saved.suggestedFilename()).toBe("My ID.pdf")
  expect(readFileSync(await saved.path(), "utf8")).toContain("specimen")

  await choose(app, "My ID", "Delete")
  for (let tries = 1; tries <= 5; tries++) {
    await enterPassword(app, String(tries))
    await expect(app.text(tries < 5 ? "Wrong password" : /Try again in \d+ s/)).toBeVisible()
  }
  await app.tap("Delete without the password")
  await app.field("Type DELETE to confirm").fill("DELETE")
  await app.tap("Delete")
  await expect(app.text(/^3 documents/)).toBeVisible()
  await app.tap("Undo")
  // Its expiry reminder is back too, and asks to notify.
  await app.tap("Allow")
  await app.run("moveClock", 30_000)
  await app.tap(/^My ID/)
  await enterPassword(app)
  expect(await handedTo(app, "Viewer")).toContain("specimen")
})

test("a full disk is reported and leaves nothing", async ({ app }) => {
  await app.tap("Vault")
  for (const disk of ["full", "fills while writing"]) {
    await app.set("disk", disk)
    await app.pick("Add", pdf)
    await expect(app.text(/storage (is|may be) full/)).toBeVisible()
    await app.tap("OK")
    expect([await app.run("listFiles"), await app.stored("vaultDocs")]).toEqual([[], []])
  }
})

test("photos and several files are added, sorted and found", async ({ app }) => {
  await app.tap("Vault")
  await app.set("denyCamera", true)
  await app.tap("Add a photo")
  await app.tap("Take a photo")
  await expect(app.heading("The camera isn’t allowed")).toBeVisible()
  await app.tap("Cancel")
  await app.set("denyCamera", false)
  await app.tap("Add a photo")
  await app.pick("Take a photo", "assets/icon.png")
  await expect(app.button(/^Photo 2027-03-10.*PNG/)).toBeVisible()

  const odd = { name: "keys.kdbx", mimeType: "", buffer: Buffer.alloc(0) }
  await app.pick("Add", [pdf, odd])
  await expect(app.text("2 documents added")).toBeVisible()
  await app.tap("Sort by: Newest")
  await app.tap("Name")
  await expect(app.text(/^[A-Z]+ · /)).toHaveText([/^KDBX · 0 B/, /^PNG/, /^PDF/])
  await app.field("Search documents").fill("KEYS")
  await expect(app.text("1 document · 0 B")).toBeVisible()
  await app.tap(/^keys.kdbx/)
  await app.tap("Share")
  await expect(app.systemCard("Share sheet")).toContainText("keys.kdbx")
})
