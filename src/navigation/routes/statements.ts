import { ImportStatementScreen } from "@/screens/statements/ImportStatementScreen"

export const statementRoutes = {
  ImportStatement: () => ImportStatementScreen,
}
