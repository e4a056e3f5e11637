import { createManagementPage } from '../http/paging'
import { FakeHttpError, type FakeResponse } from '../http/responses'
import { defineManagementRoute, type ManagementRoute, type RouteContext } from '../http/routing'
import { type FakeVault, getVaultId } from '../state/cloudState'
import { hasManagementPermission } from '../state/roles'
import { toVaultResource } from './vaultResource'

const MAX_QUERY_PAGE_SIZE = 1000

interface QueryBody {
  query?: string
  subscriptions?: string[]
  options?: { $skipToken?: string; $top?: number }
}

export function getReadableVaults({ state, caller }: RouteContext): FakeVault[] {
  return [...state.vaults.values()].filter((vault) =>
    hasManagementPermission(state, caller.objectId, getVaultId(vault), 'read')
  )
}

/** Understands only a query for the vault type. Without `subscriptions`, the scope is the caller's tenant. */
function queryVaults(context: RouteContext<QueryBody>): FakeResponse {
  const { query = '', subscriptions, options = {} } = context.body
  if (!/^resources\s*\|\s*where type =~ 'microsoft\.keyvault\/vaults'/i.test(query)) {
    throw new FakeHttpError(400, 'BadRequest', 'The fake Resource Graph answers only queries for vaults.')
  }
  const vaults = getReadableVaults(context)
    .filter(({ subscriptionId }) => subscriptions?.includes(subscriptionId) ?? true)
    .sort((first, second) => (getVaultId(first) < getVaultId(second) ? -1 : 1))
  const offset = Number(options.$skipToken ?? 0)
  const endOffset = offset + Math.min(options.$top ?? MAX_QUERY_PAGE_SIZE, MAX_QUERY_PAGE_SIZE)
  const data = vaults.slice(offset, endOffset).map((vault) => toVaultResource(context.state, vault))
  const $skipToken = endOffset < vaults.length ? String(endOffset) : undefined
  return {
    body: { totalRecords: vaults.length, count: data.length, data, facets: [], resultTruncated: 'false', $skipToken },
  }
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

  defineManagementRoute('POST', '/providers/Microsoft.ResourceGraph/resources', null, queryVaults),
]
