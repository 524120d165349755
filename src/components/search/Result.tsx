import { useNavigation } from "@react-navigation/native"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import { useContext, type ReactElement } from "react"

import { calculatorTiles } from "@/components/calculators/calculatorTiles"
import { categoryIcon } from "@/components/finance/categoryIcons"
import { useOpenReminder } from "@/components/reminders/useOpenReminder"
import { modules } from "@/components/shell/modules"
import { Amount } from "@/components/ui/Amount"
import { lookOf } from "@/components/vault/documentLooks"
import { useDocumentAccess } from "@/components/vault/useDocumentAccess"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { useSingleRun } from "@/hooks/useSingleRun"
import { formatBytes } from "@/lib/files/size"
import { UNCATEGORISED } from "@/lib/finance/categories"
import { signedAmount, typeLabels } from "@/lib/finance/transactions"
import { ringTime } from "@/lib/reminders/timing"
import type { Findable, GroupName, Hit } from "@/lib/search/everything"
import { previewNote, previewTask } from "@/lib/search/preview"
import { fileNameOf } from "@/lib/vault/kinds"
import { isProtected } from "@/lib/vault/password"

import { TermsContext } from "./Highlighted"
import { ResultRow } from "./ResultRow"

type Props<Name extends GroupName> = { item: Findable[Name] }

export function Result({ hit: { group, item } }: { hit: Hit }): ReactElement {
  switch (group) {
    case "Notes":
      return <NoteResult item={item} />
    case "Tasks":
      return <TaskResult item={item} />
    case "Reminders":
      return <ReminderResult item={item} />
    case "Documents":
      return <DocumentResult item={item} />
    case "Transactions":
      return <TransactionResult item={item} />
    case "Calculators":
      return <CalculatorResult item={item} />
  }
}

function NoteResult({ item }: Props<"Notes">): ReactElement {
  const navigation = useNavigation()
  const format = useDateFormat()
  const { heading, preview } = previewNote(item, useContext(TermsContext))
  return (
    <ResultRow
      {...modules.Notes}
      title={heading}
      facts={format.recent(item.updatedAt)}
      preview={preview}
      isLocked={item.locked}
      onPress={() => navigation.navigate("NoteEditor", { id: item.id })}
    />
  )
}

function TaskResult({ item }: Props<"Tasks">): ReactElement {
  const navigation = useNavigation()
  const format = useDateFormat()
  const terms = useContext(TermsContext)
  const due = item.dueDate ? format.dayAndTime(item.dueDate, item.dueTime) : "No date"
  return (
    <ResultRow
      icon={modules.Tasks.icon}
      hue={item.done ? "slate" : modules.Tasks.hue}
      title={item.title}
      facts={item.done ? "Done" : due}
      preview={previewTask(item, terms)}
      onPress={() => navigation.navigate("TaskForm", { id: item.id })}
    />
  )
}

function ReminderResult({ item }: Props<"Reminders">): ReactElement {
  const openReminder = useOpenReminder()
  const format = useDateFormat()
  return (
    <ResultRow
      icon={modules.Reminders.icon}
      hue={item.status === "scheduled" ? modules.Reminders.hue : "slate"}
      title={item.title}
      facts={format.instant(ringTime(item))}
      onPress={() => openReminder(item)}
    />
  )
}

function DocumentResult({ item }: Props<"Documents">): ReactElement {
  const access = useDocumentAccess()
  const format = useDateFormat()
  const open = useSingleRun(() => access.open(item))
  return (
    <ResultRow
      {...lookOf(item)}
      title={fileNameOf(item)}
      facts={`${format.recent(item.addedAt)} · ${formatBytes(item.sizeBytes)}`}
      isLocked={isProtected(item)}
      onPress={open}
    />
  )
}

function TransactionResult({ item }: Props<"Transactions">): ReactElement {
  const navigation = useNavigation()
  const format = useDateFormat()
  const category = useRecords(({ categories }) => categories.get(item.categoryId)) ?? UNCATEGORISED
  const isTransfer = item.type === "transfer"
  const label = isTransfer ? typeLabels.transfer : category.name
  return (
    <ResultRow
      icon={isTransfer ? ArrowLeftRight : categoryIcon(category.icon)}
      hue={category.hue}
      title={item.note || label}
      facts={format.day(item.date)}
      preview={item.note && label}
      trailing={
        <Amount
          value={signedAmount(item)}
          plus={!isTransfer}
          className={item.type === "income" ? "text-green-ink" : undefined}
        />
      }
      onPress={() => navigation.navigate("TransactionForm", { id: item.id })}
    />
  )
}

function CalculatorResult({ item }: Props<"Calculators">): ReactElement {
  const navigation = useNavigation()
  return (
    <ResultRow
      {...calculatorTiles[item.id]}
      title={item.name}
      preview={item.keywords.join(", ")}
      onPress={() => navigation.navigate("Calculator", { id: item.id })}
    />
  )
}
