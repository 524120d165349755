import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"

import { Field } from "@/components/form/Field"
import { Icon, IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { lookOf } from "@/components/vault/documentLooks"
import { useDocumentAccess } from "@/components/vault/useDocumentAccess"
import { useCurrentDay } from "@/hooks/useNow"
import { useDateFormat } from "@/hooks/useRegion"
import { useSingleRun } from "@/hooks/useSingleRun"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { describeExpiry } from "@/lib/vault/expiry"
import { isProtected } from "@/lib/vault/password"

/** The document of an expiry reminder. It opens through its gate. */
export function LinkedDocument({ doc }: { doc: VaultDoc }): ReactElement {
  const open = useSingleRun(useDocumentAccess().open)
  const today = useCurrentDay()
  const format = useDateFormat()
  return (
    <Field label="Document">
      <Row
        title={doc.name}
        detail={doc.expiresOn ? describeExpiry(doc.expiresOn, today, format).text : undefined}
        leading={<IconBadge {...lookOf(doc)} size={36} />}
        trailing={isProtected(doc) && <Icon icon={Lock} size={16} color="violet-ink" />}
        className="overflow-hidden rounded-[14px] border"
        onPress={() => open(doc)}
      />
    </Field>
  )
}
