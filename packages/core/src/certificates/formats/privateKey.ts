import { isConsistentRsaKey, RSA_MEMBERS } from '../../keys/keyConsistency'
import { type BinaryString, toBinaryString, toHex } from './bytes'
import { CertificateFileError } from './fileProblem'
import { OIDS } from './oids'
import { CURVES, createKeyAlgorithm, type EcPublicKey, type RsaPublicKey, readCurveName } from './publicKey'
import {
  type Asn1,
  hasContextTag,
  hasType,
  parseAsn1,
  readChildren,
  readContent,
  readExplicit,
  readTypedValue,
  readUnsignedInteger,
} from './readAsn1'
import {
  createBitString,
  createNumber,
  createOctetString,
  createSequence,
  createTagged,
  createUnsignedInteger,
  encodeDer,
} from './writeAsn1'

/** 16,384 bits. The limit bounds the cost of `isConsistentRsaKey`. */
const MAX_RSA_FIELD_BYTES = 2048

type RsaFields<Value> = Record<(typeof RSA_MEMBERS)[number], Value>

export type PrivateKey = (RsaPublicKey & RsaFields<BinaryString>) | (EcPublicKey & { d: BinaryString })

export function mapRsaFields<Value>(
  getValue: (name: (typeof RSA_MEMBERS)[number], index: number) => Value
): RsaFields<Value> {
  return Object.fromEntries(RSA_MEMBERS.map((name, index) => [name, getValue(name, index)])) as RsaFields<Value>
}

function toBigInt(magnitude: BinaryString): bigint {
  return BigInt(`0x0${toHex(magnitude)}`)
}

/** `RSA_MEMBERS` is in the order of PKCS #1. */
function readPkcs1Key(node: Asn1): PrivateKey {
  const [, ...integers] = readChildren(node)
  const fields = mapRsaFields((_name, index) => readUnsignedInteger(integers[index]))
  const isMultiPrime = integers.length > RSA_MEMBERS.length
  if (isMultiPrime || Object.values(fields).some((field) => field.length > MAX_RSA_FIELD_BYTES)) {
    throw new CertificateFileError('unsupported_key_type')
  }
  if (!isConsistentRsaKey(mapRsaFields((name) => toBigInt(fields[name]))))
    throw new CertificateFileError('malformed_file')
  return { type: 'RSA', ...fields }
}

/** The public point is computed, because a file may omit it or hold one that does not belong to the scalar. */
function readSec1Key(node: Asn1, outerParameters?: Asn1): PrivateKey {
  const [, scalar, innerParameters] = readChildren(node)
  const curve = readCurveName(hasContextTag(innerParameters, 0) ? readExplicit(innerParameters) : outerParameters)
  const { Point } = CURVES[curve].ecdsa
  const d = toBigInt(readContent(scalar))
  // A copy of the base point has no lookup table, whose construction costs more than one multiplication.
  const point = Point.fromAffine(Point.BASE.toAffine()).multiply(d).toBytes(false)
  return { type: 'EC', curve, point: toBinaryString(point), d: toBinaryString(Point.Fn.toBytes(d)) }
}

/** Reads an unencrypted PKCS #8, PKCS #1 or SEC 1 key. The structure decides which, not the PEM label. */
export function readPrivateKey(node: Asn1): PrivateKey {
  const [, secondField, keyOctets] = readChildren(node)
  if (hasType(secondField, 'INTEGER')) return readPkcs1Key(node)
  if (hasType(secondField, 'OCTETSTRING')) return readSec1Key(node)

  const { oid, value: parameters } = readTypedValue(secondField)
  if (oid === OIDS.rsaEncryption) return readPkcs1Key(parseAsn1(readContent(keyOctets)))
  if (oid === OIDS.ecPublicKey) return readSec1Key(parseAsn1(readContent(keyOctets)), parameters)
  throw new CertificateFileError('unsupported_key_type')
}

export function encodePkcs8(key: PrivateKey): BinaryString {
  const innerKey =
    key.type === 'RSA'
      ? createSequence(createNumber(0), ...RSA_MEMBERS.map((name) => createUnsignedInteger(key[name])))
      : createSequence(createNumber(1), createOctetString(key.d), createTagged(1, [createBitString(key.point)]))
  return encodeDer(createSequence(createNumber(0), createKeyAlgorithm(key), createOctetString(encodeDer(innerKey))))
}
