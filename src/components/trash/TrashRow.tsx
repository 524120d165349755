import Lock from "lucide-react-native/icons/lock"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, IconBadge } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Row } from "@/components/ui/Row"
import { countOf } from "@/lib/text"
import { isLocked, nameOf, type TrashItem } from "@/lib/trash/list"
import { daysLeft } from "@/lib/trash/mark"

import { lookOfItem, nouns } from "./itemLooks"

interface Props {
  item: TrashItem
  onMenu(item: TrashItem): void
  onRestore(item: TrashItem): void
}

export function TrashRow({ item, onMenu, onRestore }: Props): ReactElement {
  const name = nameOf(item)
  return (
    <Row
      title={name}
      detail={`${nouns[item.collection]} · ${countOf(daysLeft(item.mark), "day")} left`}
      leading={<IconBadge {...lookOfItem(item)} />}
      trailing={
        isLocked(item) && (
          <View role="img" aria-label="Locked">
            <Icon icon={Lock} size={18} color="muted-foreground" />
          </View>
        )
      }
      control={
        <IconButton icon={RotateCcw} label={`Restore ${name}`} onPress={() => onRestore(item)} />
      }
      onPress={() => onMenu(item)}
    />
  )
}
