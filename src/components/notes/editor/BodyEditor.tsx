import type { ReactElement, RefObject } from "react"
import type { TextInput } from "react-native"

import { Input } from "@/components/form/Input"
import type { BodyInput } from "@/hooks/notes/useBodyInput"

import { FormatBar } from "./FormatBar"

interface Props {
  fieldRef: RefObject<TextInput | null>
  input: BodyInput
  autoFocus: boolean
  isSecret: boolean
}

export function BodyEditor({ fieldRef, input, autoFocus, isSecret }: Props): ReactElement {
  return (
    <>
      <Input
        ref={fieldRef}
        aria-label="Note"
        placeholder="Start writing"
        multiline
        autoFocus={autoFocus}
        // Keyboards learn the words that they are allowed to correct.
        autoCorrect={!isSecret}
        className="flex-1 px-4 pb-4 pt-2 leading-[24px]"
        {...input.inputProps}
      />
      <FormatBar
        current={input.current}
        onEdit={edit => {
          fieldRef.current?.focus()
          input.apply(edit)
        }}
      />
    </>
  )
}
