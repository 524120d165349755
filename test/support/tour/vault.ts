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
      await guide.peek("Add a photo", "Add a photo")
      await guide.peek("A document's password", /^Passport scan/)
      await guide.sheet("A document's menu", BILL)
      await guide.peek("Rename a document", "Rename")
      await guide.peek("Set a password", BILL, "Set password")
      await guide.sheet("Expiry date", BILL, "Set expiry date")
      await guide.peek("Expiry reminder", /^In 1 year/)
      await app.set("disk", "full")
      await app.pick("Add", fileOf("Lease.pdf", "%PDF"))
      await app.button("OK").waitFor()
      await guide.peek("Refused files")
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
