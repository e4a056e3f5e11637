import type { WebCrypto } from '../platform'
import type { KeyFileFormat } from './certificateSchemas'
import type { ImportPayload } from './certificatesApi'
import { type BinaryString, decodeBase64, encodeBase64, toBinaryString, toBytes } from './formats/bytes'
import { buildChain, type CertificateChain } from './formats/chain'
import type { CryptoTask } from './formats/cryptoTask'
import { CertificateFileError, catchFileProblem, type FileResult } from './formats/fileProblem'
import { encodePassword } from './formats/password'
import { encodePem } from './formats/pem'
import type { PrivateKey } from './formats/privateKey'
import { readFileContents } from './formats/readFile'
import { writePem, writePfx } from './formats/writeFiles'
import { parseCertificate, parseSigningRequest, type X509Certificate } from './formats/x509'

export const MAX_CERTIFICATE_FILE_BYTES = 1024 * 1024
export const MIN_EXPORT_PASSWORD_LENGTH = 12

/**
 * A password guess can be tested against a PFX file's MAC, so more iterations for the key alone add nothing. The MAC's
 * derivation runs in JavaScript, so the count is Java's default. OpenSSL 3.0 cannot load the key with a PBKDF2 MAC
 * (PBMAC1) or without a MAC. A PEM key has only PBKDF2, which runs in native code.
 */
const EXPORT_ITERATIONS = { pfx: 10_000, pem: 600_000 }
/** The password of an upload is random, so iterations add nothing. */
const UPLOAD_ITERATIONS = 100

/** It holds a private key, so it stays in component state. */
export interface CertificateWithKey {
  format: KeyFileFormat
  chain: CertificateChain
  privateKey: PrivateKey
  /** The file's other certificates, which are not part of the chain. */
  unrelatedCount: number
}

function toFileContent(bytes: Uint8Array): BinaryString {
  if (bytes.length === 0) throw new CertificateFileError('empty_file')
  if (bytes.length > MAX_CERTIFICATE_FILE_BYTES) throw new CertificateFileError('file_too_large')
  return toBinaryString(bytes)
}

async function readKeyAndChain(
  task: CryptoTask,
  content: BinaryString,
  password?: string
): Promise<CertificateWithKey> {
  const { format, certificates, privateKey } = await readFileContents(task, content, password)
  if (certificates.length === 0) throw new CertificateFileError('no_certificate')
  if (!privateKey) throw new CertificateFileError('no_private_key')
  const chain = buildChain(certificates, privateKey)
  if (!chain) throw new CertificateFileError('key_does_not_match_certificate')
  const unrelatedCount = new Set(certificates.map(({ der }) => der)).size - chain.length
  return { format: format === 'pfx' ? 'pfx' : 'pem', chain, privateKey, unrelatedCount }
}

/**
 * Reads a file that the user wants to import. Without `password` it tries the empty one, unless that would be slow.
 * Rejects only with `cancelled`.
 */
export function readImportFile(
  task: CryptoTask,
  bytes: Uint8Array,
  password?: string
): Promise<FileResult<CertificateWithKey>> {
  return catchFileProblem(() => readKeyAndChain(task, toFileContent(bytes), password))
}

/** Re-encodes the key and the ordered chain in the form that Azure accepts. The user's password is not sent. */
export async function createImportPayload(
  crypto: WebCrypto,
  certificate: CertificateWithKey,
  format: KeyFileFormat
): Promise<ImportPayload> {
  if (format === 'pem') return { format, value: await writePem({ crypto }, certificate) }
  const password = crypto.randomUUID()
  const protection = {
    scheme: 'tripleDes',
    password: encodePassword(password),
    iterationCount: UPLOAD_ITERATIONS,
  } as const
  return { format, value: encodeBase64(await writePfx({ crypto }, certificate, protection)), password }
}

/** Reads an authority's reply to `signingRequest`, which is base64 DER. */
export function readSignedReply(
  crypto: WebCrypto,
  bytes: Uint8Array,
  signingRequest: string
): Promise<FileResult<CertificateChain>> {
  return catchFileProblem(async () => {
    const { certificates } = await readFileContents({ crypto }, toFileContent(bytes))
    if (certificates.length === 0) throw new CertificateFileError('no_certificate')
    const chain = buildChain(certificates, parseSigningRequest(decodeBase64(signingRequest)).publicKey)
    if (!chain) throw new CertificateFileError('certificate_does_not_match_request')
    return chain
  })
}

/** Encrypts the unprotected PEM or base64 PFX in a certificate's secret with `password`. */
export function createPrivateExport(
  task: CryptoTask,
  secretValue: string,
  { format, password }: { format: KeyFileFormat; password: string }
): Promise<FileResult<Uint8Array<ArrayBuffer>>> {
  return catchFileProblem(async () => {
    const certificate = await readKeyAndChain({ crypto: task.crypto }, secretValue, '')
    const protection = {
      scheme: 'aes',
      password: encodePassword(password),
      iterationCount: EXPORT_ITERATIONS[format],
    } as const
    return toBytes(await (format === 'pfx' ? writePfx : writePem)(task, certificate, protection))
  })
}

export function createPublicExport({ der }: X509Certificate, format: 'cer' | 'pem'): Uint8Array<ArrayBuffer> {
  return toBytes(format === 'pem' ? encodePem('CERTIFICATE', der) : der)
}

/** `signingRequest` is base64 DER, as Azure returns it. */
export function formatSigningRequest(signingRequest: string): string {
  return encodePem('CERTIFICATE REQUEST', decodeBase64(signingRequest))
}

/** `encodedCertificate` is base64 DER, as Azure returns it. */
export function decodeCertificate(encodedCertificate: string): X509Certificate {
  return parseCertificate(decodeBase64(encodedCertificate))
}
