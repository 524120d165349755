import { useNavigation } from "@react-navigation/native"

import { modules } from "@/components/shell/modules"
import { openSheet } from "@/hooks/sheets"
import { HueContext } from "@/hooks/useColors"
import { useSingleRun } from "@/hooks/useSingleRun"
import type { BillReminder } from "@/lib/bills/terms"

import { SettleSheet } from "./SettleSheet"

/** Opens the sheet in which one day of a bill is paid or skipped. */
export function useSettleBill(): (reminder: BillReminder, day: string) => void {
  const navigation = useNavigation()
  return useSingleRun(async (reminder: BillReminder, day: string) => {
    const answer = await openSheet<"edit">(close => (
      <HueContext value={modules.Finance.hue}>
        <SettleSheet reminder={reminder} day={day} close={close} />
      </HueContext>
    ))
    if (answer === "edit") navigation.navigate("ReminderForm", { id: reminder.id })
  })
}
