// Generates the native projects and both bundles in a temporary folder, with no SDK, and compares
// them with release/expected.ts. Run with `npm run check:release`.
import assert from "node:assert/strict"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { readAndroid } from "./release/android"
import { readBundles } from "./release/bundles"
import { expected } from "./release/expected"
import { exportBundles, generateProjects } from "./release/generate"
import { readIos } from "./release/ios"

function compare(part: keyof typeof expected, found: Record<string, unknown>): void {
  for (const [fact, wanted] of Object.entries(expected[part])) {
    try {
      assert.deepEqual(found[fact], wanted)
      console.log(`ok      ${part}: ${fact}`)
    } catch (error) {
      console.log(`FAILED  ${part}: ${fact}\n${(error as Error).message}`)
      process.exitCode = 1
    }
  }
}

async function checkRelease(): Promise<void> {
  const folder = mkdtempSync(path.join(tmpdir(), "pocketfold-release-"))
  try {
    generateProjects(folder)
    compare("android", await readAndroid(path.join(folder, "android")))
    compare("ios", readIos(path.join(folder, "ios")))
    exportBundles(path.join(folder, "bundles"))
    compare("bundles", readBundles(path.join(folder, "bundles")))
  } finally {
    rmSync(folder, { recursive: true })
  }
}

void checkRelease()
