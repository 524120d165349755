import Download from "lucide-react-native/icons/download"
import Lock from "lucide-react-native/icons/lock"
import Share2 from "lucide-react-native/icons/share-2"
import type { ReactElement } from "react"
import { View } from "react-native"

import { SettingsCard } from "@/components/settings/SettingsCard"
import { withProgress } from "@/components/sheets/withProgress"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { Text } from "@/components/ui/Text"
import { useAttempt } from "@/hooks/useAttempt"
import { useFileHandover } from "@/hooks/useFileHandover"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import { exportNotes, exportScope } from "@/lib/export/notes"
import { countOf } from "@/lib/text"

export function ExportCard(): ReactElement {
  const services = useServices()
  const store = useRecordStore()
  const attempt = useAttempt()
  const handover = useFileHandover()
  const { included, lockedCount } = exportScope(useRecords(records => records.notes))
  const isEmpty = included.length === 0

  const send = useSingleRun((way: "save" | "share") =>
    attempt(async () => {
      const file = await withProgress("Exporting notes", report =>
        exportNotes(services, store.records(), report)
      )
      await handover[way](file)
    }, "Couldn’t export. Check that the phone has free space, then try again.")
  )

  return (
    <SettingsCard title="Export">
      <View className="gap-3 p-4">
        <View>
          <Text className="font-medium">
            {isEmpty ? "No notes to export" : `${countOf(included.length, "note")} as Markdown`}
          </Text>
          <Text variant="caption">
            One zip that any editor can read, with your folders, dates and pins. Trash and
            attachments stay here.
          </Text>
        </View>
        {lockedCount > 0 && (
          <Banner
            icon={Lock}
            title={`${countOf(lockedCount, "locked note is", "locked notes are")} left out`}
            message="Unlock a note to export it."
          />
        )}
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Save to device"
            icon={Download}
            className="grow"
            disabled={isEmpty}
            onPress={() => send("save")}
          />
          <Button
            label="Share"
            icon={Share2}
            className="grow"
            disabled={isEmpty}
            onPress={() => send("share")}
          />
        </View>
      </View>
    </SettingsCard>
  )
}
