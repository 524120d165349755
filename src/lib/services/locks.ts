import type { ComponentType, ReactNode } from "react"

/** The keychain or keystore. Entries can vanish, or outlive the app, so it holds no key. */
export interface SecureStorage {
  /** A name has only letters, digits, `.`, `-` and `_`. */
  get(name: string): Promise<string | null>
  /** At most about 2 KB. */
  set(name: string, value: string): Promise<void>
  remove(name: string): Promise<void>
}

/** The strongest way to unlock the phone that its owner has set up. */
export type PhoneLock = "none" | "passcode" | "weakBiometric" | "strongBiometric"

export interface Biometrics {
  hasSensor(): Promise<boolean>
  phoneLock(): Promise<PhoneLock>
  /** A strong fingerprint or face, never the phone's passcode. */
  prompt(reason: string): Promise<boolean>
  /** Whatever unlocks the phone, passcode included. */
  promptPhoneLock(reason: string): Promise<boolean>
}

export interface ScreenPrivacy {
  /** Keeps the window out of screenshots and Android's app switcher. iOS rejects until it shows. */
  setPrivate(isPrivate: boolean): Promise<void>
}

/** Draws its children over the whole window, even above a viewer that the system presents. */
export type WindowCover = ComponentType<{ children: ReactNode }>

export interface LockServices {
  biometrics: Biometrics
  screenPrivacy: ScreenPrivacy
  secureStorage: SecureStorage
  WindowCover: WindowCover
}
