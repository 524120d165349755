import { fold } from "@/lib/search/fold"

import type { Direction } from "./types"

// Keyed by built-in category id. Countable things are listed in the singular.
const WORDS: Record<Direction, Record<string, string>> = {
  expense: {
    food: `bagel bakery beer biryani breakfast brunch burger burrito cafe cake canteen chai chipotle
      chocolate coffee deliveroo dinner dominos doordash dosa drinks dunkin eats food greggs grubhub icecream idli
      juice kfc latte lunch mcdonalds meal momos pizza pret pub restaurant samosa sandwich snack snacks
      starbucks sushi sweets swiggy taco takeaway takeout tea thali wine zomato`,
    groceries: `aldi apple asda atta banana bigbasket blinkit bread butter carrefour cheese chicken costco
      curd dal dmart edeka egg fish fruit fruits groceries grocery instamart kirana kroger lidl meat milk
      onion paneer potato rewe rice sabzi sainsburys sugar supermarket tesco tomato vegetables veggies
      waitrose walmart zepto`,
    transport: `auto bus cab cng diesel fare fastag ferry fuel gas lyft metro ola parking petrol
      rapido rickshaw subway taxi toll train tram uber`,
    shopping: `ajio amazon clothes decathlon dress ebay etsy flipkart flowers gift headphones ikea
      jacket jeans meesho myntra nykaa shirt shoes shopping zara`,
    bills: `airtel bill broadband bsnl cylinder dth electricity emi insurance internet jio lpg
      postpaid recharge subscription utilities verizon vodafone water wifi`,
    housing: "carpenter electrician furniture maid maintenance mortgage plumber rent",
    health: `chemist clinic cvs dentist doctor gym hospital medical medicine medicines meds pharmacy
      physio walgreens`,
    entertainment:
      "bookmyshow cinema concert disney hotstar movie movies netflix pvr spotify theatre",
    education: "book college course coursera school stationery textbook tuition udemy",
    travel: "airbnb airfare airline flight holiday hostel hotel indigo irctc makemytrip oyo trip",
    "other-expense": "barber charity donation fee fees haircut laundry repair salon ticket tip",
  },
  income: {
    salary: "bonus paycheck paycheque payroll pension salary stipend wage wages",
    business: "client commission consulting freelance invoice sale sales",
    interest: "dividend interest",
    gifts: "birthday gift",
    "other-income": "cashback refund reimbursement",
  },
}

function byWord(lists: Record<string, string>): Map<string, string> {
  const ids = new Map<string, string>()
  for (const [id, words] of Object.entries(lists)) {
    for (const word of words.split(/\s+/)) ids.set(word, id)
  }
  return ids
}

const categoryIds = { expense: byWord(WORDS.expense), income: byWord(WORDS.income) }

/** A first guess at the built-in category of a title, for when none is remembered. */
export function guessCategoryId(title: string, direction: Direction): string | undefined {
  const ids = categoryIds[direction]
  // The last noun of the first phrase says most: "gas bill", "uber eats", "taxi to the hotel".
  for (const phrase of fold(title).split(/ (?:to|for|at|from|with|on|in|after) /)) {
    const words = phrase.replaceAll("'", "").split(/[^a-z]+/)
    const id = words.map(word => ids.get(word) ?? ids.get(singular(word))).findLast(Boolean)
    if (id) return id
  }
  return undefined
}

function singular(word: string): string {
  return word.replace(/(o|ch)es$|s$/, "$1")
}

/** True for "apples", which a number counts, and not for "groceries" or "Starbucks". */
export function isCountable(word: string): boolean {
  const key = word.toLowerCase()
  return /[^s]s$/.test(key) && !categoryIds.expense.has(key) && !categoryIds.income.has(key)
}
