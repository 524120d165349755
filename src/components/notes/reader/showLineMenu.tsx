import CalendarDays from "lucide-react-native/icons/calendar-days"
import Copy from "lucide-react-native/icons/copy"
import ExternalLink from "lucide-react-native/icons/external-link"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { Linking, View } from "react-native"

import { Field } from "@/components/form/Field"
import { askForDate } from "@/components/sheets/askForDate"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { useCopy } from "@/hooks/useCopy"
import type { AddLineTask } from "@/hooks/notes/useLineTask"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useAttempt } from "@/hooks/useAttempt"
import { useCurrentDay } from "@/hooks/useNow"
import { comingDays } from "@/lib/dates/days"
import { linksIn, wordsIn, type Span } from "@/lib/markdown/spans"

interface Line {
  spans: readonly Span[]
  isSecret: boolean
  onEdit(): void
  /** Left out where lines can't become tasks. */
  onAddTask?: AddLineTask
}

const ITEM = "justify-start gap-3"

type Choice = () => unknown

/** What can be done with a line of the reading view. It closes before the chosen action runs. */
export async function showLineMenu(line: Line): Promise<void> {
  const chosen = await openSheet<Choice>(close => <LineMenu {...line} close={close} />, {
    holdsSecret: line.isSecret,
  })
  await chosen?.()
}

function LineMenu({
  spans,
  onEdit,
  onAddTask,
  close,
}: Line & { close: CloseSheet<Choice> }): ReactElement {
  const days = comingDays(useCurrentDay())
  const copy = useCopy()
  const attempt = useAttempt()
  const words = wordsIn(spans).trim()

  async function addForAnotherDay(): Promise<void> {
    const day = await askForDate({ title: "Due date", mode: "date", value: null, choices: [] })
    if (day) await onAddTask?.(words, day)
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
                onPress={() => close(() => onAddTask(words, value))}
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
        {linksIn(spans).map(address => (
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
          label="Edit this line"
          icon={Pencil}
          className={ITEM}
          onPress={() => close(onEdit)}
        />
        <Button
          label="Copy"
          icon={Copy}
          className={ITEM}
          onPress={() => close(() => copy(words))}
        />
      </View>
    </SheetBody>
  )
}
