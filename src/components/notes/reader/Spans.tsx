import { Figtree_400Regular_Italic } from "@expo-google-fonts/figtree/400Regular_Italic"
import { Figtree_700Bold_Italic } from "@expo-google-fonts/figtree/700Bold_Italic"
import { useFonts } from "expo-font"
import type { ReactElement, ReactNode } from "react"
import { Platform, Text, type TextStyle } from "react-native"

import { useColors, type Colors } from "@/hooks/useColors"
import type { Span } from "@/lib/markdown/spans"

export const MONOSPACE = { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) }

// Phones don't slant a bundled font. These load with the first italic word instead of at launch.
const ITALICS = {
  FigtreeItalic: Figtree_400Regular_Italic,
  FigtreeBoldItalic: Figtree_700Bold_Italic,
}

interface Props {
  spans: readonly Span[]
  isInHeading?: boolean
}

/** Styled runs of words, to go inside a `Text`. */
export function Spans(props: Props): ReactElement {
  return props.spans.some(span => span.isItalic) ? (
    <RunsWithItalics {...props} />
  ) : (
    <Runs {...props} />
  )
}

function RunsWithItalics(props: Props): ReactElement {
  const [hasItalics] = useFonts(ITALICS)
  return <Runs {...props} hasItalics={hasItalics} />
}

function Runs({ spans, isInHeading, hasItalics }: Props & { hasItalics?: boolean }): ReactNode {
  const colors = useColors()
  return spans.map(({ text, ...look }, index) => {
    if (Object.keys(look).length === 0) return text
    const face = { isBold: look.isBold || isInHeading, isItalic: look.isItalic && hasItalics }
    return (
      <Text key={index} style={styleOf({ ...look, ...face }, colors)}>
        {text}
      </Text>
    )
  })
}

function styleOf(look: Omit<Span, "text">, colors: Colors): TextStyle {
  return {
    ...(look.isBold && { fontFamily: "FigtreeBold" }),
    ...(look.isItalic && { fontFamily: look.isBold ? "FigtreeBoldItalic" : "FigtreeItalic" }),
    ...(look.isCode && { ...MONOSPACE, fontSize: 14, backgroundColor: colors.muted }),
    ...(look.href !== undefined && { color: colors["blue-ink"], textDecorationLine: "underline" }),
    ...(look.isStruck && { textDecorationLine: "line-through" }),
  }
}
