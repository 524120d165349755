import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
} from "expo-local-authentication"
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture"
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store"
import { Fragment } from "react"
import { Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"

import type { Biometrics, LockServices, PhoneLock } from "@/lib/services/locks"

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

export const lockServices: LockServices = {
  biometrics,
  screenPrivacy: {
    setPrivate: isPrivate => (isPrivate ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
  },
  secureStorage: { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync },
  // Android's viewers are other apps, so there the last view drawn is already on top.
  WindowCover: Platform.OS === "ios" ? FullWindowOverlay : Fragment,
}
