import { existsSync, readdirSync, readFileSync } from "node:fs"
import path from "node:path"

/** Empty if the file is missing, which then shows as a wrong fact instead of ending the check. */
export function textOf(...parts: string[]): string {
  const file = path.join(...parts)
  return existsSync(file) ? readFileSync(file, "utf8") : ""
}

export function imagesIn(...parts: string[]): string[] {
  const folder = path.join(...parts)
  const names = existsSync(folder) ? readdirSync(folder) : []
  return names.filter(name => /\.(png|webp)$/.test(name)).sort()
}
