import { SettingsScreen } from "@/screens/settings/SettingsScreen"
import { UsageLogScreen } from "@/screens/settings/UsageLogScreen"

export const settingsRoutes = {
  Settings: () => SettingsScreen,
  UsageLog: () => UsageLogScreen,
}
