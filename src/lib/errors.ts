/** An error whose message is written for the owner and may be shown as it is. */
export class UserFacingError extends Error {
  name = "UserFacingError"
}

/** Other errors' messages are technical and can quote private text, so they are never shown. */
export function messageFor(error: unknown, fallback: string): string {
  return error instanceof UserFacingError ? error.message : fallback
}
