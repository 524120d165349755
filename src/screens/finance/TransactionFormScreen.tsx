import type { StaticScreenProps } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useFormState, useWatch } from "react-hook-form"

import { AttachmentChips } from "@/components/attachments/AttachmentChips"
import { RepeatChip } from "@/components/bills/RepeatChip"
import { AccountChip } from "@/components/finance/entry/AccountChip"
import { CategoryChips } from "@/components/finance/entry/CategoryChips"
import { TransferAccounts } from "@/components/finance/entry/TransferAccounts"
import { useEntryForm } from "@/components/finance/entry/useEntryForm"
import { ENTRY_TYPES } from "@/components/finance/typeOptions"
import { AmountField } from "@/components/form/AmountField"
import { DateChip } from "@/components/form/DateChip"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { modules } from "@/components/shell/modules"
import { ChipRow } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { usePendingAttachments } from "@/hooks/attachments/usePendingAttachments"
import { useRevealSaved } from "@/hooks/finance/useRevealSaved"
import { useCommit } from "@/hooks/useCommit"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecordStore } from "@/hooks/useRecords"
import { repeatTransaction } from "@/lib/bills/actions"
import { recentDays } from "@/lib/dates/days"
import type { TransactionDraft } from "@/lib/finance/transactionForm"
import { deleteTransaction, saveTransaction } from "@/lib/finance/transactions"
import { newId } from "@/lib/ids"
import type { Repeat } from "@/lib/reminders/repeat"

type Params = { id?: string; draft?: TransactionDraft }

export function TransactionFormScreen({
  route: { params },
}: StaticScreenProps<Params>): ReactElement {
  const store = useRecordStore()
  const commit = useCommit()
  const today = useCurrentDay()
  const revealSaved = useRevealSaved()
  // The id is fixed for the life of the form, so saving twice makes one record.
  const [id] = useState(() => params.id ?? newId())
  const [existing] = useState(() => store.records().transactions.get(id))
  const { control, handleSubmit, choose, changeType, suggestFrom } = useEntryForm(
    existing ?? params.draft ?? {}
  )
  const [type, categoryId, accountId, toAccountId, date] = useWatch({
    control,
    name: ["type", "categoryId", "accountId", "toAccountId", "date"],
  })
  const { isDirty, errors } = useFormState({ control })
  const [repeat, setRepeat] = useState<Repeat>("none")
  const receipts = usePendingAttachments(id)
  const leave = useDiscardGuard(isDirty || receipts.isDirty || repeat !== "none")

  const save = handleSubmit(async fields => {
    const entry = { ...existing, ...fields, id }
    const steps = [receipts.saveWith(saveTransaction(entry)), repeatTransaction(entry, repeat)]
    if (!(await commit((records, now) => steps.flatMap(step => step(records, now))))) return
    revealSaved(fields.date, existing?.date)
    leave()
  })
  async function deleteEntry(): Promise<void> {
    if (await commit(deleteTransaction(id), { undo: "Entry deleted" })) leave()
  }

  return (
    <FormScreen
      title={`${existing ? "Edit" : "New"} ${type}`}
      hue={modules.Finance.hue}
      actions={
        existing && <IconButton icon={Trash} label="Delete" color="red-ink" onPress={deleteEntry} />
      }
      mainAction={{ label: "Save", onPress: save }}
    >
      <SlidingSwitch label="Type" options={ENTRY_TYPES} value={type} onChange={changeType} />
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        isLarge
        autoFocus={!existing}
        onSubmitEditing={save}
      />
      {type === "transfer" ? (
        <TransferAccounts
          sides={{ accountId, toAccountId }}
          error={errors.toAccountId?.message}
          onChange={choose}
        />
      ) : (
        <CategoryChips
          type={type}
          value={categoryId}
          onChange={chosen => choose({ categoryId: chosen })}
        />
      )}
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What was it for?"
        onChangeText={suggestFrom}
        onSubmitEditing={save}
      />
      <ChipRow>
        <DateChip
          title="Date"
          mode="date"
          value={date}
          choices={recentDays(today)}
          onChange={day => choose({ date: day ?? date })}
        />
        {type !== "transfer" && (
          <AccountChip value={accountId} onChange={chosen => choose({ accountId: chosen })} />
        )}
        <RepeatChip entry={{ id, date }} value={repeat} onChange={setRepeat} />
        <AttachmentChips label="Receipt" pending={receipts} />
      </ChipRow>
    </FormScreen>
  )
}
