import type { ReactElement, ReactNode } from "react"

import { IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { useRecords } from "@/hooks/useRecords"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { moneyOf } from "@/lib/money/amount"
import { formatMoney } from "@/lib/money/format"

import { kindLooks } from "./kindLooks"

interface Props {
  /** Of a task or a transaction. */
  id: string
  control?: ReactNode
  className?: string
  onPress(form: "TaskForm" | "TransactionForm"): void
}

export function LinkedRow({ id, onPress, ...row }: Props): ReactElement {
  const format = useDateFormat()
  const country = useCountry()
  const task = useRecords(({ tasks }) => tasks.get(id))
  const entry = useRecords(({ transactions }) => (task ? undefined : transactions.get(id)))
  const category = useRecords(({ categories }) => categories.get(entry?.categoryId))
  if (task) {
    return (
      <Row
        {...row}
        title={task.title}
        detail={task.dueDate ? format.dayAndTime(task.dueDate, task.dueTime) : undefined}
        leading={<IconBadge {...kindLooks.task} size={36} />}
        onPress={() => onPress("TaskForm")}
      />
    )
  }
  if (!entry) return <Row {...row} title="No longer here" />
  return (
    <Row
      {...row}
      title={entry.note || (category?.name ?? "Transaction")}
      detail={`${formatMoney(moneyOf(entry), country)} · ${format.day(entry.date)}`}
      leading={<IconBadge {...kindLooks.finance} size={36} />}
      onPress={() => onPress("TransactionForm")}
    />
  )
}
