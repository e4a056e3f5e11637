import { type Files, FileTooLargeError, type OutgoingFile, type PickedFile } from '@keystow/mobile/src/services/Files'

export interface FakeFiles extends Files {
  /** Each `pickFile` takes the first entry. With none, the user cancels. */
  filesToPick: PickedFile[]
  sharedFiles: OutgoingFile[]
}

export function createFakeFiles(): FakeFiles {
  const filesToPick: PickedFile[] = []
  const sharedFiles: OutgoingFile[] = []
  return {
    filesToPick,
    sharedFiles,
    async pickFile(maxBytes) {
      const file = filesToPick.shift() ?? null
      if (file && file.bytes.length > maxBytes) throw new FileTooLargeError(maxBytes)
      return file
    },
    shareFile: async (file) => void sharedFiles.push(file),
  }
}
