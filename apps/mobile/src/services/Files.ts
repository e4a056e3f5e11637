export interface PickedFile {
  name: string
  bytes: Uint8Array<ArrayBuffer>
}

export interface OutgoingFile {
  name: string
  mimeType: string
  content: string | Uint8Array<ArrayBuffer>
}

export class FileTooLargeError extends Error {
  override readonly name = 'FileTooLargeError'

  constructor(maxBytes: number) {
    super(`The file is larger than maxBytes (${maxBytes})`)
  }
}

export interface Files {
  /** Resolves to null when the user cancels. Rejects with `FileTooLargeError` before it reads a file over `maxBytes`. */
  pickFile(maxBytes: number): Promise<PickedFile | null>
  /** Opens the system share sheet. */
  shareFile(file: OutgoingFile): Promise<void>
}
