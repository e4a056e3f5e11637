import { BackupFileError, type BackupFileProblem } from '@keystow/core/backup'
import { t } from '@lingui/core/macro'
import { FileTooLargeError } from '../../services/Files'

/** Returns the problem that `error` stands for, and rethrows any other error. */
export function toFileProblem(error: unknown): BackupFileProblem {
  if (error instanceof BackupFileError) return error.problem
  if (error instanceof FileTooLargeError) return 'tooLarge'
  throw error
}

export function describeFileProblem(problem: BackupFileProblem): { title: string; message: string } {
  return {
    notABackup: { title: t`This isn't a Keystow backup`, message: t`Choose a .keystow file that this app made.` },
    newerVersion: { title: t`This backup is from a newer Keystow`, message: t`Update the app to restore it.` },
    tooLarge: { title: t`A backup can be 200 MB at most`, message: t`Back up a large vault in several selections.` },
    unsupportedIterations: {
      title: t`This backup has an unsupported iteration count`,
      message: t`Keystow didn't write it this way, so it won't open it.`,
    },
    cannotDecrypt: {
      title: t`Cannot decrypt backup`,
      message: t`The passphrase is wrong or the file was altered. Nothing was changed.`,
    },
    damaged: {
      title: t`This backup is damaged`,
      message: t`The file is incomplete or was edited. Nothing was changed.`,
    },
  }[problem]
}
