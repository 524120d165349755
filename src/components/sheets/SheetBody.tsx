import type { LucideIcon } from "lucide-react-native"
import X from "lucide-react-native/icons/x"
import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { AccessibilityInfo, View, type Text as NativeText } from "react-native"

import { IconBadge } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import type { Hue } from "@/lib/hues"

// A screen reader can't move to a title that is still sliding into view.
const ARRIVAL_MS = 350

export interface SheetHeading {
  title: string
  message?: string
  icon?: LucideIcon
  hue?: Hue
}

interface Props extends SheetHeading {
  children: ReactNode
  /** Adds a close button, for a sheet that has no Cancel of its own. */
  onClose?(): void
}

/** The frame of every sheet's content. */
export function SheetBody({ title, message, icon, hue, children, onClose }: Props): ReactElement {
  const heading = useRef<NativeText>(null)
  useEffect(() => {
    const timer = setTimeout(() => {
      if (heading.current) AccessibilityInfo.sendAccessibilityEvent(heading.current, "focus")
    }, ARRIVAL_MS)
    return () => clearTimeout(timer)
  }, [title])

  return (
    <View role="dialog" aria-label={title} className="gap-3">
      <View className="min-h-11 flex-row items-center gap-3">
        {icon && <IconBadge icon={icon} hue={hue} />}
        <Text
          ref={heading}
          role="heading"
          variant="title"
          numberOfLines={3}
          className="min-w-0 flex-1"
        >
          {title}
        </Text>
        {onClose && (
          <IconButton icon={X} label="Close" color="muted-foreground" onPress={onClose} />
        )}
      </View>
      {message ? <Text className="mb-1 text-muted-foreground">{message}</Text> : null}
      {children}
    </View>
  )
}
