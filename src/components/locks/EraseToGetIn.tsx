import KeyRound from "lucide-react-native/icons/key-round"
import type { ReactElement } from "react"

import { TextAnswer } from "@/components/sheets/askForText"
import { wordQuestion } from "@/components/sheets/askToTypeWord"
import { Banner } from "@/components/ui/Banner"
import { Button, type ButtonProps } from "@/components/ui/Button"
import { IconBadge } from "@/components/ui/Icon"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { requirePhoneOwner } from "@/lib/locks/biometrics"
import { ERASE_WARNING, eraseEverything } from "@/lib/locks/erase"

import { GatePage } from "./GatePage"

interface Props {
  /** Biometrics, if they are on. */
  shortcut?: ButtonProps
  onBack(): void
}

/** A reset from the lock screen erases everything, or it would be a way in. */
export function EraseToGetIn({ shortcut, onBack }: Props): ReactElement {
  const services = useServices()
  const store = useRecordStore()
  const question = wordQuestion("ERASE", async () => {
    await requirePhoneOwner(services.biometrics, "Erase everything in Pocketfold")
    await eraseEverything(store, services)
  })
  return (
    <GatePage
      emblem={<IconBadge icon={KeyRound} size={64} />}
      title="Forgot your PIN?"
      message={
        shortcut
          ? "Unlock with your fingerprint or face, then reset the PIN in Settings. Only your locked notes are lost."
          : "A PIN can’t be recovered. Without it, the only way in is to start afresh."
      }
    >
      {shortcut && <Button variant="tinted" {...shortcut} />}
      <Banner
        hue="red"
        className="my-1"
        title={shortcut ? "Or erase everything" : "This erases everything"}
        message={ERASE_WARNING}
      />
      <TextAnswer
        {...question}
        box={{ ...question.box, autoFocus: false }}
        confirmLabel="Erase everything"
      />
      <Button label="Back to the PIN" onPress={onBack} />
    </GatePage>
  )
}
