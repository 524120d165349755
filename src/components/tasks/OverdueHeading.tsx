import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { SectionHeading } from "@/components/ui/SectionHeading"
import { Text } from "@/components/ui/Text"
import { useCommit } from "@/hooks/useCommit"
import { moveOverdueToToday } from "@/lib/tasks/actions"
import { countOf } from "@/lib/text"

export function OverdueHeading({ count }: { count: number }): ReactElement {
  const commit = useCommit()
  return (
    <SectionHeading title="Overdue" isUrgent>
      <Pressable
        role="button"
        className="-mr-4 min-h-11 shrink justify-center px-4 active:opacity-60"
        onPress={() =>
          commit(moveOverdueToToday, { undo: `${countOf(count, "task")} moved to today` })
        }
      >
        <Text variant="label" className="text-blue-ink">
          Move to today
        </Text>
      </Pressable>
    </SectionHeading>
  )
}
