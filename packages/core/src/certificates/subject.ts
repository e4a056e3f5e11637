import { MAX_ITEM_NAME_LENGTH } from '../model/validation'

/** The first name of each OID is the one that is displayed. `S` and `E` are the spellings of Azure and Windows. */
const ATTRIBUTE_TYPES: readonly (readonly [name: string, oid: string])[] = [
  ['CN', '2.5.4.3'],
  ['SN', '2.5.4.4'],
  ['serialNumber', '2.5.4.5'],
  ['C', '2.5.4.6'],
  ['L', '2.5.4.7'],
  ['ST', '2.5.4.8'],
  ['S', '2.5.4.8'],
  ['street', '2.5.4.9'],
  ['O', '2.5.4.10'],
  ['OU', '2.5.4.11'],
  ['title', '2.5.4.12'],
  ['T', '2.5.4.12'],
  ['description', '2.5.4.13'],
  ['businessCategory', '2.5.4.15'],
  ['postalCode', '2.5.4.17'],
  ['GN', '2.5.4.42'],
  ['G', '2.5.4.42'],
  ['initials', '2.5.4.43'],
  ['dnQualifier', '2.5.4.46'],
  ['UID', '0.9.2342.19200300.100.1.1'],
  ['DC', '0.9.2342.19200300.100.1.25'],
  ['emailAddress', '1.2.840.113549.1.9.1'],
  ['E', '1.2.840.113549.1.9.1'],
]

export interface NameAttribute {
  oid: string
  value: string
}

function findAttributeOid(name: string): string | undefined {
  const numericOid = name.match(/^(?:OID\.)?(\d+(?:\.\d+)+)$/i)?.[1]
  return numericOid ?? ATTRIBUTE_TYPES.find(([candidate]) => candidate.toLowerCase() === name.toLowerCase())?.[1]
}

/** Returns null unless `text` is a list of `TYPE=value`. A value with a comma is quoted or has a backslash before it. */
export function parseDistinguishedName(text: string): NameAttribute[] | null {
  const attributePattern =
    /\s*([\w.]+)\s*=\s*(?:"((?:[^"]|"")+)"\s*|((?:\\.|[^,;"\\\s])(?:\\.|[^,;"\\])*))(?:[,;](?!$)|$)/y
  const attributes: NameAttribute[] = []
  do {
    const [, name = '', quotedValue, plainValue = ''] = attributePattern.exec(text) ?? []
    const oid = findAttributeOid(name)
    if (!oid) return null
    attributes.push({ oid, value: quotedValue?.replaceAll('""', '"') ?? plainValue.trim().replace(/\\(.)/g, '$1') })
  } while (attributePattern.lastIndex < text.length)
  return attributes
}

/** In the syntax of RFC 4514. */
export function formatDistinguishedName(attributes: readonly NameAttribute[]): string {
  const formatAttribute = ({ oid, value }: NameAttribute): string => {
    const name = ATTRIBUTE_TYPES.find(([, candidate]) => candidate === oid)?.[0] ?? oid
    return `${name}=${value.replace(/[,;+"<>\\]/g, '\\$&')}`
  }
  return attributes.map(formatAttribute).join(',')
}

/** Removes the escapes of `formatDistinguishedName` and puts a space between the attributes. */
export function toReadableName(distinguishedName: string): string {
  return distinguishedName.replace(/\\(.)|,/g, (_match, escapedCharacter?: string) => escapedCharacter ?? ', ')
}

function findAttributeValue(distinguishedName: string, type: 'CN' | 'O'): string | undefined {
  const oid = findAttributeOid(type)
  return parseDistinguishedName(distinguishedName)?.find((attribute) => attribute.oid === oid)?.value
}

/** Returns the common name, or else the organisation, or else `distinguishedName` itself. */
export function getDisplayName(distinguishedName: string): string {
  return findAttributeValue(distinguishedName, 'CN') ?? findAttributeValue(distinguishedName, 'O') ?? distinguishedName
}

/** Azure accepts only a distinguished name, so a bare name becomes `CN=name`. */
export function normalizeSubject(text: string): string {
  const subject = text.trim()
  if (subject.includes('=')) return subject
  return /[,;+]/.test(subject) ? `CN="${subject}"` : `CN=${subject}`
}

/** Turns `CN=*.example.com` into `wildcard-example-com`. */
export function suggestItemName(subject: string): string {
  const words =
    getDisplayName(subject)
      .toLowerCase()
      .replace('*', 'wildcard')
      .match(/[a-z0-9]+/g) ?? []
  return words.join('-').slice(0, MAX_ITEM_NAME_LENGTH)
}
