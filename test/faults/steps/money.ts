import { payBill, skipBill } from "@/lib/bills/actions"
import { deleteAccount, saveAccount } from "@/lib/finance/accounts"
import { deleteCategory, saveCategory } from "@/lib/finance/categories"
import { setLimit } from "@/lib/finance/limits"
import { deleteTransaction, saveTransaction } from "@/lib/finance/transactions"
import { countryOf, currencySettings } from "@/lib/money/country"
import { patchSettings } from "@/lib/records/changes"
import { saveReminder } from "@/lib/reminders/actions"

import { ownCategory } from "../../support/finance"
import { PERIODS, plusDays } from "../model"
import { committing, deleting, refused, undoable } from "./step"

/** An expense or a transfer, as the model and as the app hold it. */
function randomTerms({ any, perhaps, newAmount, idOf }) {
  const [account, amount] = [any("account").name, newAmount()]
  const toAccount = perhaps("account", it => it.name !== account)
  const [type, category] = toAccount ? ["transfer", null] : ["expense", perhaps("category")]
  const ids = { accountId: idOf(account), toAccountId: idOf(toAccount), categoryId: idOf(category) }
  return [
    { type, amount, account, toAccount, category },
    { type, amountMinor: amount, decimals: 2, ...ids },
  ]
}

const openDayOf = ({ at, closedUntil, repeat }) =>
  closedUntil ? plusDays(closedUntil, PERIODS[repeat]) : at.slice(0, 10)

export const moneySteps = {
  saveEntry(world) {
    const { dice, perhaps, recordOf, newName, today } = world
    const [terms, fields] = randomTerms(world)
    const edited = recordOf(perhaps("entry", it => it.name.startsWith("entry")))
    const { note = newName("entry"), date = plusDays(today, -dice.below(90)) } = edited ?? {}
    return committing(saveTransaction({ ...fields, id: note, note, date }), model =>
      model.set(`${note} ${date}`, { kind: "entry", ...terms })
    )
  },
  deleteEntry: world => deleting(world, deleteTransaction, "entry"),
  addAccount({ newName, newAmount }) {
    const [name, opening] = [newName("account"), newAmount()]
    return committing(
      saveAccount({ id: name, name, openingBalance: opening, decimals: 2 }),
      model => model.set(name, { kind: "account", opening })
    )
  },
  deleteAccount({ any, idOf, model }) {
    const { name } = any("account")
    const isUsed = [...model.facts.values()].some(it => [it.account, it.toAccount].includes(name))
    const action = deleteAccount(idOf(name))
    if (isUsed || model.all("account").length === 1) return refused(action)
    return undoable(action, next => next.drop(name))
  },
  addCategory({ newName }) {
    const name = newName("category")
    return committing(saveCategory(ownCategory(name)), model =>
      model.set(name, { kind: "category" })
    )
  },
  deleteCategory({ any, idOf, model }) {
    const limited = model.all("budget").map(it => it.category)
    const { name } = any("category", it => !limited.includes(it.name)) ?? {}
    if (!name) return
    return undoable(deleteCategory(idOf(name), idOf("Food")), next => {
      for (const fact of next.facts.values())
        if (fact.category === name) next.set(fact.name, { category: "Food" })
      next.drop(name)
    })
  },
  setLimit({ perhaps, idOf, newAmount, today }) {
    const [month, category, limit] = [today.slice(0, 7), perhaps("category"), newAmount()]
    return committing(setLimit(month, idOf(category), { amountMinor: limit, decimals: 2 }), model =>
      model.set(`limit ${month} ${category}`, { kind: "budget", limit, category })
    )
  },
  changeCountry({ dice }) {
    const country = dice.oneOf(["US", "IN", "JP", "KW"])
    const change = patchSettings(currencySettings(countryOf(country)))
    return committing(
      () => [change],
      model => model.set("settings", { country })
    )
  },
  addBill(world) {
    const { dice, perhaps, idOf, newName, today } = world
    const [terms, bill] = randomTerms(world)
    const [title, date, link] = [newName("bill"), plusDays(today, 1), perhaps("entry")]
    const repeat = dice.oneOf(Object.keys(PERIODS))
    const fields = { title, date, time: "09:00", repeat, linkedId: idOf(link), bill }
    const ringing = { kind: "reminder", at: `${date}T09:00`, repeat, link, silenced: false }
    return committing(saveReminder(title, fields), model =>
      model.set(title, { ...ringing, ...terms, closedUntil: null })
    )
  },
  settleBill({ any, dice, today }) {
    const bill = any("reminder", it => it.amount && openDayOf(it) <= today)
    if (!bill) return
    const { name, type, amount, account, toAccount, category } = bill
    const [day, isPaid] = [openDayOf(bill), dice.chance(0.8)]
    const payment = { kind: "entry", type, amount, account, toAccount, category }
    return undoable((isPaid ? payBill : skipBill)(name, day), model => {
      model.set(name, { closedUntil: day })
      if (isPaid) model.set(`${name} ${day}`, payment)
    })
  },
}
