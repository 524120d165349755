import { MEGABYTE } from "@/lib/files/size"

export const DOCUMENT_LIMIT_BYTES = 50 * MEGABYTE
export const DOCUMENT_NAME_LIMIT = 255
export const MIN_DOCUMENT_PASSWORD = 4
