import { isVaultError } from '../../http/VaultError'

export type FileProblem =
  | 'empty_file'
  | 'file_too_large'
  | 'unrecognized_format'
  | 'malformed_file'
  | 'password_required'
  | 'wrong_password'
  | 'unsupported_encryption'
  | 'unsupported_key_type'
  | 'too_many_iterations'
  | 'no_private_key'
  | 'multiple_private_keys'
  | 'no_certificate'
  | 'key_does_not_match_certificate'
  | 'certificate_does_not_match_request'

/** It holds no part of the file, so it cannot leak a key. */
export class CertificateFileError extends Error {
  override readonly name = 'CertificateFileError'
  readonly problem: FileProblem

  constructor(problem: FileProblem) {
    super(`The certificate file was refused: ${problem}`)
    this.problem = problem
  }
}

export type FileResult<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: FileProblem }

/** node-forge and the curve library throw plain errors for invalid input; these become `malformed_file`. */
export async function catchFileProblem<Value>(read: () => Value | Promise<Value>): Promise<FileResult<Value>> {
  try {
    return { value: await read() }
  } catch (error) {
    if (isVaultError(error)) throw error
    return { problem: error instanceof CertificateFileError ? error.problem : 'malformed_file' }
  }
}
