import { BillsScreen } from "@/screens/bills/BillsScreen"
import { AccountFormScreen } from "@/screens/finance/AccountFormScreen"
import { AccountsScreen } from "@/screens/finance/AccountsScreen"
import { AnalysisScreen } from "@/screens/finance/AnalysisScreen"
import { BudgetScreen } from "@/screens/finance/BudgetScreen"
import { CategoriesScreen } from "@/screens/finance/CategoriesScreen"
import { CategoryFormScreen } from "@/screens/finance/CategoryFormScreen"
import { CountryScreen } from "@/screens/finance/CountryScreen"
import { EntriesScreen } from "@/screens/finance/EntriesScreen"
import { ExportScreen } from "@/screens/finance/ExportScreen"
import { TransactionFormScreen } from "@/screens/finance/TransactionFormScreen"

export const financeRoutes = {
  AccountForm: () => AccountFormScreen,
  Accounts: () => AccountsScreen,
  Analysis: () => AnalysisScreen,
  Bills: () => BillsScreen,
  Budget: () => BudgetScreen,
  Categories: () => CategoriesScreen,
  CategoryForm: () => CategoryFormScreen,
  Country: () => CountryScreen,
  Entries: () => EntriesScreen,
  Export: () => ExportScreen,
  TransactionForm: () => TransactionFormScreen,
}
