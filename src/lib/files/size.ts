export const MEGABYTE = 1024 * 1024

const UNITS = ["B", "KB", "MB", "GB", "TB"]

/** "0 B", "340 KB", "1.2 MB". */
export function formatBytes(bytes: number): string {
  let value = bytes
  let unit = 0
  for (; value >= 999.5 && unit < UNITS.length - 1; unit++) value /= 1024
  return `${Number(value.toFixed(value < 100 && unit > 1 ? 1 : 0))} ${UNITS[unit]}`
}
