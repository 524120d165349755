import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"

import { askToChoose } from "@/components/sheets/askToChoose"
import { askToConfirm } from "@/components/sheets/askToConfirm"
import { withProgress } from "@/components/sheets/withProgress"
import { showNotice } from "@/hooks/notices"
import { useAttempt } from "@/hooks/useAttempt"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import type { NamedFile } from "@/lib/services/files"
import { countOf } from "@/lib/text"
import { addPickedFiles, namePhotos } from "@/lib/vault/add"

import { showRefusals } from "./showRefusals"

const PHOTO_SOURCES = [
  { value: "camera", label: "Take a photo", icon: Camera },
  { value: "library", label: "Choose from your photos", icon: Images },
] as const

/** Each gives the documents that arrived, after telling the owner about any that didn't. */
export interface AddDocuments {
  fromFiles(): Promise<VaultDoc[]>
  fromCamera(): Promise<VaultDoc[]>
  fromLibrary(): Promise<VaultDoc[]>
  /** Asks whether from the camera or the library. */
  fromPhotos(): Promise<VaultDoc[]>
}

/** `isQuiet` is for a caller that shows the new documents where the notice would cover them. */
export function useAddDocuments({ isQuiet = false }: { isQuiet?: boolean } = {}): AddDocuments {
  const services = useServices()
  const { clock, filePicker, photos, system } = services
  const store = useRecordStore()
  const attempt = useAttempt()

  async function add(pick: () => Promise<NamedFile[]>): Promise<VaultDoc[]> {
    const arrived: VaultDoc[] = []
    await attempt(async () => {
      const picked = await pick()
      if (picked.length === 0) return
      const outcome = await withProgress(`Adding ${countOf(picked.length, "document")}`, report =>
        addPickedFiles(store, services, picked, report)
      )
      arrived.push(...outcome.added)
      if (outcome.refused.length > 0) showRefusals(outcome)
      else if (!isQuiet) showNotice(`${countOf(arrived.length, "document")} added`)
    }, "Couldn’t add that. Check that the phone has free space, then try again.")
    return arrived
  }

  async function takePhoto(): Promise<NamedFile[]> {
    if (await photos.askForCamera()) return namePhotos(await photos.take(), clock.now())
    const wantsSettings = await askToConfirm({
      icon: Camera,
      title: "The camera isn’t allowed",
      message: "To photograph a document, allow Pocketfold to use it in the phone’s settings.",
      confirmLabel: "Open settings",
    })
    if (wantsSettings) await system.openSettings()
    return []
  }

  const fromCamera = (): Promise<VaultDoc[]> => add(takePhoto)
  const fromLibrary = (): Promise<VaultDoc[]> => add(photos.pick)
  return {
    fromCamera,
    fromLibrary,
    fromFiles: () => add(() => filePicker.pickFiles({ multiple: true })),
    async fromPhotos() {
      const source = await askToChoose({ title: "Add a photo", options: PHOTO_SOURCES })
      if (!source) return []
      return source === "camera" ? fromCamera() : fromLibrary()
    },
  }
}
