import type { Hue } from "@/lib/hues"
import type { Account, Category } from "@/lib/records/schemas/finance"

export function cashAccount(decimals: number): Account {
  return { id: "cash", name: "Cash", openingBalance: 0, decimals }
}

function builtIn(
  type: Category["type"],
  id: string,
  name: string,
  icon: string,
  hue: Hue
): Category {
  return { id, name, type, builtIn: true, icon, hue, hidden: false }
}

export const builtInCategories: readonly Category[] = [
  builtIn("expense", "food", "Food", "utensils", "orange"),
  builtIn("expense", "groceries", "Groceries", "basket", "green"),
  builtIn("expense", "transport", "Transport", "bus", "blue"),
  builtIn("expense", "shopping", "Shopping", "bag", "pink"),
  builtIn("expense", "bills", "Bills", "bolt", "amber"),
  builtIn("expense", "housing", "Housing", "house", "violet"),
  builtIn("expense", "health", "Health", "heart", "red"),
  builtIn("expense", "entertainment", "Entertainment", "film", "teal"),
  builtIn("expense", "education", "Education", "cap", "blue"),
  builtIn("expense", "travel", "Travel", "plane", "teal"),
  builtIn("expense", "other-expense", "Other", "shapes", "slate"),
  builtIn("income", "salary", "Salary", "briefcase", "green"),
  builtIn("income", "business", "Business", "store", "blue"),
  builtIn("income", "interest", "Interest", "growth", "teal"),
  builtIn("income", "gifts", "Gifts", "gift", "pink"),
  builtIn("income", "other-income", "Other income", "coins", "slate"),
]
