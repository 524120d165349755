import { useNavigation } from "@react-navigation/native"
import type { LucideIcon } from "lucide-react-native"
import Bell from "lucide-react-native/icons/bell"
import Calculator from "lucide-react-native/icons/calculator"
import CircleCheckBig from "lucide-react-native/icons/circle-check-big"
import FolderLock from "lucide-react-native/icons/folder-lock"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import Wallet from "lucide-react-native/icons/wallet"

import type { Hue } from "@/lib/hues"

/** Each module's icon and hue, under the name of its first screen. */
export const modules = {
  Notes: { icon: NotebookPen, hue: "orange" },
  Tasks: { icon: CircleCheckBig, hue: "blue" },
  Reminders: { icon: Bell, hue: "pink" },
  Vault: { icon: FolderLock, hue: "violet" },
  Finance: { icon: Wallet, hue: "green" },
  Calculators: { icon: Calculator, hue: "teal" },
} satisfies Record<string, { icon: LucideIcon; hue: Hue }>

export type ModuleName = keyof typeof modules

export const moduleNames = Object.keys(modules) as ModuleName[]

/** Goes to a module, back down the stack if it is already open. */
export function useOpenModule(): (name: ModuleName | "Home") => void {
  const navigation = useNavigation()
  return name => {
    if (name === "Home" || name === "Tasks" || name === "Finance")
      navigation.navigate("Tabs", { screen: name }, { pop: true })
    else navigation.navigate(name, undefined, { pop: true })
  }
}
