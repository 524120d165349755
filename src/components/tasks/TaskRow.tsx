import { useNavigation } from "@react-navigation/native"
import Bell from "lucide-react-native/icons/bell"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import RepeatIcon from "lucide-react-native/icons/repeat"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { AttachmentMark } from "@/components/attachments/AttachmentMark"
import { Fact, Facts } from "@/components/reminders/Facts"
import { Checkbox } from "@/components/ui/Checkbox"
import { classes } from "@/components/ui/classes"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useCommit } from "@/hooks/useCommit"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import type { Task } from "@/lib/records/schemas/task"
import { repeatLabels } from "@/lib/reminders/labels"
import { setTaskDone } from "@/lib/tasks/actions"
import type { TaskGroup } from "@/lib/tasks/groups"

export function TaskRow({ task, group }: { task: Task; group: TaskGroup }): ReactElement {
  const navigation = useNavigation()
  const commit = useCommit()
  const format = useDateFormat()
  const { id, title, notes, done, dueDate, dueTime, repeat, reminderId } = task
  const willRing = useRecords(({ reminders }) => reminders.get(reminderId)?.status === "scheduled")
  // Under the heading Today, the date alone says nothing new.
  const due = dueDate && (dueTime || group !== "Today") ? format.dayAndTime(dueDate, dueTime) : null
  return (
    <View className="flex-row items-start border-b border-border pl-1.5">
      <View className="py-1">
        <Checkbox
          label={title}
          checked={done}
          onChange={isDone =>
            commit(setTaskDone(id, isDone), { undo: isDone ? "Task done" : "Task reopened" })
          }
        />
      </View>
      <Pressable
        role="button"
        className="min-h-[52px] flex-1 gap-0.5 pb-3 pl-1 pr-4 pt-[15px] active:opacity-60"
        onPress={() => navigation.navigate("TaskForm", { id })}
      >
        <Text
          numberOfLines={3}
          className={classes("font-medium", done && "text-muted-foreground line-through")}
        >
          {title}
        </Text>
        {notes ? (
          <Text variant="caption" numberOfLines={1}>
            {notes}
          </Text>
        ) : null}
        <Facts>
          {due !== null && <Fact icon={CalendarDays} text={due} isUrgent={group === "Overdue"} />}
          {repeat !== "none" && <Fact icon={RepeatIcon} text={repeatLabels[repeat]} />}
          {willRing && (
            <View role="img" aria-label="With a reminder" className="min-h-5 justify-center">
              <Icon icon={Bell} size={14} color="muted-foreground" />
            </View>
          )}
          <AttachmentMark ownerId={id} />
        </Facts>
      </Pressable>
    </View>
  )
}
