import { type FileResult, MAX_CERTIFICATE_FILE_BYTES } from '@keystow/core/certificates'
import { type Files, FileTooLargeError, type PickedFile } from '../../services/Files'

/** Resolves to null when the user cancels. */
export async function pickCertificateFile(files: Files): Promise<FileResult<PickedFile> | null> {
  try {
    const file = await files.pickFile(MAX_CERTIFICATE_FILE_BYTES)
    return file && { value: file }
  } catch (error) {
    if (error instanceof FileTooLargeError) return { problem: 'file_too_large' }
    throw error
  }
}
