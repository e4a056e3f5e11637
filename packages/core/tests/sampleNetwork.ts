import { getVault, getVaultId, isWriteRequest } from '@keystow/fake-cloud'
import { createSampleCloud } from './sampleCloud'

/** The sample company, seen from the firewalled vault `kv-data-prod`. */
export function createSampleNetwork(options) {
  const context = createSampleCloud(options)
  const { cloud, company, getAddress, requests } = context
  const { production, shared } = company.subscriptions
  const tenantId = company.tenant.id
  const getProviderId = (subscription, resourceGroup) =>
    `/subscriptions/${subscription.id}/resourceGroups/${resourceGroup}/providers/Microsoft.Network`
  const getVaultResource = (name) => ({ ...getAddress(name), id: getVaultId(getVault(cloud.state, name)) })
  const providerId = getProviderId(production, 'rg-data-prod')

  return {
    ...context,
    getVaultResource,
    vault: getVaultResource('kv-data-prod'),
    fakeVault: getVault(cloud.state, 'kv-data-prod'),
    networkId: `${providerId}/virtualNetworks/vnet-data-prod`,
    getReference: (subpath) => ({ id: providerId + subpath, tenantId }),
    internalZone: {
      id: `${getProviderId(shared, 'rg-platform-shared')}/privateDnsZones/internal.example.com`,
      tenantId,
    },
    countWrites: () => requests.filter(isWriteRequest).length,
  }
}
