import { printToFileAsync } from "expo-print"

import type { Printer } from "@/lib/services/sharing"

const A4 = { width: 595, height: 842 }
// Only iOS reads these; Android takes its margins from the page's CSS.
const margins = { top: 40, right: 40, bottom: 40, left: 40 }

export const printer: Printer = {
  printToPdf: async html => (await printToFileAsync({ html, ...A4, margins })).uri,
}
