import { fileOf, type Leg } from "./guide"

const BILL = /^Options for Electricity/

export const vaultLegs: Leg[] = [
  {
    name: "the vault",
    routes: ["Vault"],
    async walk(guide, app) {
      await guide.open("Vault")
      await guide.screen("Vault")
      await guide.peek("Sort documents", /^Sort by/)
      await app.set("denyCamera", true)
      await guide.sheet("Add a photo", "Add a photo")
      await guide.peek("The camera isn't allowed", "Take a photo")
      await guide.peek("A document's password", /^Passport scan/)
      await guide.tap(/^Options for Passport/, "Delete")
      await guide.peek("Delete without the password", "Delete without the password")
      await guide.sheet("A document's menu", BILL)
      await guide.peek("Rename a document", "Rename")
      await guide.peek("Set a password", BILL, "Set password")
      await guide.sheet("Expiry date", BILL, "Set expiry date")
      await guide.peek("Expiry reminder", /^In 1 year/)
      await app.pick("Add", fileOf("Keys.kdbx", "keys"))
      await guide.peek("No app opens it", /^Keys.kdbx/)
      await app.set("disk", "full")
      await app.pick("Add", fileOf("Lease.pdf", "%PDF"))
      await app.button("OK").waitFor()
      await guide.peek("Refused files")
    },
  },
  {
    name: "work in progress",
    routes: [],
    isFresh: true,
    async walk(guide, app) {
      await guide.open("Vault")
      // Encryption that never ends keeps the sheet open.
      await app.page.evaluate(() => void (crypto.subtle.encrypt = () => new Promise(() => {})))
      await app.pick("Add", fileOf("Lease.pdf", "%PDF"))
      await guide.sheet("Progress")
    },
  },
  {
    name: "Trash",
    routes: ["Trash"],
    async walk(guide) {
      await guide.open("Notes")
      await guide.sheet("Delete a note", /^Options for Weekend/, "Delete")
      await guide.screen("Undo", "Delete")
      await guide.tap("Back")
      await guide.open("Vault")
      await guide.sheet("Delete a document", BILL, "Delete")
      await guide.screen("Trash", "Delete", "Trash")
      await guide.sheet("A deleted note's menu", /^Weekend/)
      await guide.peek("Delete forever", "Delete forever")
      await guide.peek("Empty Trash", "Empty Trash")
    },
  },
]
