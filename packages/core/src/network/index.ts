export type { Subnet, VirtualNetwork } from './virtualNetworksApi'
