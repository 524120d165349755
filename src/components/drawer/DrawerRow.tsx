import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { classes } from "@/components/ui/classes"
import { IconBadge } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useDrawer } from "@/hooks/useDrawer"
import type { Hue } from "@/lib/hues"

interface Props {
  label: string
  icon: LucideIcon
  hue: Hue
  isCurrent: boolean
  onPress(): void
}

export function DrawerRow({ label, icon, hue, isCurrent, onPress }: Props): ReactElement {
  const drawer = useDrawer()
  return (
    <Pressable
      role="button"
      className={classes(
        "min-h-12 flex-row items-center gap-3 rounded-[14px] px-2 active:bg-border",
        isCurrent && "bg-card"
      )}
      onPress={() => {
        drawer.close()
        onPress()
      }}
    >
      <IconBadge icon={icon} hue={hue} size={34} />
      <Text variant="strong" numberOfLines={1} className="flex-1">
        {label}
      </Text>
    </Pressable>
  )
}
