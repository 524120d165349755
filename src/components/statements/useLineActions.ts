import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import Check from "lucide-react-native/icons/check"
import Plus from "lucide-react-native/icons/plus"
import Tags from "lucide-react-native/icons/tags"

import { categoryIcon, categoryOption } from "@/components/finance/categoryIcons"
import { useQuickCreate } from "@/components/finance/entry/useQuickCreate"
import { askToChoose } from "@/components/sheets/askToChoose"
import { showMenu } from "@/components/sheets/showMenu"
import type { Detail } from "@/components/ui/DetailsTable"
import type { ImportDraft } from "@/hooks/statements/useImportDraft"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { offeredCategories, UNCATEGORISED } from "@/lib/finance/categories"
import { typeLabels } from "@/lib/finance/transactions"
import { titleOf, type Line } from "@/lib/import/ledger/lines"
import { categoryOf, isTicked } from "@/lib/import/ledger/plan"
import { formatMoney } from "@/lib/money/format"
import type { Transaction } from "@/lib/records/schemas/finance"
import { startOf } from "@/lib/text"

import { useAccountChoice } from "./useAccountChoice"

interface LineActions {
  chooseCategory(line: Line): Promise<void>
  showLineMenu(line: Line): Promise<void>
}

const NEW_CATEGORY = { value: "", label: "New category", icon: Plus, hue: "slate" } as const

export function useLineActions(draft: ImportDraft): LineActions {
  const { plan, picks } = draft
  const country = useCountry()
  const format = useDateFormat()
  const create = useQuickCreate()
  const askForAccount = useAccountChoice()

  async function chooseCategory(line: Line): Promise<void> {
    const type = line.thousandths < 0 ? "expense" : "income"
    const answer = await askToChoose<string | null>({
      title: titleOf(line),
      message: "Every row with this payee gets the category.",
      current: categoryOf(line, plan, picks)?.id ?? null,
      options: [
        ...offeredCategories(plan.ledger, type).map(categoryOption),
        { value: null, label: "None", icon: categoryIcon(UNCATEGORISED.icon), hue: "slate" },
        NEW_CATEGORY,
      ],
    })
    const id = answer === NEW_CATEGORY.value ? await create.category(type) : answer
    if (id !== undefined) draft.setCategory(line, id)
  }

  async function markAsTransfer(line: Line): Promise<void> {
    const title = line.thousandths < 0 ? "Transfer to" : "Transfer from"
    const id = await askForAccount({ title, exceptId: line.accountId })
    if (id) draft.setTransfer(line, id)
  }

  function describe(name: string, entry: Transaction | null): Detail[] {
    if (!entry) return []
    const what = entry.note || plan.ledger.categories.get(entry.categoryId)?.name
    return [
      [name, `${startOf(what ?? typeLabels[entry.type], 80)} · ${format.fullDay(entry.date)}`],
    ]
  }

  function showLineMenu(line: Line): Promise<void> {
    const { row, otherAccountId, thousandths } = line
    const isWanted = isTicked(line, picks)
    const isOpen = isWanted && !row.toAccount
    return showMenu({
      title: titleOf(line),
      details: [
        ["Amount", formatMoney(BigInt(thousandths), country, { plus: true })],
        ["Date", format.fullDay(row.date)],
        ["Account", plan.accounts.get(line.accountId)?.name ?? ""],
        ["In the file", `Line ${row.line}`],
        ...describe("Recorded as", line.match),
        ...describe("Joins", line.otherHalf),
      ],
      items: [
        !isWanted && {
          label: "Import it anyway",
          icon: Check,
          onPress: () => draft.tick(line, true),
        },
        isOpen &&
          !otherAccountId && {
            label: "Set the category",
            icon: Tags,
            onPress: () => chooseCategory(line),
          },
        isOpen && {
          label: otherAccountId ? "Not a transfer" : "Mark as a transfer",
          icon: ArrowLeftRight,
          onPress: () => (otherAccountId ? draft.setTransfer(line, null) : markAsTransfer(line)),
        },
        isOpen && {
          label: `Change to money ${thousandths < 0 ? "in" : "out"}`,
          icon: ArrowUpDown,
          onPress: () => draft.flip(line),
        },
      ],
    })
  }

  return { chooseCategory, showLineMenu }
}
