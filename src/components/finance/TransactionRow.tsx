import { useNavigation } from "@react-navigation/native"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import type { ReactElement } from "react"

import { Amount } from "@/components/ui/Amount"
import { IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { useRecords } from "@/hooks/useRecords"
import { UNCATEGORISED } from "@/lib/finance/categories"
import { signedAmount, typeLabels } from "@/lib/finance/transactions"
import type { Transaction } from "@/lib/records/schemas/finance"

import { categoryIcon } from "./categoryIcons"

const AMOUNT_LOOKS = { expense: "", income: "text-green-ink", transfer: "text-muted-foreground" }

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { id, type, note, categoryId, accountId, toAccountId } = transaction
  const navigation = useNavigation()
  const category = useRecords(({ categories }) => categories.get(categoryId)) ?? UNCATEGORISED
  const accounts = useRecords(records => records.accounts)
  const isTransfer = type === "transfer"
  const [title, ...details] = [
    note,
    isTransfer ? !note && typeLabels.transfer : category.name,
    [accountId, toAccountId].flatMap(each => accounts.get(each)?.name ?? []).join(" → "),
  ].flatMap(text => text || [])
  return (
    <Row
      title={title}
      detail={details.join(" · ")}
      leading={
        <IconBadge
          icon={isTransfer ? ArrowLeftRight : categoryIcon(category.icon)}
          hue={category.hue}
        />
      }
      trailing={
        <Amount
          value={signedAmount(transaction)}
          plus={!isTransfer}
          className={AMOUNT_LOOKS[type]}
        />
      }
      onPress={() => navigation.navigate("TransactionForm", { id })}
    />
  )
}
