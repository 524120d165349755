import type { BackButton, Foreground, Haptics, Presence, System } from "@/lib/services/system"

import { version } from "../../package.json"
import { addCommand } from "../workbench/controls"
import { showSystemCard } from "../workbench/SystemCards"
import { moveClock } from "./clock"
import { createSignal } from "./signal"

const presenceChanges = createSignal<Presence>()
let presence: Presence = "active"

function setPresence(next: Presence): void {
  presence = next
  presenceChanges.emit(next)
}

async function leaveFor(milliseconds: number): Promise<void> {
  setPresence("background")
  // A phone gives the app a moment to save before suspending it.
  await new Promise(resolve => setTimeout(resolve, 200))
  moveClock(milliseconds)
  setPresence("active")
}

export const foreground: Foreground = { current: () => presence, onChange: presenceChanges.listen }

document.addEventListener("visibilitychange", () =>
  setPresence(document.hidden ? "background" : "active")
)
addCommand("setPresence", setPresence)
addCommand("leaveFor", leaveFor)
addCommand("leaveBriefly", () => leaveFor(5000), { section: "Phone", label: "Leave for 5 s" })
addCommand("leaveAWhile", () => leaveFor(61_000), { section: "Phone", label: "Leave for 61 s" })

let backHandlers: (() => boolean)[] = []

export const backButton: BackButton = {
  onPress(handler) {
    backHandlers = [handler, ...backHandlers]
    return () => {
      backHandlers = backHandlers.filter(other => other !== handler)
    }
  },
  // A page has no home screen to go to.
  leaveApp: () => undefined,
}

function pressBack(): void {
  if (backHandlers.some(handler => handler())) return
  // On a phone React Navigation hears Back itself; here the header's arrow does its work.
  const arrows = document.querySelectorAll<HTMLElement>('[aria-label="Back"]')
  ;[...arrows].find(arrow => !arrow.closest('[aria-hidden="true"]'))?.click()
}

window.addEventListener("keydown", event => event.key === "Escape" && pressBack(), true)

export const haptics: Haptics = { tick: () => undefined }

export const system: System = {
  appVersion: version,
  regionCode: () => new Intl.Locale(navigator.language).region ?? null,
  hideSplash: () => document.body.setAttribute("data-launched", ""),
  openSettings: async () =>
    void showSystemCard("System settings", "Permissions are in the control panel. "),
}
