// The format is specified in docs/backup-format.md.
import { concatBytes } from '@noble/hashes/utils.js'
import { z } from 'zod'
import type { Base64Codec, WebCrypto } from '../platform'
import { BackupFileError } from './BackupFileError'
import { type Backup, decodePayload, encodePayload, LINE_FEED, parseJsonLine } from './backupPayload'

export const MAX_BACKUP_FILE_BYTES = 200 * 1024 * 1024
export const MIN_PASSPHRASE_LENGTH = 12

const SIGNATURE = 'KEYSTOW-BACKUP\n'
const FORMAT_VERSION = 1
const MAX_HEADER_BYTES = 4096
const ITERATIONS = 600_000
const MIN_ITERATIONS = 310_000
/** Bounds the time that a crafted file can keep the phone busy. */
const MAX_ITERATIONS = 5_000_000
const SALT_BYTES = 16
const NONCE_BYTES = 12

type Bytes = Uint8Array<ArrayBuffer>

interface CryptoServices {
  crypto: WebCrypto
  base64: Base64Codec
}

const encryptionSchema = z.object({
  cipher: z.literal('AES-256-GCM'),
  kdf: z.literal('PBKDF2-SHA256'),
  iterations: z.number(),
  salt: z.base64(),
  nonce: z.base64(),
})
const headerSchema = z.union([
  z.object({ encryption: encryptionSchema }),
  z.object({ encryption: z.null(), sha256: z.base64() }),
])

type Encryption = z.infer<typeof encryptionSchema>

/** A file whose header has been checked and whose body has not been read. */
export interface BackupFile {
  header: z.infer<typeof headerSchema>
  /** The signature and header lines, which the encryption authenticates. */
  headerBytes: Bytes
  body: Bytes
}

/** Counts Unicode characters, so that an emoji counts once. */
export function isPassphraseLongEnough(passphrase: string): boolean {
  return [...passphrase.normalize('NFKC')].length >= MIN_PASSPHRASE_LENGTH
}

async function applyCipher(
  { crypto, base64 }: CryptoServices,
  operation: 'encrypt' | 'decrypt',
  { iterations, salt, nonce }: Encryption,
  passphrase: string,
  { headerBytes, body }: Pick<BackupFile, 'headerBytes' | 'body'>
): Promise<Bytes> {
  // Keyboards differ in how they compose the same characters.
  const passphraseBytes = new TextEncoder().encode(passphrase.normalize('NFKC'))
  const baseKey = await crypto.subtle.importKey('raw', passphraseBytes, 'PBKDF2', false, ['deriveBits'])
  const keyBytes = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt: base64.decode(salt), iterations },
    baseKey,
    256
  )
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [operation])
  const parameters = { name: 'AES-GCM', iv: base64.decode(nonce), additionalData: headerBytes }
  return new Uint8Array(await crypto.subtle[operation](parameters, key, body))
}

async function computeChecksum({ crypto, base64 }: CryptoServices, payload: Bytes): Promise<string> {
  return base64.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', payload)))
}

function encodeHeader(header: BackupFile['header']): Bytes {
  return new TextEncoder().encode(`${SIGNATURE}${JSON.stringify({ version: FORMAT_VERSION, ...header })}\n`)
}

async function encodeEncryptedFile(services: CryptoServices, payload: Bytes, passphrase: string): Promise<Bytes> {
  if (!isPassphraseLongEnough(passphrase))
    throw new RangeError(`passphrase must have at least ${MIN_PASSPHRASE_LENGTH} characters`)
  const createRandomBase64 = (byteCount: number): string =>
    services.base64.encode(services.crypto.getRandomValues(new Uint8Array(byteCount)))
  const encryption: Encryption = {
    cipher: 'AES-256-GCM',
    kdf: 'PBKDF2-SHA256',
    iterations: ITERATIONS,
    salt: createRandomBase64(SALT_BYTES),
    nonce: createRandomBase64(NONCE_BYTES),
  }
  const headerBytes = encodeHeader({ encryption })
  return concatBytes(
    headerBytes,
    await applyCipher(services, 'encrypt', encryption, passphrase, { headerBytes, body: payload })
  )
}

/** A null `passphrase` writes a plain file. Rejects with `tooLarge` instead of writing a file that could not be restored. */
export async function encodeBackupFile(
  services: CryptoServices,
  backup: Backup,
  passphrase: string | null
): Promise<Bytes> {
  const payload = encodePayload(backup)
  const bytes =
    passphrase === null
      ? concatBytes(encodeHeader({ encryption: null, sha256: await computeChecksum(services, payload) }), payload)
      : await encodeEncryptedFile(services, payload, passphrase)
  if (bytes.length > MAX_BACKUP_FILE_BYTES) throw new BackupFileError('tooLarge')
  return bytes
}

/** Reads only the header, so it refuses a wrong file at once, whatever its size. */
export function parseBackupFile(bytes: Bytes): BackupFile {
  if (bytes.length > MAX_BACKUP_FILE_BYTES) throw new BackupFileError('tooLarge')
  const signature = new TextDecoder().decode(bytes.subarray(0, SIGNATURE.length))
  // A text editor may have changed the line ending.
  if (signature !== SIGNATURE)
    throw new BackupFileError(signature.startsWith(SIGNATURE.trim()) ? 'damaged' : 'notABackup')

  const bodyOffset = bytes.subarray(0, MAX_HEADER_BYTES).indexOf(LINE_FEED, SIGNATURE.length) + 1
  const headerLine = bytes.subarray(SIGNATURE.length, bodyOffset)
  const { version } = parseJsonLine(headerLine, z.object({ version: z.int().positive() }))
  if (version > FORMAT_VERSION) throw new BackupFileError('newerVersion')

  const header = parseJsonLine(headerLine, headerSchema)
  const iterations = header.encryption?.iterations ?? ITERATIONS
  if (!Number.isInteger(iterations) || iterations < MIN_ITERATIONS || iterations > MAX_ITERATIONS) {
    throw new BackupFileError('unsupportedIterations')
  }
  return { header, headerBytes: bytes.slice(0, bodyOffset), body: bytes.slice(bodyOffset) }
}

/** Decrypts and validates the whole file. A plain file ignores `passphrase`. */
export async function decodeBackupFile(
  services: CryptoServices,
  file: BackupFile,
  passphrase: string
): Promise<Backup> {
  const { header, body } = file
  if (header.encryption === null) {
    if ((await computeChecksum(services, body)) !== header.sha256) throw new BackupFileError('damaged')
    return decodePayload(body)
  }
  const payload = await applyCipher(services, 'decrypt', header.encryption, passphrase, file).catch(() => {
    throw new BackupFileError('cannotDecrypt')
  })
  return decodePayload(payload)
}
