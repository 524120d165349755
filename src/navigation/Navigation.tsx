import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { startTransition, useRef, useState, type ReactElement } from "react"

import { Overlays } from "@/components/shell/Overlays"
import { useColors } from "@/hooks/useColors"
import { useServices } from "@/hooks/useServices"

import { SideDrawer } from "./SideDrawer"
import { Stack } from "./Stack"

export function Navigation(): ReactElement {
  const { telemetry } = useServices()
  const { background } = useColors()
  const container = useNavigationContainerRef()
  const lastName = useRef("Home")
  const [routeName, setRouteName] = useState("Home")
  const [isAtTabs, setIsAtTabs] = useState(true)
  return (
    <NavigationContainer
      ref={container}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: background } }}
      documentTitle={{ enabled: false }}
      onStateChange={state => {
        const name = container.getCurrentRoute()?.name ?? lastName.current
        if (name !== lastName.current) telemetry.track(`screen.${name}`)
        lastName.current = name
        // The drawer can follow once the new screen is drawn.
        startTransition(() => {
          setRouteName(name)
          setIsAtTabs(state?.index === 0)
        })
      }}
    >
      <Overlays>
        <SideDrawer routeName={routeName} canSwipe={isAtTabs}>
          <Stack />
        </SideDrawer>
      </Overlays>
    </NavigationContainer>
  )
}
