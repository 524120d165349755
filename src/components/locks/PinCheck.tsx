import type { ReactElement } from "react"

import { Button } from "@/components/ui/Button"
import { useSecretEntry } from "@/hooks/locks/useSecretEntry"
import type { PinLock } from "@/lib/locks/pin"
import type { Key } from "@/lib/sealing/keys"

import type { PadAction } from "./PadKey"
import { PinPad } from "./PinPad"

interface Props {
  lock: PinLock
  shortcut?: PadAction
  onOpened(notesKey: Key): unknown
  onForgot(): void
}

/** Asks for the current PIN: on the lock screen, before a locked note, or in a sheet. */
export function PinCheck({ lock, shortcut, onOpened, onForgot }: Props): ReactElement {
  const entry = useSecretEntry(lock, "PIN", onOpened)
  return (
    <>
      <PinPad
        digits={lock.digits}
        error={entry.error}
        isPaused={entry.isPaused}
        shortcut={shortcut}
        onType={entry.clearError}
        onSubmit={entry.submit}
      />
      <Button variant="ghost" label="Forgot PIN?" className="self-center" onPress={onForgot} />
    </>
  )
}
