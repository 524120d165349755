import type { NavigatorScreenParams } from "@react-navigation/native"

import type { TabParams } from "../Tabs"
import { calculatorRoutes } from "./calculators"
import { financeRoutes } from "./finance"
import { homeRoutes } from "./home"
import { noteRoutes } from "./notes"
import { noteTransferRoutes } from "./noteTransfer"
import { planningRoutes } from "./planning"
import { settingsRoutes } from "./settings"
import { statementRoutes } from "./statements"
import { vaultRoutes } from "./vault"

/** The screens pushed over the tabs. Each is behind a function, so it loads when first opened. */
export const pushedRoutes = {
  ...calculatorRoutes,
  ...financeRoutes,
  ...homeRoutes,
  ...noteRoutes,
  ...noteTransferRoutes,
  ...planningRoutes,
  ...settingsRoutes,
  ...statementRoutes,
  ...vaultRoutes,
}

type Pushed = typeof pushedRoutes

// A route's parameters are read off its screen's props.
type ParamsOf<Screen> = Screen extends () => unknown
  ? undefined
  : Screen extends (props: { route: { params: infer Params } }) => unknown
    ? Params
    : never

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & {
  [Name in keyof Pushed]: ParamsOf<ReturnType<Pushed[Name]>>
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends StackParams {}
  }
}
