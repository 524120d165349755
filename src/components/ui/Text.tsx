import type { ReactElement, Ref } from "react"
import { Text as NativeText, type TextProps } from "react-native"

import { classes } from "./classes"

const VARIANTS = {
  display: "font-bold text-[32px] leading-[40px]",
  title: "font-semibold text-xl leading-[28px]",
  strong: "font-semibold text-base leading-[22px]",
  body: "font-normal text-base leading-[22px]",
  label: "font-semibold text-sm leading-[20px]",
  caption: "font-normal text-sm leading-[20px] text-muted-foreground",
}

interface Props extends TextProps {
  ref?: Ref<NativeText>
  variant?: keyof typeof VARIANTS
}

export function Text({ variant = "body", className, ...props }: Props): ReactElement {
  return (
    <NativeText {...props} className={classes("text-foreground", VARIANTS[variant], className)} />
  )
}
