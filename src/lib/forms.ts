import { z } from "zod"

import { UserFacingError } from "./errors"
import { countOf, isLongerThan } from "./text"

/** Trimmed text of at most `limit` characters. */
export function optionalText(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => !isLongerThan(text, limit), `Keep this to ${countOf(limit, "character")}.`)
}

export function requiredText(limit: number, whenEmpty: string): z.ZodString {
  return optionalText(limit).min(1, whenEmpty)
}

/** Text read by one of the app's parsers, whose refusal becomes the field's error. */
export function parsedText<Value>(parse: (text: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, context): Value => {
    try {
      return parse(text)
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error
      context.addIssue(error.message)
      return z.NEVER
    }
  })
}

/** Ends a transform of several fields with an error beside the one at `path`. */
export function refuseField(
  context: z.RefinementCtx,
  path: (string | number)[],
  message: string
): never {
  context.addIssue({ code: "custom", path, message })
  return z.NEVER
}
