import { execFileSync } from "node:child_process"
import { cpSync, symlinkSync } from "node:fs"
import path from "node:path"

const ROOT = path.resolve(__dirname, "../..")
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins"]

function expo(cwd: string, ...args: string[]): void {
  const script = path.join(ROOT, "scripts/expo.cjs")
  execFileSync(process.execPath, [script, ...args], { cwd, stdio: ["ignore", "ignore", "inherit"] })
}

/** Works on a copy of the configuration, so the developer's android/ and ios/ are never touched. */
export function generateProjects(folder: string): void {
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true })
  symlinkSync(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"), "junction")
  expo(folder, "prebuild", "--no-install")
}

/** As JavaScript, because the source map of bytecode leaves out JSON modules. */
export function exportBundles(folder: string): void {
  const platforms = ["--platform", "android", "--platform", "ios"]
  expo(ROOT, "export", ...platforms, "--no-bytecode", "--source-maps", "--output-dir", folder)
}

function autolinking<Answer>(command: string): Answer {
  const args = [require.resolve("expo/bin/autolinking"), command, "--platform=android", "--json"]
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: "utf8" }))
}

/** The folder of each library that Gradle will link into the app. */
export function linkedAndroidProjects(): string[] {
  type Project = { sourceDir: string }
  const { modules } = autolinking<{ modules: { projects: Project[] }[] }>("resolve")
  const { dependencies } = autolinking<{
    dependencies: Record<string, { platforms: { android: Project } }>
  }>("react-native-config")
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir)
}
