import { View } from "react-native"

import { SheetBody, type SheetHeading } from "@/components/sheets/SheetBody"
import { openSheet } from "@/hooks/sheets"

import { SkippedList, type SkippedItem } from "./SkippedList"

/** A sheet of what an import left out. Resolves once it is closed. */
export async function showSkipped({
  items,
  ...heading
}: SheetHeading & { items: readonly SkippedItem[] }): Promise<void> {
  await openSheet(close => (
    <SheetBody {...heading} onClose={close}>
      <View className="-mx-4 -mt-3">
        <SkippedList items={items} />
      </View>
    </SheetBody>
  ))
}
