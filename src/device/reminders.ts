import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import { canScheduleExactAlarms, openSettings } from "react-native-permissions"

import { notificationButtons } from "@/lib/reminders/labels"
import { triggerFor } from "@/lib/reminders/trigger"
import type {
  NotificationCentre,
  ReminderScheduler,
  ReminderServices,
} from "@/lib/services/reminders"

const CHANNEL = "reminders"
const CATEGORY = "reminder"
const isAndroid = Platform.OS === "android"

let isRegistered = false

/** Android needs the channel before it will prompt, and both systems need the buttons. */
async function register(): Promise<void> {
  if (isRegistered) return
  if (isAndroid) {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Reminders",
      importance: Notifications.AndroidImportance.HIGH,
    })
  }
  await Notifications.setNotificationCategoryAsync(
    CATEGORY,
    notificationButtons.map(({ action, label }) => ({
      identifier: action,
      buttonTitle: label,
      // An app that isn't running hears a button only if it opens.
      options: { opensAppToForeground: true },
    }))
  )
  isRegistered = true
}

/** Android lets the owner switch the channel off while the app's permission stays granted. */
async function isChannelOff(): Promise<boolean> {
  const channel = isAndroid ? await Notifications.getNotificationChannelAsync(CHANNEL) : null
  return channel?.importance === Notifications.AndroidImportance.NONE
}

const reminderScheduler: ReminderScheduler = {
  async schedule(title, fireAt, repeat, details) {
    if ((await reminderScheduler.permission()) === "denied") return null
    await register()
    const trigger = { ...triggerFor(fireAt, repeat), channelId: CHANNEL }
    return Notifications.scheduleNotificationAsync({
      identifier: details?.id,
      content: { title, body: details?.body, sound: true, categoryIdentifier: CATEGORY },
      // The library types `type` as an enum of these same strings.
      trigger: trigger as Notifications.SchedulableNotificationTriggerInput,
    })
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  async permission() {
    // On Android only `status`, not `granted`, tells whether notifications are switched on.
    const { status } = await Notifications.getPermissionsAsync()
    const isGranted = status === Notifications.PermissionStatus.GRANTED
    return isGranted && !(await isChannelOff()) ? "granted" : "denied"
  },
}

const notifications: NotificationCentre = {
  async canAsk() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    return !granted && canAskAgain
  },
  async ask() {
    await register()
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
  },
  isExact: async () => !isAndroid || canScheduleExactAlarms(),
  openSettings,
  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync()
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? "",
      body: content.body ?? "",
    }))
  },
  onResponse(listener) {
    function report({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
      const notificationId = notification.request.identifier
      const button = notificationButtons.find(({ action }) => action === actionIdentifier)
      Notifications.clearLastNotificationResponse()
      // Android leaves a notification up after one of its buttons is pressed.
      Notifications.dismissNotificationAsync(notificationId).catch(() => undefined)
      listener({ notificationId, ring: notification.date, action: button?.action ?? "open" })
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report)
    const atLaunch = Notifications.getLastNotificationResponse()
    if (atLaunch) report(atLaunch)
    return () => subscription.remove()
  },
}

export function createReminderServices(): ReminderServices {
  // Without a handler nothing shows while the app is open, and on Android nothing without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  return { reminderScheduler, notifications }
}
