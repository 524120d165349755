import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"

import { categoryIcon } from "@/components/finance/categoryIcons"
import { Icon, IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import type { ImportDraft } from "@/hooks/statements/useImportDraft"
import { UNCATEGORISED } from "@/lib/finance/categories"
import { titleOf, type Line } from "@/lib/import/ledger/lines"
import { categoryOf } from "@/lib/import/ledger/plan"
import { countOf } from "@/lib/text"

interface Props {
  lines: Line[]
  draft: ImportDraft
  onPress(line: Line): void
}

export function PayeeRow({ lines, draft: { plan, picks }, onPress }: Props): ReactElement {
  const [first] = lines
  const { name, icon, hue } = categoryOf(first, plan, picks) ?? UNCATEGORISED
  return (
    <Row
      title={titleOf(first)}
      detail={`${countOf(lines.length, "payment")} ${first.thousandths < 0 ? "out" : "in"} · ${name}`}
      leading={<IconBadge icon={categoryIcon(icon)} hue={hue} />}
      trailing={<Icon icon={ChevronRight} color="muted-foreground" />}
      onPress={() => onPress(first)}
    />
  )
}
