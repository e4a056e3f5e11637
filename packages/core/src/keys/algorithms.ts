import type { ItemAttributes } from '../model/item'
import { JWK_CURVES } from './curves'
import { getKeyFamily, isSignatureOperation, KEY_OPERATIONS, type KeyOperation, type KeyProperties } from './key'

/** The bytes that each padding takes from the modulus (RFC 8017). The preferred algorithm is first. */
const PADDING_BYTES = new Map([
  ['RSA-OAEP-256', 66],
  ['RSA-OAEP', 42],
  ['RSA1_5', 11],
])

const RSA_SIGNATURE_ALGORITHMS = ['RS256', 'RS384', 'RS512', 'PS256', 'PS384', 'PS512']

export function getAlgorithms({ keyType, curve }: KeyProperties, operation: KeyOperation): string[] {
  const isSignature = isSignatureOperation(operation)
  if (getKeyFamily(keyType) === 'RSA') return isSignature ? RSA_SIGNATURE_ALGORITHMS : [...PADDING_BYTES.keys()]
  const algorithm = JWK_CURVES.get(curve ?? '')?.algorithm
  return isSignature && algorithm ? [algorithm] : []
}

/** Returns the operations that `key` permits and has an algorithm for. */
export function getAvailableOperations(key: KeyProperties): KeyOperation[] {
  return KEY_OPERATIONS.filter(
    (operation) => key.operations.includes(operation) && getAlgorithms(key, operation).length > 0
  )
}

/** Returns the WebCrypto name of the hash of a signature algorithm, such as `SHA-256` for `ES256K`. */
export function getHashName(algorithm: string): string {
  return `SHA-${algorithm.slice(2, 5)}`
}

/** Returns the length of every ciphertext and signature of `key`. */
export function getOutputByteCount({ size, curve }: KeyProperties): number {
  return size === null ? 2 * (JWK_CURVES.get(curve ?? '')?.coordinateBytes ?? 0) : size / 8
}

export function getMaxPlaintextByteCount(key: KeyProperties, algorithm: string): number {
  return getOutputByteCount(key) - (PADDING_BYTES.get(algorithm) ?? 0)
}

/** True for the operations whose output is plaintext. */
export function isDecryption(operation: KeyOperation): boolean {
  return operation === 'decrypt' || operation === 'unwrapKey'
}

export type UsageRestriction = 'disabled' | 'expired' | 'notYetActive'

/** Outside its validity period a version still decrypts, unwraps and verifies. */
export function findUsageRestriction(
  { enabled, notBefore, expires }: ItemAttributes,
  operation: KeyOperation,
  now: number
): UsageRestriction | null {
  if (!enabled) return 'disabled'
  if (isDecryption(operation) || operation === 'verify') return null
  if (expires !== null && expires < now) return 'expired'
  return notBefore !== null && now < notBefore ? 'notYetActive' : null
}
