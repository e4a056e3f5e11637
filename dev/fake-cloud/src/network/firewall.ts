import ipaddr from 'ipaddr.js'
import { FakeHttpError } from '../http/responses'
import type { CloudState, FakeNetworkAcls, FakeVault } from '../state/cloudState'
import { getNetworkState } from './networkState'

/** Throws Azure's 403 when the network rules of `vault` refuse a data-plane request from `clientAddress`. */
export function assertNetworkAccess({ properties }: FakeVault, clientAddress: string): void {
  if (properties.publicNetworkAccess.toLowerCase() === 'disabled') {
    throw new FakeHttpError(403, 'Forbidden', 'Public network access is disabled.', 'ForbiddenByConnection')
  }
  if (properties.networkAcls?.defaultAction !== 'Deny') return

  const address = ipaddr.IPv4.parse(clientAddress)
  const isAllowed = properties.networkAcls.ipRules.some(({ value }) =>
    address.match(ipaddr.IPv4.parseCIDR(value.includes('/') ? value : `${value}/32`))
  )
  if (!isAllowed) {
    const message = `Client address is not authorized and caller is not a trusted service.\r\nClient address: ${clientAddress}\r\n`
    throw new FakeHttpError(403, 'Forbidden', message, 'ForbiddenByFirewall')
  }
}

const MAX_IP_RULES = 1000
const MAX_SUBNET_RULES = 200

function isPublicIpv4Rule({ value }: { value: string }): boolean {
  const [address = ''] = value.split('/')
  return ipaddr.IPv4.isValidFourPartDecimal(address) && ipaddr.IPv4.parse(address).range() !== 'private'
}

/** Throws Azure's 400 for rules that a vault cannot have. */
export function assertValidNetworkAcls(
  state: CloudState,
  { ipRules = [], virtualNetworkRules = [] }: Partial<FakeNetworkAcls>
): void {
  if (
    ipRules.length > MAX_IP_RULES ||
    virtualNetworkRules.length > MAX_SUBNET_RULES ||
    !ipRules.every(isPublicIpv4Rule)
  ) {
    throw new FakeHttpError(400, 'BadRequest', 'Invalid value found at properties.networkAcls.')
  }
  for (const { id, ignoreMissingVnetServiceEndpoint } of virtualNetworkRules) {
    const endpoints = getNetworkState(state).subnets.get(id)?.properties.serviceEndpoints ?? []
    if (ignoreMissingVnetServiceEndpoint || endpoints.some(({ service }) => service === 'Microsoft.KeyVault')) continue
    throw new FakeHttpError(400, 'VirtualNetworkNotValid', `Subnet ${id} has no Microsoft.KeyVault service endpoint.`)
  }
}
