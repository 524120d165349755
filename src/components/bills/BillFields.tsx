import type { ReactElement } from "react"
import { useFormState, useWatch, type Control } from "react-hook-form"

import { AccountChip } from "@/components/finance/entry/AccountChip"
import { CategoryChips } from "@/components/finance/entry/CategoryChips"
import { TransferAccounts } from "@/components/finance/entry/TransferAccounts"
import { ENTRY_TYPES } from "@/components/finance/typeOptions"
import { AmountField } from "@/components/form/AmountField"
import { Field } from "@/components/form/Field"
import { ChipRow } from "@/components/ui/Chip"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import type { ReminderFields } from "@/lib/reminders/actions"
import type { ReminderFormValues } from "@/lib/reminders/form"

type Values = ReminderFormValues["bill"]

interface Props {
  control: Control<ReminderFormValues, unknown, Partial<ReminderFields>>
  /** Without an amount it stays a plain reminder, and the other fields stay folded. */
  isOptional: boolean
  onChange(bill: Values): void
}

export function BillFields({ control, isOptional, onChange }: Props): ReactElement {
  const bill = useWatch({ control, name: "bill" })
  const { errors } = useFormState({ control })
  const change = (fields: Partial<Values>): void => onChange({ ...bill, ...fields })
  const isFolded = isOptional && bill.amount.trim() === ""
  return (
    <>
      <AmountField
        control={control}
        name="bill.amount"
        label="Amount"
        hint={
          isOptional ? "Optional. With an amount, it stays due until you mark it paid." : undefined
        }
      />
      {!isFolded && (
        <>
          <SlidingSwitch
            label="Type"
            options={ENTRY_TYPES}
            value={bill.type}
            onChange={type => change({ type, categoryId: null })}
          />
          {bill.type === "transfer" ? (
            <TransferAccounts
              sides={bill}
              error={errors.bill?.toAccountId?.message}
              onChange={change}
            />
          ) : (
            <>
              <CategoryChips
                type={bill.type}
                value={bill.categoryId}
                onChange={categoryId => change({ categoryId })}
              />
              <Field label="Account">
                <ChipRow>
                  <AccountChip
                    value={bill.accountId}
                    onChange={accountId => change({ accountId })}
                  />
                </ChipRow>
              </Field>
            </>
          )}
        </>
      )}
    </>
  )
}
