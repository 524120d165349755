import { askForDate } from "@/components/sheets/askForDate"
import { askToChoose } from "@/components/sheets/askToChoose"
import { useCommit } from "@/hooks/useCommit"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecordStore } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { splitWallClock } from "@/lib/dates/days"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { countOf } from "@/lib/text"
import { setDocumentExpiry } from "@/lib/vault/actions"
import { reminderChoices, shiftDay, usualReminderTime } from "@/lib/vault/expiry"
import { upcomingReminderOf } from "@/lib/vault/expiryReminder"

const USUAL_YEARS = [1, 5, 10]

/** Asks for a document's expiry date, and then for when to be reminded of it. */
export function useExpiryEditor(): (doc: VaultDoc) => Promise<void> {
  const { clock } = useServices()
  const store = useRecordStore()
  const commit = useCommit()
  const format = useDateFormat()
  const today = useCurrentDay()

  async function askWhenToRemind(doc: VaultDoc, day: string): Promise<string | null | undefined> {
    const options = reminderChoices(day, clock.now()).map(({ label, at }) => ({
      value: at,
      label,
      detail: format.dayAndTime(...splitWallClock(at)),
    }))
    if (options.length === 0) return undefined
    return askToChoose<string | null>({
      title: "Remind me",
      message: `It expires on ${format.fullDay(day)}.`,
      options: [...options, { value: null, label: "No reminder" }],
      current:
        day === doc.expiresOn
          ? (upcomingReminderOf(store.records(), doc.id)?.firstAt ?? null)
          : usualReminderTime(day, clock.now()),
    })
  }

  return async doc => {
    const day = await askForDate({
      title: "Expiry date",
      mode: "date",
      value: doc.expiresOn,
      choices: USUAL_YEARS.map(years => ({
        label: `In ${countOf(years, "year")}`,
        value: shiftDay(today, years, "year"),
      })),
      clearLabel: "No expiry date",
    })
    if (day === undefined) return
    // Closing the second sheet accepts the choice that it shows ticked.
    const remindAt = day ? await askWhenToRemind(doc, day) : null
    if (day === doc.expiresOn && remindAt === undefined) return
    await commit(setDocumentExpiry(doc.id, day, remindAt), {
      undo: day ? "Expiry date set" : "Expiry date removed",
    })
  }
}
