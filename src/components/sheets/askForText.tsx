import { useState, type ReactElement } from "react"

import { TextBox, type TextBoxProps } from "@/components/form/TextBox"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useAttempt } from "@/hooks/useAttempt"
import { useSingleRun } from "@/hooks/useSingleRun"

import { SheetBody, type SheetHeading } from "./SheetBody"

interface Question extends SheetHeading {
  box: Omit<TextBoxProps, "value" | "error" | "onChangeText">
  initial?: string
  confirmLabel: string
  isDestructive?: boolean
  /** Acts on the text. If it throws, the sheet stays open with the reason beside the field. */
  submit(text: string): Promise<unknown>
}

/** Asks for one line of text, and says whether it was accepted. */
export async function askForText(question: Question): Promise<boolean> {
  return (await openSheet<boolean>(close => <TextSheet {...question} close={close} />)) ?? false
}

function TextSheet({
  box,
  initial = "",
  confirmLabel,
  isDestructive,
  submit,
  close,
  ...heading
}: Question & { close: CloseSheet<boolean> }): ReactElement {
  const [text, setText] = useState(initial)
  const [error, setError] = useState<string>()
  const attempt = useAttempt(setError)
  const confirm = useSingleRun(async () => {
    if (await attempt(() => submit(text), "That didn’t work. Try again.")) close(true)
  })
  return (
    <SheetBody {...heading} onClose={close}>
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
    </SheetBody>
  )
}
