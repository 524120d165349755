import Delete from "lucide-react-native/icons/delete"
import { useEffect, useState, type ReactElement } from "react"
import { AccessibilityInfo, View } from "react-native"

import { RaisedButton } from "@/components/ui/RaisedButton"
import { Text } from "@/components/ui/Text"
import { useSingleRun } from "@/hooks/useSingleRun"
import { MAX_PIN_DIGITS, MIN_PIN_DIGITS } from "@/lib/locks/pin"

import { PadKey, type PadAction } from "./PadKey"
import { PinDots } from "./PinDots"

interface Props {
  /** The PIN is sent at its last digit. Without this its length is free, and a button sends it. */
  digits?: number
  error?: string
  isPaused?: boolean
  /** The key in the bottom left corner. */
  shortcut?: PadAction
  onType(): void
  onSubmit(pin: string): Promise<unknown>
}

export function PinPad({
  digits,
  error,
  isPaused,
  shortcut,
  onType,
  onSubmit,
}: Props): ReactElement {
  const [pin, setPin] = useState("")
  const submit = useSingleRun(async (whole: string) => {
    await onSubmit(whole)
    setPin("")
  })

  // The countdown is announced once, not at every second.
  const announcement = isPaused ? "Too many wrong tries. Wait a moment." : error
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement])

  function type(digit: string): void {
    if (pin.length === (digits ?? MAX_PIN_DIGITS)) return
    onType()
    setPin(pin + digit)
    if (pin.length + 1 === digits) submit(pin + digit)
  }

  const keyFor = (digit: string): ReactElement => (
    <PadKey key={digit} label={digit} disabled={isPaused} onPress={() => type(digit)} />
  )

  return (
    <View role="group" aria-label="PIN pad">
      <PinDots
        count={digits ?? Math.max(MIN_PIN_DIGITS, pin.length)}
        filled={pin.length}
        isWrong={error !== undefined}
      />
      <Text variant="caption" className="min-h-8 text-center font-medium tabular-nums text-red-ink">
        {error}
      </Text>
      <View className="w-full max-w-xs flex-row flex-wrap self-center">
        {[..."123456789"].map(keyFor)}
        {shortcut ? <PadKey {...shortcut} /> : <View className="w-1/3" />}
        {keyFor("0")}
        <PadKey
          label="Delete last digit"
          icon={Delete}
          disabled={pin === ""}
          onPress={() => setPin(pin.slice(0, -1))}
        />
      </View>
      {digits === undefined && (
        <RaisedButton
          label="Continue"
          className="mt-3"
          disabled={pin.length < MIN_PIN_DIGITS}
          onPress={() => submit(pin)}
        />
      )}
    </View>
  )
}
