import "./global.css"

import { useState, type ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { CrashBoundary } from "@/components/shell/CrashBoundary"
import { NowProvider } from "@/components/shell/NowProvider"
import { Startup } from "@/components/shell/Startup"
import { Themed } from "@/components/shell/Themed"
import { ServicesContext } from "@/hooks/useServices"
import { RecordStoreContext } from "@/hooks/useRecords"
import { createRecordStore } from "@/lib/records/store"
import type { Services } from "@/lib/services"
import { Navigation } from "@/navigation/Navigation"

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createRecordStore(services))
  return (
    <ServicesContext value={services}>
      <RecordStoreContext value={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <NowProvider>
                <Themed>
                  <CrashBoundary>
                    <Startup>
                      <Navigation />
                    </Startup>
                  </CrashBoundary>
                </Themed>
              </NowProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RecordStoreContext>
    </ServicesContext>
  )
}
