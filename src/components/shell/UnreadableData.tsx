import DatabaseZap from "lucide-react-native/icons/database-zap"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { useRestore } from "@/components/backup/useRestore"
import { useErase } from "@/components/locks/useErase"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { showError } from "@/hooks/notices"
import { useRecordStore } from "@/hooks/useRecords"
import type { OpenProblem } from "@/lib/records/load"

const EXPLANATIONS: Record<OpenProblem, string> = {
  readFailed: "The phone’s storage didn’t answer. Check that it has free space, then try again.",
  settingsDamaged: "The part of your data that holds the settings and locks is damaged.",
  newerFormat: "It was saved by a newer version of Pocketfold. Update the app to open it.",
}

export function UnreadableData({ problem }: { problem: OpenProblem }): ReactElement {
  const store = useRecordStore()
  const restore = useRestore()
  const erase = useErase()

  async function retry(): Promise<void> {
    await store.open()
    if (store.state.getState().problem) showError("It still doesn’t open.")
  }

  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <EmptyState
        icon={DatabaseZap}
        hue="amber"
        title="Your data didn’t open"
        message={`${EXPLANATIONS[problem]} Nothing has been changed or deleted.`}
      >
        <RaisedButton label="Retry" onPress={retry} />
        {/* Data of a newer format is sound, and is never written over. */}
        {problem !== "newerFormat" && (
          <>
            <Button label="Restore a backup" onPress={restore} />
            <Button variant="danger" label="Erase everything" onPress={erase} />
          </>
        )}
      </EmptyState>
    </ScrollView>
  )
}
