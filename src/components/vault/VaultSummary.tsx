import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import type { ReactElement } from "react"
import { View } from "react-native"

import { askToChoose } from "@/components/sheets/askToChoose"
import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { useCommit } from "@/hooks/useCommit"
import { formatBytes } from "@/lib/files/size"
import { patchSettings } from "@/lib/records/changes"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { countOf } from "@/lib/text"
import { totalBytes, type VaultSort } from "@/lib/vault/list"

const LABELS: Record<VaultSort, string> = { newest: "Newest", name: "Name", largest: "Largest" }
const OPTIONS = (Object.keys(LABELS) as VaultSort[]).map(value => ({ value, label: LABELS[value] }))

interface Props {
  docs: readonly VaultDoc[]
  sort: VaultSort
}

/** How many documents are listed, the space they use, and their order. */
export function VaultSummary({ docs, sort }: Props): ReactElement {
  const commit = useCommit()

  async function chooseSort(): Promise<void> {
    const vaultSort = await askToChoose({ title: "Sort by", options: OPTIONS, current: sort })
    if (vaultSort) await commit(() => [patchSettings({ vaultSort })], { upkeep: true })
  }

  return (
    <View className="flex-row items-center gap-3 border-b border-border px-4 pb-1">
      <Text variant="label" className="flex-1 text-muted-foreground">
        {`${countOf(docs.length, "document")} · ${formatBytes(totalBytes(docs))}`}
      </Text>
      <Chip
        label={LABELS[sort]}
        spokenLabel={`Sort by: ${LABELS[sort]}`}
        icon={ArrowUpDown}
        onPress={chooseSort}
      />
    </View>
  )
}
