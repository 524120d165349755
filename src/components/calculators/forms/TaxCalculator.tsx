import type { ReactElement } from "react"
import { View } from "react-native"

import { AmountField } from "@/components/form/AmountField"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { Text } from "@/components/ui/Text"
import { useCalculation } from "@/hooks/calculators/useCalculation"
import { useCommit } from "@/hooks/useCommit"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useRecords } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { taxSchema } from "@/lib/calculators/tax"
import { toSlabRows, toStoredSlabs } from "@/lib/calculators/taxSlabs"
import { patchSettings } from "@/lib/records/changes"

import { CalculatorFrame } from "../CalculatorFrame"
import { SlabTable } from "../SlabTable"
import { TaxPerSlab } from "../TaxPerSlab"

const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: "Discard changes to the slabs?",
    message: "They couldn’t be saved as they are. Calculate shows what is wrong.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  })

export function TaxCalculator(): ReactElement {
  const country = useCountry()
  const commit = useCommit()
  const saved = useRecords(({ settings }) => settings.taxSlabs)
  const { control, values, outcome, calculate } = useCalculation(taxSchema(country), {
    income: "",
    slabs: toSlabRows(saved, country),
  })

  const taxSlabs = toStoredSlabs(values.slabs, country)
  const isChanged = JSON.stringify(taxSlabs) !== JSON.stringify(saved)
  const save = async (): Promise<boolean> =>
    taxSlabs !== null && commit(() => [patchSettings({ taxSlabs })])
  useLeaveGuard(isChanged, async () => (await save()) || askToDiscard())

  return (
    <CalculatorFrame
      id="tax"
      outcome={outcome}
      calculate={() => {
        calculate()
        if (isChanged) void save()
      }}
      renderDetail={({ shares }) => <TaxPerSlab shares={shares} />}
    >
      <AmountField control={control} name="income" label="Taxable income" />
      <View>
        <Text role="heading" variant="strong">
          Your slabs
        </Text>
        <Text variant="caption">
          Enter the rates that apply to you. They’re kept for next time.
        </Text>
      </View>
      <SlabTable control={control} rows={values.slabs} />
    </CalculatorFrame>
  )
}
