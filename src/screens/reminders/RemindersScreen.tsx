import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { ReminderList } from "@/components/reminders/ReminderList"
import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation()
  const add = (): void => navigation.navigate("ReminderForm", {})
  const invitation = (
    <EmptyState
      icon={modules.Reminders.icon}
      title="No reminders yet"
      message="Appointments, bills, habits: pick a time and your phone will tell you, even offline."
    >
      <Button variant="tinted" label="Set your first reminder" onPress={add} />
    </EmptyState>
  )
  return (
    <Screen
      title="Reminders"
      hue={modules.Reminders.hue}
      mainAction={{ label: "New reminder", icon: Plus, onPress: add }}
    >
      <ReminderList whenEmpty={invitation} />
    </Screen>
  )
}
