import type { DnsRecord, RecordSetInput, RecordType } from './dnsModel'

export type RecordFieldName = Exclude<keyof DnsRecord, 'host' | 'serialNumber'>
export type RecordFieldFormat = 'ipv4' | 'ipv6' | 'hostName' | 'uint16' | 'seconds' | 'text'

export interface RecordField {
  name: RecordFieldName
  format: RecordFieldFormat
}

/** The editable fields, in the order of a zone file. Azure fixes the host and serial number of an SOA record. */
export const RECORD_FIELDS: Record<RecordType, readonly RecordField[]> = {
  A: [{ name: 'ipv4Address', format: 'ipv4' }],
  AAAA: [{ name: 'ipv6Address', format: 'ipv6' }],
  CNAME: [{ name: 'cname', format: 'hostName' }],
  MX: [
    { name: 'preference', format: 'uint16' },
    { name: 'exchange', format: 'hostName' },
  ],
  PTR: [{ name: 'ptrdname', format: 'hostName' }],
  SRV: [
    { name: 'priority', format: 'uint16' },
    { name: 'weight', format: 'uint16' },
    { name: 'port', format: 'uint16' },
    { name: 'target', format: 'hostName' },
  ],
  TXT: [{ name: 'value', format: 'text' }],
  SOA: [
    { name: 'email', format: 'hostName' },
    { name: 'refreshTime', format: 'seconds' },
    { name: 'retryTime', format: 'seconds' },
    { name: 'expireTime', format: 'seconds' },
    { name: 'minimumTtl', format: 'seconds' },
  ],
}

export function formatRecordField(record: DnsRecord, name: RecordFieldName): string {
  const value = record[name] ?? ''
  return Array.isArray(value) ? value.join('') : String(value)
}

/** Returns one line per record, as in a zone file. */
export function formatRecords({ type, records }: Pick<RecordSetInput, 'type' | 'records'>): string[] {
  return records.map((record) => RECORD_FIELDS[type].map(({ name }) => formatRecordField(record, name)).join(' '))
}
