import { getVaultUri, memoizeByOwner } from '@keystow/core'
import { FakeHttpError } from '../http/responses'
import type { RouteContext } from '../http/routing'
import { type CloudState, type FakeVault, getVaultId } from '../state/cloudState'

export const RESOURCE_GROUP_PATH = '/subscriptions/:subscriptionId/resourceGroups/:resourceGroup'
export const VAULT_PATH = `${RESOURCE_GROUP_PATH}/providers/Microsoft.KeyVault/vaults/:vaultName`

/** Returns the vault that a path under `VAULT_PATH` names. */
export function getRoutedVault({ state, getParameter }: RouteContext): FakeVault {
  const vault = state.vaults.get(getParameter('vaultName').toLowerCase())
  const isInGroup = vault?.resourceGroup.toLowerCase() === getParameter('resourceGroup').toLowerCase()
  if (vault?.subscriptionId !== getParameter('subscriptionId') || !isInGroup) {
    throw new FakeHttpError(404, 'ResourceNotFound', `The vault '${getParameter('vaultName')}' was not found.`)
  }
  return vault
}

/** Until `endsAt`, in epoch milliseconds, a new vault's host name is being registered. */
export const getDnsRegistration = memoizeByOwner((_vault: FakeVault) => ({ endsAt: 0 }))

export function toVaultResource(state: CloudState, vault: FakeVault): object {
  const isRegistering = Date.now() < getDnsRegistration(vault).endsAt
  const provisioningState = isRegistering ? 'RegisteringDns' : vault.properties.provisioningState
  return {
    id: getVaultId(vault),
    name: vault.name,
    type: 'Microsoft.KeyVault/vaults',
    location: vault.location,
    tags: vault.tags,
    properties: {
      ...vault.properties,
      provisioningState,
      enableSoftDelete: true,
      vaultUri: `${getVaultUri(state.cloud, vault.name)}/`,
    },
  }
}
