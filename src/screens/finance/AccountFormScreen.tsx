import { zodResolver } from "@hookform/resolvers/zod"
import type { StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { useController, useForm } from "react-hook-form"

import { AmountField } from "@/components/form/AmountField"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { modules } from "@/components/shell/modules"
import { ToggleRow } from "@/components/ui/ToggleRow"
import { useCommit } from "@/hooks/useCommit"
import { useRecords } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { accountFormSchema, accountFormValues } from "@/lib/finance/accountForm"
import { saveAccount } from "@/lib/finance/accounts"
import { newId } from "@/lib/ids"

export function AccountFormScreen({ route }: StaticScreenProps<{ id?: string }>): ReactElement {
  const commit = useCommit()
  const country = useCountry()
  const accounts = useRecords(records => records.accounts)
  const [id] = useState(() => route.params.id ?? newId())
  const [existing] = useState(() => accounts.get(id))
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(accountFormSchema(id, accounts.all(), country)),
    defaultValues: accountFormValues(country, existing),
  })
  const { value: isOwed, onChange: setIsOwed } = useController({ control, name: "isOwed" }).field
  const leave = useDiscardGuard(formState.isDirty)
  const save = handleSubmit(async account => {
    if (await commit(saveAccount(account))) leave()
  })
  return (
    <FormScreen
      title={existing ? "Edit account" : "New account"}
      hue={modules.Finance.hue}
      mainAction={{ label: "Save", onPress: save }}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Bank, card or wallet"
        autoFocus={!existing}
      />
      <AmountField
        control={control}
        name="opening"
        label="Opening balance"
        hint="What it held before its first entry here."
        onSubmitEditing={save}
      />
      <ToggleRow
        title="This is money I owe"
        detail="Starts below zero, as a card or loan does."
        className="-mx-4 border-t"
        isOn={isOwed}
        onChange={setIsOwed}
      />
    </FormScreen>
  )
}
