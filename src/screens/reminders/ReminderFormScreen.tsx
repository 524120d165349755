import { zodResolver } from "@hookform/resolvers/zod"
import type { StaticScreenProps } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"

import { BillFields } from "@/components/bills/BillFields"
import { DateChip } from "@/components/form/DateChip"
import { Field } from "@/components/form/Field"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { useFieldChanges } from "@/components/form/useFieldChanges"
import { KindField } from "@/components/reminders/KindField"
import { LinkField } from "@/components/reminders/LinkField"
import { RepeatField } from "@/components/reminders/RepeatField"
import { modules } from "@/components/shell/modules"
import { ChipRow } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { useCommit } from "@/hooks/useCommit"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { billWords } from "@/lib/bills/words"
import { newId } from "@/lib/ids"
import { deleteReminder, reminderFields, saveReminder } from "@/lib/reminders/actions"
import { reminderFormSchema, reminderFormValues, type ReminderDraft } from "@/lib/reminders/form"

export function ReminderFormScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; draft?: ReminderDraft }>): ReactElement {
  const { clock } = useServices()
  const store = useRecordStore()
  const commit = useCommit()
  // The id is fixed for the life of the form, so saving twice makes one record.
  const [id] = useState(() => params.id ?? newId())
  const [saved] = useState(() => {
    const reminder = store.records().reminders.get(id)
    return reminder && reminderFields(reminder, clock.now())
  })
  const context = { saved, draft: params.draft ?? {}, country: useCountry(), clock }
  const [initial] = useState(() => reminderFormValues(context, store.records()))
  const form = useForm({
    resolver: zodResolver(reminderFormSchema(context)),
    defaultValues: initial,
  })
  const { control, handleSubmit, formState } = form
  const [kind, date, time, repeat, linkedId, billType] = useWatch({
    control,
    name: ["kind", "date", "time", "repeat", "linkedId", "bill.type"],
  })
  const change = useFieldChanges(form)
  const leave = useDiscardGuard(formState.isDirty)
  const isBill = Boolean((saved ?? params.draft)?.bill)
  // An expiry reminder comes and goes with its document, so it can't hold money that is owed.
  const isExpiry = useRecords(({ vaultDocs }) => vaultDocs.get(linkedId) !== undefined)
  const subject = isBill ? billWords[billType].name : "Reminder"

  const save = handleSubmit(async fields => {
    // Deleting the linked task from here takes the reminder too, so it is then saved whole.
    const missing = store.records().reminders.get(id) ? undefined : saved
    if (await commit(saveReminder(id, { ...missing, ...fields }))) leave()
  })
  async function deleteThisReminder(): Promise<void> {
    if (await commit(deleteReminder(id), { undo: `${subject} deleted` })) leave()
  }

  return (
    <FormScreen
      title={`${saved ? "Edit" : "New"} ${subject.toLowerCase()}`}
      hue={modules[isBill ? "Finance" : "Reminders"].hue}
      actions={
        saved && (
          <IconButton icon={Trash} label="Delete" color="red-ink" onPress={deleteThisReminder} />
        )
      }
      mainAction={{ label: "Save", onPress: save }}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder={isBill ? "What is it for?" : "Remind me to…"}
        autoFocus={!saved}
      />
      {!isBill && !isExpiry && (
        <KindField value={kind} onChange={chosen => change({ kind: chosen })} />
      )}
      {kind === "finance" && (
        <BillFields control={control} isOptional={!isBill} onChange={bill => change({ bill })} />
      )}
      <Field
        label={isBill ? "Next due" : "When"}
        hint={
          saved?.bill && saved.repeat !== "none" ? "Any that are already due stay due." : undefined
        }
        error={formState.errors.time?.message}
      >
        <ChipRow>
          <DateChip
            title="Date"
            mode="date"
            value={date}
            onChange={day => change({ date: day ?? date })}
          />
          <DateChip
            title="Time"
            mode="time"
            value={time}
            onChange={at => change({ time: at ?? time })}
          />
        </ChipRow>
      </Field>
      <RepeatField
        value={repeat}
        offersYearly={kind === "finance" || [repeat, initial.repeat].includes("yearly")}
        onChange={chosen => change({ repeat: chosen })}
      />
      {(!isBill || initial.linkedId !== null) && (
        <LinkField
          kind={kind}
          linkedId={linkedId}
          onChange={chosen => change({ linkedId: chosen })}
        />
      )}
    </FormScreen>
  )
}
