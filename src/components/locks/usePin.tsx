import KeyRound from "lucide-react-native/icons/key-round"

import { askToTypeWord } from "@/components/sheets/askToTypeWord"
import { SheetBody } from "@/components/sheets/SheetBody"
import { useLocks } from "@/hooks/locks/useLocks"
import { showNotice } from "@/hooks/notices"
import { openSheet } from "@/hooks/sheets"
import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import {
  newPinLock,
  pinLockOf,
  resetPin,
  resetWarning,
  setLockSwitches,
  setPin,
  type PinLock,
} from "@/lib/locks/pin"
import { newKey, type Key } from "@/lib/sealing/keys"

import { askForNewPin } from "./askForNewPin"
import { PinCheck } from "./PinCheck"

/** A `title` names what the PIN is wanted for. A key is that of the locked notes. */
export interface PinPrompts {
  ask(title: string): Promise<Key | undefined>
  /** Has the owner choose a PIN if there is none yet. */
  askOrChoose(title: string): Promise<Key | undefined>
  /** True at once if there is no PIN. */
  confirm(title: string): Promise<boolean>
  change(): Promise<void>
  /** For a forgotten PIN, from inside the app. */
  reset(): Promise<void>
}

export function usePin(): PinPrompts {
  const { cryptography } = useServices()
  const store = useRecordStore()
  const locks = useLocks()
  const commit = useCommit()

  function currentLock(): PinLock | null {
    const { records } = store.state.getState()
    return records && pinLockOf(records.settings)
  }

  async function choose(title: string, keptKey?: Key): Promise<Key | undefined> {
    const replaced = keptKey ? currentLock() : null
    const key = keptKey ?? (await newKey(cryptography))
    const isSet = await askForNewPin(title, async pin =>
      store.commit(setPin(await newPinLock(cryptography, key, pin), replaced))
    )
    return isSet ? key : undefined
  }

  async function reset(): Promise<void> {
    const { appLock, biometric } = store.records().settings
    const isReset = await askToTypeWord({
      title: "Reset your PIN?",
      message: resetWarning(store.records()),
      word: "RESET",
      confirmLabel: "Reset PIN",
      run: () => store.commit(resetPin),
    })
    if (!isReset) return
    locks.dropKeys()
    if (!(await choose("Choose a new PIN")))
      showNotice(appLock ? "PIN removed. App lock is off." : "PIN removed")
    else if (await commit(setLockSwitches({ appLock, biometric }))) showNotice("New PIN set")
  }

  async function ask(title: string): Promise<Key | undefined> {
    const lock = currentLock()
    if (!lock) return undefined
    const answer = await openSheet<Key | "forgot">(
      close => (
        <SheetBody
          icon={KeyRound}
          title={title}
          message="Enter your PIN to continue."
          onClose={close}
        >
          <PinCheck lock={lock} onOpened={close} onForgot={() => close("forgot")} />
        </SheetBody>
      ),
      { holdsSecret: true }
    )
    if (answer !== "forgot") return answer
    await reset()
    return undefined
  }

  async function change(): Promise<void> {
    if (!currentLock()) {
      if (await choose("Choose a PIN")) showNotice("PIN set")
      return
    }
    const key = await ask("Change PIN")
    if (key && (await choose("Choose a new PIN", key))) showNotice("PIN changed")
  }

  return {
    ask,
    askOrChoose: title => (currentLock() ? ask(title) : choose("Choose a PIN")),
    confirm: async title => !currentLock() || (await ask(title)) !== undefined,
    change,
    reset,
  }
}
