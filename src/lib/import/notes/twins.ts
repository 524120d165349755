import { groupBy } from "@/lib/lists"
import type { Note } from "@/lib/records/schemas/note"

const stampOf = ({ createdAt, title }: Note): string => `${createdAt} ${title}`

/**
 * Gives the note that already stands for an arriving one: the one that was exported, or one imported
 * from the same source. Each stands for one note of a picked file, so two equal notes there both count.
 */
export function createTwinFinder(
  stored: readonly Note[]
): (arriving: Note, origin: string) => Note | undefined {
  const byStamp = groupBy(stored, stampOf)
  const byKey = groupBy(stored, note => note.importKey)
  const claimedBy = new Map<Note, string>()

  return (arriving, origin) => {
    const isFree = (note: Note): boolean => claimedBy.get(note) !== origin
    // A locked note's body can't be compared, and its plain copy must not arrive beside it.
    const isSame = (note: Note): boolean => note.locked || note.body === arriving.body
    const imported = byKey.get(arriving.importKey) ?? []
    const twin =
      byStamp.get(stampOf(arriving))?.find(note => isSame(note) && isFree(note)) ??
      imported.find(isFree)
    if (!twin) byKey.set(arriving.importKey, [...imported, arriving])
    claimedBy.set(twin ?? arriving, origin)
    return twin
  }
}
