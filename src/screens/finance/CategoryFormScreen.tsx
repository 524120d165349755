import { zodResolver } from "@hookform/resolvers/zod"
import type { StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { useController, useForm } from "react-hook-form"

import { IconPicker } from "@/components/finance/categories/IconPicker"
import { categoryIcon } from "@/components/finance/categoryIcons"
import { FormScreen } from "@/components/form/FormScreen"
import { HuePicker } from "@/components/form/HuePicker"
import { TextField } from "@/components/form/TextField"
import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { modules } from "@/components/shell/modules"
import { IconBadge } from "@/components/ui/Icon"
import { useCommit } from "@/hooks/useCommit"
import { useRecords } from "@/hooks/useRecords"
import { blankCategory, saveCategory } from "@/lib/finance/categories"
import { categoryFormSchema } from "@/lib/finance/categoryForm"
import { newId } from "@/lib/ids"
import type { Category } from "@/lib/records/schemas/finance"

type Params = { id?: string; type: Category["type"] }

export function CategoryFormScreen({ route: { params } }: StaticScreenProps<Params>): ReactElement {
  const commit = useCommit()
  const categories = useRecords(records => records.categories)
  const [initial] = useState(
    () => categories.get(params.id) ?? blankCategory(categories, newId(), params.type)
  )
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(categoryFormSchema(initial, categories)),
    defaultValues: initial,
  })
  const { value: hue, onChange: setHue } = useController({ control, name: "hue" }).field
  const { value: icon, onChange: setIcon } = useController({ control, name: "icon" }).field
  const leave = useDiscardGuard(formState.isDirty)
  const save = handleSubmit(async category => {
    if (await commit(saveCategory(category))) leave()
  })
  return (
    <FormScreen
      title={params.id ? "Edit category" : `New ${params.type} category`}
      hue={modules.Finance.hue}
      mainAction={{ label: "Save", onPress: save }}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!params.id}
        before={<IconBadge icon={categoryIcon(icon)} hue={hue} size={32} />}
      />
      <HuePicker value={hue} onChange={setHue} />
      <IconPicker value={icon} hue={hue} onChange={setIcon} />
    </FormScreen>
  )
}
