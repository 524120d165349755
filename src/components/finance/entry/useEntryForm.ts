import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"

import { useCurrentDay } from "@/hooks/useNow"
import { useRecordStore } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { preparePayees, recallPayee } from "@/lib/finance/payees"
import {
  transactionFormSchema,
  transactionFormValues,
  type TransactionDraft,
  type TransactionFields,
  type TransactionFormValues as Values,
} from "@/lib/finance/transactionForm"

const AS_EDIT = { shouldDirty: true }

interface EntryForm extends Pick<
  UseFormReturn<Values, unknown, TransactionFields>,
  "control" | "handleSubmit"
> {
  /** Sets what the owner picked. No suggestion replaces it. */
  choose(fields: Partial<Values>): void
  changeType(type: Values["type"]): void
  /** Takes the category and account last used with this note. */
  suggestFrom(note: string): void
}

export function useEntryForm(draft: TransactionDraft): EntryForm {
  const store = useRecordStore()
  const country = useCountry()
  const today = useCurrentDay()
  const [initial] = useState(() => transactionFormValues(store.records(), draft, country, today))
  const [picked, setPicked] = useState<Partial<Values>>({
    accountId: draft.accountId,
    categoryId: draft.categoryId ?? undefined,
  })
  const { control, handleSubmit, getValues, setValue, clearErrors } = useForm({
    resolver: zodResolver(transactionFormSchema(country, draft)),
    defaultValues: initial,
  })

  useEffect(() => void preparePayees(store.records().transactions), [store])

  function suggestFrom(note: string): void {
    const type = getValues("type")
    if (type === "transfer") return
    const records = store.records()
    const habit = recallPayee(records, note, type)
    const keepsPick =
      picked.categoryId === null || records.categories.get(picked.categoryId)?.type === type
    setValue("categoryId", (keepsPick ? picked : habit)?.categoryId ?? null, AS_EDIT)
    if (!picked.accountId) setValue("accountId", habit?.accountId ?? initial.accountId, AS_EDIT)
  }

  return {
    control,
    handleSubmit,
    suggestFrom,
    choose(fields) {
      setPicked(earlier => ({ ...earlier, ...fields }))
      for (const [name, value] of Object.entries(fields))
        setValue(name as keyof Values, value, AS_EDIT)
      clearErrors("toAccountId")
    },
    changeType(type) {
      setValue("type", type, AS_EDIT)
      suggestFrom(getValues("note"))
    },
  }
}
