import { anyOf, oneOf, plainWords } from "./phrases"

/** What a column's heading can say about it. One heading may say several things. */
export const HEADINGS = {
  date: anyOf(`
    date*, *date, dt, day, time, timestamp, when, created, posted, *datum*, *dato, *datoen, data
    fecha, f valor, dia, buchung, *tag, wertstellung, *dag, bokført, bogført, *päivä*, pvm, *nap
    tarih*, tanggal, tgl, tarikh, ngày, kuupäev, dagsetning, дата, датум, время, ημερομηνία, ημ νία
    תאריך, *تاریخ, *تاريخ, दिनांक, तारीख, तिथि, วันที่, 日, 时间, 時間, 일자, 일시, 날짜, 거래일, 이용일`),
  spendingDate: anyOf(`
    trans*, tran, txn, tranz*, purchase, started, opera*, verrichting, provedení, compra, beleg*
    umsatz*, işlem, giao dịch, операц*, 交易, 取引, 利用, 거래`),
  laterDate: anyOf(`
    value, valuta*, valeur, valor, wert*, rente*, settle*, clear*, due, statement, interest, arvo*
    értéknap, waluty, verrekening, updated, modified, export*, time`),
  amount: anyOf(`
    amount*, amt, money, sum, total, value, price, cost, net, gross, *betrag*, umsatz, summe, netto
    brutto, *bedrag*, montant*, importe, import, importo, monto, valor, cantidad, quantia, *belopp
    *beløp, *beløb, määrä, summa, suma, upphæð, kwota, částka, čiastka, objem, *összeg*, iznos
    znesek, tutar*, miktar, jumlah, nominal, mutasi, amaun, số tiền, сумма, сума, износ, ποσό, סכום
    *مبلغ, राशि, रकम, จำนวนเงิน, 金额, 金額, 发生额, 금액`),
  moneyOut: anyOf(`
    debit, debits, debited, debito*, debet*, dr, withdraw*, out, outflow*, outgoing*, expense*
    spent, spend*, charge, charges, soll, belastung*, lastschrift*, ausgang, ausgänge, ausgabe*, af
    uit, uitgave*, dépense*, retrait*, sortie*, cargo, cargos, debe, retiro*, egreso*, gasto*
    saída*, despesa*, addebit*, uscit*, dare, ut, uttag, uttak, hævet, obciążeni*, wydat*, výdaj*
    terhelés*, kiadás*, isplat*, borç, gider, keluar, pengeluaran, ghi nợ, расход*, списани*, дебет
    дебит, витрати, χρέωση, *חובה, *مدين, निकासी, ถอน, 支, 借, 出金, 引出, 引き出, 払戻, 提款, 출금, 지출, 찾으신`),
  moneyIn: new RegExp(
    // "In" alone: "Amount in EUR" is no column of deposits.
    `^in(?: \\S{1,3}| amount)?$|(?:money|paid|cash|funds|pay) in(?: |$)|amount in$|${
      anyOf(`
    credit, credits, credited, credito*, kredit, cr, deposit*, inflow*, incoming*, income, received
    receipts, lodgement*, haben, gutschrift*, eingang, eingänge, einnahme*, bij, inkomsten, recette*
    dépôt*, entrée*, abono*, haber, ingreso*, entrada*, receita*, accredit*, entrat*, avere, inn
    insättning*, innskudd, indsat, uznani*, wpływ*, příj*, jóváírás*, bevétel*, uplat*, alacak, gelir
    masuk, pemasukan, ghi có, приход*, доход*, зачислени*, поступлени*, кредит, πίστωση, *זכות, *دائن
    जमा, ฝาก, 收入, 收 支, 收支, 贷, 貸, 存入, 存款, 入金, 預入, 預り, 預け入, 預かり, 収入, 입금, 수입, 맡기신`)
        .source
    }`
  ),
  balance: anyOf(`
    balance*, bal, running, *saldo*, solde, sold, kontostand, zůstatek, zostatok, egyenleg*, stanje
    bakiye*, baki, likutis, số dư, остаток, залишок, баланс, υπόλοιπο, *יתרה, *رصيد, शेष, คงเหลือ
    余额, 餘額, 結餘, 残高, 잔액`),
  fee: anyOf(`
    fee, fees, commission*, *gebühr*, frais, comisi*, kosten, tarifa, avgift, gebyr, poplat*
    prowizja, комис*, коміс*, 手续费, 服务费, 手数料, 수수료`),
  ownCurrency: anyOf(`
    billing, billed, account, net, netto, converted, settled, home, main, zaúčtovaná, rachunku, účtu
    счета, платежа, картки, חיוב, 入账, 记账, 实付, 人民币`),
  otherCurrency: anyOf(`
    foreign, orig*, intl, international, local, fx, exchange, fremd*, ursprüng*, oorspr*, původní, étrang*
    外貨, 現地, 海外, 原币`),
  /** Numbers that are no movement of money, even when called an amount. */
  measure: anyOf(`
    rate, tax, vat, gst, point*, reward*, cashback, limit, quantity, qty, units, shares, *kurs, koers
    taux, курс, кэшбэк, бонус*`),
  identifier: anyOf(`
    id, no, nr, num, number, ref*, serial, check, cheque, chq, code, card, account, iban, bic, mcc
    method, mode, member, *holder, *nummer, numéro, *referenz, *konto*, *rekening*, compte, cuenta, conta
    *számlaszám*, номер, 号, 號, 번호`),
  kind: anyOf(`
    *type, *typ, tipo, tip, kind, sign, direction, indicator, sens, *art, vorgang, soort, mutatiesoort
    típus*, jenis, тип, 类型, 区分, 구분`),
  payee: anyOf(`
    payee, merchant, vendor, name, counter party, counterparty, beneficia*, recipient, partner*
    *empfänger*, *empfaenger*, begünstigter, beguenstigter, naam, handelaar, tegenpartij, tiers
    bénéficiaire, comercio, estabelecimento, mottagare, mottaker, saaja*, odbiorca, kontrahent*
    název protiúčtu, gavėjas, получатель, контрагент, בית עסק, 交易对方, 对手, 户名, 商户, 场所, 店名, 가맹점`),
  payer: anyOf(`payer, sender, auftraggeber, zahlungspflichtige*, avsändare, maksaja, nadawca`),
  description: anyOf(`
    desc*, narrat*, particulars, detail*, title, item, summary, reason, label, payment reference, vwz, основание
    *text, *tekst, beschreibung, verwendungszweck
    omschrijving*, libellé*, intitulé, concepto, detalle*, histórico, lançamento, título, causale
    dettagli, beskriv*, forklaring, rubrik, selitys, opis, tytuł*, popis, részletek, detalii, açıklama
    keterangan, uraian, nội dung, mô tả, diễn giải, описание, назначение, опис, деталі, περιγραφή
    αιτιολογία, תיאור, פרטים, *وصف, *بيان, विवरण, รายการ, รายละเอียด, 摘要, 内容, 说明, 說明, 商品, 적요, 내용`),
  memo: anyOf(`
    memo, note, notes, remark*, comment*, message, purpose, notiz*, kommentar, mededeling*, toelichting
    communication, nota, notas, observa*, comentario*, melding, meddelande, viesti, zpráva, poznámka
    közlemény, catatan, ghi chú, комментарий, примечание, 备注, 附言, 備註, 備考, メモ, 메모, 비고`),
  category: anyOf(`
    categor*, *kategor*, rubrique, luokka, danh mục, категор*, κατηγορία, קטגוריה, *فئة, श्रेणी
    หมวดหมู่, 分类, 分類, 类别, 類別, カテゴリ, 大項目, 분류, 카테고리`),
  account: oneOf(`
    account, accounts, account name, from account, source account, wallet, wallet name, konto
    kontoname, compte, cuenta, conta, conto, rekening, název účtu, számla neve, hesap, akun, счет
    рахунок, кошелек, 账户, 帳戶, 口座, 계좌, 자산`),
  toAccount: oneOf(`
    to account, account to, transfer to, transfer account, destination account, target account
    to wallet, zielkonto, cuenta destino, conta destino, 转入账户`),
  currency: anyOf(`
    currency, ccy, curr, *währung, devise, moneda, divisa, moeda, valuta, munt*, waluta, měna, deviza*
    valiuta, valuuta, валюта, 币种, 幣別, 通貨, 통화`),
  status: anyOf(`
    *status, state, statut, état, estado, stato, situação, stav, durum, статус, 状态, 狀態, 상태`),
}

export type Topic = keyof typeof HEADINGS

export function topicsOf(heading: string): Set<Topic> {
  // "Amount (after fees)" is no fee.
  const words = plainWords(heading).replace(
    / (?:after|before|incl\w*|excl\w*) (?:fees?|tax|vat|gst)\b/,
    ""
  )
  return new Set((Object.keys(HEADINGS) as Topic[]).filter(topic => HEADINGS[topic].test(words)))
}
