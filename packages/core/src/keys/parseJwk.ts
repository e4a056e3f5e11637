import { bytesToNumberBE, numberToBytesBE, numberToVarBytesBE } from '@noble/curves/utils.js'
import type { Base64Codec } from '../platform'
import { getUtf8ByteCount } from '../secrets/valueSize'
import { JWK_CURVES } from './curves'
import { decodeBase64, encodeBase64Url } from './encoding'
import { findJwkObjects, type JsonObject } from './jwkDocument'
import {
  getKeyFamily,
  getSupportedOperations,
  INVERSE_OPERATIONS,
  isSignatureOperation,
  type KeyOperation,
  type KeyProperties,
  type PrivateJwk,
  RSA_KEY_SIZES,
} from './key'
import { EC_MEMBERS, isConsistentEcKey, isConsistentRsaKey, RSA_MEMBERS } from './keyConsistency'

export const MAX_JWK_BYTES = 64 * 1024
/** Twice the largest supported modulus. It bounds the cost of the arithmetic. */
const MAX_NUMBER_BYTES = 1024

export interface ParsedJwk extends KeyProperties {
  /** Only the members that define the key, in canonical base64url. */
  jwk: PrivateJwk
  operations: KeyOperation[]
}

/** Names the cause and never holds a part of the input. */
export type JwkRejection =
  | {
      errorCode:
        | 'too_large'
        | 'pem_not_jwk'
        | 'invalid_json'
        | 'no_key'
        | 'unsupported_key_type'
        | 'unsupported_curve'
        | 'no_private_key'
        | 'inconsistent_key'
    }
  | { errorCode: 'multiple_keys'; keyCount: number }
  | { errorCode: 'missing_fields' | 'invalid_fields'; fields: string[] }
  | { errorCode: 'unsupported_key_size'; keySize: number }

export type JwkResult = ParsedJwk | JwkRejection

function isMissing(value: unknown): boolean {
  return value === undefined || value === null || value === ''
}

/** Reads `kty` or `crv` in upper case, whatever spacing and letter forms it was typed in. */
function readName(value: unknown): string {
  return typeof value === 'string' ? value.normalize('NFKC').trim().toUpperCase() : ''
}

function readNumbers<Name extends string>(
  base64: Base64Codec,
  object: JsonObject,
  names: readonly Name[]
): { numbers: Record<Name, bigint> } | JwkRejection {
  if (isMissing(object.d) && isMissing(object.p)) return { errorCode: 'no_private_key' }
  const missingNames = names.filter((name) => isMissing(object[name]))
  if (missingNames.length > 0) return { errorCode: 'missing_fields', fields: missingNames }

  const numbers = {} as Record<Name, bigint>
  for (const name of names) {
    const value = object[name]
    const bytes = typeof value === 'string' ? decodeBase64(base64, value) : null
    if (bytes?.length && bytes.length <= MAX_NUMBER_BYTES) numbers[name] = bytesToNumberBE(bytes)
  }
  const invalidNames = names.filter((name) => !(name in numbers))
  return invalidNames.length > 0 ? { errorCode: 'invalid_fields', fields: invalidNames } : { numbers }
}

function encodeNumbers<Name extends string>(
  base64: Base64Codec,
  numbers: Record<Name, bigint>,
  toBytes: (value: bigint) => Uint8Array
): Record<Name, string> {
  const entries = Object.entries<bigint>(numbers).map(([name, value]) => [
    name,
    encodeBase64Url(base64, toBytes(value)),
  ])
  return Object.fromEntries(entries)
}

/** A private JWK from WebCrypto lists only the private half of each pair, such as `sign` without `verify`. */
function readOperations({ key_ops: listedOperations, use }: JsonObject, keyType: string): KeyOperation[] {
  const supportedOperations = getSupportedOperations(keyType)
  const operations = supportedOperations.filter((operation) =>
    Array.isArray(listedOperations)
      ? listedOperations.includes(operation) || listedOperations.includes(INVERSE_OPERATIONS[operation])
      : use === (isSignatureOperation(operation) ? 'sig' : 'enc')
  )
  return operations.length > 0 ? operations : supportedOperations
}

function readRsaKey(base64: Base64Codec, object: JsonObject): JwkResult {
  const result = readNumbers(base64, object, RSA_MEMBERS)
  if ('errorCode' in result) return result
  const { numbers } = result
  const size = numberToVarBytesBE(numbers.n).length * 8
  if (!isConsistentRsaKey(numbers)) return { errorCode: 'inconsistent_key' }
  if (!RSA_KEY_SIZES.includes(size)) return { errorCode: 'unsupported_key_size', keySize: size }

  const jwk = { kty: 'RSA', ...encodeNumbers(base64, numbers, numberToVarBytesBE) } as const
  return { jwk, keyType: 'RSA', size, curve: null, operations: readOperations(object, 'RSA') }
}

function readEcKey(base64: Base64Codec, object: JsonObject): JwkResult {
  const result = readNumbers(base64, object, EC_MEMBERS)
  if ('errorCode' in result) return result
  const curveName = readName(object.crv)
  if (!curveName) return { errorCode: 'missing_fields', fields: ['crv'] }
  const curveEntry = [...JWK_CURVES].find(([name, { standardName }]) =>
    [name, standardName.toUpperCase()].includes(curveName)
  )
  if (!curveEntry) return { errorCode: 'unsupported_curve' }
  const [curve, { coordinateBytes }] = curveEntry
  if (!isConsistentEcKey(curve, result.numbers)) return { errorCode: 'inconsistent_key' }

  const members = encodeNumbers(base64, result.numbers, (value) => numberToBytesBE(value, coordinateBytes))
  const jwk = { kty: 'EC', crv: curve, ...members } as const
  return { jwk, keyType: 'EC', size: null, curve, operations: readOperations(object, 'EC') }
}

/** Reads one private RSA or EC key from pasted text. */
export function parseJwk(base64: Base64Codec, text: string): JwkResult {
  if (text.length > MAX_JWK_BYTES || getUtf8ByteCount(text) > MAX_JWK_BYTES) return { errorCode: 'too_large' }
  const objects = findJwkObjects(text)
  if (!objects) return { errorCode: text.includes('-----BEGIN') ? 'pem_not_jwk' : 'invalid_json' }
  const [object] = objects
  if (!object) return { errorCode: 'no_key' }
  if (objects.length > 1) return { errorCode: 'multiple_keys', keyCount: objects.length }

  const family = getKeyFamily(readName(object.kty))
  if (!family) return { errorCode: 'missing_fields', fields: ['kty'] }
  if (family === 'RSA') return readRsaKey(base64, object)
  return family === 'EC' ? readEcKey(base64, object) : { errorCode: 'unsupported_key_type' }
}

export function parseJwkFile(base64: Base64Codec, bytes: Uint8Array): JwkResult {
  return bytes.length > MAX_JWK_BYTES ? { errorCode: 'too_large' } : parseJwk(base64, new TextDecoder().decode(bytes))
}
