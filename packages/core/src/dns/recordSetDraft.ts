import ipaddr from 'ipaddr.js'
import { type DnsRecord, type RecordSet, type RecordSetInput, type RecordType, ZONE_APEX } from './dnsModel'
import {
  formatRecordField,
  formatRecords,
  RECORD_FIELDS,
  type RecordField,
  type RecordFieldFormat,
  type RecordFieldName,
} from './recordFields'

export const MAX_RECORD_COUNT = 20
export const MAX_SECONDS = 2_147_483_647
export const MAX_UINT16 = 65_535

const MAX_NAME_LENGTH = 253
const LABEL_PATTERN = /^[\w-]{1,63}$/
/** One string of a TXT record holds 255 characters. */
const TXT_STRING_PATTERN = /.{1,255}/gsu

export type RecordDraft = Partial<Record<RecordFieldName, string>>

/** A record set as the user types it. */
export interface RecordSetDraft {
  type: RecordType
  name: string
  ttl: string
  records: RecordDraft[]
}

function hasValidLabels(name: string): boolean {
  return name.length <= MAX_NAME_LENGTH && name.split('.').every((label) => LABEL_PATTERN.test(label))
}

/** Azure refuses a zone with a single label. */
export function isValidZoneName(name: string): boolean {
  return name.includes('.') && hasValidLabels(name)
}

export type RecordSetNameProblem = 'malformed' | 'includesZone' | 'cnameAtApex'

export function findRecordSetNameProblem(draft: RecordSetDraft, zoneName: string): RecordSetNameProblem | null {
  const name = draft.name.trim().toLowerCase()
  if (name === ZONE_APEX) return draft.type === 'CNAME' ? 'cnameAtApex' : null
  if (`.${name.replace(/\.$/, '')}`.endsWith(`.${zoneName.toLowerCase()}`)) return 'includesZone'
  // Only the first label can be a wildcard.
  return hasValidLabels(`${name}.${zoneName}`.replace(/^\*\./, '')) ? null : 'malformed'
}

function isIntegerUpTo(text: string, maximum: number): boolean {
  return /^\d+$/.test(text) && Number(text) <= maximum
}

const FIELD_VALIDATORS: Record<RecordFieldFormat, (text: string) => boolean> = {
  ipv4: (text) => ipaddr.IPv4.isValidFourPartDecimal(text),
  ipv6: (text) => ipaddr.IPv6.isValid(text) && !text.includes('%'),
  // A lone dot is the root, which MX and SRV records use for "no service".
  hostName: (text) => text === '.' || hasValidLabels(text.replace(/\.$/, '')),
  uint16: (text) => isIntegerUpTo(text, MAX_UINT16),
  seconds: (text) => isIntegerUpTo(text, MAX_SECONDS),
  text: (text) => text !== '',
}

export function isValidFieldText(format: RecordFieldFormat, text = ''): boolean {
  return FIELD_VALIDATORS[format](text.trim())
}

export function toRecordSetDraft({ type, name, ttl, records }: RecordSetInput): RecordSetDraft {
  const toRecordDraft = (record: DnsRecord): RecordDraft =>
    Object.fromEntries(RECORD_FIELDS[type].map((field) => [field.name, formatRecordField(record, field.name)]))
  return { type, name, ttl: String(ttl), records: records.map(toRecordDraft) }
}

function parseField({ name, format }: RecordField, text: string, baseRecords: readonly DnsRecord[]): unknown {
  if (format === 'uint16' || format === 'seconds') return Number(text)
  if (format !== 'text') return text.trim()
  // Unchanged text keeps its division into strings, which some services give a meaning.
  const unchangedRecord = baseRecords.find((record) => formatRecordField(record, name) === text)
  return unchangedRecord?.value ?? text.match(TXT_STRING_PATTERN) ?? []
}

/** `base` is the record set in Azure. It supplies what the draft does not hold. */
export function toRecordSetInput({ type, name, ttl, records }: RecordSetDraft, base: RecordSet | null): RecordSetInput {
  const baseRecords = base?.records ?? []
  const toRecord = (draft: RecordDraft): DnsRecord => ({
    ...(type === 'SOA' && baseRecords[0]),
    ...Object.fromEntries(
      RECORD_FIELDS[type].map((field) => [field.name, parseField(field, draft[field.name] ?? '', baseRecords)])
    ),
  })
  return { type, name: name.trim(), ttl: Number(ttl), records: records.map(toRecord), metadata: base?.metadata ?? {} }
}

export function hasDuplicateRecords(draft: RecordSetDraft): boolean {
  return new Set(formatRecords(toRecordSetInput(draft, null))).size < draft.records.length
}
