import { useState, type ReactElement } from "react"

import { TextBox, type TextBoxProps } from "@/components/form/TextBox"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { openSheet } from "@/hooks/sheets"
import { useAttempt } from "@/hooks/useAttempt"
import { useSingleRun } from "@/hooks/useSingleRun"

import { SheetBody, type SheetHeading } from "./SheetBody"

export interface TextQuestion {
  box: Omit<TextBoxProps, "value" | "error" | "onChangeText">
  initial?: string
  confirmLabel: string
  isDestructive?: boolean
  /** Acts on the text. If it throws, the sheet stays open with the reason beside the field. */
  submit(text: string): Promise<unknown>
}

/** Asks for one line of text, and says whether it was accepted. */
export async function askForText({
  holdsSecret,
  ...question
}: TextQuestion & SheetHeading & { holdsSecret?: boolean }): Promise<boolean> {
  const isAccepted = await openSheet<boolean>(
    close => (
      <SheetBody {...question} onClose={close}>
        <TextAnswer {...question} onAccepted={() => close(true)} />
      </SheetBody>
    ),
    { holdsSecret }
  )
  return isAccepted ?? false
}

/** A question's field and button. */
export function TextAnswer({
  box,
  initial = "",
  confirmLabel,
  isDestructive,
  submit,
  onAccepted,
}: TextQuestion & { onAccepted?(): void }): ReactElement {
  const [text, setText] = useState(initial)
  const [error, setError] = useState<string>()
  const attempt = useAttempt(setError)
  const confirm = useSingleRun(async () => {
    if (await attempt(() => submit(text), "That didn’t work. Try again.")) onAccepted?.()
  })
  return (
    <>
      <TextBox
        autoFocus
        {...box}
        value={text}
        error={error}
        onSubmitEditing={confirm}
        onChangeText={typed => {
          setText(typed)
          setError(undefined)
        }}
      />
      <RaisedButton
        label={confirmLabel}
        hue={isDestructive ? "red" : undefined}
        onPress={confirm}
      />
    </>
  )
}
