import type { Photos } from "@/lib/services/files"

import { addSwitch } from "../workbench/controls"
import { pickInto } from "./files"

const FOLDER = "cache/ImagePicker"

const isCameraDenied = addSwitch("denyCamera", { section: "Phone", label: "Deny the camera" })

/** The browser's file dialog stands in for both the camera and the library. */
export const photos: Photos = {
  askForCamera: async () => !isCameraDenied(),
  async take() {
    if (isCameraDenied()) throw new Error("The camera permission is missing")
    return pickInto(FOLDER, { multiple: false, accept: "image/*" })
  },
  pick: () => pickInto(FOLDER, { multiple: true, accept: "image/*" }),
  recover: async () => [],
}
