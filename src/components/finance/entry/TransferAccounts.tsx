import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Field } from "@/components/form/Field"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { useRecords } from "@/hooks/useRecords"
import type { Transaction } from "@/lib/records/schemas/finance"

import { useQuickCreate } from "./useQuickCreate"

type Sides = Pick<Transaction, "accountId" | "toAccountId">

interface Props {
  sides: Sides
  error?: string
  onChange(sides: Partial<Sides>): void
}

export function TransferAccounts({ sides, error, onChange }: Props): ReactElement {
  const accounts = useRecords(records => records.accounts)
  const create = useQuickCreate()

  const chipsFor = (side: keyof Sides): ReactElement[] =>
    accounts
      .all()
      .map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          selected={id === sides[side]}
          onPress={() => onChange({ [side]: id })}
        />
      ))

  async function addAccount(): Promise<void> {
    const toAccountId = await create.account()
    if (toAccountId) onChange({ toAccountId })
  }

  return (
    <>
      <View role="radiogroup" aria-label="From">
        <Field label="From">
          <ChipRow>{chipsFor("accountId")}</ChipRow>
        </Field>
      </View>
      <View role="radiogroup" aria-label="To">
        <Field label="To" error={error} hint="This is a record only. No real money moves.">
          <ChipRow>
            {chipsFor("toAccountId")}
            <Chip icon={Plus} label="New account" onPress={addAccount} />
          </ChipRow>
        </Field>
      </View>
    </>
  )
}
