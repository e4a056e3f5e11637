import { z } from 'zod'
import type { ResourceReference } from '../network/resourceId'

export const RECORD_TYPES = ['A', 'AAAA', 'CNAME', 'MX', 'PTR', 'SRV', 'TXT', 'SOA'] as const

export type RecordType = (typeof RECORD_TYPES)[number]

/** The name of a record set for the zone itself. */
export const ZONE_APEX = '@'

/** The fields of all record types, named as in Azure's API. A record has those of its own type. */
export const dnsRecordSchema = z
  .object({
    ipv4Address: z.string(),
    ipv6Address: z.string(),
    cname: z.string(),
    preference: z.number(),
    exchange: z.string(),
    ptrdname: z.string(),
    priority: z.number(),
    weight: z.number(),
    port: z.number(),
    target: z.string(),
    /** The strings of a TXT record, which clients concatenate. */
    value: z.array(z.string()),
    host: z.string(),
    email: z.string(),
    serialNumber: z.number(),
    refreshTime: z.number(),
    retryTime: z.number(),
    expireTime: z.number(),
    minimumTtl: z.number(),
  })
  .partial()

export type DnsRecord = z.infer<typeof dnsRecordSchema>

export interface DnsZone extends ResourceReference {
  name: string
  etag: string
  recordSetCount: number
  linkCount: number
}

export interface RecordSetKey {
  type: RecordType
  /** Relative to the zone. */
  name: string
}

export interface RecordSetInput extends RecordSetKey {
  /** In seconds. */
  ttl: number
  records: DnsRecord[]
  /** A write replaces it, so an edit passes on what it read. */
  metadata: Record<string, string>
}

export interface RecordSet extends RecordSetInput {
  etag: string
  isAutoRegistered: boolean
}

export interface NetworkLinkInput {
  name: string
  networkId: string
  isAutoRegistrationEnabled: boolean
}

export interface NetworkLink extends NetworkLinkInput, ResourceReference {
  etag: string
}

export function hasSingleRecord(type: RecordType): boolean {
  return type === 'CNAME' || type === 'SOA'
}

/** Unique within a zone. */
export function getRecordSetKey({ type, name }: RecordSetKey): string {
  return `${name.toLowerCase()} ${type}`
}
