import { z } from 'zod'
import { getResourceName } from '../network/resourceId'
import {
  dnsRecordSchema,
  hasSingleRecord,
  RECORD_TYPES,
  type RecordSet,
  type RecordSetInput,
  type RecordType,
} from './dnsModel'

const RECORD_PROPERTIES = {
  A: 'aRecords',
  AAAA: 'aaaaRecords',
  CNAME: 'cnameRecord',
  MX: 'mxRecords',
  PTR: 'ptrRecords',
  SRV: 'srvRecords',
  TXT: 'txtRecords',
  SOA: 'soaRecord',
} as const satisfies Record<RecordType, string>

const recordListSchema = z.array(dnsRecordSchema).nullish()

export const recordSetSchema = z
  .object({
    name: z.string(),
    type: z.string().transform(getResourceName).pipe(z.enum(RECORD_TYPES)),
    etag: z.string(),
    properties: z.object({
      ttl: z.number(),
      metadata: z.record(z.string(), z.string()).nullish(),
      isAutoRegistered: z.boolean().nullish(),
      aRecords: recordListSchema,
      aaaaRecords: recordListSchema,
      cnameRecord: dnsRecordSchema.nullish(),
      mxRecords: recordListSchema,
      ptrRecords: recordListSchema,
      srvRecords: recordListSchema,
      txtRecords: recordListSchema,
      soaRecord: dnsRecordSchema.nullish(),
    }),
  })
  .transform(
    ({ name, type, etag, properties }): RecordSet => ({
      name,
      type,
      etag,
      ttl: properties.ttl,
      records: [properties[RECORD_PROPERTIES[type]] ?? []].flat(),
      metadata: properties.metadata ?? {},
      isAutoRegistered: properties.isAutoRegistered ?? false,
    })
  )

export function toRecordSetBody({ type, ttl, records, metadata }: RecordSetInput): object {
  return { properties: { ttl, metadata, [RECORD_PROPERTIES[type]]: hasSingleRecord(type) ? records[0] : records } }
}

const resourceSchema = z.object({ id: z.string(), name: z.string(), etag: z.string() })

export const zoneSchema = resourceSchema
  .extend({ properties: z.object({ numberOfRecordSets: z.number(), numberOfVirtualNetworkLinks: z.number() }) })
  .transform(({ properties, ...zone }) => ({
    ...zone,
    recordSetCount: properties.numberOfRecordSets,
    linkCount: properties.numberOfVirtualNetworkLinks,
  }))

export const linkSchema = resourceSchema
  .extend({ properties: z.object({ virtualNetwork: z.object({ id: z.string() }), registrationEnabled: z.boolean() }) })
  .transform(({ properties, ...link }) => ({
    ...link,
    networkId: properties.virtualNetwork.id,
    isAutoRegistrationEnabled: properties.registrationEnabled,
  }))
