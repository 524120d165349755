import { TransactionFormScreen } from "@/screens/finance/TransactionFormScreen"

export const financeRoutes = {
  TransactionForm: () => TransactionFormScreen,
}
