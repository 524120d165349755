import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement } from "react"

import { ReminderDelivery } from "@/components/reminders/ReminderDelivery"
import { CrashBoundary } from "@/components/shell/CrashBoundary"
import { Opening, WhenRead } from "@/components/shell/WhenRead"

import { pushedRoutes } from "./routes"
import { Tabs } from "./Tabs"

const Native = createNativeStackNavigator()

// Opening another record pushes a new screen instead of reusing the open one and its draft.
const recordIdOf = ({ params }: { params?: { id?: string } }): string | undefined => params?.id

export function Stack(): ReactElement {
  return (
    <ReminderDelivery>
      <Native.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation, route }) => (
          <CrashBoundary onBack={route.name === "Tabs" ? undefined : navigation.goBack}>
            {route.name === "Tabs" ? (
              children
            ) : (
              <WhenRead fallback={<Opening />}>{children}</WhenRead>
            )}
          </CrashBoundary>
        )}
      >
        <Native.Screen name="Tabs" component={Tabs} />
        {Object.entries(pushedRoutes).map(([name, getScreen]) => (
          <Native.Screen
            key={name}
            name={name}
            getId={recordIdOf}
            getComponent={getScreen as () => ComponentType}
          />
        ))}
      </Native.Navigator>
    </ReminderDelivery>
  )
}
