import Camera from "lucide-react-native/icons/camera"
import FilePlus from "lucide-react-native/icons/file-plus"
import Images from "lucide-react-native/icons/images"
import { useDeferredValue, useState, type ReactElement } from "react"
import { Pressable, View } from "react-native"

import { SearchBox } from "@/components/form/SearchBox"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { IconBadge } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { DocumentRow } from "@/components/vault/DocumentRow"
import type { CloseSheet } from "@/hooks/sheets"
import { useRecords } from "@/hooks/useRecords"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { listDocuments } from "@/lib/vault/list"

const SHOWN = 5
const SOURCES = [
  { source: "fromCamera", label: "Camera", icon: Camera },
  { source: "fromLibrary", label: "Photos", icon: Images },
  { source: "fromFiles", label: "Files", icon: FilePlus },
] as const

export type AttachChoice = VaultDoc | (typeof SOURCES)[number]["source"]

interface Props {
  /** These aren't offered again. */
  attachedIds: readonly string[]
  close: CloseSheet<AttachChoice>
}

export function AttachSheet({ attachedIds, close }: Props): ReactElement {
  return (
    <SheetBody title="Attach a document" onClose={close}>
      <View className="flex-row gap-2">
        {SOURCES.map(({ source, label, icon }) => (
          <Pressable
            key={source}
            role="button"
            className="flex-1 items-center gap-1.5 rounded-[14px] border border-border px-1 py-3 active:bg-muted"
            onPress={() => close(source)}
          >
            <IconBadge icon={icon} />
            <Text variant="label">{label}</Text>
          </Pressable>
        ))}
      </View>
      <Text variant="caption">New photos and files are kept in your vault.</Text>
      <VaultChoices attachedIds={attachedIds} close={close} />
    </SheetBody>
  )
}

function VaultChoices({ attachedIds, close }: Props): ReactElement | null {
  const docs = useRecords(records => records.vaultDocs)
  const [query, setQuery] = useState("")
  const [limit, setLimit] = useState(SHOWN)
  const offeredFor = (text: string): VaultDoc[] =>
    listDocuments(docs, text, "newest").filter(doc => !attachedIds.includes(doc.id))
  const matches = offeredFor(useDeferredValue(query))
  const total = offeredFor("").length
  if (total === 0) return null

  const isSearchable = total > SHOWN
  return (
    <>
      <Text role="heading" variant="label" className="mt-1">
        From the vault
      </Text>
      {isSearchable && (
        <SearchBox label="Search documents" value={query} className="m-0" onChange={setQuery} />
      )}
      {/* A steady height keeps the sheet from jumping as the matches change. */}
      <View className={isSearchable ? "-mx-4 min-h-[340px]" : "-mx-4 border-t border-border"}>
        {matches.slice(0, limit).map(doc => (
          <DocumentRow key={doc.id} doc={doc} onOpen={close} />
        ))}
        {matches.length > limit && (
          <Button variant="ghost" label="Show more" onPress={() => setLimit(limit + 20)} />
        )}
        {matches.length === 0 && (
          <Text className="px-4 py-10 text-center text-muted-foreground">
            No documents match that.
          </Text>
        )}
      </View>
    </>
  )
}
