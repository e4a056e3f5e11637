import type { VaultApi } from '../api/vaultApi'
import { isVaultError, VaultError } from '../http/VaultError'
import type { VaultAddress } from '../model/vault'
import type { Base64Codec, WebCrypto } from '../platform'
import { getHashName, getMaxPlaintextByteCount, getOutputByteCount, isDecryption } from './algorithms'
import { decodeBase64, decodeText, encodeBase64Url, type TextEncoding } from './encoding'
import { isSignatureOperation, type KeyOperation, type KeyProperties, type KeyVersion } from './key'

const MAX_MESSAGE_BYTES = 64 * 1024

export interface PlaygroundInput {
  operation: KeyOperation
  algorithm: string
  /** The plaintext, ciphertext or message. */
  text: string
  encoding: TextEncoding
  /** `verify` only, in base64 or base64url. */
  signature: string
}

export type InputProblem =
  { type: 'empty' | 'notBase64' } | { type: 'tooLong' | 'wrongLength'; byteCount: number; limit: number }

export type PlaygroundResult =
  | { type: 'ciphertext' | 'plaintext'; bytes: Uint8Array }
  | { type: 'signature'; bytes: Uint8Array; digest: Uint8Array }
  | { type: 'verification'; isValid: boolean; digest: Uint8Array }
  /** The ciphertext was altered, or comes from another key, version or algorithm. */
  | { type: 'decryptionFailure' }

/** Returns the most bytes that `operation` takes. A decryption takes exactly that many. */
export function getInputByteLimit(
  key: KeyProperties,
  { operation, algorithm }: Pick<PlaygroundInput, 'operation' | 'algorithm'>
): number {
  if (isSignatureOperation(operation)) return MAX_MESSAGE_BYTES
  return isDecryption(operation) ? getOutputByteCount(key) : getMaxPlaintextByteCount(key, algorithm)
}

function findLengthProblem(bytes: Uint8Array | null, limit: number, isExact: boolean): InputProblem | null {
  if (!bytes) return { type: 'notBase64' }
  const byteCount = bytes.length
  if (byteCount === 0) return { type: 'empty' }
  if (isExact && byteCount !== limit) return { type: 'wrongLength', byteCount, limit }
  return byteCount > limit ? { type: 'tooLong', byteCount, limit } : null
}

export function findInputProblems(
  base64: Base64Codec,
  key: KeyProperties,
  input: PlaygroundInput
): Record<'text' | 'signature', InputProblem | null> {
  const { operation, text, encoding, signature } = input
  return {
    text: findLengthProblem(decodeText(base64, text, encoding), getInputByteLimit(key, input), isDecryption(operation)),
    signature:
      operation === 'verify' ? findLengthProblem(decodeBase64(base64, signature), getOutputByteCount(key), true) : null,
  }
}

interface PlaygroundContext {
  api: VaultApi
  vault: VaultAddress
  crypto: WebCrypto
  base64: Base64Codec
}

/** Runs the operation in the vault. `input` must have passed `findInputProblems`. */
export async function runPlayground(
  { api, vault, crypto, base64 }: PlaygroundContext,
  { metadata }: KeyVersion,
  { operation, algorithm, text, encoding, signature }: PlaygroundInput
): Promise<PlaygroundResult> {
  const inputBytes = decodeText(base64, text, encoding)
  const signatureBytes = decodeBase64(base64, operation === 'verify' ? signature : '')
  if (!inputBytes || !signatureBytes) throw new RangeError('input.text or input.signature is not valid base64')

  // Azure signs and verifies a digest, so the message itself never leaves the device.
  const payload = isSignatureOperation(operation)
    ? new Uint8Array(await crypto.subtle.digest(getHashName(algorithm), inputBytes))
    : inputBytes
  const value = encodeBase64Url(base64, payload)
  if (operation === 'verify') {
    const parameters = { algorithm, digest: value, signature: encodeBase64Url(base64, signatureBytes) }
    return { type: 'verification', isValid: await api.keys.verify(vault, metadata, parameters), digest: payload }
  }

  try {
    const bytes = decodeBase64(base64, await api.keys.runOperation(vault, metadata, { operation, algorithm, value }))
    if (!bytes) throw new VaultError('invalidResponse', { code: 'value' })
    if (operation === 'sign') return { type: 'signature', bytes, digest: payload }
    return { type: isDecryption(operation) ? 'plaintext' : 'ciphertext', bytes }
  } catch (error) {
    if (isDecryption(operation) && isVaultError(error, 'badRequest')) return { type: 'decryptionFailure' }
    throw error
  }
}
