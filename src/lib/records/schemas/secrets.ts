import { z } from "zod"

export const saltField = z.hex().length(32)
export const hashField = z.hex().length(64)
/** A 32-byte key, bare or sealed. */
export const keyField = z.base64().min(44).max(80)

/** Bounded, since a backup could otherwise ask scrypt for all the phone's memory. */
export const costField = z.object({
  N: z.literal([10, 11, 12, 13, 14, 15, 16, 17].map(power => 2 ** power)),
  r: z.int().min(2).max(8),
  p: z.int().min(1).max(4),
})
