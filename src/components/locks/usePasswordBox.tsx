import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useState } from "react"
import { View } from "react-native"

import type { TextBoxProps } from "@/components/form/TextBox"
import { IconButton } from "@/components/ui/IconButton"
import { useSecretOnScreen } from "@/hooks/locks/useLocks"

/** What makes a text box a password's: dots, no suggestions, and a button that shows it. */
export function usePasswordBox(): Partial<TextBoxProps> {
  const [isShown, setIsShown] = useState(false)
  useSecretOnScreen(isShown)
  return {
    secureTextEntry: !isShown,
    autoCapitalize: "none",
    autoComplete: "off",
    autoCorrect: false,
    spellCheck: false,
    after: (
      <View className="-mr-3">
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={isShown ? "Hide password" : "Show password"}
          color="muted-foreground"
          onPress={() => setIsShown(!isShown)}
        />
      </View>
    ),
  }
}
