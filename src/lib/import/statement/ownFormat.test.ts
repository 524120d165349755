import fc from "fast-check"
import Papa from "papaparse"
import { expect, test } from "vitest"

import { readStatement } from "../statement"

const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(..."a1 ,;\"'=+-@\t\r\né\u0301😀") }),
  fc.constantFrom("Opening balance", "Pending", "2026-01-01", "-", "N/A")
)
const entry = fc.record({
  type: fc.constantFrom("Income", "Expense", "Transfer"),
  minor: fc.integer({ min: 1, max: 2_000_000 }),
  name: text.filter(Boolean),
  note: text,
})

test("Pocketfold's own CSV comes back exactly", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { minLength: 1 }), fc.nat(3), async (entries, decimals) => {
      const rows = entries.map(({ type, minor, name, note }) => ({
        date: "2026-03-02",
        amountMinor: type === "Income" ? minor : -minor,
        category: type === "Transfer" ? undefined : name,
        account: name,
        toAccount: type === "Transfer" ? name : undefined,
        note,
      }))
      const cells = entries.map(({ type, minor }, index) => [
        rows[index].date,
        type,
        ((type === "Expense" ? -minor : minor) / 10 ** decimals).toFixed(decimals),
        "EUR",
        ...["category", "account", "toAccount", "note"].map(field =>
          (rows[index][field] ?? "").replace(/^[=+\-@\t\r']/, "'$&")
        ),
      ])
      const file = `\ufeffDate,Type,Amount,Currency,Category,Account,To account,Note\r\n${Papa.unparse(cells)}\r\n`
      const statement = await readStatement(Buffer.from(file), { decimals })
      expect(statement).toMatchObject({ rows, questions: [], skipped: [] })
    })
  )
})
