import { UserFacingError } from "@/lib/errors"
import { fold } from "@/lib/search/fold"
import { countOf, isLongerThan } from "@/lib/text"

export const NAME_LIMIT = 60

interface Named {
  id: string
  name: string
}

/** The tidied name. Reports tell accounts and categories apart by name, so no two share one. */
export function distinctName({ id, name }: Named, siblings: readonly Named[]): string {
  const tidy = name.trim().replace(/\s+/g, " ")
  if (tidy === "") throw new UserFacingError("Enter a name.")
  if (isLongerThan(tidy, NAME_LIMIT))
    throw new UserFacingError(`Keep the name to ${countOf(NAME_LIMIT, "character")}.`)
  const twin = siblings.find(other => other.id !== id && fold(other.name) === fold(tidy))
  if (twin) throw new UserFacingError(`You already have “${twin.name}”. Choose another name.`)
  return tidy
}
