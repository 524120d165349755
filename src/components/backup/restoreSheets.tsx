import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import CircleCheckBig from "lucide-react-native/icons/circle-check-big"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"

import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useDateFormat } from "@/hooks/useRegion"
import type { Contents } from "@/lib/backup/format"
import { dayOf, timeOf } from "@/lib/dates/days"

import { CountsTable } from "./CountsTable"
import { GapsBanner } from "./GapsBanner"

/** `isBehindPin` withdraws the question once the owner has been away. */
export function askToOverwrite(backup: Contents, isBehindPin: boolean): Promise<true | undefined> {
  return openSheet<true>(close => <OverwriteSheet backup={backup} close={close} />, {
    holdsSecret: isBehindPin,
  })
}

interface Props {
  backup: Contents
  close: CloseSheet<true>
}

function OverwriteSheet({ backup: { createdAt, gaps, lists }, close }: Props): ReactElement {
  const format = useDateFormat()
  const made = `${format.fullDay(dayOf(createdAt))} at ${format.time(timeOf(createdAt))}`
  return (
    <SheetBody
      icon={ArchiveRestore}
      title="Restore this backup?"
      message={`It was made on ${made}. It replaces everything in Pocketfold, settings and PIN included, and this can’t be undone.`}
      onClose={close}
    >
      <GapsBanner gaps={gaps} />
      <CountsTable lists={lists} />
      <RaisedButton hue="red" label="Replace everything" onPress={() => close(true)} />
      <Button label="Cancel" onPress={close} />
    </SheetBody>
  )
}

/** The last chance to reset a forgotten PIN before app lock shuts its owner out. */
export function announceRestoredPin(): Promise<"forgot" | undefined> {
  return openSheet<"forgot">(close => (
    <SheetBody
      icon={CircleCheckBig}
      hue="green"
      title="Backup restored"
      message="Your PIN is now the one you had when you made this backup. If you’ve forgotten it, reset it now, and only your locked notes are lost."
    >
      <RaisedButton label="Done" onPress={close} />
      <Button variant="ghost" label="Forgot PIN?" onPress={() => close("forgot")} />
    </SheetBody>
  ))
}

export function showRestoreFailure(message: string): void {
  void openSheet(close => (
    <SheetBody icon={TriangleAlert} hue="amber" title="Nothing was restored" message={message}>
      <Button label="OK" onPress={close} />
    </SheetBody>
  ))
}
