import "./global.css"

import { useState, type ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { AppLock } from "@/components/locks/AppLock"
import { LocksProvider } from "@/components/locks/LocksProvider"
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
                  <LocksProvider>
                    <CrashBoundary>
                      <Startup>
                        <AppLock>
                          <Navigation />
                        </AppLock>
                      </Startup>
                    </CrashBoundary>
                  </LocksProvider>
                </Themed>
              </NowProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </RecordStoreContext>
    </ServicesContext>
  )
}
