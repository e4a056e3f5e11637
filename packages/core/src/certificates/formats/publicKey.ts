import { p256, p384, p521 } from '@noble/curves/nist.js'
import { secp256k1 } from '@noble/curves/secp256k1.js'
import type { BinaryString } from './bytes'
import { toBinaryString, toBytes } from './bytes'
import { CertificateFileError } from './fileProblem'
import { OIDS } from './oids'
import {
  type Asn1,
  hasType,
  parseAsn1,
  readBitString,
  readChildren,
  readOid,
  readTypedValue,
  readUnsignedInteger,
} from './readAsn1'
import {
  createBitString,
  createOid,
  createSequence,
  createTypedValue,
  createUnsignedInteger,
  encodeDer,
} from './writeAsn1'

/** The curves that Key Vault supports, by its names for them. */
export const CURVES = {
  'P-256': { oid: '1.2.840.10045.3.1.7', ecdsa: p256 },
  'P-384': { oid: '1.3.132.0.34', ecdsa: p384 },
  'P-521': { oid: '1.3.132.0.35', ecdsa: p521 },
  'P-256K': { oid: '1.3.132.0.10', ecdsa: secp256k1 },
} as const

export type CurveName = keyof typeof CURVES

export interface RsaPublicKey {
  type: 'RSA'
  n: BinaryString
  e: BinaryString
}

export interface EcPublicKey {
  type: 'EC'
  curve: CurveName
  /** Uncompressed. */
  point: BinaryString
}

export type PublicKey = RsaPublicKey | EcPublicKey

export function readCurveName(parameters: Asn1 | undefined): CurveName {
  const oid = hasType(parameters, 'OID') && readOid(parameters)
  const curveName = (Object.keys(CURVES) as CurveName[]).find((name) => CURVES[name].oid === oid)
  if (!curveName) throw new CertificateFileError('unsupported_key_type')
  return curveName
}

function decompressPoint(curve: CurveName, point: BinaryString): BinaryString {
  if (point.startsWith('\x04')) return point
  return toBinaryString(CURVES[curve].ecdsa.Point.fromBytes(toBytes(point)).toBytes(false))
}

/** Reads a SubjectPublicKeyInfo. */
export function readPublicKey(node: Asn1 | undefined): PublicKey {
  const [algorithm, keyBits] = readChildren(node)
  const { oid, value: parameters } = readTypedValue(algorithm)
  if (oid === OIDS.rsaEncryption) {
    const [n, e] = readChildren(parseAsn1(readBitString(keyBits)))
    return { type: 'RSA', n: readUnsignedInteger(n), e: readUnsignedInteger(e) }
  }
  if (oid !== OIDS.ecPublicKey) throw new CertificateFileError('unsupported_key_type')
  const curve = readCurveName(parameters)
  return { type: 'EC', curve, point: decompressPoint(curve, readBitString(keyBits)) }
}

export function createKeyAlgorithm(key: PublicKey): Asn1 {
  return key.type === 'RSA'
    ? createTypedValue(OIDS.rsaEncryption)
    : createTypedValue(OIDS.ecPublicKey, createOid(CURVES[key.curve].oid))
}

export function createPublicKeyInfo(key: PublicKey): Asn1 {
  const keyBits =
    key.type === 'RSA' ? encodeDer(createSequence(...[key.n, key.e].map(createUnsignedInteger))) : key.point
  return createSequence(createKeyAlgorithm(key), createBitString(keyBits))
}

export function isSamePublicKey(first: PublicKey, second: PublicKey | null): boolean {
  if (first.type === 'RSA') return second?.type === 'RSA' && first.n === second.n && first.e === second.e
  return second?.type === 'EC' && first.curve === second.curve && first.point === second.point
}

export function getModulusBitCount({ n }: RsaPublicKey): number {
  return (n.length - 1) * 8 + n.charCodeAt(0).toString(2).length
}
