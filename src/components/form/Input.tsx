import { createContext, useContext, type ReactElement, type Ref } from "react"
import { TextInput, type TextInputProps } from "react-native"

import { classes } from "@/components/ui/classes"
import { useIsAppLocked } from "@/hooks/locks/useIsAppLocked"
import { useColors, useHue } from "@/hooks/useColors"

import { SheetTextInput } from "./SheetTextInput"

export const InSheetContext = createContext(false)

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

/** A bare text input in the app's type and colours. In a sheet, it lifts the sheet above the keyboard. */
export function Input({ className, ...props }: InputProps): ReactElement {
  const colors = useColors()
  const cursorColor = colors[`${useHue()}-ink`]
  const isLocked = useIsAppLocked()
  const Control = useContext(InSheetContext) ? SheetTextInput : TextInput
  return (
    <Control
      placeholderTextColor={colors["muted-foreground"]}
      cursorColor={cursorColor}
      selectionHandleColor={cursorColor}
      textAlignVertical={props.multiline ? "top" : "center"}
      {...props}
      // A field that arrives under the lock screen must not raise the keyboard over it.
      autoFocus={props.autoFocus && !isLocked}
      className={classes(
        "min-w-0 p-0 font-normal text-[16px] text-foreground web:outline-none",
        className
      )}
    />
  )
}
