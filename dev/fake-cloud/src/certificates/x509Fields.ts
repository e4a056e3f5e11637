import { parseDistinguishedName } from '@keystow/core/certificates'
import {
  type Asn1,
  createOctetString,
  createOid,
  createPrimitive,
  createSequence,
  createSet,
  createTagged,
  createTypedValue,
  encodeDer,
  encodeUtf8,
  GENERAL_NAME_TAGS,
  OIDS,
} from '@keystow/core/certificates/formats'
import type { FakePolicy } from './certificateContent'

const EXTENSION_OIDS = { keyUsage: '2.5.29.15', basicConstraints: '2.5.29.19', extendedKeyUsage: '2.5.29.37' }
const USER_PRINCIPAL_NAME_OID = '1.3.6.1.4.1.311.20.2.3'
/** Country and e-mail address. Every other attribute is UTF-8. */
const ATTRIBUTE_STRING_TYPES: Record<string, 'PRINTABLESTRING' | 'IA5STRING'> = {
  '2.5.4.6': 'PRINTABLESTRING',
  '1.2.840.113549.1.9.1': 'IA5STRING',
}
/** In the order of their bits. */
const KEY_USAGES = [
  'digitalSignature',
  'nonRepudiation',
  'keyEncipherment',
  'dataEncipherment',
  'keyAgreement',
  'keyCertSign',
  'cRLSign',
  'encipherOnly',
  'decipherOnly',
]

export function createName(distinguishedName: string): Asn1 {
  const attributes = (parseDistinguishedName(distinguishedName) ?? []).map(({ oid, value }) =>
    createSet(createTypedValue(oid, createPrimitive(ATTRIBUTE_STRING_TYPES[oid] ?? 'UTF8', encodeUtf8(value))))
  )
  return createSequence(...attributes.reverse())
}

/** RFC 5280 asks for two-digit years until 2049. */
export function createTime(unixTime: number): Asn1 {
  const digits = new Date(unixTime * 1000).toISOString().replace(/\D/g, '').slice(0, 14)
  return digits < '2050'
    ? createPrimitive('UTCTIME', `${digits.slice(2)}Z`)
    : createPrimitive('GENERALIZEDTIME', `${digits}Z`)
}

function createKeyUsage(usages: readonly string[]): Asn1 {
  const bits = KEY_USAGES.map((usage) => (usages.includes(usage) ? '1' : '0'))
    .join('')
    .replace(/0+$/, '')
  const bytes = (bits.match(/.{1,8}/g) ?? []).map((byteBits) => Number.parseInt(byteBits.padEnd(8, '0'), 2))
  const unusedBitCount = bytes.length * 8 - bits.length
  return createPrimitive('BITSTRING', String.fromCharCode(unusedBitCount, ...bytes))
}

function createGeneralNames({ dns_names = [], emails = [], upns = [] }: FakePolicy['x509_props']['sans'] = {}): Asn1[] {
  const createPrincipalName = (name: string): Asn1 =>
    createTagged(GENERAL_NAME_TAGS.otherName, [
      createOid(USER_PRINCIPAL_NAME_OID),
      createTagged(0, [createPrimitive('UTF8', encodeUtf8(name))]),
    ])
  return [
    ...dns_names.map((name) => createTagged(GENERAL_NAME_TAGS.dnsName, encodeUtf8(name))),
    ...emails.map((name) => createTagged(GENERAL_NAME_TAGS.email, encodeUtf8(name))),
    ...upns.map(createPrincipalName),
  ]
}

export function createExtensions({ sans, ekus, key_usage, basic_constraints }: FakePolicy['x509_props']): Asn1 {
  const createExtension = (oid: string, value: Asn1): Asn1 => createTypedValue(oid, createOctetString(encodeDer(value)))
  const authorityFlag = basic_constraints.ca ? [createPrimitive('BOOLEAN', '\xff')] : []
  const generalNames = createGeneralNames(sans)

  const extensions = [createExtension(EXTENSION_OIDS.basicConstraints, createSequence(...authorityFlag))]
  if (key_usage.length > 0) extensions.push(createExtension(EXTENSION_OIDS.keyUsage, createKeyUsage(key_usage)))
  if (ekus.length > 0)
    extensions.push(createExtension(EXTENSION_OIDS.extendedKeyUsage, createSequence(...ekus.map(createOid))))
  if (generalNames.length > 0) extensions.push(createExtension(OIDS.subjectAltName, createSequence(...generalNames)))
  return createSequence(...extensions)
}
