import type { LucideIcon } from "lucide-react-native"
import Lock from "lucide-react-native/icons/lock"
import { useContext, type ReactElement, type ReactNode } from "react"
import { Keyboard, View } from "react-native"

import { Icon, IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import type { Hue } from "@/lib/hues"
import { excerpt, passageOf } from "@/lib/search/highlight"

import { Highlighted, TermsContext } from "./Highlighted"

interface Props {
  icon: LucideIcon
  hue: Hue
  title: string
  /** Small print that isn't searched, such as a date. */
  facts?: string
  /** Searched text besides the title. */
  preview?: string
  isLocked?: boolean
  trailing?: ReactNode
  onPress(): void
}

export function ResultRow({
  icon,
  hue,
  title,
  facts = "",
  preview = "",
  isLocked,
  trailing,
  onPress,
}: Props): ReactElement {
  const terms = useContext(TermsContext)
  return (
    <Row
      lines={2}
      leading={<IconBadge icon={icon} hue={hue} />}
      title={<Highlighted text={excerpt(passageOf(title), terms)} />}
      detail={
        <>
          {facts && preview ? `${facts} · ` : facts}
          <Highlighted text={preview} />
        </>
      }
      trailing={
        isLocked ? (
          <View role="img" aria-label="Locked">
            <Icon icon={Lock} size={18} color="muted-foreground" />
          </View>
        ) : (
          trailing
        )
      }
      onPress={() => {
        Keyboard.dismiss()
        onPress()
      }}
    />
  )
}
