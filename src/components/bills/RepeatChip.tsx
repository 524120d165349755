import { useNavigation } from "@react-navigation/native"
import RepeatIcon from "lucide-react-native/icons/repeat"
import type { ReactElement } from "react"

import { askToChoose } from "@/components/sheets/askToChoose"
import { Chip } from "@/components/ui/Chip"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { firstRepeat } from "@/lib/bills/actions"
import { billBehind } from "@/lib/bills/payments"
import type { Transaction } from "@/lib/records/schemas/finance"
import { repeatLabels } from "@/lib/reminders/labels"
import { repeats, type Repeat } from "@/lib/reminders/repeat"

interface Props {
  entry: Pick<Transaction, "id" | "date">
  value: Repeat
  onChange(repeat: Repeat): void
}

/** Offers to make a bill of an entry, or opens the bill that it belongs to. */
export function RepeatChip({ entry, value, onChange }: Props): ReactElement {
  const navigation = useNavigation()
  const today = useCurrentDay()
  const format = useDateFormat()
  const bill = useRecords(({ reminders }) => billBehind(entry.id, reminders))
  const shown = bill?.repeat ?? value

  async function choose(): Promise<void> {
    if (bill) return navigation.navigate("ReminderForm", { id: bill.id })
    const chosen = await askToChoose<Repeat>({
      title: "Repeat",
      message: "You’re reminded each time. Nothing is recorded until you confirm it.",
      current: value,
      options: repeats.map(repeat => ({
        value: repeat,
        label: repeatLabels[repeat],
        detail:
          repeat === "none"
            ? undefined
            : `Next: ${format.day(firstRepeat(entry.date, repeat, today))}`,
      })),
    })
    if (chosen) onChange(chosen)
  }

  return (
    <Chip
      icon={RepeatIcon}
      label={shown === "none" ? "Repeat" : repeatLabels[shown]}
      spokenLabel={`Repeat: ${repeatLabels[shown]}`}
      selected={shown !== "none"}
      onPress={choose}
    />
  )
}
