import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import Trash from "lucide-react-native/icons/trash"
import { useDeferredValue, useEffect, useState, type ReactElement } from "react"

import { SearchBox } from "@/components/form/SearchBox"
import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconButton } from "@/components/ui/IconButton"
import { List } from "@/components/ui/List"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { DocumentRow } from "@/components/vault/DocumentRow"
import { useAddDocuments } from "@/components/vault/useAddDocuments"
import { useDocumentAccess } from "@/components/vault/useDocumentAccess"
import { useDocumentMenu } from "@/components/vault/useDocumentMenu"
import { VaultSummary } from "@/components/vault/VaultSummary"
import { useRecords } from "@/hooks/useRecords"
import { useSingleRun } from "@/hooks/useSingleRun"
import { documentSearch, listDocuments } from "@/lib/vault/list"

export function VaultScreen(): ReactElement {
  const navigation = useNavigation()
  const add = useAddDocuments()
  const addFiles = useSingleRun(add.fromFiles)
  const addPhotos = useSingleRun(add.fromPhotos)
  const open = useSingleRun(useDocumentAccess().open)
  const openMenu = useSingleRun(useDocumentMenu())
  const docs = useRecords(records => records.vaultDocs)
  const sort = useRecords(records => records.settings.vaultSort)
  const [query, setQuery] = useState("")
  const shown = listDocuments(docs, useDeferredValue(query), sort)

  useEffect(() => void documentSearch.prepare(docs), [docs])

  return (
    <Screen
      title="Vault"
      hue={modules.Vault.hue}
      actions={
        <>
          <IconButton icon={Camera} label="Add a photo" onPress={addPhotos} />
          <IconButton icon={Trash} label="Trash" onPress={() => navigation.navigate("Trash")} />
        </>
      }
      mainAction={{ label: "Add", icon: Plus, onPress: addFiles }}
    >
      {listDocuments(docs, "", sort).length === 0 ? (
        <Scroll>
          <EmptyState
            icon={modules.Vault.icon}
            title="No documents yet"
            message="ID scans, bills, tickets: any file up to 50 MB. Each is encrypted on this phone, and can have its own password."
          >
            <Button variant="tinted" label="Add your first document" onPress={addFiles} />
            <Button variant="ghost" label="Or add a photo" onPress={addPhotos} />
          </EmptyState>
        </Scroll>
      ) : (
        <>
          <SearchBox label="Search documents" value={query} onChange={setQuery} />
          <VaultSummary docs={shown} sort={sort} />
          <List
            key={sort}
            data={shown}
            renderItem={({ item }) => <DocumentRow doc={item} onOpen={open} onMenu={openMenu} />}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No documents match"
                message="Search looks at names, not at what is inside."
              />
            }
          />
        </>
      )}
    </Screen>
  )
}
