import { useState, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { Drawer } from "react-native-drawer-layout"

import { DrawerPanel } from "@/components/drawer/DrawerPanel"
import { useIsAppLocked } from "@/hooks/locks/useIsAppLocked"
import { useBackButton } from "@/hooks/useBackButton"
import { useColors } from "@/hooks/useColors"
import { DrawerContext } from "@/hooks/useDrawer"

const PERMANENT_FROM = 900
const MAX_WIDTH = 340

interface Props {
  routeName: string
  /** Off on pushed screens, where a swipe from the edge means Back. */
  canSwipe: boolean
  children: ReactNode
}

export function SideDrawer({ routeName, canSwipe, children }: Props): ReactElement {
  const colors = useColors()
  const isLocked = useIsAppLocked()
  const [width, setWidth] = useState(0)
  const [isOpen, setIsOpen] = useState(false)
  const [wasWanted, setWasWanted] = useState(false)
  const isPermanent = width >= PERMANENT_FROM
  const close = (): void => setIsOpen(false)
  const open = (): void => {
    setWasWanted(true)
    setIsOpen(true)
  }
  useBackButton(isOpen && !isPermanent && !isLocked, close)

  return (
    <DrawerContext value={{ isPermanent, open, close }}>
      <View className="flex-1" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Drawer
          open={isOpen && !isPermanent}
          drawerType={isPermanent ? "permanent" : "front"}
          drawerStyle={{
            width: isPermanent ? 300 : Math.min(MAX_WIDTH, (width || MAX_WIDTH) * 0.86),
            backgroundColor: colors.sidebar,
          }}
          overlayAccessibilityLabel="Close menu"
          swipeEnabled={canSwipe}
          swipeEdgeWidth={24}
          renderDrawerContent={() => (
            <View aria-hidden={!isOpen && !isPermanent} id="drawer" className="flex-1">
              {(wasWanted || isPermanent) && <DrawerPanel routeName={routeName} />}
            </View>
          )}
          onGestureStart={() => setWasWanted(true)}
          onOpen={open}
          onClose={close}
        >
          {children}
        </Drawer>
      </View>
    </DrawerContext>
  )
}
