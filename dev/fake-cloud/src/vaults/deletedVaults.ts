import { DAY_MS, memoizeByOwner } from '@keystow/core'
import { startLongOperation } from '../http/longOperation'
import { createManagementPage } from '../http/paging'
import { FakeHttpError } from '../http/responses'
import { defineManagementRoute, type ManagementRoute, type RouteContext } from '../http/routing'
import { type CloudState, type FakeVault, getVaultId } from '../state/cloudState'
import { addResourceGroup } from './resourceGroups'
import { PROVIDER_PATH } from './subscriptionRoutes'

const DELETED_VAULT_PATH = `${PROVIDER_PATH}/locations/:location/deletedVaults/:vaultName`

interface FakeDeletedVault {
  vault: FakeVault
  /** Epoch milliseconds. */
  deletedAt: number
}

/** By lower-case name. */
export const getDeletedVaults = memoizeByOwner((_state: CloudState) => new Map<string, FakeDeletedVault>())

/** The vault's items and resource group stay. Its role assignments are gone for good. */
export function softDeleteVault(state: CloudState, vault: FakeVault, deletedAt: number = Date.now()): void {
  const vaultId = getVaultId(vault).toLowerCase()
  addResourceGroup(state, { subscriptionId: vault.subscriptionId, name: vault.resourceGroup, location: vault.location })
  state.vaults.delete(vault.name.toLowerCase())
  state.roleAssignments = state.roleAssignments.filter(({ scope }) => scope.toLowerCase() !== vaultId)
  getDeletedVaults(state).set(vault.name.toLowerCase(), { vault, deletedAt })
}

function getRoutedDeletedVault({ state, getParameter }: RouteContext, location: string): FakeDeletedVault {
  const entry = getDeletedVaults(state).get(getParameter('vaultName').toLowerCase())
  if (entry?.vault.subscriptionId !== getParameter('subscriptionId') || entry.vault.location !== location) {
    throw new FakeHttpError(404, 'DeletedVaultNotFound', 'The specified deleted vault does not exist.')
  }
  return entry
}

function removeDeletedVault(state: CloudState, { vault, deletedAt }: FakeDeletedVault): void {
  if (Date.now() < deletedAt + state.transitionMs) {
    throw new FakeHttpError(409, 'ConflictError', 'A conflict occurred that prevented the operation from completing.')
  }
  getDeletedVaults(state).delete(vault.name.toLowerCase())
}

export function recoverVault(context: RouteContext, location: string): FakeVault {
  const entry = getRoutedDeletedVault(context, location)
  removeDeletedVault(context.state, entry)
  context.state.vaults.set(entry.vault.name.toLowerCase(), entry.vault)
  return entry.vault
}

function toDeletedVaultResource({ vault, deletedAt }: FakeDeletedVault): object {
  const { name, subscriptionId, location, tags, properties } = vault
  return {
    id: `/subscriptions/${subscriptionId}/providers/Microsoft.KeyVault/locations/${location}/deletedVaults/${name}`,
    name,
    type: 'Microsoft.KeyVault/deletedVaults',
    properties: {
      vaultId: getVaultId(vault),
      location,
      tags,
      deletionDate: new Date(deletedAt).toISOString(),
      scheduledPurgeDate: new Date(deletedAt + properties.softDeleteRetentionInDays * DAY_MS).toISOString(),
      purgeProtectionEnabled: properties.enablePurgeProtection,
    },
  }
}

export const deletedVaultRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', `${PROVIDER_PATH}/deletedVaults`, 'read', ({ state, request, getParameter }) =>
    createManagementPage(
      request.url,
      [...getDeletedVaults(state).values()].filter(
        ({ vault }) => vault.subscriptionId === getParameter('subscriptionId')
      ),
      toDeletedVaultResource
    )
  ),

  defineManagementRoute('GET', DELETED_VAULT_PATH, 'read', (context) => ({
    body: toDeletedVaultResource(getRoutedDeletedVault(context, context.getParameter('location'))),
  })),

  defineManagementRoute('POST', `${DELETED_VAULT_PATH}/purge`, 'write', (context) => {
    const entry = getRoutedDeletedVault(context, context.getParameter('location'))
    if (entry.vault.properties.enablePurgeProtection) {
      throw new FakeHttpError(405, 'MethodNotAllowed', "Operation 'DeletedVaultPurge' is not allowed.")
    }
    removeDeletedVault(context.state, entry)
    return startLongOperation(context, { header: 'location' })
  }),
]
