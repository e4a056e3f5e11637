import { sha1 } from '@noble/hashes/legacy.js'
import { fromByteArray } from 'ipaddr.js'
import { formatDistinguishedName } from '../subject'
import { type BinaryString, decodeUtf8, toBinaryString, toBytes, toHex } from './bytes'
import { CertificateFileError } from './fileProblem'
import { OIDS } from './oids'
import { type PublicKey, readPublicKey } from './publicKey'
import {
  type Asn1,
  hasContextTag,
  hasType,
  parseAsn1,
  readChildren,
  readContent,
  readExplicit,
  readOid,
  readTime,
  readTypedValue,
  readUnsignedInteger,
} from './readAsn1'

export const GENERAL_NAME_TAGS = { otherName: 0, email: 1, dnsName: 2, uri: 6, ipAddress: 7 } as const

export interface X509Certificate {
  der: BinaryString
  subject: string
  issuer: string
  /** Upper-case hexadecimal. */
  serialNumber: string
  notBefore: number
  notAfter: number
  alternativeNames: string[]
  /** The DER value of each extension, by OID. */
  extensions: Map<string, BinaryString>
  /** Null for a key type that Key Vault does not support. An authority in a chain may have one. */
  publicKey: PublicKey | null
}

function readText(node: Asn1 | undefined): string {
  return hasType(node, 'UTF8') ? decodeUtf8(readContent(node)) : readContent(node)
}

function readName(node: Asn1 | undefined): string {
  const attributes = readChildren(node).flatMap(readChildren).map(readTypedValue)
  // The text form lists the attributes in the reverse of their encoded order.
  return formatDistinguishedName(attributes.map(({ oid, value }) => ({ oid, value: readText(value) })).reverse())
}

function readGeneralName(node: Asn1): string[] {
  const { otherName, email, dnsName, uri, ipAddress } = GENERAL_NAME_TAGS
  if (hasContextTag(node, ipAddress)) return [fromByteArray([...toBytes(readContent(node))]).toString()]
  if (hasContextTag(node, otherName)) {
    const value = readExplicit(readChildren(node)[1])
    return hasType(value, 'UTF8') ? [readText(value)] : []
  }
  return [email, dnsName, uri].some((tag) => hasContextTag(node, tag)) ? [readContent(node)] : []
}

function readExtensions(extensionsField: Asn1 | undefined): X509Certificate['extensions'] {
  const extensions = extensionsField ? readChildren(readExplicit(extensionsField)).map(readChildren) : []
  return new Map(extensions.map((fields) => [readOid(fields[0]), readContent(fields.at(-1))]))
}

function readAlternativeNames(extensionValue: BinaryString | undefined): string[] {
  return extensionValue ? readChildren(parseAsn1(extensionValue)).flatMap(readGeneralName) : []
}

function readSupportedPublicKey(node: Asn1 | undefined): PublicKey | null {
  try {
    return readPublicKey(node)
  } catch (error) {
    if (error instanceof CertificateFileError && error.problem === 'unsupported_key_type') return null
    throw error
  }
}

export function parseCertificate(der: BinaryString): X509Certificate {
  const fields = readChildren(readChildren(parseAsn1(der))[0])
  // A version 1 certificate omits the version field.
  const [serialNumber, , issuer, validity, subject, publicKey] = fields.slice(hasContextTag(fields[0], 0) ? 1 : 0)
  const [notBefore, notAfter] = readChildren(validity)
  const extensions = readExtensions(fields.find((field) => hasContextTag(field, 3)))
  return {
    der,
    subject: readName(subject),
    issuer: readName(issuer),
    serialNumber: toHex(readUnsignedInteger(serialNumber)) || '00',
    notBefore: readTime(notBefore),
    notAfter: readTime(notAfter),
    alternativeNames: readAlternativeNames(extensions.get(OIDS.subjectAltName)),
    extensions,
    publicKey: readSupportedPublicKey(publicKey),
  }
}

/** Reads a PKCS #10 signing request. */
export function parseSigningRequest(der: BinaryString): { subject: string; publicKey: PublicKey } {
  const [, subject, publicKey] = readChildren(readChildren(parseAsn1(der))[0])
  return { subject: readName(subject), publicKey: readPublicKey(publicKey) }
}

/** The SHA-1 digest that Azure, Windows and browsers show, in upper-case hexadecimal. */
export function getThumbprint({ der }: Pick<X509Certificate, 'der'>): string {
  return toHex(toBinaryString(sha1(toBytes(der))))
}
