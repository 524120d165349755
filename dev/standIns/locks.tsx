import { Fragment } from "react"

import type { LockServices, PhoneLock } from "@/lib/services/locks"

import { TEST_PASSWORD, TEST_PIN } from "../secrets"
import { addChoice, addCommand, addSwitch } from "../workbench/controls"
import { showSystemCard } from "../workbench/SystemCards"
import { createSecureStorage } from "./secureStorage"
import { sharing } from "./sharing"

const section = "Locks"
const SECURE_PREFIX = "pocketfold-secure/"
const PHONE_LOCKS: Record<string, PhoneLock> = {
  fingerprint: "strongBiometric",
  "weak face unlock": "weakBiometric",
  "passcode only": "passcode",
  "passcode, no sensor": "passcode",
  none: "none",
}
const PAD_KEYS: Record<string, string> = { Backspace: "Delete last digit", Enter: "Continue" }

addCommand("copyPin", () => sharing.copyText(TEST_PIN), {
  section,
  label: `Sample PIN: ${TEST_PIN}`,
})
addCommand("copyPassword", () => sharing.copyText(TEST_PASSWORD), {
  section,
  label: `Sample password: ${TEST_PASSWORD}`,
})

const phoneLock = addChoice("phoneLock", { section, label: "Phone lock" }, Object.keys(PHONE_LOCKS))
const result = addChoice("biometricResult", { section, label: "Biometric prompt" }, [
  "asks",
  "succeeds",
  "is refused",
  "throws",
])
const secureStorageFails = addSwitch("failSecureStorage", {
  section: "Failures",
  label: "Secure storage fails",
})

let isScreenPrivate = false

async function prompt(title: string, reason: string): Promise<boolean> {
  if (result() === "throws") throw new Error("The prompt failed")
  if (result() !== "asks") return result() === "succeeds"
  return new Promise(resolve => {
    const pass = (): void => {
      resolve(true)
      dismiss()
    }
    // Dismissing the card unmounts the button, which cancels the prompt.
    const cancelOnUnmount = () => () => resolve(false)
    const dismiss = showSystemCard(
      title,
      <>
        <p>{reason}</p>
        <button ref={cancelOnUnmount} onClick={pass}>
          It’s me
        </button>
      </>
    )
  })
}

export const lockServices: LockServices = {
  biometrics: {
    hasSensor: async () => phoneLock() !== "passcode, no sensor",
    phoneLock: async () => PHONE_LOCKS[phoneLock()],
    prompt: async reason => phoneLock() === "fingerprint" && prompt("Biometric prompt", reason),
    promptPhoneLock: async reason => phoneLock() !== "none" && prompt("Phone lock", reason),
  },
  screenPrivacy: { setPrivate: async isPrivate => void (isScreenPrivate = isPrivate) },
  // As on iOS, it outlives an uninstall.
  secureStorage: createSecureStorage(
    {
      getItem: name => localStorage.getItem(SECURE_PREFIX + name),
      setItem: (name, value) => localStorage.setItem(SECURE_PREFIX + name, value),
      removeItem: name => localStorage.removeItem(SECURE_PREFIX + name),
    },
    secureStorageFails
  ),
  WindowCover: Fragment,
}

function loseSecureStorage(): void {
  for (const name of Object.keys(localStorage))
    if (name.startsWith(SECURE_PREFIX)) localStorage.removeItem(name)
}

addCommand("isScreenPrivate", () => isScreenPrivate)
addCommand("loseSecureStorage", loseSecureStorage, {
  section: "Failures",
  label: "Lose secure storage",
})

// The computer's keyboard stands in for a thumb on the PIN pad.
function pressPadKey(event: KeyboardEvent): void {
  const label = PAD_KEYS[event.key] ?? event.key
  const keys = document.querySelectorAll<HTMLElement>('[aria-label="PIN pad"] [role="button"]')
  const key = [...keys].find(
    each => (each.ariaLabel ?? each.textContent) === label && !each.closest('[aria-hidden="true"]')
  )
  if (!key || event.ctrlKey || event.metaKey || event.altKey) return
  event.preventDefault()
  event.stopPropagation()
  key.click()
}

window.addEventListener("keydown", pressPadKey, true)
