import { zodResolver } from "@hookform/resolvers/zod"
import type { StaticScreenProps } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"

import { DateChip } from "@/components/form/DateChip"
import { Field } from "@/components/form/Field"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { useFieldChanges } from "@/components/form/useFieldChanges"
import { kindLooks } from "@/components/reminders/kindLooks"
import { LinkField } from "@/components/reminders/LinkField"
import { RepeatField } from "@/components/reminders/RepeatField"
import { modules } from "@/components/shell/modules"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { newId } from "@/lib/ids"
import {
  deleteReminder,
  reminderFields,
  saveReminder,
  type PlanDraft,
} from "@/lib/reminders/actions"
import { draftReminder, reminderFormSchema } from "@/lib/reminders/form"
import { kindLabels, reminderKinds } from "@/lib/reminders/labels"

export function ReminderFormScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; draft?: PlanDraft }>): ReactElement {
  const { clock } = useServices()
  const store = useRecordStore()
  const commit = useCommit()
  // The id is fixed for the life of the form, so saving twice makes one record.
  const [id] = useState(() => params.id ?? newId())
  const [saved] = useState(() => {
    const reminder = store.records().reminders.get(id)
    return reminder && reminderFields(reminder, clock.now())
  })
  const [initial] = useState(() => saved ?? draftReminder(params.draft ?? {}, clock.now()))
  const form = useForm({
    resolver: zodResolver(reminderFormSchema(saved, clock)),
    defaultValues: initial,
  })
  const { control, handleSubmit, formState } = form
  const [kind, date, time, repeat, linkedId] = useWatch({
    control,
    name: ["kind", "date", "time", "repeat", "linkedId"],
  })
  const change = useFieldChanges(form)
  const leave = useDiscardGuard(formState.isDirty)

  const save = handleSubmit(async fields => {
    // Deleting the linked task from here takes the reminder too, so it is then saved whole.
    const missing = store.records().reminders.get(id) ? undefined : saved
    if (await commit(saveReminder(id, { ...missing, ...fields }))) leave()
  })
  async function deleteThisReminder(): Promise<void> {
    if (await commit(deleteReminder(id), { undo: "Reminder deleted" })) leave()
  }

  return (
    <FormScreen
      title={saved ? "Edit reminder" : "New reminder"}
      hue={modules.Reminders.hue}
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
        placeholder="Remind me to…"
        autoFocus={!saved}
      />
      <Field label="When" error={formState.errors.time?.message}>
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
        offersYearly={initial.repeat === "yearly"}
        onChange={chosen => change({ repeat: chosen })}
      />
      <Field label="Kind">
        <ChipRow>
          {reminderKinds.map(option => (
            <Chip
              key={option}
              role="radio"
              label={kindLabels[option]}
              {...kindLooks[option]}
              selected={option === kind}
              onPress={() => change({ kind: option })}
            />
          ))}
        </ChipRow>
      </Field>
      <LinkField
        kind={kind}
        linkedId={linkedId}
        onChange={chosen => change({ linkedId: chosen })}
      />
    </FormScreen>
  )
}
