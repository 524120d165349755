import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"

import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"

/** A row that leads to a screen or sheet. */
export function LinkRow(props: { title: string; onPress(): void }): ReactElement {
  return <Row {...props} trailing={<Icon icon={ChevronRight} color="muted-foreground" />} />
}
