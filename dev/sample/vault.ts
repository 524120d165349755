import dayjs from "dayjs"

import { editAttachments } from "@/lib/attachments/actions"
import { addDays, dayOf } from "@/lib/dates/days"
import { put, type Action } from "@/lib/records/changes"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { wrapKey } from "@/lib/sealing/keys"
import { setDocumentExpiry } from "@/lib/vault/actions"
import { commitWithDocuments } from "@/lib/vault/add"
import { bareKeyOf, withPassword } from "@/lib/vault/password"

import type { AddSample } from "."
import { TEST_PASSWORD } from "../secrets"
import { simplePdf } from "./pdf"
import { QUICK_COST, withQuickStretch } from "./quickStretch"

const PROTECTED = "Passport scan.pdf"
const FLOOR_PLAN = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 220" font-family="sans-serif" font-size="14">
<path d="M0 0h320v220H0z" fill="white"/>
<path d="M10 10h300v200H10zM190 10v70m0 30v100m0-80h120" fill="none" stroke="black" stroke-width="4"/>
<text x="60" y="115">Living room</text><text x="220" y="75">Bedroom</text><text x="225" y="175">Kitchen</text>
</svg>`

const DOCUMENTS: [daysAgo: number, name: string, mimeType: string, content: string][] = [
  [
    2,
    "Electricity bill.pdf",
    "application/pdf",
    simplePdf(["Electricity bill", "Used this month: 212 kWh", "Amount due: 64.20"]),
  ],
  [
    9,
    PROTECTED,
    "application/pdf",
    simplePdf(["Passport - specimen", "Number: X0000000", "Valid for ten years"]),
  ],
  [26, "Flat floor plan.svg", "image/svg+xml", FLOOR_PLAN],
  [71, "Bike warranty.txt", "text/plain", "Frame number SAMPLE-0042. Covered for five years.\n"],
]

export const addSampleDocuments: AddSample = async (store, services) => {
  async function protect(doc: VaultDoc): Promise<VaultDoc> {
    const cryptography = withQuickStretch(services.cryptography)
    const wrapped = await wrapKey(cryptography, bareKeyOf(doc), TEST_PASSWORD)
    return { ...doc, ...withPassword({ ...wrapped, cost: QUICK_COST }) }
  }

  await commitWithDocuments(store, services, async seal => {
    const docs = await Promise.all(
      DOCUMENTS.map(async ([daysAgo, name, mimeType, content]) => {
        const sealed = await seal({ name, mimeType, bytes: new TextEncoder().encode(content) })
        const addedAt = dayjs(sealed.addedAt).subtract(daysAgo, "day").toISOString()
        return { ...(name === PROTECTED ? await protect(sealed) : sealed), addedAt }
      })
    )
    return () => docs.map(doc => put("vaultDocs", doc))
  })
}

/** Gives the documents their expiry dates, and attaches them to the other modules' samples. */
export const addSampleLinks: AddSample = store =>
  store.commit((records, now) => {
    const { notes, transactions, vaultDocs } = records
    const idOf = (name: string): string => vaultDocs.all().find(doc => doc.name === name)?.id ?? ""
    const attach = (owner: { id: string } | undefined, name: string): Action[] =>
      owner ? [editAttachments(owner.id, new Map([[idOf(name), true]]))] : []
    const measurements = notes.all().find(note => note.title === "Flat measurements")
    const lastBill = transactions.all().findLast(entry => entry.note === "Electricity")
    return [
      setDocumentExpiry(idOf(PROTECTED), addDays(dayOf(now), 400)),
      setDocumentExpiry(idOf("Bike warranty.txt"), addDays(dayOf(now), 19), null),
      ...attach(measurements, "Flat floor plan.svg"),
      ...attach(lastBill, "Electricity bill.pdf"),
    ].flatMap(action => action(records, now))
  })
