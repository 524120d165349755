import { useEffect, type ReactElement, type ReactNode } from "react"
import { AccessibilityInfo, View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"

interface Props {
  label: string
  hint?: string
  error?: string
  className?: string
  children: ReactNode
}

/** A control with its label above and its error or hint below. */
export function Field({ label, hint, error, className, children }: Props): ReactElement {
  return (
    <View className={classes("gap-1.5", className)}>
      <Text variant="label" className="text-muted-foreground">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  )
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
  return message ? (
    <Text role="alert" variant="caption" className="font-medium text-red-ink">
      {message}
    </Text>
  ) : null
}
