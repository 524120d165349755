import "./web.css"

import { AccessibilityInfo, TextInput } from "react-native"

// The bottom sheet's text input calls this, and react-native-web has only its older name.
const { State } = TextInput
State.currentlyFocusedInput ??= () => State.currentlyFocusedField() as never

// It moves a phone's screen reader, and react-native-web leaves it out.
AccessibilityInfo.sendAccessibilityEvent ??= () => undefined
