import { zodResolver } from "@hookform/resolvers/zod"
import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { TextField } from "@/components/form/TextField"
import { SheetBody, type SheetHeading } from "@/components/sheets/SheetBody"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useAttempt } from "@/hooks/useAttempt"
import { useSingleRun } from "@/hooks/useSingleRun"
import { MAX_PASSWORD_LENGTH, newPasswordForm } from "@/lib/locks/passwordForm"

import { usePasswordBox } from "./usePasswordBox"

interface Question extends SheetHeading {
  minLength: number
  confirmLabel: string
  /** Acts on the password. If it throws, the sheet stays open with the reason. */
  submit(password: string): Promise<unknown>
}

/** Asks for a password twice, and says whether it was accepted. */
export async function askForNewPassword(question: Question): Promise<boolean> {
  const isAccepted = await openSheet<boolean>(
    close => <NewPasswordSheet {...question} close={close} />,
    { holdsSecret: true }
  )
  return isAccepted ?? false
}

function NewPasswordSheet({
  minLength,
  confirmLabel,
  submit,
  close,
  ...heading
}: Question & { close: CloseSheet<boolean> }): ReactElement {
  const box = usePasswordBox()
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(newPasswordForm(minLength)),
    defaultValues: { password: "", repeat: "" },
  })
  const attempt = useAttempt(message => setError("repeat", { message }))
  const confirm = useSingleRun(() =>
    handleSubmit(async ({ password }) => {
      if (await attempt(() => submit(password), "Couldn’t save. Check the free space.")) close(true)
    })()
  )
  return (
    <SheetBody icon={Lock} {...heading} onClose={close}>
      <TextField
        {...box}
        control={control}
        name="password"
        label="Password"
        hint={`${minLength} to ${MAX_PASSWORD_LENGTH} characters. Longer is safer.`}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("repeat")}
      />
      <TextField
        {...box}
        control={control}
        name="repeat"
        label="Repeat the password"
        after={null}
        onSubmitEditing={confirm}
      />
      <RaisedButton label={confirmLabel} onPress={confirm} />
    </SheetBody>
  )
}
