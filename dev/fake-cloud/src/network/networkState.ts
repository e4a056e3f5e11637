import { memoizeByOwner } from '@keystow/core'
import type { CloudState } from '../state/cloudState'

/** A resource in Azure's wire format. */
export interface FakeResource<Properties> {
  id: string
  name: string
  etag: string
  properties: Properties
}

export type FakeSubnet = FakeResource<{
  addressPrefix: string
  serviceEndpoints?: { service: string }[]
  delegations?: { name: string; properties: { serviceName: string } }[]
  networkSecurityGroup?: { id: string }
}>

export interface FakeVirtualNetwork
  extends FakeResource<{ addressSpace: { addressPrefixes: string[] }; subnets: FakeSubnet[] }> {
  location: string
}

export interface NetworkState {
  /** By lower-case id. */
  virtualNetworks: Map<string, FakeVirtualNetwork>
}

export const getNetworkState = memoizeByOwner<CloudState, NetworkState>(() => ({ virtualNetworks: new Map() }))
