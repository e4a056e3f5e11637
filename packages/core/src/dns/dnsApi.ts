import type { AzureClient } from '../http/azureClient'

export type DnsApi = object

export function createDnsApi(_client: AzureClient): DnsApi {
  return {}
}
