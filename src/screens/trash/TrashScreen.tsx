import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"

import { TrashRow } from "@/components/trash/TrashRow"
import { useTrashActions } from "@/components/trash/useTrashActions"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { List } from "@/components/ui/List"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { Text } from "@/components/ui/Text"
import { useRecords } from "@/hooks/useRecords"
import { useSingleRun } from "@/hooks/useSingleRun"
import { listTrash } from "@/lib/trash/list"
import { TRASH_DAYS } from "@/lib/trash/mark"

const RULE = `Deleted notes and documents stay here for ${TRASH_DAYS} days. Locked ones stay locked.`

export function TrashScreen(): ReactElement {
  const actions = useTrashActions()
  const openMenu = useSingleRun(actions.openMenu)
  const empty = useSingleRun(actions.empty)
  const notes = useRecords(records => records.notes)
  const vaultDocs = useRecords(records => records.vaultDocs)
  const items = listTrash({ notes, vaultDocs })
  const isEmpty = items.length === 0
  return (
    <Screen
      title="Trash"
      hue="slate"
      actions={
        !isEmpty && <Button variant="ghost" label="Empty Trash" onPress={() => empty(items)} />
      }
    >
      {isEmpty ? (
        <Scroll>
          <EmptyState icon={Trash} title="Trash is empty" message={RULE} />
        </Scroll>
      ) : (
        <List
          data={items}
          ListHeaderComponent={
            <Text variant="caption" className="border-b border-border px-4 pb-3">
              {RULE}
            </Text>
          }
          renderItem={({ item }) => (
            <TrashRow item={item} onMenu={openMenu} onRestore={actions.restore} />
          )}
        />
      )}
    </Screen>
  )
}
