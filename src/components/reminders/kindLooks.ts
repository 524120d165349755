import type { LucideIcon } from "lucide-react-native"
import CalendarClock from "lucide-react-native/icons/calendar-clock"

import { modules } from "@/components/shell/modules"
import type { Hue } from "@/lib/hues"
import type { ReminderKind } from "@/lib/reminders/labels"

export const kindLooks: Record<ReminderKind, { icon: LucideIcon; hue: Hue }> = {
  personal: modules.Reminders,
  appointment: { icon: CalendarClock, hue: "violet" },
  task: modules.Tasks,
  finance: modules.Finance,
}
