import { anyOf, oneOf, plainWords } from "./phrases"
import type { Direction } from "./types"

export type Flag = Direction | "transfer"

const OUT = oneOf(`
  d, o, dr, db, dbt, dbit, deb, debit*, debet*, out, outflow, outgoing, money out, paid out, transfer out
  expense*, exp, spent, sent, withdrawal, purchase, s, soll, ausgang, ausgabe*, belastung, af, uitgave
  dépense*, cargo, gasto*, egreso, despesa*, saída, uscita, spesa, addebito, utgift, udgift, wydatek
  obciążenie, výdaj, kiadás, terhelés, borç, gider, keluar, pengeluaran, chi, расход*, списание, дебет
  витрата, χρέωση, חובה, مدين, รายจ่าย, 支出, 支, 借, 出金, 출금, 지출`)
const IN = oneOf(`
  c, i, cr, crd, crdt, cred, credit*, k, kredit, in, inflow, incoming, money in, paid in, transfer in
  income, received, deposit, refund, h, haben, eingang, einnahme*, gutschrift, bij, inkomst*, revenu*
  recette*, abono, ingreso*, receita*, entrada, entrata, accredito, inntekt, indtægt, przychód, uznanie
  příjem, bevétel, jóváírás, alacak, gelir, masuk, pemasukan, thu, доход*, приход, пополнение, кредит
  дохід, πίστωση, זכות, دائن, รายรับ, 收入, 収入, 收, 贷, 入金, 입금, 수입`)
const TRANSFER = oneOf(`transfer*, umbuchung, virement, traspaso, перевод, 转账, 振替, 이체`)

/** The meaning of a cell such as "DR", "Bij" or "Expense". */
export function readFlag(cell: string): Flag | undefined {
  if (cell === "+" || cell === "-") return cell === "+" ? "in" : "out"
  const words = plainWords(cell)
  // Some banks write the flag in two languages.
  const is = (flag: RegExp): boolean =>
    flag.test(words) || words.split(" ").every(word => flag.test(word))
  return is(OUT) ? "out" : is(IN) ? "in" : is(TRANSFER) ? "transfer" : undefined
}

const UNSETTLED = anyOf(`
  pending, processing, scheduled, declined, denied, failed, rejected, cancel*, reverted, void, voided
  expired, on hold, offen, *vorgemerkt, ausstehend, abgelehnt, storniert, en attente, refusé*, annul*
  pendiente, rechazad*, pendente, recusad*, in attesa, in behandeling, reserved, reserver*, varaus, blokada
  oczekując*, odrzucon*, в обработке, отклон*, отмен*, 关闭, 失败, 等待付款, 未確定`)

/** Whether a status says that no money has moved, or not yet. */
export function isUnsettled(cell: string): boolean {
  return UNSETTLED.test(plainWords(cell))
}

const BALANCE_LINE = oneOf(`
  balance, balance forward, balance brought forward, balance carried forward, brought forward
  carried forward, balance b f, balance c f, b f, c f, *saldo, s a l d o, kontostand, solde
  zůstatek, zostatok, *egyenleg, likutis, atlikums, остаток, залишок, 期初余额, 期末余额, *繰越
  turnover, total debit*, total credit*, apyvarta, apgrozījums, käive, оборот*`)
const WHICH_BALANCE = anyOf(`
  available, current, ledger, total, disponível, disponible, do, dia
  opening, closing, beginning, starting, ending, initial*, previous, final*, anterior, inicial
  atual, iniziale, contabile, alter, neuer, précédent, ancien, nouveau, ingående, utgående, początkowe
  końcowe, počáteční, počiatočný, konečný, nyitó, záró, pradžiai, pabaigai, sākuma, beigu, awal, akhir
  входящий, исходящий, вхідний, вихідний`)
const AS_OF_A_DAY = / (?:as of|as on|as at|au|al|am|vom) .*/
// Spares nearly every row the slower test.
const MAY_BE_BALANCE =
  /balance| bal\b|total [dc]|forward|[bc]\/f|s ?a ?l ?d ?o|solde|kontostand|stat[eo]k|egyenleg|liku[tm]|остаток|залишок|余额|繰越|turnover|apyvarta|apgroz|käive|оборот/i
const TOTAL = anyOf(`*total*, sum, summe, gesamt*, totaal, razem, celkem, итого, 合计, 合計, 합계`)

/** Whether a description is that of an opening or closing balance, or the turnover between them. */
export function isBalanceLine(note: string): boolean {
  if (note.length > 50 || !MAY_BE_BALANCE.test(note)) return false
  const words = plainWords(note)
    .replace(AS_OF_A_DAY, "")
    .replace(/ bal\b/, " balance")
  const bare = words.split(" ").filter(word => !WHICH_BALANCE.test(word))
  return BALANCE_LINE.test(words) || BALANCE_LINE.test(bare.join(" "))
}

export function isTotalLine(note: string): boolean {
  return TOTAL.test(plainWords(note))
}

const SOUNDS_IN = anyOf(`
  salary, payroll, paycheck, wages, income, deposit, refund, cashback, dividend, thank you, thankyou
  payment received, transfer from, interest earned, interest credit*
  gehalt, lohn, gutschrift, salaris, salaire, nómina, sueldo, salário, stipendio
  lön, wynagrodzenie, pagamento recebido, su pago, estorno, gaji, зарплата, 工资, 退款, 給与, 급여`)
const SOUNDS_OUT = anyOf(`
  purchase, withdrawal, pos, grocer*, supermar*, supermerc*, restaurant*, coffee, café, pharmacy, fuel
  subscription, lastschrift, retrait, achat, compra, покупка, 消费`)

const PAYMENT = anyOf(`
  payment, pymt, autopay, *zahlung, betaling, paiement, pago, pagamento, 还款`)

/** Whether a description could be that of paying off a card. */
export function soundsLikePayment(description: string): boolean {
  return PAYMENT.test(plainWords(description))
}

/** The way money usually moves under such a description. Only a hint. */
export function likelyDirection(description: string): Direction | undefined {
  const words = plainWords(description)
  return SOUNDS_IN.test(words) ? "in" : SOUNDS_OUT.test(words) ? "out" : undefined
}
