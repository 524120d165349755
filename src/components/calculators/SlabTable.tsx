import Plus from "lucide-react-native/icons/plus"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useFieldArray, type Control } from "react-hook-form"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { MAX_TAX_SLABS } from "@/lib/calculators/limits"
import type { TaxForm, TaxOutcome } from "@/lib/calculators/tax"
import type { SlabRow } from "@/lib/calculators/taxSlabs"

import { SlabCell, SlabError } from "./SlabCell"

const COLUMNS = [
  { name: "from", heading: "From", spoken: "from", placeholder: "0", className: "flex-[5]" },
  {
    name: "upTo",
    heading: "Up to",
    spoken: "up to",
    placeholder: "No limit",
    className: "flex-[5]",
  },
  { name: "rate", heading: "Rate %", spoken: "rate", placeholder: "", className: "flex-[3]" },
] as const

interface Props {
  control: Control<TaxForm, unknown, TaxOutcome>
  rows: SlabRow[]
}

export function SlabTable({ control, rows }: Props): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: "slabs" })
  const addSlab = (): void =>
    append(
      { from: rows.at(-1)?.upTo ?? "", upTo: "", rate: "" },
      { focusName: `slabs.${fields.length}.upTo` }
    )
  return (
    <View className="gap-2">
      <View className="flex-row gap-1.5 pl-[26px] pr-[38px]">
        {COLUMNS.map(({ heading, className }) => (
          <Text
            key={heading}
            variant="label"
            maxFontSizeMultiplier={1.1}
            className={`${className} text-muted-foreground`}
          >
            {heading}
          </Text>
        ))}
      </View>
      {fields.map(({ id }, row) => (
        <View key={id} className="gap-1">
          <View className="-mr-3 flex-row items-center gap-1.5">
            <Text variant="label" maxFontSizeMultiplier={1.1} className="w-5 text-muted-foreground">
              {row + 1}
            </Text>
            {COLUMNS.map(({ name, spoken, placeholder, className }) => (
              <View key={name} className={className}>
                <SlabCell
                  control={control}
                  name={`slabs.${row}.${name}`}
                  label={`Slab ${row + 1} ${spoken}`}
                  placeholder={placeholder}
                />
              </View>
            ))}
            <IconButton
              icon={X}
              label={`Remove slab ${row + 1}`}
              color="muted-foreground"
              disabled={fields.length === 1}
              onPress={() => remove(row)}
            />
          </View>
          {COLUMNS.map(({ name }) => (
            <SlabError key={name} control={control} name={`slabs.${row}.${name}`} />
          ))}
        </View>
      ))}
      {fields.length < MAX_TAX_SLABS && (
        <Button variant="tinted" icon={Plus} label="Add a slab" onPress={addSlab} />
      )}
    </View>
  )
}
