import "./web.css"

import { TextInput } from "react-native"

// The bottom sheet's text input calls this, and react-native-web has only its older name.
const { State } = TextInput
State.currentlyFocusedInput ??= () => State.currentlyFocusedField() as never
