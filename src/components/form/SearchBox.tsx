import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"

import { Input } from "./Input"

interface Props {
  label: string
  value: string
  autoFocus?: boolean
  className?: string
  onChange(query: string): void
}

export function SearchBox({ label, value, autoFocus, className, onChange }: Props): ReactElement {
  return (
    <View
      className={classes(
        "mx-4 mb-2 flex-row items-center gap-2 rounded-[14px] bg-muted pl-3.5",
        className
      )}
    >
      <Icon icon={Search} size={18} color="muted-foreground" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 flex-1"
        onChangeText={onChange}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          color="muted-foreground"
          onPress={() => onChange("")}
        />
      )}
    </View>
  )
}
