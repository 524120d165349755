import CalendarDays from "lucide-react-native/icons/calendar-days"
import Copy from "lucide-react-native/icons/copy"
import ExternalLink from "lucide-react-native/icons/external-link"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { Linking, View } from "react-native"

import { Field } from "@/components/form/Field"
import { askForDate } from "@/components/sheets/askForDate"
import { askToChoose } from "@/components/sheets/askToChoose"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import type { AddLineTask } from "@/hooks/notes/useLineTask"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useAttempt } from "@/hooks/useAttempt"
import { useCurrentDay } from "@/hooks/useNow"
import { comingDays } from "@/lib/dates/days"
import { linksIn, wordsIn, type Span } from "@/lib/markdown/spans"

interface Tapped {
  lines: Span[][]
  isSecret: boolean
  onEdit(): void
  onCopy(): void
  /** Left out where lines can't become tasks. */
  onAddTask?: AddLineTask
}

const ITEM = "justify-start gap-3"

type Choice = () => unknown

/** What can be done with a row of the reading view. It closes before the chosen action runs. */
export async function showLineMenu(tapped: Tapped): Promise<void> {
  const chosen = await openSheet<Choice>(close => <LineMenu {...tapped} close={close} />, {
    holdsSecret: tapped.isSecret,
  })
  await chosen?.()
}

function LineMenu({
  lines,
  onEdit,
  onCopy,
  onAddTask,
  close,
}: Tapped & { close: CloseSheet<Choice> }): ReactElement {
  const days = comingDays(useCurrentDay())
  const attempt = useAttempt()
  const words = lines.map(wordsIn).join("\n").trim()

  async function addTask(day: string): Promise<void> {
    const distinct = new Set(words.split(/\s*\n\s*/))
    const options = [...distinct].map(line => ({ value: line, label: line }))
    const line = options.length > 1 ? await askToChoose({ title: "Which line?", options }) : words
    if (line) await onAddTask?.(line, day)
  }

  async function addForAnotherDay(): Promise<void> {
    const day = await askForDate({ title: "Due date", mode: "date", value: null, choices: [] })
    if (day) await addTask(day)
  }

  const open = (address: string): Promise<boolean> =>
    attempt(() => Linking.openURL(address), "No app on this phone can open that link.")

  return (
    <SheetBody title={words} onClose={close}>
      {onAddTask && (
        <Field label="Make it a task for">
          <ChipRow>
            {days.map(({ label, value }) => (
              <Chip
                key={label}
                label={label}
                hue="blue"
                selected
                onPress={() => close(() => addTask(value))}
              />
            ))}
            <Chip
              icon={CalendarDays}
              label="Other"
              spokenLabel="Other day"
              onPress={() => close(addForAnotherDay)}
            />
          </ChipRow>
        </Field>
      )}
      <View className="gap-2">
        {linksIn(lines.flat()).map(address => (
          <Row
            key={address}
            title="Open link"
            detail={address}
            leading={<Icon icon={ExternalLink} size={18} />}
            className="overflow-hidden rounded-[14px] border"
            onPress={() => close(() => open(address))}
          />
        ))}
        <Button
          label={lines.length > 1 ? "Edit these lines" : "Edit this line"}
          icon={Pencil}
          className={ITEM}
          onPress={() => close(onEdit)}
        />
        <Button label="Copy" icon={Copy} className={ITEM} onPress={() => close(onCopy)} />
      </View>
    </SheetBody>
  )
}
