import type { ItemVersion } from '../model/item'

/** The types that the app can create. A vault can also hold others, such as `oct-HSM`. */
export const KEY_TYPES = ['RSA', 'RSA-HSM', 'EC', 'EC-HSM'] as const
export type KeyType = (typeof KEY_TYPES)[number]

export const RSA_KEY_SIZES: readonly number[] = [2048, 3072, 4096]

/** The curves that the app can create. A vault can also hold `P-256K`. */
export const EC_CURVES: readonly string[] = ['P-256', 'P-384', 'P-521']

export const KEY_OPERATIONS = ['encrypt', 'decrypt', 'sign', 'verify', 'wrapKey', 'unwrapKey'] as const
export type KeyOperation = (typeof KEY_OPERATIONS)[number]

export const INVERSE_OPERATIONS: Record<KeyOperation, KeyOperation> = {
  encrypt: 'decrypt',
  decrypt: 'encrypt',
  sign: 'verify',
  verify: 'sign',
  wrapKey: 'unwrapKey',
  unwrapKey: 'wrapKey',
}

/** Numbers are base64url. `crv` is Azure's name of the curve. */
export type PublicJwk = { kty: 'RSA'; n: string; e: string } | { kty: 'EC'; crv: string; x: string; y: string }

export type PrivateJwk =
  | (PublicJwk & { kty: 'RSA' } & Record<'d' | 'p' | 'q' | 'dp' | 'dq' | 'qi', string>)
  | (PublicJwk & { kty: 'EC'; d: string })

export interface KeyProperties {
  /** Azure's `kty`. */
  keyType: string
  /** In bits. Null for an EC key, and for a symmetric key whose size Azure does not report. */
  size: number | null
  curve: string | null
  /** Can include operations outside `KEY_OPERATIONS`, such as `import`. */
  operations: readonly string[]
}

export interface KeyVersion extends KeyProperties {
  metadata: ItemVersion
  /** Names this version. */
  uri: string
  /** Null for a symmetric key. */
  publicKey: PublicJwk | null
}

export function isHsmKeyType(keyType: string): boolean {
  return keyType.endsWith('-HSM')
}

/** Returns `keyType` without its `-HSM` suffix: `RSA`, `EC` or `oct`. */
export function getKeyFamily(keyType: string): string {
  return keyType.replace(/-HSM$/, '')
}

export function isSignatureOperation(operation: KeyOperation): boolean {
  return operation === 'sign' || operation === 'verify'
}

export function getSupportedOperations(keyType: string): KeyOperation[] {
  return KEY_OPERATIONS.filter((operation) => getKeyFamily(keyType) !== 'EC' || isSignatureOperation(operation))
}

/** Returns the big-endian bytes of a base64url number, one character per byte and without leading zero bytes. */
export function decodeJwkNumber(member: string): string {
  return atob(member.replaceAll('-', '+').replaceAll('_', '/')).replace(/^\0+/, '')
}
