import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { categoryIcon } from "@/components/finance/categoryIcons"
import { AccountChip } from "@/components/finance/entry/AccountChip"
import { useQuickCreate } from "@/components/finance/entry/useQuickCreate"
import { askForText } from "@/components/sheets/askForText"
import { askToChoose, type Option } from "@/components/sheets/askToChoose"
import { Chip } from "@/components/ui/Chip"
import { useLedger } from "@/hooks/finance/useLedger"
import { useCountry } from "@/hooks/useRegion"
import type { Entry, Picks } from "@/lib/capture/entry"
import { offeredCategories, UNCATEGORISED, type CategoryLook } from "@/lib/finance/categories"
import { toMoney } from "@/lib/money/amount"
import { formatForInput, formatMoney } from "@/lib/money/format"
import { parseAmount } from "@/lib/money/parse"

type Props<Fields> = Fields & { onPick(picks: Picks): void }

export function AmountChip({
  amountMinor = 0,
  onPick,
}: Props<Pick<Entry, "amountMinor">>): ReactElement {
  const country = useCountry()
  const amount = toMoney(amountMinor, country.decimals)
  const shown = formatMoney(amount, country)

  const change = (): Promise<boolean> =>
    askForText({
      title: "Amount",
      box: {
        label: `Amount in ${country.currency}`,
        inputMode: "decimal",
        placeholder: formatForInput(toMoney(0, country.decimals), country),
        selectTextOnFocus: true,
      },
      initial: amountMinor ? formatForInput(amount, country) : "",
      confirmLabel: "Done",
      submit: async text => onPick({ amountMinor: parseAmount(text, country.code) }),
    })

  return amountMinor ? (
    <Chip selected label={shown} spokenLabel={`Amount: ${shown}`} onPress={change} />
  ) : (
    <Chip selected hue="red" label="Set the amount" onPress={change} />
  )
}

// No category has a number for its id.
const NEW_CATEGORY = 0

type CategoryOption = Option<string | null | typeof NEW_CATEGORY>

function optionFor(value: string | null, { name, icon, hue }: CategoryLook): CategoryOption {
  return { value, label: name, icon: categoryIcon(icon), hue }
}

/** The category and the account. */
export function MoneyChips({
  type,
  categoryId,
  accountId,
  onPick,
}: Props<NonNullable<Entry["money"]>>): ReactElement {
  const ledger = useLedger()
  const create = useQuickCreate()
  const category = ledger.categories.get(categoryId)

  async function chooseCategory(): Promise<void> {
    const options: CategoryOption[] = [
      ...offeredCategories(ledger, type).map(offered => optionFor(offered.id, offered)),
      optionFor(null, UNCATEGORISED),
      { value: NEW_CATEGORY, label: "New category", icon: Plus, hue: "slate" },
    ]
    const answer = await askToChoose({ title: "Category", options, current: categoryId })
    const chosen = answer === NEW_CATEGORY ? await create.category(type) : answer
    if (chosen !== undefined) onPick({ categoryId: chosen })
  }

  return (
    <>
      <Chip
        selected={category !== undefined}
        icon={categoryIcon((category ?? UNCATEGORISED).icon)}
        label={category?.name ?? "Category"}
        spokenLabel={category && `Category: ${category.name}`}
        onPress={chooseCategory}
      />
      <AccountChip value={accountId} onChange={chosen => onPick({ accountId: chosen })} />
    </>
  )
}
