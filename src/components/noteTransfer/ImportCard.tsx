import FolderOpen from "lucide-react-native/icons/folder-open"
import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { SettingsCard } from "@/components/settings/SettingsCard"
import { withProgress } from "@/components/sheets/withProgress"
import { Banner } from "@/components/ui/Banner"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { useAttempt } from "@/hooks/useAttempt"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import { importNotes, wasUndone, type NoteImport } from "@/lib/import/notes/importNotes"

import { ImportGuide } from "./ImportGuide"
import { ImportResult } from "./ImportResult"

export function ImportCard(): ReactElement {
  const services = useServices()
  const store = useRecordStore()
  const [{ result, problem }, setOutcome] = useState<{ result?: NoteImport; problem?: string }>({})
  const attempt = useAttempt(message => setOutcome({ problem: message }))
  const shown = useRecords(records => (result && !wasUndone(result, records) ? result : null))

  const choose = useSingleRun(() =>
    attempt(async () => {
      const picked = await services.filePicker.pickFiles({ multiple: true })
      if (picked.length === 0) return
      const imported = await withProgress("Importing notes", report =>
        importNotes(store, services, picked, report)
      )
      setOutcome({ result: imported })
    }, "Check that the phone has free space, then try again.")
  )

  return (
    <SettingsCard title="Import">
      <View className="gap-3 p-4">
        {!shown && !problem && <ImportGuide />}
        {shown && <ImportResult result={shown} />}
        {problem ? (
          <View role="alert" aria-live="assertive">
            <Banner hue="red" title="Nothing was imported" message={problem} />
          </View>
        ) : null}
        <RaisedButton
          label={shown ? "Choose more files" : "Choose files"}
          icon={FolderOpen}
          onPress={choose}
        />
      </View>
    </SettingsCard>
  )
}
