export interface Sharing {
  /** Resolves alike whether the text was sent or the sheet was dismissed. */
  shareText(title: string, text: string): Promise<void>
}
