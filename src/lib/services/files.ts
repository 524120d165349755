export interface FileReader {
  readonly size: number
  /** The next bytes, at most `count` of them; none at the end of the file. */
  read(count: number): Promise<Uint8Array>
  close(): Promise<void>
}

export interface FileWriter {
  /** A full disk rejects with no error code of its own, and leaves what was written. */
  write(bytes: Uint8Array): Promise<void>
  close(): Promise<void>
}

/**
 * The app's private files. A path starts with `documents/`, or with `cache/` if the system may
 * clear it, or comes from a picker. Records hold no absolute path: iOS moves the app's folder.
 */
export interface Files {
  /** Makes the file and its folders. Rejects if the file exists. */
  create(path: string): Promise<FileWriter>
  open(path: string): Promise<FileReader>
  /** Removes a file, or a folder with all it holds. A missing one is no error. */
  remove(path: string): Promise<void>
  /** The names directly inside a folder; none if it is missing. */
  list(folder: string): Promise<string[]>
  freeBytes(): Promise<number>
}

export interface NamedFile {
  path: string
  name: string
  mimeType: string
}

export interface FilePicker {
  /** Plain copies in the cache, which the caller removes. None if the owner cancels. */
  pickFiles(options: { multiple: boolean }): Promise<NamedFile[]>
}

/** Like the file picker, these give plain copies in the cache, and none if the owner cancels. */
export interface Photos {
  /** Whether the camera may be used. The system asks the owner if it still can. */
  askForCamera(): Promise<boolean>
  /** Rejects without permission. */
  take(): Promise<NamedFile[]>
  pick(): Promise<NamedFile[]>
  /** What was taken or picked while Android had killed the app. */
  recover(): Promise<NamedFile[]>
}

export const UNKNOWN_MIME_TYPE = "application/octet-stream"
