import { type CloudEnvironment, memoizeByOwner } from '@keystow/core'
import { FakeHttpError, type FakeResponse } from '../http/responses'
import { defineManagementRoute, type ManagementRoute, type RouteContext } from '../http/routing'
import type { CloudState } from '../state/cloudState'

export const PROVIDER_PATH = '/subscriptions/:subscriptionId/providers/Microsoft.KeyVault'

/** Display names by geography. A region's location is its name in lower case, without spaces. */
const REGION_NAMES: Record<CloudEnvironment, Record<string, string[]>> = {
  commercial: {
    US: ['Central US', 'East US', 'East US 2', 'South Central US', 'West US', 'West US 2', 'West US 3'],
    Europe: ['France Central', 'Germany West Central', 'North Europe', 'Sweden Central', 'West Europe'],
    UK: ['UK South', 'UK West'],
    'Asia Pacific': ['Australia East', 'Central India', 'East Asia', 'Japan East', 'Southeast Asia'],
    Canada: ['Canada Central'],
    'South America': ['Brazil South'],
  },
  usgov: { US: ['US Gov Arizona', 'US Gov Texas', 'US Gov Virginia'] },
  china: { China: ['China East 2', 'China North 2', 'China North 3'] },
}

interface LocationResource {
  name: string
  displayName: string
  metadata: { regionType: 'Physical' | 'Logical'; geographyGroup?: string }
}

function listRegions(state: CloudState): LocationResource[] {
  return Object.entries(REGION_NAMES[state.environment]).flatMap(([geographyGroup, displayNames]) =>
    displayNames.map((displayName) => ({
      name: displayName.toLowerCase().replaceAll(' ', ''),
      displayName,
      metadata: { regionType: 'Physical' as const, geographyGroup },
    }))
  )
}

/** When the provider's registration ends, by subscription id. A subscription without an entry is registered. */
const getRegistrationTimes = memoizeByOwner((_state: CloudState) => new Map<string, number>())

export function unregisterProvider(state: CloudState, subscriptionId: string): void {
  getRegistrationTimes(state).set(subscriptionId, Number.POSITIVE_INFINITY)
}

function isProviderRegistered({ state, getParameter }: RouteContext): boolean {
  return Date.now() >= (getRegistrationTimes(state).get(getParameter('subscriptionId')) ?? 0)
}

/** Throws Azure's error when the routed subscription cannot hold a vault in `location`. */
export function assertProviderIsAvailable(context: RouteContext, location: string): void {
  if (!isProviderRegistered(context)) {
    const message = "The subscription is not registered to use namespace 'Microsoft.KeyVault'."
    throw new FakeHttpError(409, 'MissingSubscriptionRegistration', message)
  }
  if (!listRegions(context.state).some(({ name }) => name === location)) {
    const message = `The provided location '${location}' is not available for resource type 'Microsoft.KeyVault/vaults'.`
    throw new FakeHttpError(400, 'LocationNotAvailableForResourceType', message)
  }
}

function toProviderResponse(context: RouteContext): FakeResponse {
  const registrationState = isProviderRegistered(context) ? 'Registered' : 'Registering'
  return { body: { namespace: 'Microsoft.KeyVault', registrationState } }
}

export const subscriptionRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', '/subscriptions/:subscriptionId/locations', 'read', ({ state }) => {
    const logicalLocation = { name: 'global', displayName: 'Global', metadata: { regionType: 'Logical' } }
    return { body: { value: [...listRegions(state), logicalLocation] } }
  }),

  defineManagementRoute('GET', PROVIDER_PATH, 'read', toProviderResponse),

  defineManagementRoute('POST', `${PROVIDER_PATH}/register`, 'write', (context) => {
    const { state, getParameter } = context
    getRegistrationTimes(state).set(getParameter('subscriptionId'), Date.now() + state.transitionMs)
    return toProviderResponse(context)
  }),
]
