import { createManagementPage } from '../http/paging'
import { defineManagementRoute, type ManagementRoute, type RouteContext } from '../http/routing'
import { type FakeVault, getVaultId } from '../state/cloudState'
import { hasManagementPermission } from '../state/roles'
import { toVaultResource } from './vaultResource'

export function getReadableVaults({ state, caller }: RouteContext): FakeVault[] {
  return [...state.vaults.values()].filter((vault) =>
    hasManagementPermission(state, caller.objectId, getVaultId(vault), 'read')
  )
}

export const discoveryRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', '/tenants', null, ({ state, request, caller }) =>
    createManagementPage(
      request.url,
      state.tenants.filter(({ id }) => id in caller.user.objectIds),
      ({ id, name, domain }) => ({ id: `/tenants/${id}`, tenantId: id, displayName: name, defaultDomain: domain })
    )
  ),

  defineManagementRoute('GET', '/subscriptions', null, ({ state, request, caller }) =>
    createManagementPage(
      request.url,
      state.subscriptions.filter(({ id }) =>
        hasManagementPermission(state, caller.objectId, `/subscriptions/${id}`, 'read')
      ),
      ({ id, name, tenantId }) => ({
        id: `/subscriptions/${id}`,
        subscriptionId: id,
        tenantId,
        displayName: name,
        state: 'Enabled',
      })
    )
  ),

  defineManagementRoute(
    'GET',
    '/subscriptions/:subscriptionId/providers/Microsoft.KeyVault/vaults',
    'read',
    (context) =>
      createManagementPage(
        context.request.url,
        getReadableVaults(context).filter(
          ({ subscriptionId }) => subscriptionId === context.getParameter('subscriptionId')
        ),
        (vault) => toVaultResource(context.state, vault)
      )
  ),
]
