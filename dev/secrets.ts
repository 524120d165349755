/** What opens the sample data's locked note and protected document. */
export const TEST_PIN = "2580"
export const TEST_PASSWORD = "open sesame"

/** For tests that need a wrong PIN or a changed one. */
export const OTHER_PINS = ["1397", "864213"]

export const BACKUP_PASSWORD = "a long way round"
