import FolderIcon from "lucide-react-native/icons/folder"
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { useRecords } from "@/hooks/useRecords"
import { listFolders } from "@/lib/folders/list"

/** How much of the chips before the chosen one stays in view. */
const LEAD = 96
/** Enough to fill a phone's width. The rest are drawn once the screen is up. */
const FIRST_CHIPS = 5

interface Props {
  folderId?: string
  onChange(folderId?: string): void
}

/** One scrolling line of chips that narrows the list to a folder; nothing if there are none. */
export function FolderFilter({ folderId, onChange }: Props): ReactElement | null {
  const folders = listFolders(useRecords(records => records.folders))
  const drawn = useDeferredValue(Infinity, FIRST_CHIPS)
  const scroller = useRef<ScrollView>(null)
  const [lefts, setLefts] = useState<Record<string, number>>({})
  const left = (folderId && lefts[folderId]) || 0

  useEffect(() => scroller.current?.scrollTo({ x: Math.max(0, left - LEAD) }), [left])

  if (folders.length === 0) return null
  return (
    <View role="radiogroup" aria-label="Folder" className="border-b border-border pb-1.5">
      <ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4"
      >
        <Chip role="radio" label="All" selected={!folderId} onPress={onChange} />
        {folders.slice(0, drawn).map(({ id, name, hue }) => (
          <View
            key={id}
            className="max-w-52"
            onLayout={({ nativeEvent: { layout } }) =>
              setLefts(known => ({ ...known, [id]: layout.x }))
            }
          >
            <Chip
              role="radio"
              label={name}
              icon={FolderIcon}
              hue={hue}
              selected={id === folderId}
              onPress={() => onChange(id)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  )
}
