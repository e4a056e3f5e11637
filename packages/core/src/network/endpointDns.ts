import type { VaultApi } from '../api/vaultApi'
import type { DnsZone, NetworkLink, RecordSet } from '../dns/dnsModel'
import type { RequestOptions } from '../http/azureClient'
import { catchForbidden, catchNotFound, isVaultError } from '../http/VaultError'
import { isSameName } from '../model/item'
import type { Subscription } from '../model/vault'
import type { EndpointConnection } from './connectionsApi'
import type { PrivateEndpoint } from './endpointsApi'
import { listInSubscriptions } from './listInSubscriptions'
import { getSubnetNetworkId, isSameResourceId } from './resourceId'

/** A private DNS zone that has the cloud's Key Vault zone name. */
export interface VaultZone {
  zone: DnsZone
  links: NetworkLink[]
  /** The A record set that has the vault's name. */
  recordSet: RecordSet | null
}

export interface EndpointDns {
  endpoint: PrivateEndpoint
  /** The zone that the endpoint's network resolves from, or else the best one to link. Null when there is none. */
  vaultZone: VaultZone | null
  hasLink: boolean
  /** False also when the record holds the address of another endpoint. */
  hasRecord: boolean
}

export async function listVaultZones(
  api: VaultApi,
  subscriptions: readonly Subscription[],
  { zoneName, vaultName }: { zoneName: string; vaultName: string },
  options?: RequestOptions
): Promise<VaultZone[]> {
  async function readZone(zone: DnsZone): Promise<VaultZone> {
    const [links, recordSet] = await Promise.all([
      api.dns.listLinks(zone, options),
      catchNotFound(api.dns.getRecordSet(zone, { type: 'A', name: vaultName }, options)),
    ])
    return { zone, links, recordSet }
  }

  const { entries } = await listInSubscriptions(subscriptions, async (subscription) => {
    const zones = await api.dns.listZones(subscription, options)
    return Promise.all(zones.filter(({ name }) => isSameName(name, zoneName)).map(readZone))
  })
  return entries
}

export function isNetworkLinked(links: readonly NetworkLink[], networkId: string): boolean {
  return links.some((link) => isSameResourceId(link.networkId, networkId))
}

/** A network can be linked to only one zone of a name, so that zone comes first. */
export function chooseVaultZone(vaultZones: readonly VaultZone[], networkId: string): VaultZone | null {
  const linkedZone = vaultZones.find(({ links }) => isNetworkLinked(links, networkId))
  return linkedZone ?? vaultZones.find(({ recordSet }) => recordSet !== null) ?? vaultZones[0] ?? null
}

export function getRecordAddresses(recordSet: RecordSet | null | undefined): string[] {
  return recordSet?.records.flatMap(({ ipv4Address }) => ipv4Address ?? []) ?? []
}

/** With an empty `endpointAddresses`, any address passes. */
export function hasEndpointRecord(recordSet: RecordSet | null, endpointAddresses: readonly string[]): boolean {
  const addresses = getRecordAddresses(recordSet)
  return addresses.length > 0 && endpointAddresses.every((address) => addresses.includes(address))
}

/** Azure lists the addresses on the endpoint or, once it has one, on its zone group. */
async function findEndpointAddresses(
  api: VaultApi,
  endpoint: PrivateEndpoint,
  options?: RequestOptions
): Promise<string[]> {
  if (endpoint.ipAddresses.length > 0) return endpoint.ipAddresses
  const group = await catchForbidden(api.network.findZoneGroup(endpoint, options), null)
  return group?.ipAddresses ?? []
}

/** Resolves to null when the endpoint cannot be read, as when it belongs to another team or tenant. */
export async function checkEndpointDns(
  api: VaultApi,
  { endpointId, tenantId }: EndpointConnection,
  vaultZones: readonly VaultZone[],
  options?: RequestOptions
): Promise<EndpointDns | null> {
  if (endpointId === null) return null
  const endpoint = await api.network.getEndpoint({ id: endpointId, tenantId }, options).catch((error: unknown) => {
    // A subscription in another tenant answers 401.
    if (isVaultError(error, 'forbidden', 'notFound', 'signInRequired')) return null
    throw error
  })
  if (!endpoint) return null

  const networkId = getSubnetNetworkId(endpoint.subnetId)
  const vaultZone = chooseVaultZone(vaultZones, networkId)
  return {
    endpoint,
    vaultZone,
    hasLink: isNetworkLinked(vaultZone?.links ?? [], networkId),
    hasRecord: hasEndpointRecord(vaultZone?.recordSet ?? null, await findEndpointAddresses(api, endpoint, options)),
  }
}
