import { z } from "zod"

import { isLongerThan } from "@/lib/text"

export const MAX_PASSWORD_LENGTH = 64

export interface NewPassword {
  password: string
  repeat: string
}

/** A password typed twice. Spaces count, so nothing is trimmed. */
export function newPasswordForm(minLength: number): z.ZodType<NewPassword, NewPassword> {
  const fits = (text: string): boolean =>
    isLongerThan(text, minLength - 1) && !isLongerThan(text, MAX_PASSWORD_LENGTH)
  return z
    .object({
      password: z.string().refine(fits, `Use ${minLength} to ${MAX_PASSWORD_LENGTH} characters.`),
      repeat: z.string(),
    })
    .refine(({ password, repeat }) => password === repeat, {
      path: ["repeat"],
      message: "The two passwords don’t match.",
    })
}
