import { zodResolver } from "@hookform/resolvers/zod"
import type { StaticScreenProps } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"

import { CategoryChips } from "@/components/finance/CategoryChips"
import { AmountField } from "@/components/form/AmountField"
import { DateChip } from "@/components/form/DateChip"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { modules } from "@/components/shell/modules"
import { ChipRow } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useCommit } from "@/hooks/useCommit"
import { useToday } from "@/hooks/useNow"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { recentDays } from "@/lib/dates/days"
import { transactionFormSchema } from "@/lib/finance/transactionForm"
import { deleteTransaction, saveTransaction } from "@/lib/finance/transactions"
import { newId } from "@/lib/ids"
import { moneyOf } from "@/lib/money/amount"
import { formatForInput } from "@/lib/money/format"

const TYPES = [
  { value: "expense", label: "Expense" },
  { value: "income", label: "Income" },
] as const
const AS_EDIT = { shouldDirty: true }

export function TransactionFormScreen({ route }: StaticScreenProps<{ id?: string }>): ReactElement {
  const store = useRecordStore()
  const commit = useCommit()
  const country = useCountry()
  const today = useToday()
  const firstAccountId = useRecords(({ accounts }) => accounts.all().at(0)?.id)
  // The id is fixed for the life of the form, so saving twice makes one record.
  const [id] = useState(() => route.params.id ?? newId())
  const [existing] = useState(() => store.records().transactions.get(id))
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(transactionFormSchema(country, existing)),
    defaultValues: existing
      ? { ...existing, amount: formatForInput(moneyOf(existing), country) }
      : {
          type: "expense",
          amount: "",
          categoryId: null,
          accountId: firstAccountId,
          toAccountId: null,
          date: today,
          note: "",
        },
  })
  const [type, categoryId, date] = useWatch({ control, name: ["type", "categoryId", "date"] })
  const leave = useDiscardGuard(formState.isDirty)

  const save = handleSubmit(async fields => {
    if (await commit(saveTransaction({ ...existing, ...fields, id }))) leave()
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
      <SlidingSwitch
        label="Type"
        options={TYPES}
        value={type}
        onChange={chosen => {
          setValue("type", chosen, AS_EDIT)
          setValue("categoryId", null, AS_EDIT)
        }}
      />
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        isLarge
        autoFocus={!existing}
        onSubmitEditing={save}
      />
      <CategoryChips
        type={type}
        value={categoryId}
        onChange={chosen => setValue("categoryId", chosen, AS_EDIT)}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What was it for?"
        onSubmitEditing={save}
      />
      <ChipRow>
        <DateChip
          title="Date"
          mode="date"
          value={date}
          choices={recentDays(today)}
          onChange={day => setValue("date", day ?? date, AS_EDIT)}
        />
      </ChipRow>
    </FormScreen>
  )
}
