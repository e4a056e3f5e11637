import { RECORD_TYPES, ZONE_APEX } from '@keystow/core/dns'
import { getResourceName, isSameResourceId } from '@keystow/core/network'
import { FakeHttpError } from '../http/responses'
import type { CloudState } from '../state/cloudState'
import { type FakeLink, type FakeRecordSet, type FakeZone, getNetworkState } from './networkState'
import { requireResource } from './resourceRouting'

const DEFAULT_SOA_RECORD = {
  host: 'azureprivatedns.net',
  email: 'azureprivatedns-host.microsoft.com',
  serialNumber: 1,
  refreshTime: 3600,
  retryTime: 300,
  expireTime: 2_419_200,
  minimumTtl: 10,
}

export function storeRecordSet(
  state: CloudState,
  zone: FakeZone,
  type: string,
  name: string,
  properties: FakeRecordSet['properties']
): FakeRecordSet {
  const { recordSets } = getNetworkState(state)
  const getId = (recordType: string): string => `${zone.id}/${recordType}/${name.toLowerCase()}`
  const conflictingTypes = type === 'CNAME' ? RECORD_TYPES.filter((other) => other !== type) : ['CNAME']
  if (conflictingTypes.some((other) => recordSets.get(getId(other)))) {
    throw new FakeHttpError(
      409,
      'Conflict',
      `A CNAME record set can't share the name '${name}' with another record set.`
    )
  }
  if (type === 'SOA' && name !== ZONE_APEX)
    throw new FakeHttpError(400, 'BadRequest', 'An SOA record set cannot be created.')

  const { host, serialNumber } = DEFAULT_SOA_RECORD
  const soaRecord = type === 'SOA' ? { ...(properties.soaRecord as object), host, serialNumber } : undefined
  return recordSets.set({
    id: getId(type),
    type: `Microsoft.Network/privateDnsZones/${type}`,
    properties: { isAutoRegistered: false, ...properties, soaRecord },
  })
}

/** A zone starts with its SOA record set. */
export function storeZone(state: CloudState, id: string): FakeZone {
  const zone = getNetworkState(state).zones.set({ id, location: 'global', properties: {} })
  storeRecordSet(state, zone, 'SOA', ZONE_APEX, { ttl: 3600, soaRecord: DEFAULT_SOA_RECORD })
  return zone
}

export function storeLink(
  state: CloudState,
  zone: FakeZone,
  name: string,
  properties: FakeLink['properties']
): FakeLink {
  const { links, virtualNetworks } = getNetworkState(state)
  const id = `${zone.id}/virtualNetworkLinks/${name}`
  const network = requireResource(virtualNetworks, properties.virtualNetwork.id)
  const otherLinks = links
    .list('')
    .filter((link) => !isSameResourceId(link.id, id) && isSameResourceId(link.properties.virtualNetwork.id, network.id))
  const getZoneName = (link: FakeLink): string => getResourceName(link.id.split('/virtualNetworkLinks/')[0] ?? '')

  if (otherLinks.some((link) => getZoneName(link) === zone.name)) {
    throw new FakeHttpError(409, 'Conflict', `${network.name} is already linked to a zone named ${zone.name}.`)
  }
  if (properties.registrationEnabled && otherLinks.some((link) => link.properties.registrationEnabled)) {
    throw new FakeHttpError(409, 'Conflict', `${network.name} already has auto-registration in another zone.`)
  }
  return links.set({ id, location: 'global', properties })
}
