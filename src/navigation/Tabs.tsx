import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"

import { CrashBoundary } from "@/components/shell/CrashBoundary"
import { Opening, WhenRead } from "@/components/shell/WhenRead"
import { InTabsContext } from "@/hooks/useDrawer"
import { FinanceScreen } from "@/screens/finance/FinanceScreen"
import { HomeScreen } from "@/screens/home/HomeScreen"
import { TasksScreen } from "@/screens/tasks/TasksScreen"

import { TabBar } from "./TabBar"

export type TabParams = { Home: undefined; Tasks: undefined; Finance: undefined }

const Tab = createBottomTabNavigator<TabParams>()

export function Tabs(): ReactElement {
  return (
    <InTabsContext value>
      <Tab.Navigator
        tabBar={props => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, route }) => (
          <CrashBoundary>
            {route.name === "Home" ? (
              children
            ) : (
              <WhenRead fallback={<Opening />}>{children}</WhenRead>
            )}
          </CrashBoundary>
        )}
      >
        <Tab.Screen name="Home" getComponent={() => HomeScreen} />
        <Tab.Screen name="Tasks" getComponent={() => TasksScreen} />
        <Tab.Screen name="Finance" getComponent={() => FinanceScreen} />
      </Tab.Navigator>
    </InTabsContext>
  )
}
