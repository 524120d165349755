import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from "react"
import type { TextInput, TextInputProps } from "react-native"
import { KeyboardController } from "react-native-keyboard-controller"
import { withUniwind } from "uniwind"

// The library types its ref as gesture-handler's wrapper, but forwards the plain input's.
const StyledInput = withUniwind(BottomSheetTextInput) as unknown as typeof TextInput

/**
 * A sheet rises only for a keyboard that it saw arrive. So a field that wants the focus first lets
 * the keyboard of the screen beneath finish leaving.
 */
export function SheetTextInput({
  ref,
  autoFocus,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const input = useRef<TextInput>(null)
  const [mustWait] = useState(() => autoFocus && KeyboardController.isVisible())

  useImperativeHandle(ref, () => input.current as TextInput, [])
  useEffect(() => {
    if (mustWait) void KeyboardController.dismiss().then(() => input.current?.focus())
  }, [mustWait])

  return <StyledInput {...props} ref={input} autoFocus={autoFocus && !mustWait} />
}
