import type { AzureClient, RequestOptions } from '../http/azureClient'
import { iteratePages } from '../http/paging'
import { API_VERSIONS, encodePath } from '../http/requests'
import type { Subscription } from '../model/vault'
import { createResourceClient, getPreconditionHeaders } from '../network/resourceClient'
import { getChildReference, type ResourceReference } from '../network/resourceId'
import {
  type DnsZone,
  type NetworkLink,
  type NetworkLinkInput,
  type RecordSet,
  type RecordSetInput,
  type RecordSetKey,
  ZONE_APEX,
} from './dnsModel'
import { linkSchema, recordSetSchema, toRecordSetBody, zoneSchema } from './dnsSchemas'

/** Every write is conditional. It rejects with `preconditionFailed` when the name is taken or the etag is stale. */
export interface DnsApi {
  listZones(subscription: Subscription, options?: RequestOptions): Promise<DnsZone[]>
  getZone(zone: ResourceReference, options?: RequestOptions): Promise<DnsZone>
  createZone(zone: ResourceReference): Promise<void>
  /** Deletes the record sets too. Azure refuses while the zone has links. */
  deleteZone(zone: DnsZone): Promise<void>

  listRecordSets(zone: ResourceReference, options?: RequestOptions): AsyncIterable<RecordSet[]>
  getRecordSet(zone: ResourceReference, key: RecordSetKey, options?: RequestOptions): Promise<RecordSet>
  /** Creates the record set when `etag` is null, and replaces it otherwise. */
  setRecordSet(zone: ResourceReference, input: RecordSetInput, etag: string | null): Promise<RecordSet>
  deleteRecordSet(zone: ResourceReference, recordSet: RecordSet): Promise<void>

  listLinks(zone: ResourceReference, options?: RequestOptions): Promise<NetworkLink[]>
  createLink(zone: ResourceReference, input: NetworkLinkInput): Promise<void>
  setAutoRegistration(link: NetworkLink, isEnabled: boolean): Promise<void>
  deleteLink(link: NetworkLink): Promise<void>
}

function getRecordSetReference(zone: ResourceReference, { type, name }: RecordSetKey): ResourceReference {
  return getChildReference(zone, name === ZONE_APEX ? `/${type}/@` : encodePath`/${type}/${name}`)
}

export function createDnsApi(client: AzureClient): DnsApi {
  const resources = createResourceClient(client, API_VERSIONS.privateDns)
  const deleteIfUnchanged = (resource: ResourceReference, etag: string): Promise<void> =>
    resources.delete(resource, { headers: getPreconditionHeaders(etag) })

  return {
    async listZones({ id: subscriptionId, tenantId }, options) {
      const id = encodePath`/subscriptions/${subscriptionId}/providers/Microsoft.Network/privateDnsZones`
      const zones = await resources.list({ id, tenantId }, zoneSchema, options)
      return zones.map((zone) => ({ ...zone, tenantId }))
    },
    getZone: async (zone, options) => ({
      ...(await resources.get(zone, zoneSchema, options)),
      tenantId: zone.tenantId,
    }),
    createZone: (zone) =>
      resources.write('PUT', zone, { headers: getPreconditionHeaders(null), body: { location: 'global' } }),
    deleteZone: (zone) => deleteIfUnchanged(zone, zone.etag),

    listRecordSets: (zone, options) =>
      iteratePages(client, resources.buildRequest('GET', getChildReference(zone, '/ALL'), options), recordSetSchema),
    getRecordSet: (zone, key, options) => resources.get(getRecordSetReference(zone, key), recordSetSchema, options),
    setRecordSet(zone, input, etag) {
      const parts = { headers: getPreconditionHeaders(etag), body: toRecordSetBody(input) }
      return client.fetchJson(resources.buildRequest('PUT', getRecordSetReference(zone, input), parts), recordSetSchema)
    },
    deleteRecordSet: (zone, recordSet) => deleteIfUnchanged(getRecordSetReference(zone, recordSet), recordSet.etag),

    async listLinks(zone, options) {
      const links = await resources.list(getChildReference(zone, '/virtualNetworkLinks'), linkSchema, options)
      return links.map((link) => ({ ...link, tenantId: zone.tenantId }))
    },
    createLink(zone, { name, networkId, isAutoRegistrationEnabled }) {
      const properties = { virtualNetwork: { id: networkId }, registrationEnabled: isAutoRegistrationEnabled }
      return resources.write('PUT', getChildReference(zone, encodePath`/virtualNetworkLinks/${name}`), {
        headers: getPreconditionHeaders(null),
        body: { location: 'global', properties },
      })
    },
    setAutoRegistration: (link, registrationEnabled) =>
      resources.write('PATCH', link, {
        headers: getPreconditionHeaders(link.etag),
        body: { properties: { registrationEnabled } },
      }),
    deleteLink: (link) => deleteIfUnchanged(link, link.etag),
  }
}
