import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import type { TextInput } from "react-native"
import { withUniwind } from "uniwind"

// The library types its ref as gesture-handler's wrapper, but forwards the plain input's.
export const SheetTextInput = withUniwind(BottomSheetTextInput) as unknown as typeof TextInput
