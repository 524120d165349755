import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { DetailsTable, type Detail } from "@/components/ui/DetailsTable"
import { openSheet } from "@/hooks/sheets"

import { SheetBody, type SheetHeading } from "./SheetBody"

export interface MenuItem {
  label: string
  icon: LucideIcon
  isDestructive?: boolean
  onPress(): unknown
}

interface Menu extends SheetHeading {
  details?: readonly Detail[]
  /** `false` leaves an item out. */
  items: readonly (MenuItem | false)[]
}

/** An item's menu. It closes before the chosen action runs. */
export async function showMenu({ details, items, ...heading }: Menu): Promise<void> {
  const chosen = await openSheet<MenuItem>(close => (
    <SheetBody {...heading} onClose={close}>
      {details && <DetailsTable details={details} />}
      <View className="gap-2">
        {items
          .filter(item => item !== false)
          .map(item => (
            <Button
              key={item.label}
              label={item.label}
              icon={item.icon}
              variant={item.isDestructive ? "danger" : "outline"}
              className="justify-start gap-3"
              onPress={() => close(item)}
            />
          ))}
      </View>
    </SheetBody>
  ))
  await chosen?.onPress()
}
