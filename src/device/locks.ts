import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
} from "expo-local-authentication"
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture"
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store"
import { Fragment } from "react"
import { Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"

import type {
  Biometrics,
  LockServices,
  PhoneLock,
  ScreenPrivacy,
  SecureStorage,
} from "@/lib/services/locks"

// In the order of the library's SecurityLevel.
const PHONE_LOCKS: PhoneLock[] = ["none", "passcode", "weakBiometric", "strongBiometric"]

const biometrics: Biometrics = {
  hasSensor: hasHardwareAsync,
  phoneLock: async () => PHONE_LOCKS[await getEnrolledLevelAsync()],
  async prompt(promptMessage) {
    const { success } = await authenticateAsync({
      promptMessage,
      biometricsSecurityLevel: "strong",
      disableDeviceFallback: true,
      cancelLabel: "Use PIN",
      fallbackLabel: "",
    })
    return success
  },
  promptPhoneLock: async promptMessage => (await authenticateAsync({ promptMessage })).success,
}

// The library ignores a key that it already holds, but Android can replace the window while
// JavaScript lives on. A new key for each request reaches the window that is there now.
const privacyKeys: string[] = []

const screenPrivacy: ScreenPrivacy = {
  async setPrivate(isPrivate) {
    if (isPrivate) {
      const key = String(privacyKeys.length)
      privacyKeys.push(key)
      await preventScreenCaptureAsync(key)
    } else {
      await Promise.all(privacyKeys.splice(0).map(key => allowScreenCaptureAsync(key)))
    }
  },
}

const secureStorage: SecureStorage = {
  get: getItemAsync,
  set: (name, value) =>
    setItemAsync(name, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  remove: deleteItemAsync,
}

export const lockServices: LockServices = {
  biometrics,
  screenPrivacy,
  secureStorage,
  // Android's viewers are other apps, so there the last view drawn is already on top.
  WindowCover: Platform.OS === "ios" ? FullWindowOverlay : Fragment,
}
