import type { VaultApi } from '../api/vaultApi'
import { pollUntil } from '../http/polling'
import { catchNotFound, VaultError } from '../http/VaultError'
import { isSameName } from '../model/item'
import { hasEndpointRecord, isNetworkLinked } from './endpointDns'
import type { EndpointInput } from './endpointsApi'
import { getResourceName, getSubnetNetworkId, isSameResourceId, type ResourceReference } from './resourceId'

/** The TTL that Azure gives the records of a zone group. */
const ENDPOINT_RECORD_TTL = 10

export type EndpointStageName = 'endpoint' | 'zone' | 'link' | 'record'

/** `run` reads Azure's state and writes only what is missing, so it can be repeated after any failure. */
export interface EndpointStage {
  name: EndpointStageName
  run(): Promise<void>
}

export interface EndpointDnsPlan {
  endpoint: ResourceReference
  subnetId: string
  vaultName: string
  /** Created when it does not exist. */
  zone: ResourceReference
}

async function hasLiveConnection(api: VaultApi, endpoint: ResourceReference, vaultId: string): Promise<boolean> {
  const connections = await api.network.listConnections({ id: vaultId, tenantId: endpoint.tenantId })
  return connections.some(
    ({ endpointId, status }) =>
      isSameResourceId(endpointId ?? '', endpoint.id) && (status === 'Approved' || status === 'Pending')
  )
}

async function ensureEndpoint(api: VaultApi, reference: ResourceReference, input: EndpointInput): Promise<void> {
  const existing = await catchNotFound(api.network.getEndpoint(reference))
  if (!existing) return api.network.setEndpoint(reference, input)
  const isSameTarget = existing.targetIds.some((id) => isSameResourceId(id, input.vaultId))
  if (!isSameTarget || !isSameResourceId(existing.subnetId, input.subnetId)) throw new VaultError('alreadyExists')

  let { provisioningState } = existing
  await pollUntil(async () => {
    provisioningState = (await api.network.getEndpoint(reference)).provisioningState
    return provisioningState !== 'Updating'
  })
  if (provisioningState !== 'Succeeded') return api.network.setEndpoint(reference, input)
  // An endpoint outlives its removed connection, and cannot be connected again.
  if (!(await hasLiveConnection(api, reference, input.vaultId))) throw new VaultError('alreadyExists')
}

async function ensureZone(api: VaultApi, { zone }: EndpointDnsPlan): Promise<void> {
  if (!(await catchNotFound(api.dns.getZone(zone)))) await api.dns.createZone(zone)
}

async function ensureLink(api: VaultApi, { zone, subnetId }: EndpointDnsPlan): Promise<void> {
  const networkId = getSubnetNetworkId(subnetId)
  const links = await api.dns.listLinks(zone)
  if (isNetworkLinked(links, networkId)) return

  // Networks in different resource groups can have the same name.
  const networkName = getResourceName(networkId)
  const isNameTaken = links.some(({ name }) => isSameName(name, networkName))
  const name = isNameTaken ? `${networkName}-${links.length + 1}` : networkName
  await api.dns.createLink(zone, { name, networkId, isAutoRegistrationEnabled: false })
}

async function ensureRecord(api: VaultApi, { endpoint, zone, vaultName }: EndpointDnsPlan): Promise<void> {
  const group = await api.network.findZoneGroup(endpoint)
  if (!group?.ipAddresses.length) return api.network.setZoneGroup(endpoint, group?.name ?? 'default', zone.id)

  // Replacing a working group would delete its record from a zone that other networks may use.
  const key = { type: 'A', name: vaultName } as const
  const recordSet = await catchNotFound(api.dns.getRecordSet(zone, key))
  if (hasEndpointRecord(recordSet, group.ipAddresses)) return
  const records = group.ipAddresses.map((ipv4Address) => ({ ipv4Address }))
  const input = { ...key, ttl: ENDPOINT_RECORD_TTL, records, metadata: recordSet?.metadata ?? {} }
  await api.dns.setRecordSet(zone, input, recordSet?.etag ?? null)
}

export function planEndpointCreation(api: VaultApi, endpoint: ResourceReference, input: EndpointInput): EndpointStage {
  return { name: 'endpoint', run: () => ensureEndpoint(api, endpoint, input) }
}

export function planEndpointDns(api: VaultApi, plan: EndpointDnsPlan): EndpointStage[] {
  return [
    { name: 'zone', run: () => ensureZone(api, plan) },
    // A linked zone without the record would stop the network from resolving the vault at all.
    { name: 'record', run: () => ensureRecord(api, plan) },
    { name: 'link', run: () => ensureLink(api, plan) },
  ]
}
