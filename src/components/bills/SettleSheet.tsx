import { zodResolver } from "@hookform/resolvers/zod"
import Check from "lucide-react-native/icons/check"
import Pencil from "lucide-react-native/icons/pencil"
import SkipForward from "lucide-react-native/icons/skip-forward"
import { useState, type ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View } from "react-native"

import { AccountChip } from "@/components/finance/entry/AccountChip"
import { useEntryLook } from "@/components/finance/EntryLook"
import { AmountField } from "@/components/form/AmountField"
import { DateChip } from "@/components/form/DateChip"
import { FieldError } from "@/components/form/Field"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { ChipRow } from "@/components/ui/Chip"
import { RaisedButton } from "@/components/ui/RaisedButton"
import type { CloseSheet } from "@/hooks/sheets"
import { useAttempt } from "@/hooks/useAttempt"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { useSingleRun } from "@/hooks/useSingleRun"
import { payBill, paymentDate, skipAllDue, skipBill } from "@/lib/bills/actions"
import { countDue } from "@/lib/bills/openDays"
import type { BillReminder } from "@/lib/bills/terms"
import { billWords, describeDueDay } from "@/lib/bills/words"
import { transactionFormSchema, transactionFormValues } from "@/lib/finance/transactionForm"
import { accountNames } from "@/lib/finance/transactions"
import type { Action } from "@/lib/records/changes"

interface Props {
  reminder: BillReminder
  day: string
  close: CloseSheet<"edit">
}

export function SettleSheet({ reminder, day, close }: Props): ReactElement {
  const { id, title, bill } = reminder
  const store = useRecordStore()
  const country = useCountry()
  const today = useCurrentDay()
  const format = useDateFormat()
  const look = useEntryLook(bill)
  const route = useRecords(({ accounts }) => accountNames(accounts, bill))
  const [initial] = useState(() =>
    transactionFormValues(store.records(), bill, country, paymentDate(day, today))
  )
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(transactionFormSchema(country, bill)),
    defaultValues: initial,
  })
  const [paidOn, paidFrom] = useWatch({ control, name: ["date", "accountId"] })
  const [failure, setFailure] = useState<string>()
  const attempt = useAttempt(setFailure)
  const { done } = billWords[bill.type]
  const due = describeDueDay(day, today, format)
  const dueCount = day <= today ? countDue(reminder, today) : 0
  const isTransfer = bill.type === "transfer"

  const settle = useSingleRun(async (action: Action, undo: string) => {
    const save = (): Promise<void> => store.commit(action, { undo })
    if (await attempt(save, "Couldn’t save, so it is still due. Try again.")) close()
  })
  const pay = handleSubmit(({ amountMinor, decimals, date, accountId }) =>
    settle(
      payBill(id, day, { amountMinor, decimals, date, accountId }),
      `Marked ${done.toLowerCase()}`
    )
  )

  return (
    <SheetBody
      {...look}
      title={title}
      message={isTransfer ? `${due} · ${route}` : due}
      onClose={close}
    >
      <AmountField control={control} name="amount" label="Amount" isLarge selectTextOnFocus />
      <ChipRow>
        <DateChip
          title={`${done} on`}
          mode="date"
          value={paidOn}
          choices={[
            { label: "Today", value: today },
            { label: "Due date", value: day },
          ]}
          onChange={chosen => setValue("date", chosen ?? paidOn)}
        />
        {!isTransfer && (
          <AccountChip value={paidFrom} onChange={chosen => setValue("accountId", chosen)} />
        )}
      </ChipRow>
      <FieldError message={failure} />
      <RaisedButton label={done} icon={Check} onPress={pay} />
      <View className="flex-row gap-2">
        <Button
          label="Skip"
          icon={SkipForward}
          className="flex-1"
          onPress={() => settle(skipBill(id, day), "Skipped")}
        />
        <Button label="Edit" icon={Pencil} className="flex-1" onPress={() => close("edit")} />
      </View>
      {dueCount > 1 && (
        <Button
          variant="ghost"
          label={`Skip all ${dueCount} that are due`}
          onPress={() => settle(skipAllDue(id), `${dueCount} skipped`)}
        />
      )}
    </SheetBody>
  )
}
