import ipaddr from 'ipaddr.js'
import { FakeHttpError } from '../http/responses'
import type { FakeVault } from '../state/cloudState'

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
