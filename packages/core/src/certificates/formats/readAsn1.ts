import type { asn1 } from 'node-forge'
import { type BinaryString, toHex } from './bytes'
import { CertificateFileError } from './fileProblem'
import { forge } from './forge'

export type Asn1 = asn1.Asn1

const { Class, Type } = forge.asn1

/** Accepts BER, which Java, Windows and Firefox write, and ignores bytes after the first value. */
export function parseAsn1(binary: BinaryString): Asn1 {
  // The type definitions predate the options object.
  const options = { parseAllBytes: false, decodeBitStrings: false } as unknown as boolean
  return forge.asn1.fromDer(binary, options)
}

export function hasType(node: Asn1 | undefined, type: keyof typeof Type): boolean {
  return node?.tagClass === Class.UNIVERSAL && node.type === Type[type]
}

export function hasContextTag(node: Asn1 | undefined, tag: number): boolean {
  return node?.tagClass === Class.CONTEXT_SPECIFIC && node.type === tag
}

export function readChildren(node: Asn1 | undefined): Asn1[] {
  if (!Array.isArray(node?.value)) throw new CertificateFileError('malformed_file')
  return node.value
}

/** Joins the segments of a constructed string. */
export function readContent(node: Asn1 | undefined): BinaryString {
  if (!node) throw new CertificateFileError('malformed_file')
  return Array.isArray(node.value) ? node.value.map(readContent).join('') : node.value
}

function readPrimitive(node: Asn1 | undefined, type: keyof typeof Type): BinaryString {
  if (!hasType(node, type)) throw new CertificateFileError('malformed_file')
  return readContent(node)
}

export function readOid(node: Asn1 | undefined): string {
  return forge.asn1.derToOid(forge.util.createBuffer(readPrimitive(node, 'OID')))
}

/** Returns the big-endian magnitude without leading zeros. */
export function readUnsignedInteger(node: Asn1 | undefined): BinaryString {
  return readPrimitive(node, 'INTEGER').replace(/^\0+/, '')
}

export function readNumber(node: Asn1 | undefined): number {
  return Number.parseInt(`0${toHex(readUnsignedInteger(node))}`, 16)
}

/** Drops the first content byte, which counts the unused bits. */
export function readBitString(node: Asn1 | undefined): BinaryString {
  return readPrimitive(node, 'BITSTRING').slice(1)
}

export function readTime(node: Asn1 | undefined): number {
  const { utcTimeToDate, generalizedTimeToDate } = forge.asn1
  const date = hasType(node, 'UTCTIME')
    ? utcTimeToDate(readContent(node))
    : generalizedTimeToDate(readPrimitive(node, 'GENERALIZEDTIME'))
  if (Number.isNaN(date.getTime())) throw new CertificateFileError('malformed_file')
  return date.getTime()
}

/** Reads `SEQUENCE { OID, value }`, the shape of an AlgorithmIdentifier, a ContentInfo and a SafeBag. */
export function readTypedValue(node: Asn1 | undefined): { oid: string; value: Asn1 | undefined } {
  const [oid, value] = readChildren(node)
  return { oid: readOid(oid), value }
}

/** Returns the value inside an explicit tag. */
export function readExplicit(node: Asn1 | undefined): Asn1 {
  const [value] = readChildren(node)
  if (!value) throw new CertificateFileError('malformed_file')
  return value
}
