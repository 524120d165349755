import fc from "fast-check"
import { describe, expect, test } from "vitest"

import { accountBalances } from "@/lib/finance/balances"
import { moneyOf } from "@/lib/money/amount"
import { countryOf } from "@/lib/money/country"
import { Cancelled, createProgress, ignoreProgress } from "@/lib/progress"
import { toLists } from "@/lib/records/collections"
import { transactionSchema } from "@/lib/records/schemas/finance"
import { writeCsv } from "@/lib/reports/csv"
import { buildStatement } from "@/lib/reports/statement"

import { bank, entry, ownCategory, transfer } from "../../../../test/support/finance"
import { openTestStore, putAll } from "../../../../test/support/records"
import { importStatement } from "./commit"
import { payeesToSort, planSteps } from "./plan"
import { openStatement } from "./source"
import { inSlices } from "./steps"
import { suggestTarget } from "./target"

const open = text => openStatement(Buffer.from(text), { decimals: 2, positiveIs: "in" })
const csv = (...rows) =>
  ["Date,Description,Amount", ...rows.map(row => `2027-03-${row}`)].join("\n")
const typed = (day, fields = {}) => entry({ accountId: "bank", date: `2027-03-${day}`, ...fields })
const BANK = { accountId: "bank" }
const CARD = { accountId: "card" }

async function phoneWith(entries = [], accounts = [bank, { ...bank, id: "card", name: "Card" }]) {
  const phone = await openTestStore()
  const { store } = phone
  await store.commit(putAll("accounts", accounts))
  await store.commit(putAll("transactions", entries))
  const all = () => store.records().transactions.all()
  return {
    ...phone,
    all,
    plan: async text =>
      inSlices(planSteps(store.records(), await open(text), BANK), ignoreProgress),
    editAll: fields =>
      store.commit(
        putAll(
          "transactions",
          all().map(it => ({ ...it, ...fields }))
        )
      ),
    balances: () =>
      accountBalances(store.records()).map(it => `${it.account.name} ${it.balance / 1000n}`),
    /** Gives the entries that were added. */
    async bring(text, placement?, picks?) {
      const [source, before] = [await open(text), all().length]
      const target = placement ?? suggestTarget(store.records(), source)
      await store.commit(importStatement(source, target, picks), { undo: "Imported" })
      return all()
        .slice(before)
        .map(added => transactionSchema.parse(added))
    },
  }
}

describe("nothing is added twice", () => {
  test("overlapping files add each row once, and equal rows all count", async () => {
    const row = fc
      .tuple(
        fc.integer({ min: 10, max: 15 }),
        fc.constantFrom("Cafe", "Cafe Rio", "Bus"),
        fc.constantFrom(-4, 4, -9)
      )
      .map(cells => cells.join(","))
    await fc.assert(
      fc.asyncProperty(
        fc.array(row, { minLength: 1, maxLength: 20 }),
        fc.nat(20),
        async (rows, cut) => {
          const { bring, all } = await phoneWith()
          await bring(csv(...rows.slice(0, cut + 1)), BANK)
          await bring(csv(...rows.toReversed()), BANK)
          const held = all().map(
            it =>
              `${it.date.slice(8)},${it.note},${it.amountMinor / (it.type === "income" ? 100 : -100)}`
          )
          expect(held.sort()).toEqual(rows.toSorted())
        }
      ),
      { numRuns: 25 }
    )
  })

  test("after an entry was edited, and the file saved another way", async () => {
    const { bring, editAll } = await phoneWith()
    await bring(csv("02,Café Rio,-4.50"), { ...CARD, directions: { 2: "in" } })
    await editAll({ note: "Refund", amountMinor: 1, date: "2027-01-01", accountId: "cash" })
    expect(await bring("Date;Text;Amount\r\n2 Mar 2027;CAFÉ  RIO;-4,5")).toEqual([])
  })

  test("after the bank added to a description, though another payee that day is new", async () => {
    const { bring } = await phoneWith()
    await bring(csv("02,Bakery,-4.50"))
    expect(await bring(csv("02,Bakery London GB,-4.50"))).toEqual([])
    expect(await bring(csv("02,Kiosk,-4.50", "03,Bakery,-4.50"))).toHaveLength(2)
  })

  test("but the same fee on two accounts counts on both", async () => {
    const { bring } = await phoneWith()
    await bring(csv("01,Fee,-5"), BANK)
    expect(await bring(csv("01,Fee,-5"), CARD)).toMatchObject([CARD])
  })
})

describe("entries typed by hand", () => {
  test("match by account, direction and amount within three days, one to one", async () => {
    const { plan } = await phoneWith([
      typed(10, { amountMinor: 10, decimals: 0 }),
      typed(20),
      typed(28, CARD),
    ])
    const { lines } = await plan(
      csv("13,A,-10", "13,A,-10", "24,B,-10", "20,C,10", "20,D,-11", "28,E,-10")
    )
    expect(lines.map(line => line.known)).toEqual(["recorded", null, null, null, null, null])
  })

  test("go to the row with their payee, and pair up across a weekend", async () => {
    const { bring } = await phoneWith([typed("05"), typed("08"), typed(20, { note: "Netflix" })])
    const file = csv("08,A,-10", "09,B,-10", "20,SPOTIFY,-10", "22,NETFLIX.COM,-10")
    expect(await bring(file)).toMatchObject([{ note: "SPOTIFY" }])
  })

  test("keep their row through an edit, and stand for no other", async () => {
    const lunch = typed(10, { note: "Lunch" })
    const { bring, all, editAll } = await phoneWith([lunch])
    await bring(csv("11,DELI,-10"))
    expect(all()).toMatchObject([lunch])
    expect(await bring(csv("12,DELI,-10"))).toHaveLength(1)
    await editAll({ amountMinor: 1200 })
    expect(await bring(csv("11,DELI,-10", "12,DELI,-10"))).toEqual([])
  })

  test("are left alone when the owner ticks the row", async () => {
    const lunch = typed(10)
    const { bring, all } = await phoneWith([lunch])
    await bring(csv("11,DELI,-10", "12,Bus,-2"), BANK, { ticked: { 2: true, 3: false } })
    expect(all()).toEqual([lunch, expect.objectContaining({ note: "DELI" })])
  })
})

describe("a transfer on two statements moves the money once", () => {
  const [paid, received] = [csv("10,Card payment,-10"), csv("12,Thank you,10")]
  test.each([
    ["typed by hand", [transfer({ accountId: "bank", toAccountId: "card" })], {}, {}],
    ["marked on the first", [], { 2: "card" }, {}],
    ["marked on the second", [], {}, { 2: "bank" }],
  ])("%s", async (_, entries, onFirst, onSecond) => {
    const { bring, all, balances, editAll } = await phoneWith(entries)
    await bring(paid, { ...BANK, transfers: onFirst })
    await bring(received, { ...CARD, transfers: onSecond })
    await editAll({ date: "2027-01-01" })
    await bring(paid)
    await bring(received)
    expect(all()).toMatchObject([{ type: "transfer", categoryId: null }])
    expect(balances()).toEqual(["Cash 0", "Bank -10", "Card 10"])
  })

  test("with both sides in one file", async () => {
    const { bring } = await phoneWith()
    const file = "Date,Account,Note,Amount\n2027-03-10,Bank,Out,-10\n2027-03-10,Card,In,10"
    expect(
      await bring(file, { ...BANK, followsFile: true, transfers: { 2: "card" } })
    ).toHaveLength(1)
    expect(await bring(file)).toEqual([])
  })

  test("and doesn't swallow spending of the same amount", async () => {
    const { bring, balances } = await phoneWith([entry()])
    await bring(csv("10,Paid in,10"), { ...BANK, transfers: { 2: "cash" } })
    expect(balances()).toEqual(["Cash -20", "Bank 10", "Card 0"])
  })
})

test("categories come from the file, earlier entries, or the owner's pick for a payee", async () => {
  const { bring, plan, store } = await phoneWith([entry({ note: "UPI/4029/Swiggy" })])
  const file = `Date,Description,Amount,Category
    2027-03-01,Bus,-1,TRANSPORT
    2027-03-02,Vet,-2,Pets
    2027-03-03,upi-5112-SWIGGY,-3,Uncategorized
    2027-03-04,Tesco 1001,-4,
    2027-03-05,TESCO 2002,-5,
    2027-03-06,Tesco 3003,6,
    2027-03-07,Gym,-7,Sport`
  const payees = await inSlices(payeesToSort(await plan(file)), ignoreProgress)
  expect(payees.map(({ lines }) => lines.length)).toEqual([2, 1])
  const added = await bring(file, BANK, {
    categories: { [payees[0].id]: "groceries" },
    ticked: { 8: false },
  })
  const { categories } = store.records()
  expect(added.map(it => categories.get(it.categoryId)?.name).join()).toBe(
    "Transport,Pets,Food,Groceries,Groceries,"
  )
  expect(categories.all().filter(it => !it.builtIn)).toMatchObject([{ name: "Pets" }])
})

test("amounts finer than the country's keep their decimals", async () => {
  const { bring } = await phoneWith()
  expect(await bring(csv("01,Tea,-0.125", "02,Bus,-2.5"))).toMatchObject([
    { amountMinor: 125, decimals: 3 },
    { amountMinor: 2500, decimals: 3 },
  ])
})

test("an import is all or nothing, and can be undone", async () => {
  const { bring, store, storage, reopen } = await phoneWith([entry()])
  const rows = Array.from(
    { length: 2000 },
    (_, n) => `2027-03-10,${n % 2 ? "Cash" : "Purse"},Pets,-${n + 1}`
  )
  const file = ["Date,Account,Category,Amount", ...rows].join("\n")
  const before = toLists(store.records())
  storage.faults.writesLeft = 0
  await expect(bring(file)).rejects.toThrow()
  storage.faults.writesLeft = Infinity
  expect(toLists((await reopen()).records())).toEqual(before)
  expect(await bring(file)).toHaveLength(1999)
  await store.undo()
  expect(toLists((await reopen()).records())).toEqual(before)
})

describe("Pocketfold's own CSV", () => {
  async function exported({ store }, from = "2027-01-01", to = "2027-12-31") {
    const parts = []
    const statement = buildStatement(store.records(), { from, to }, countryOf("US"))
    await writeCsv(statement, async bytes => void parts.push(bytes), ignoreProgress)
    return Buffer.concat(parts)
  }
  function described({ store, all }) {
    const { accounts, categories } = store.records()
    const namesIn = it => [
      categories.get(it.categoryId),
      accounts.get(it.accountId),
      accounts.get(it.toAccountId),
    ]
    return all()
      .map(it =>
        [it.date, it.type, moneyOf(it), it.note, ...namesIn(it).map(named => named?.name)].join()
      )
      .sort()
  }
  const anyEntry = fc
    .tuple(
      fc.constantFrom(
        {},
        { categoryId: null },
        { categoryId: "=pets", accountId: "card" },
        { type: "income", categoryId: "salary", accountId: "bank" },
        { type: "transfer", categoryId: null, toAccountId: "bank" }
      ),
      fc.record({
        amountMinor: fc.constantFrom(1250, 125, 99_999_999),
        decimals: fc.constantFrom(2, 2, 0, 3),
        date: fc.constantFrom("2027-03-01", "2027-03-02"),
        note: fc.constantFrom("", "Tea", "tea", '=1+1, "चाय"\n🍵', "Opening balance"),
      })
    )
    .map(([kind, fields]) => entry({ ...kind, ...fields }))

  test("comes back the same on a fresh install, and adds nothing to its own phone", async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(anyEntry, { minLength: 1, maxLength: 25 }), async entries => {
        const [old, fresh] = [await phoneWith(entries), await phoneWith([], [])]
        await old.store.commit(putAll("categories", [ownCategory("=Pets")]))
        await old.bring(csv("02,Tea,12.50", "03,Shop,-1"))
        const file = await exported(old)
        expect(await old.bring(file)).toEqual([])
        await fresh.bring(file)
        expect(described(fresh)).toEqual(described(old))
        await fresh.editAll({ note: "Edited", amountMinor: 7 })
        expect(await fresh.bring(file)).toEqual([])
      }),
      { numRuns: 25 }
    )
  })

  test("in parts loses nothing, and its entries still match a bank's rows", async () => {
    const [old, fresh] = [await phoneWith([typed(10), typed(11)]), await phoneWith()]
    await fresh.bring(await exported(old, "2027-03-10", "2027-03-10"))
    expect(await fresh.bring(await exported(old, "2027-03-11"))).toHaveLength(1)
    expect(await fresh.bring(csv("12,DELI,-10", "13,DELI,-10"), BANK)).toEqual([])
  })
})

test("a row's direction stays as the owner set it, however the file's signs are read", async () => {
  const { bring } = await phoneWith()
  const directions = { 2: "in", 3: "in" }
  const added = await bring(csv("02,Sam,-9", "03,Kim,9"), { ...BANK, directions })
  expect(added.map(it => it.type)).toEqual(["income", "income"])
})

test("a long import pauses as it goes, and adds nothing if it is cancelled", async () => {
  const { store, all } = await phoneWith([typed("02")])
  const source = await open(csv(...Array.from({ length: 3000 }, (_, row) => `02,Tea ${row},-10`)))
  let pauses = 0
  const progress = createProgress(() => ++pauses === 20 && progress.cancel())
  const importing = store.commit(importStatement(source, BANK, {}, progress.report))
  await expect(importing).rejects.toBeInstanceOf(Cancelled)
  expect(all()).toHaveLength(1)
})
