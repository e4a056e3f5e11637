import { memoizeByOwner } from '@keystow/core'
import { isValidResourceName } from '@keystow/core/naming'
import { createManagementPage } from '../http/paging'
import { FakeHttpError } from '../http/responses'
import { defineManagementRoute, type ManagementRoute, type RouteContext } from '../http/routing'
import type { CloudState } from '../state/cloudState'
import { RESOURCE_GROUP_PATH } from './vaultResource'

interface FakeResourceGroup {
  subscriptionId: string
  name: string
  location: string
}

const getAddedGroups = memoizeByOwner((_state: CloudState): FakeResourceGroup[] => [])

export function addResourceGroup(state: CloudState, group: FakeResourceGroup): void {
  getAddedGroups(state).push(group)
}

/** A seeded vault's resource group exists without being added. */
function listResourceGroups(state: CloudState, subscriptionId: string): FakeResourceGroup[] {
  const vaultGroups = [...state.vaults.values()].map((vault) => ({ ...vault, name: vault.resourceGroup }))
  const groups = [...vaultGroups, ...getAddedGroups(state)].filter((group) => group.subscriptionId === subscriptionId)
  return [...new Map(groups.map((group) => [group.name.toLowerCase(), group])).values()]
}

function findRoutedGroup({ state, getParameter }: RouteContext): FakeResourceGroup | undefined {
  const name = getParameter('resourceGroup').toLowerCase()
  return listResourceGroups(state, getParameter('subscriptionId')).find((group) => group.name.toLowerCase() === name)
}

/** Returns the resource group that a path under `RESOURCE_GROUP_PATH` names. */
export function getRoutedGroup(context: RouteContext): FakeResourceGroup {
  const group = findRoutedGroup(context)
  if (group) return group
  const message = `Resource group '${context.getParameter('resourceGroup')}' could not be found.`
  throw new FakeHttpError(404, 'ResourceGroupNotFound', message)
}

function toGroupResource({ subscriptionId, name, location }: FakeResourceGroup): object {
  return {
    id: `/subscriptions/${subscriptionId}/resourceGroups/${name}`,
    name,
    type: 'Microsoft.Resources/resourceGroups',
    location,
    properties: { provisioningState: 'Succeeded' },
  }
}

export const resourceGroupRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', '/subscriptions/:subscriptionId/resourcegroups', 'read', (context) =>
    createManagementPage(
      context.request.url,
      listResourceGroups(context.state, context.getParameter('subscriptionId')),
      toGroupResource
    )
  ),

  defineManagementRoute('GET', RESOURCE_GROUP_PATH, 'read', (context) => ({
    body: toGroupResource(getRoutedGroup(context)),
  })),

  defineManagementRoute<{ location: string }>('PUT', RESOURCE_GROUP_PATH, 'write', (context) => {
    const { state, getParameter, body } = context
    const group = {
      subscriptionId: getParameter('subscriptionId'),
      name: getParameter('resourceGroup'),
      location: body.location,
    }
    if (!isValidResourceName('rg', group.name)) {
      throw new FakeHttpError(400, 'InvalidResourceGroup', `The resource group name '${group.name}' is invalid.`)
    }
    const existingGroup = findRoutedGroup(context)
    if (existingGroup && existingGroup.location !== group.location) {
      const message = `The resource group already exists in location '${existingGroup.location}'.`
      throw new FakeHttpError(409, 'InvalidResourceGroupLocation', message)
    }
    addResourceGroup(state, group)
    return { status: existingGroup ? 200 : 201, body: toGroupResource(group) }
  }),
]
