import ShieldAlert from "lucide-react-native/icons/shield-alert"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement } from "react"
import { View } from "react-native"

import { BackUpButton } from "@/components/backup/BackUpButton"
import { useRestore } from "@/components/backup/useRestore"
import { IconBadge } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"

import { LinkRow } from "./LinkRow"
import { SettingsCard } from "./SettingsCard"

export function BackupCard(): ReactElement {
  const restore = useRestore()
  const format = useDateFormat()
  const { lastBackupAt, changedSince } = useRecords(records => records.settings)
  const since = changedSince ? "You’ve made changes since" : "Nothing has changed since"
  return (
    <SettingsCard title="Backup">
      <View className="gap-3 border-b border-border p-4">
        <View className="flex-row items-center gap-3">
          {lastBackupAt ? (
            <IconBadge icon={ShieldCheck} hue={changedSince ? "blue" : "green"} />
          ) : (
            <IconBadge icon={ShieldAlert} hue="amber" />
          )}
          <View className="flex-1">
            <Text variant="strong">
              {lastBackupAt ? `Last backup: ${format.instant(lastBackupAt)}` : "No backup yet"}
            </Text>
            <Text variant="caption">{lastBackupAt ? since : "This phone has the only copy"}</Text>
          </View>
        </View>
        <Text variant="caption">
          Nothing goes to a cloud. A backup is one file with everything in it, and the way to move
          to a new phone.
        </Text>
        <BackUpButton variant="tinted" />
      </View>
      <LinkRow title="Restore a backup" onPress={restore} />
    </SettingsCard>
  )
}
