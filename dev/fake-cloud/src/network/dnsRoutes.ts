import { createManagementPage } from '../http/paging'
import { FakeHttpError } from '../http/responses'
import { defineManagementRoute, type ManagementRoute, type RouteContext } from '../http/routing'
import type { CloudState } from '../state/cloudState'
import { getRoutedGroup } from '../vaults/resourceGroups'
import { type FakeLink, type FakeRecordSet, type FakeZone, getNetworkState } from './networkState'
import { storeLink, storeRecordSet, storeZone } from './privateDns'
import {
  assertPreconditions,
  getRoutedId,
  getSubscriptionId,
  NETWORK_PROVIDER_PATH,
  requireResource,
  SUBSCRIPTION_NETWORK_PATH,
  startNetworkOperation,
  withProvisioningState,
} from './resourceRouting'

const ZONE_PATH = `${NETWORK_PROVIDER_PATH}/privateDnsZones/:zoneName`
const LINK_PATH = `${ZONE_PATH}/virtualNetworkLinks/:linkName`
const RECORD_SET_PATH = `${ZONE_PATH}/:recordType/:recordSetName`

/** `depth` is the number of path segments after the zone's name. */
function getRoutedZone(context: RouteContext, depth: number): FakeZone {
  return requireResource(getNetworkState(context.state).zones, getRoutedId(context, depth))
}

function toZoneBody(state: CloudState, zone: FakeZone): object {
  const { recordSets, links } = getNetworkState(state)
  const properties = {
    numberOfRecordSets: recordSets.list(zone.id).length,
    numberOfVirtualNetworkLinks: links.list(zone.id).length,
  }
  return withProvisioningState({ ...zone, properties })
}

const zoneRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', `${SUBSCRIPTION_NETWORK_PATH}/privateDnsZones`, 'read', (context) => {
    const zones = getNetworkState(context.state).zones.list(getSubscriptionId(context))
    return createManagementPage(context.request.url, zones, (zone) => toZoneBody(context.state, zone))
  }),

  defineManagementRoute('GET', ZONE_PATH, 'read', (context) => ({
    body: toZoneBody(context.state, getRoutedZone(context, 0)),
  })),

  defineManagementRoute('PUT', ZONE_PATH, 'write', (context) => {
    getRoutedGroup(context)
    const zone = getNetworkState(context.state).zones.get(getRoutedId(context))
    assertPreconditions(context, zone)
    if (!zone) storeZone(context.state, getRoutedId(context))
    return startNetworkOperation(context, { body: {} })
  }),

  defineManagementRoute('DELETE', ZONE_PATH, 'write', (context) => {
    const { zones, recordSets, links } = getNetworkState(context.state)
    const zone = zones.get(getRoutedId(context))
    if (!zone) return { status: 204 }
    assertPreconditions(context, zone)
    if (links.list(zone.id).length > 0) {
      throw new FakeHttpError(409, 'CannotDeleteResource', 'Cannot delete resource while nested resources exist.')
    }
    for (const { id } of recordSets.list(zone.id)) recordSets.delete(id)
    zones.delete(zone.id)
    return startNetworkOperation(context)
  }),
]

const linkRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', `${ZONE_PATH}/virtualNetworkLinks`, 'read', (context) => {
    const links = getNetworkState(context.state).links.list(getRoutedZone(context, 1).id)
    return createManagementPage(context.request.url, links, (link) => withProvisioningState(link))
  }),

  defineManagementRoute('GET', LINK_PATH, 'read', (context) => ({
    body: withProvisioningState(requireResource(getNetworkState(context.state).links, getRoutedId(context))),
  })),

  defineManagementRoute<Pick<FakeLink, 'properties'>>('PUT', LINK_PATH, 'write', (context) => {
    const { state, body, getParameter } = context
    assertPreconditions(context, getNetworkState(state).links.get(getRoutedId(context)))
    storeLink(state, getRoutedZone(context, 2), getParameter('linkName'), body.properties)
    return startNetworkOperation(context, { body: {} })
  }),

  defineManagementRoute<{ properties: Partial<FakeLink['properties']> }>('PATCH', LINK_PATH, 'write', (context) => {
    const link = requireResource(getNetworkState(context.state).links, getRoutedId(context))
    assertPreconditions(context, link)
    storeLink(context.state, getRoutedZone(context, 2), link.name, { ...link.properties, ...context.body.properties })
    return startNetworkOperation(context, { body: {} })
  }),

  defineManagementRoute('DELETE', LINK_PATH, 'write', (context) => {
    const { links } = getNetworkState(context.state)
    const link = links.get(getRoutedId(context))
    if (!link) return { status: 204 }
    assertPreconditions(context, link)
    links.delete(link.id)
    return startNetworkOperation(context)
  }),
]

const recordSetRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', `${ZONE_PATH}/ALL`, 'read', (context) => {
    const recordSets = getNetworkState(context.state).recordSets.list(getRoutedZone(context, 1).id)
    return createManagementPage(context.request.url, recordSets, (recordSet) => recordSet)
  }),

  defineManagementRoute('GET', RECORD_SET_PATH, 'read', (context) => ({
    body: requireResource(getNetworkState(context.state).recordSets, getRoutedId(context)),
  })),

  defineManagementRoute<Pick<FakeRecordSet, 'properties'>>('PUT', RECORD_SET_PATH, 'write', (context) => {
    const { state, body, getParameter } = context
    const zone = getRoutedZone(context, 2)
    const existing = getNetworkState(state).recordSets.get(getRoutedId(context))
    assertPreconditions(context, existing)
    const recordSet = storeRecordSet(
      state,
      zone,
      getParameter('recordType'),
      getParameter('recordSetName'),
      body.properties
    )
    return { status: existing ? 200 : 201, body: recordSet }
  }),

  defineManagementRoute('DELETE', RECORD_SET_PATH, 'write', (context) => {
    const { recordSets } = getNetworkState(context.state)
    const recordSet = recordSets.get(getRoutedId(context))
    if (!recordSet) return { status: 204 }
    if (context.getParameter('recordType') === 'SOA') {
      throw new FakeHttpError(400, 'BadRequest', 'An SOA record set cannot be deleted.')
    }
    assertPreconditions(context, recordSet)
    recordSets.delete(recordSet.id)
    return {}
  }),
]

/** A record set's path also matches a link's, so the link routes come first. */
export const dnsRoutes: ManagementRoute[] = [...zoneRoutes, ...linkRoutes, ...recordSetRoutes]
