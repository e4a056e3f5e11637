export type BackupFileProblem =
  'notABackup' | 'newerVersion' | 'tooLarge' | 'unsupportedIterations' | 'cannotDecrypt' | 'damaged'

export class BackupFileError extends Error {
  override readonly name = 'BackupFileError'
  readonly problem: BackupFileProblem

  constructor(problem: BackupFileProblem) {
    super(`Invalid backup file: ${problem}`)
    this.problem = problem
  }
}
