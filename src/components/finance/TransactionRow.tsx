import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"

import { AttachmentMark } from "@/components/attachments/AttachmentMark"
import { Row } from "@/components/ui/Row"
import { useRecords } from "@/hooks/useRecords"
import { UNCATEGORISED } from "@/lib/finance/categories"
import { accountNames, typeLabels } from "@/lib/finance/transactions"
import type { Transaction } from "@/lib/records/schemas/finance"

import { EntryAmount, EntryBadge } from "./EntryLook"

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { id, type, note, categoryId } = transaction
  const navigation = useNavigation()
  const category = useRecords(({ categories }) => categories.get(categoryId)) ?? UNCATEGORISED
  const accounts = useRecords(records => records.accounts)
  const isTransfer = type === "transfer"
  const [title, ...details] = [
    note,
    isTransfer ? !note && typeLabels.transfer : category.name !== note && category.name,
    accountNames(accounts, transaction),
  ].flatMap(text => text || [])
  return (
    <Row
      title={title}
      detail={details.join(" · ")}
      leading={<EntryBadge entry={transaction} />}
      trailing={
        <>
          <AttachmentMark ownerId={id} />
          <EntryAmount entry={transaction} />
        </>
      }
      onPress={() => navigation.navigate("TransactionForm", { id })}
    />
  )
}
