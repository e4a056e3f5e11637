import { type BinaryString, encodeUtf8 } from './bytes'
import { CertificateFileError } from './fileProblem'

/** PKCS #5 derives keys from a password's UTF-8 bytes, and PKCS #12 from its zero-terminated UTF-16BE bytes. */
export interface EncodedPassword {
  utf8: BinaryString
  utf16: BinaryString
}

export function encodePassword(password: string): EncodedPassword {
  const encodeUnit = (unit: string): string => String.fromCharCode(unit.charCodeAt(0) >> 8, unit.charCodeAt(0) & 0xff)
  return { utf8: encodeUtf8(password), utf16: `${password}\0`.split('').map(encodeUnit).join('') }
}

/** Tools differ on whether the empty password has a terminator, and keyboards on how they compose accents. */
function listEncodings(password: string): EncodedPassword[] {
  if (password === '') return [encodePassword(''), { utf8: '', utf16: '' }]
  return [...new Set([password, password.normalize('NFC'), password.normalize('NFD')])].map(encodePassword)
}

/** Calls `unlock` with each encoding of `password` until one is not refused with `wrong_password`. */
export async function tryPassword<Value>(
  password: string,
  unlock: (password: EncodedPassword) => Promise<Value>
): Promise<Value> {
  for (const encoding of listEncodings(password)) {
    try {
      return await unlock(encoding)
    } catch (error) {
      if (!(error instanceof CertificateFileError) || error.problem !== 'wrong_password') throw error
    }
  }
  throw new CertificateFileError(password === '' ? 'password_required' : 'wrong_password')
}
