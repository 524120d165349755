import Lock from "lucide-react-native/icons/lock"
import { useState, type ReactElement } from "react"

import { TextBox } from "@/components/form/TextBox"
import { SheetBody, type SheetHeading } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { useSecretEntry } from "@/hooks/locks/useSecretEntry"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useSingleRun } from "@/hooks/useSingleRun"
import type { Key, WrappedKey } from "@/lib/sealing/keys"

import { usePasswordBox } from "./usePasswordBox"

type Answer = Key | "forgot"

interface Question extends SheetHeading {
  lock: WrappedKey
  confirmLabel: string
  isDestructive?: boolean
  /** Offers a way on without the password, answered as "forgot". */
  forgotLabel?: string
}

/** Asks until the password is right, and gives the key that it wraps. */
export function askForPassword(question: Question): Promise<Answer | undefined> {
  return openSheet<Answer>(close => <PasswordSheet {...question} close={close} />, {
    holdsSecret: true,
  })
}

function PasswordSheet({
  lock,
  confirmLabel,
  isDestructive,
  forgotLabel,
  close,
  ...heading
}: Question & { close: CloseSheet<Answer> }): ReactElement {
  const box = usePasswordBox()
  const entry = useSecretEntry(lock, "password", close)
  const [password, setPassword] = useState("")
  const canSubmit = password !== "" && !entry.isPaused
  const submit = useSingleRun(async () => canSubmit && entry.submit(password))
  return (
    <SheetBody icon={Lock} {...heading} onClose={close}>
      <TextBox
        {...box}
        autoFocus
        label="Password"
        submitBehavior="submit"
        value={password}
        error={entry.error}
        onSubmitEditing={submit}
        onChangeText={typed => {
          setPassword(typed)
          entry.clearError()
        }}
      />
      <RaisedButton
        label={confirmLabel}
        hue={isDestructive ? "red" : undefined}
        disabled={!canSubmit}
        onPress={submit}
      />
      {forgotLabel ? (
        <Button variant="ghost" label={forgotLabel} onPress={() => close("forgot")} />
      ) : null}
    </SheetBody>
  )
}
