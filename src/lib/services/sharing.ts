import type { NamedFile } from "./files"

/** The ways out of the app. A share resolves alike whether it was sent or dismissed. */
export interface Sharing {
  copyText(text: string): Promise<void>
  shareText(title: string, text: string): Promise<void>
  /** The other app may read the file long after this resolves. */
  shareFile(file: NamedFile): Promise<void>
  /** Copies the file to a folder that the owner picks. Gives its name there, or null if cancelled. */
  saveToDevice(file: NamedFile): Promise<string | null>
}

export interface Viewer {
  /** Resolves once the viewer opens, and never tells when it closes. False if no app can show it. */
  view(file: NamedFile): Promise<boolean>
}

export interface Printer {
  /** Lays the HTML out on A4 and gives the path of the PDF, in the cache. */
  printToPdf(html: string): Promise<string>
}
