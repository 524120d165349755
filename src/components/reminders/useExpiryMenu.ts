import { useNavigation } from "@react-navigation/native"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Eye from "lucide-react-native/icons/eye"
import Pencil from "lucide-react-native/icons/pencil"

import { showMenu } from "@/components/sheets/showMenu"
import { lookOf } from "@/components/vault/documentLooks"
import { useDocumentAccess } from "@/components/vault/useDocumentAccess"
import { useExpiryEditor } from "@/components/vault/useExpiryEditor"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import { useSingleRun } from "@/hooks/useSingleRun"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { describeExpiry } from "@/lib/vault/expiry"

/** What the owner may want to do when reminded that a document expires. */
export function useExpiryMenu(): (doc: VaultDoc, reminderId: string) => void {
  const navigation = useNavigation()
  const access = useDocumentAccess()
  const editExpiry = useExpiryEditor()
  const today = useCurrentDay()
  const format = useDateFormat()
  return useSingleRun((doc: VaultDoc, id: string) =>
    showMenu({
      ...lookOf(doc),
      title: doc.name,
      message: doc.expiresOn ? describeExpiry(doc.expiresOn, today, format).text : undefined,
      items: [
        { label: "Open document", icon: Eye, onPress: () => access.open(doc) },
        { label: "Change expiry date", icon: CalendarClock, onPress: () => editExpiry(doc) },
        {
          label: "Edit reminder",
          icon: Pencil,
          onPress: () => navigation.navigate("ReminderForm", { id }),
        },
      ],
    })
  )
}
