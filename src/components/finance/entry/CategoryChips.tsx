import Ellipsis from "lucide-react-native/icons/ellipsis"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"

import { Field } from "@/components/form/Field"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { useLedger } from "@/hooks/finance/useLedger"
import { openSheet } from "@/hooks/sheets"
import { offeredCategories } from "@/lib/finance/categories"
import { categoriesThatFit } from "@/lib/finance/chipLayout"
import type { Category } from "@/lib/records/schemas/finance"

import { categoryIcon } from "../categoryIcons"
import { useQuickCreate } from "./useQuickCreate"

const WIDEST_FORM = 560
const MARGINS = 32

interface Props {
  type: Category["type"]
  value: string | null
  onChange(categoryId: string | null): void
}

/** The most used categories, with the rest behind More. */
export function CategoryChips({ type, value, onChange }: Props): ReactElement {
  const ledger = useLedger()
  const create = useQuickCreate()
  const { width, fontScale } = useWindowDimensions()
  const offered = offeredCategories(ledger, type)
  const room = { width: Math.min(width, WIDEST_FORM) - MARGINS, fontScale }

  const chipsFor = (categories: Category[], choose: (id: string) => void): ReactElement[] =>
    categories.map(({ id, name, icon, hue }) => (
      <Chip
        key={id}
        role="radio"
        label={name}
        icon={categoryIcon(icon)}
        hue={hue}
        selected={id === value}
        onPress={() => choose(id)}
      />
    ))

  async function showAll(): Promise<void> {
    const answer = await openSheet<{ id: string | null } | "new">(close => (
      <SheetBody title="Category" onClose={close}>
        <ChipRow>
          {chipsFor(offered, id => close({ id }))}
          <Chip
            role="radio"
            label="None"
            selected={value === null}
            onPress={() => close({ id: null })}
          />
        </ChipRow>
        <Button icon={Plus} label="New category" onPress={() => close("new")} />
      </SheetBody>
    ))
    const id = answer === "new" ? await create.category(type) : answer?.id
    if (id !== undefined) onChange(id)
  }

  return (
    <Field label="Category">
      <ChipRow>
        {chipsFor(categoriesThatFit(offered, ledger.categories.get(value), room), onChange)}
        <Chip icon={Ellipsis} label="More" spokenLabel="More categories" onPress={showAll} />
      </ChipRow>
    </Field>
  )
}
