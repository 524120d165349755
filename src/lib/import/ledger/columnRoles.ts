import type { ColumnRole } from "../statement/types"

export const roleLabels: Record<ColumnRole, string> = {
  ignore: "Not used",
  date: "Date",
  note: "Description",
  amount: "Amount",
  moneyOut: "Money out",
  moneyIn: "Money in",
  direction: "Debit or credit",
  category: "Category",
  balance: "Balance",
  fee: "Fee",
  account: "Account",
  toAccount: "To account",
  currency: "Currency",
  status: "Status",
}

const SIDES: ColumnRole[] = ["moneyOut", "moneyIn"]

/** Gives a column a role, and takes from the others any that can't stand beside it. */
export function withRole(roles: ColumnRole[], column: number, role: ColumnRole): ColumnRole[] {
  const rivals = role === "amount" ? SIDES : SIDES.includes(role) ? ["amount"] : []
  return roles.map((held, index) => {
    if (index === column) return role
    return rivals.includes(held) || (held === role && role !== "note") ? "ignore" : held
  })
}

/** What to tell the owner if no row could be read with these roles. */
export function missingRole(roles: ColumnRole[]): string | null {
  if (!roles.includes("date")) return "Choose the column with the date."
  const hasMoney = roles.some(role => role === "amount" || SIDES.includes(role))
  return hasMoney ? null : "Choose the column with the amount, or those with money out and in."
}
