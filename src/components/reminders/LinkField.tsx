import { useNavigation } from "@react-navigation/native"
import Link from "lucide-react-native/icons/link"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"

import { Field } from "@/components/form/Field"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { useRecords } from "@/hooks/useRecords"
import type { ReminderKind } from "@/lib/reminders/labels"

import { askForLink } from "./askForLink"
import { LinkedDocument } from "./LinkedDocument"
import { LinkedRow } from "./LinkedRow"

interface Props {
  kind: ReminderKind
  linkedId: string | null
  onChange(linkedId: string | null): void
}

export function LinkField({ kind, linkedId, onChange }: Props): ReactElement {
  const navigation = useNavigation()
  const doc = useRecords(({ vaultDocs }) => vaultDocs.get(linkedId))
  if (doc) return <LinkedDocument doc={doc} />

  async function choose(): Promise<void> {
    const chosen = await askForLink(kind === "finance" ? "transactions" : "tasks")
    if (chosen) onChange(chosen)
  }

  return (
    <Field label="Link">
      {linkedId ? (
        <LinkedRow
          id={linkedId}
          className="overflow-hidden rounded-[14px] border"
          control={
            <IconButton
              icon={X}
              label="Remove link"
              color="muted-foreground"
              onPress={() => onChange(null)}
            />
          }
          onPress={form => navigation.navigate(form, { id: linkedId })}
        />
      ) : (
        <ChipRow>
          <Chip icon={Link} label="Task or transaction" onPress={choose} />
        </ChipRow>
      )}
    </Field>
  )
}
