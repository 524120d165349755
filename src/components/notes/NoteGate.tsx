import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"

import { GatePage } from "@/components/locks/GatePage"
import { PinCheck } from "@/components/locks/PinCheck"
import { usePin } from "@/components/locks/usePin"
import { modules } from "@/components/shell/modules"
import { IconBadge } from "@/components/ui/Icon"
import { Screen } from "@/components/ui/Screen"
import { useRecords } from "@/hooks/useRecords"
import { useSingleRun } from "@/hooks/useSingleRun"
import { pinLockOf } from "@/lib/locks/pin"
import type { Key } from "@/lib/sealing/keys"

interface Props {
  title: string
  onOpened(key: Key): Promise<void>
}

/** Takes the editor's place, so every way to a locked note ends at the same prompt. */
export function NoteGate({ title, onOpened }: Props): ReactElement {
  const reset = useSingleRun(usePin().reset)
  const lock = pinLockOf(useRecords(records => records.settings))
  return (
    <Screen title={title} hue={modules.Notes.hue}>
      <GatePage
        emblem={<IconBadge icon={Lock} size={64} />}
        title="This note is locked"
        message="Enter your PIN"
      >
        {lock && <PinCheck lock={lock} onOpened={onOpened} onForgot={reset} />}
      </GatePage>
    </Screen>
  )
}
