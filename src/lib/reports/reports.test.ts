import { strFromU8, unzipSync } from "fflate"
import readWorkbook from "read-excel-file/node"
import { afterEach, expect, it, vi } from "vitest"

import { countryOf } from "@/lib/money/country"
import { Cancelled, ignoreProgress } from "@/lib/progress"

import { createMemoryFiles } from "../../../test/support/files"
import { bank, entry, income, transfer } from "../../../test/support/finance"
import { openTestStore, putAll } from "../../../test/support/records"
import { moneyCell, textCell } from "./cells"
import { exportObstacle, exportReport } from "./exportReport"
import { buildStatement } from "./statement"

afterEach(() => vi.unstubAllEnvs())

async function statementOf(entries, { country = "US", ...scope } = {}) {
  const { store } = await openTestStore()
  await store.commit(putAll("accounts", [{ ...bank, name: "@Bank" }]))
  await store.commit(putAll("transactions", entries))
  const year = { from: "2027-01-01", to: "2027-12-31" }
  return buildStatement(store.records(), { ...year, ...scope }, countryOf(country))
}

/** Its printer stores the page it is given. */
function createOutput() {
  const files = createMemoryFiles()
  async function printToPdf(html) {
    files.blobs.set("cache/Print/page", new Blob([html]))
    return "cache/Print/page"
  }
  return { files, printer: { printToPdf } }
}

async function exported(format, entries, options = {}) {
  const output = createOutput()
  const file = await exportReport(
    output,
    await statementOf(entries, options),
    format,
    ignoreProgress
  )
  expect([...output.files.blobs.keys()]).toEqual([file.path])
  return output.files.bytesOf(file.path)
}

it("writes CSV that is the same in any country, with text kept as text", async () => {
  const entries = [
    transfer({ date: "2027-03-12", note: "'tis" }),
    entry({ amountMinor: 123_450, note: '=1+1, "चाय"\nmore' }),
    income({ categoryId: null, note: "-5" }),
  ]
  expect(String(await exported("csv", entries, { country: "DE" })).split("\r\n")).toEqual([
    "\ufeffDate,Type,Amount,Currency,Category,Account,To account,Note",
    `2027-03-10,Expense,-1234.50,EUR,Food,Cash,,"'=1+1, ""चाय""\nmore"`,
    "2027-03-10,Income,10.00,EUR,,Cash,,'-5",
    "2027-03-12,Transfer,10.00,EUR,,Cash,'@Bank,''tis",
    "",
  ])
})

it.each(["America/Los_Angeles", "Asia/Kolkata", "Pacific/Auckland"])(
  "writes a workbook in %s that another library reads back",
  async zone => {
    vi.stubEnv("TZ", zone)
    const bytes = await exported("xlsx", [
      entry({ date: "2027-04-01", amountMinor: 1999, note: "=1+1" }),
      transfer({ date: "2027-04-02", note: "<b>चाय & ₹</b> ☕" }),
    ])
    const [summary, entries] = await readWorkbook(bytes)
    expect(entries.data.slice(1)).toEqual([
      [new Date("2027-04-01"), "Expense", -19.99, "USD", "Food", "Cash", null, "=1+1"],
      [new Date("2027-04-02"), "Transfer", 10, "USD", null, "Cash", "@Bank", "<b>चाय & ₹</b> ☕"],
    ])
    expect(summary.data).toContainEqual(["Cash", 0, 0, 29.99, -29.99])
    const xml = strFromU8(unzipSync(bytes)["xl/worksheets/sheet2.xml"])
    expect(xml).toContain("<v>46478</v>")
    expect(xml).toContain("<cols>")
    expect(xml).not.toContain("<f>")
  }
)

it("joins a long workbook's slices with every text and format in place", async () => {
  const entries = Array.from({ length: 700 }, (_, index) =>
    entry({ amountMinor: 1001, decimals: [3, 0, 2][index % 3], note: `<si> t="s"><v>${index}` })
  )
  const bytes = await exported("xlsx", entries, { country: "JP" })
  const [, { data }] = await readWorkbook(bytes)
  expect(data.slice(1).map(row => [row[2], row[4], row[7]])).toEqual(
    entries.map(({ decimals, note }) => [-1001 / 10 ** decimals, "Food", note])
  )
  const xml = strFromU8(unzipSync(bytes)["xl/worksheets/sheet2.xml"])
  expect(new Set(xml.match(/(?<=<c r="C\d+" )s="\d+"><v>-[\d.]+/g)).size).toBe(3)
  expect(xml).toContain('<autoFilter ref="A1:H701"/>')
})

it("writes a readable workbook whatever a note holds", async () => {
  const notes = ["x".repeat(40_000), "cut \ud83d", "a\uffff😀"]
  const bytes = await exported(
    "xlsx",
    notes.map(note => entry({ note }))
  )
  const [, { data }] = await readWorkbook(bytes)
  expect(data.slice(1).map(row => row[7])).toEqual(["x".repeat(32_767), "cut \ufffd", "a\ufffd😀"])
})

it("keeps what a spreadsheet would alter", () => {
  expect(moneyCell(12_345_678_901_234_560n, 2)).toEqual({ t: "s", v: "12345678901234.56" })
  expect(textCell("a_x0041_").v).toBe("a_x005F_x0041_")
})

it("escapes the owner's text in the PDF's page", async () => {
  const html = String(await exported("pdf", [entry({ note: "<b>चाय & ₹</b>" })]))
  expect(html).toContain("<td>&lt;b&gt;चाय &amp; ₹&lt;/b&gt;</td>")
})

it("narrows the entries to the chosen categories, but states true balances", async () => {
  const entries = [
    entry({ date: "2026-12-31" }),
    entry(),
    entry({ categoryId: "bills" }),
    transfer(),
  ]
  expect(await statementOf(entries, { categoryIds: ["food"], accountIds: ["cash"] })).toMatchObject(
    {
      entries: [entries[1]],
      covers: { accounts: "Cash", categories: "Food" },
      accounts: [{ name: "Cash", opening: -10_000n, moneyOut: 30_000n, closing: -40_000n }],
    }
  )
})

it.each(["pdf", "xlsx", "csv"])("leaves no %s file when cancelled at the end", async format => {
  const output = createOutput()
  const cancelLate = share => (share > 0.9 ? Promise.reject(new Cancelled()) : Promise.resolve())
  await expect(
    exportReport(output, await statementOf([entry()]), format, cancelLate)
  ).rejects.toThrow(Cancelled)
  expect(output.files.blobs.size).toBe(0)
})

it("refuses an empty range, and more than a format holds", async () => {
  await expect(exported("csv", [])).rejects.toThrow("Nothing in this range")
  expect(exportObstacle(50_000, "pdf")).toBeNull()
  expect(exportObstacle(50_001, "pdf").title).toContain("50,000 entries")
})
