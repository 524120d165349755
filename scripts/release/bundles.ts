import { textOf } from "./files"

// The entry, the app, its images and libraries, and the modules that Metro makes up.
const SHIPPED =
  /^(\/index\.ts$|\/src\/(?!.*\.test\.tsx?$)|\/(assets|node_modules)\/|\0|__prelude__$)/

/** Reads each bundle's modules off its source map. */
export function readBundles(folder: string): Record<string, unknown> {
  const { fileMetadata } = JSON.parse(textOf(folder, "metadata.json"))
  return Object.fromEntries(
    Object.entries<{ bundle: string }>(fileMetadata).map(([platform, { bundle }]) => {
      const sources: string[] = JSON.parse(textOf(folder, `${bundle}.map`)).sources
      const hasAdapters = sources.includes("/src/device/index.ts")
      return [platform, { hasAdapters, strayModules: sources.filter(name => !SHIPPED.test(name)) }]
    })
  )
}
