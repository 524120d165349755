import Copy from "lucide-react-native/icons/copy"
import type { ReactElement } from "react"
import { useWindowDimensions, View } from "react-native"

import { classes } from "@/components/ui/classes"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useCopy } from "@/hooks/useCopy"
import { useHue } from "@/hooks/useColors"
import type { Headline } from "@/lib/calculators/outcome"

// The margins, the card's padding and the copy button.
const ROOM_BESIDE = 108
const CHARACTER_WIDTH = 0.56

interface Props extends Omit<Headline, "label"> {
  className?: string
}

/** A result in the largest type that keeps it on one line, with its copy button. */
export function ResultFigure({ shown, copied, className }: Props): ReactElement {
  const copy = useCopy()
  const hue = useHue()
  const { width, fontScale } = useWindowDimensions()
  const fitting = (width - ROOM_BESIDE) / (shown.length * CHARACTER_WIDTH * fontScale)
  // Words may take a second line, where a number has to stay whole.
  const isPhrase = /[a-z], /.test(shown)
  const fontSize = Math.max(isPhrase ? 22 : 16, Math.min(32, Math.floor(fitting)))
  return (
    <View className="-mr-2 flex-row items-center gap-1">
      <Text
        testID="result"
        variant="display"
        className={classes("min-w-0 flex-1", className)}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {shown}
      </Text>
      <IconButton
        icon={Copy}
        label="Copy result"
        color={`${hue}-ink`}
        onPress={() => copy(copied)}
      />
    </View>
  )
}
