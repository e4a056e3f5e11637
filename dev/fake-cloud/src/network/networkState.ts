import { memoizeByOwner } from '@keystow/core'
import type { CloudState } from '../state/cloudState'

/** A resource in Azure's wire format. */
export interface FakeResource<Properties> {
  id: string
  name: string
  etag: string
  location?: string
  type?: string
  properties: Properties
}

export type FakeSubnet = FakeResource<{
  addressPrefix: string
  serviceEndpoints?: { service: string }[]
  delegations?: { name: string; properties: { serviceName: string } }[]
  networkSecurityGroup?: { id: string }
}>

export type FakeVirtualNetwork = FakeResource<{ addressSpace: { addressPrefixes: string[] } }>

export type FakeEndpoint = FakeResource<{
  subnet: { id: string }
  privateLinkServiceConnections: { name: string; properties: { privateLinkServiceId: string; groupIds: string[] } }[]
  customDnsConfigs: { fqdn: string; ipAddresses: string[] }[]
}>

export type FakeZoneGroup = FakeResource<{
  privateDnsZoneConfigs: {
    name: string
    properties: { privateDnsZoneId: string; recordSets?: { recordSetName: string; ipAddresses: string[] }[] }
  }[]
}>

export interface FakeConnectionState {
  status: string
  description?: string
}

export interface FakeConnection
  extends FakeResource<{ privateEndpoint: { id: string }; privateLinkServiceConnectionState: FakeConnectionState }> {
  /** Until this time the provisioning state is `Updating`. */
  settlesAt?: number
}

export type FakeZone = FakeResource<object>

export type FakeRecordSet = FakeResource<{ ttl: number; isAutoRegistered?: boolean } & Record<string, unknown>>

export type FakeLink = FakeResource<{ virtualNetwork: { id: string }; registrationEnabled: boolean }>

/** Resources of one type. Ids are compared ignoring case. */
export interface ResourceTable<Resource extends FakeResource<unknown>> {
  get(id: string): Resource | undefined
  /** Stores the resource with a new etag. */
  set(resource: Omit<Resource, 'name' | 'etag'>): Resource
  delete(id: string): void
  /** Returns the resources at any depth below `parentId`. */
  list(parentId: string): Resource[]
}

function createResourceTable<Resource extends FakeResource<unknown>>({ crypto }: CloudState): ResourceTable<Resource> {
  const resources = new Map<string, Resource>()
  return {
    get: (id) => resources.get(id.toLowerCase()),
    set(fields) {
      const resource = { ...fields, name: fields.id.split('/').pop(), etag: crypto.randomUUID() } as Resource
      resources.set(resource.id.toLowerCase(), resource)
      return resource
    },
    delete: (id) => void resources.delete(id.toLowerCase()),
    list(parentId) {
      const prefix = `${parentId.toLowerCase()}/`
      const children: Resource[] = []
      for (const [key, resource] of resources) if (key.startsWith(prefix)) children.push(resource)
      return children
    },
  }
}

export interface NetworkState {
  virtualNetworks: ResourceTable<FakeVirtualNetwork>
  subnets: ResourceTable<FakeSubnet>
  endpoints: ResourceTable<FakeEndpoint>
  zoneGroups: ResourceTable<FakeZoneGroup>
  connections: ResourceTable<FakeConnection>
  zones: ResourceTable<FakeZone>
  recordSets: ResourceTable<FakeRecordSet>
  links: ResourceTable<FakeLink>
}

export const getNetworkState = memoizeByOwner(
  (state: CloudState): NetworkState => ({
    virtualNetworks: createResourceTable(state),
    subnets: createResourceTable(state),
    endpoints: createResourceTable(state),
    zoneGroups: createResourceTable(state),
    connections: createResourceTable(state),
    zones: createResourceTable(state),
    recordSets: createResourceTable(state),
    links: createResourceTable(state),
  })
)
