/** A note as another app describes it. Its text may be longer than a note here can hold. */
export interface IncomingNote {
  title: string
  body: string
  pinned: boolean
  trashed: boolean
  archived: boolean
  labels: string[]
  /** The folder that the file itself names; empty if it says that there is none. */
  folder?: string
  createdAt: string | null
  updatedAt: string | null
  /** Paths as the note writes them. */
  attachments: string[]
  /** Exported by this app, so its text is taken exactly as it stands. */
  isOwn?: boolean
}

export function incomingNote(fields: Partial<IncomingNote>): IncomingNote {
  return {
    title: "",
    body: "",
    pinned: false,
    trashed: false,
    archived: false,
    labels: [],
    createdAt: null,
    updatedAt: null,
    attachments: [],
    ...fields,
  }
}

/** A picked file, or one inside a picked zip. It is read at most once. */
export interface SourceFile {
  /** The path of the picked file that it is, or is in. */
  origin: string
  path: string
  size: number
  modifiedAt: string | null
  /** Awaits `pause` between steps, with the share that is read. */
  read(pause: (share: number) => Promise<void>): Promise<Uint8Array>
}

export interface FoundNote {
  note: IncomingNote
  file: SourceFile
  /** The owner's directories around it, outermost first. */
  directories: string[]
  attached: SourceFile[]
}

export interface SkippedFile {
  name: string
  detail?: string
  reason: string
}
