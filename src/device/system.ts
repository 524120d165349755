import { nativeApplicationVersion } from "expo-application"
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"
import { getLocales } from "expo-localization"
import * as SplashScreen from "expo-splash-screen"
import { AppState, BackHandler, Linking, type AppStateStatus } from "react-native"

import type {
  BackButton,
  Clock,
  Foreground,
  Haptics,
  Presence,
  System,
} from "@/lib/services/system"

const toPresence = (status: AppStateStatus): Presence =>
  status === "background" || status === "inactive" ? status : "active"

export const foreground: Foreground = {
  current: () => toPresence(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener("change", status => listener(toPresence(status)))
    return () => subscription.remove()
  },
}

export const clock: Clock = {
  now: () => new Date(),
  onJump: listener => foreground.onChange(presence => presence === "active" && listener()),
}

export const backButton: BackButton = {
  onPress(handler) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", handler)
    return () => subscription.remove()
  },
  leaveApp: () => BackHandler.exitApp(),
}

export const haptics: Haptics = {
  // A phone without a motor rejects, which is no fault.
  tick: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
}

export function createSystem(): System {
  void SplashScreen.preventAutoHideAsync()
  return {
    appVersion: nativeApplicationVersion ?? "",
    regionCode: () => getLocales()[0].regionCode,
    hideSplash: SplashScreen.hide,
    openSettings: () => Linking.openSettings(),
  }
}
