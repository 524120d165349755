const randomDigits = (): string =>
  Math.floor(Math.random() * 36 ** 5)
    .toString(36)
    .padStart(5, "0")

const launchPrefix = randomDigits() + randomDigits()
let issued = 0

/** A unique name for a record, page or file. It is no secret: keys come from the crypto service. */
export function newId(): string {
  return launchPrefix + (issued++).toString(36)
}
