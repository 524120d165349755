import KeyRound from "lucide-react-native/icons/key-round"
import { useState, type ReactElement } from "react"

import { SheetBody } from "@/components/sheets/SheetBody"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useAttempt } from "@/hooks/useAttempt"
import { MAX_PIN_DIGITS, MIN_PIN_DIGITS } from "@/lib/locks/pin"

import { PinPad } from "./PinPad"

type SavePin = (pin: string) => Promise<void>

/** Asks for a PIN twice, and says whether `save` took it. */
export async function askForNewPin(title: string, save: SavePin): Promise<boolean> {
  const isSaved = await openSheet<boolean>(
    close => <NewPinSheet title={title} save={save} close={close} />,
    { holdsSecret: true }
  )
  return isSaved ?? false
}

interface Props {
  title: string
  save: SavePin
  close: CloseSheet<boolean>
}

function NewPinSheet({ title, save, close }: Props): ReactElement {
  const [first, setFirst] = useState<string>()
  const [error, setError] = useState<string>()
  const attempt = useAttempt(setError)

  async function submit(pin: string): Promise<void> {
    if (first === undefined) return setFirst(pin)
    if (pin !== first) {
      setFirst(undefined)
      return setError("The two PINs didn’t match. Start again.")
    }
    if (await attempt(() => save(pin), "Couldn’t save the PIN. Check the free space.")) close(true)
  }

  return (
    <SheetBody
      icon={KeyRound}
      title={first ? "Repeat the PIN" : title}
      message={`${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits. It can’t be recovered: if you forget it, you lose what it locks.`}
      onClose={close}
    >
      <PinPad error={error} onType={() => setError(undefined)} onSubmit={submit} />
    </SheetBody>
  )
}
