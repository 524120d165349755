import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"

import { Amount } from "@/components/ui/Amount"
import { IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { useRecords } from "@/hooks/useRecords"
import { moneyOf } from "@/lib/money/amount"
import type { Transaction } from "@/lib/records/schemas/finance"

import { categoryIcon } from "./categoryIcons"

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const navigation = useNavigation()
  const category = useRecords(({ categories }) => categories.get(transaction.categoryId))
  const account = useRecords(({ accounts }) => accounts.get(transaction.accountId))
  const isIncome = transaction.type === "income"
  const [title = "", ...details] = [
    transaction.note,
    category?.name ?? "Uncategorised",
    account?.name,
  ].filter(Boolean)
  return (
    <Row
      title={title}
      detail={details.join(" · ")}
      leading={<IconBadge icon={categoryIcon(category?.icon)} hue={category?.hue ?? "slate"} />}
      trailing={
        <Amount
          value={isIncome ? moneyOf(transaction) : -moneyOf(transaction)}
          plus
          className={isIncome ? "text-green-ink" : undefined}
        />
      }
      onPress={() => navigation.navigate("TransactionForm", { id: transaction.id })}
    />
  )
}
