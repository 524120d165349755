import ScrollText from "lucide-react-native/icons/scroll-text"
import Share2 from "lucide-react-native/icons/share-2"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { LogRow } from "@/components/settings/LogRow"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconButton } from "@/components/ui/IconButton"
import { List } from "@/components/ui/List"
import { Screen } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"
import { useAttempt } from "@/hooks/useAttempt"
import { useServices } from "@/hooks/useServices"
import { logAsText } from "@/lib/telemetry/log"

const ABOUT =
  "The screens you open and any errors are listed here, and go nowhere unless you share them."

export function UsageLogScreen(): ReactElement {
  const { sharing, system, usageLog } = useServices()
  const attempt = useAttempt()
  const entries = useStore(usageLog.state, state => state.entries)
  const isEmpty = entries.length === 0
  const share = (): Promise<boolean> =>
    attempt(
      () => sharing.shareText("Pocketfold log", logAsText(entries, system.appVersion)),
      "Couldn’t open the share sheet."
    )
  return (
    <Screen
      title="Usage log"
      hue="blue"
      actions={
        <>
          <IconButton icon={Share2} label="Share the log" disabled={isEmpty} onPress={share} />
          <IconButton
            icon={Trash}
            label="Clear the log"
            color="red-ink"
            disabled={isEmpty}
            onPress={usageLog.clear}
          />
        </>
      }
    >
      {isEmpty ? (
        <EmptyState icon={ScrollText} title="The log is empty" message={ABOUT} />
      ) : (
        <List
          data={entries}
          renderItem={({ item }) => <LogRow entry={item} />}
          ListHeaderComponent={
            <Text variant="caption" className="border-b border-border px-4 pb-3">
              {ABOUT}
            </Text>
          }
        />
      )}
    </Screen>
  )
}
