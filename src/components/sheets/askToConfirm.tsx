import { Button } from "@/components/ui/Button"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { openSheet } from "@/hooks/sheets"

import { SheetBody, type SheetHeading } from "./SheetBody"

interface Question extends SheetHeading {
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  holdsSecret?: boolean
}

export async function askToConfirm({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  holdsSecret,
  ...heading
}: Question): Promise<boolean> {
  const answer = await openSheet<boolean>(
    close => (
      <SheetBody {...heading}>
        <RaisedButton
          label={confirmLabel}
          hue={isDestructive ? "red" : undefined}
          onPress={() => close(true)}
        />
        <Button label={cancelLabel} onPress={close} />
      </SheetBody>
    ),
    { holdsSecret }
  )
  return answer ?? false
}
