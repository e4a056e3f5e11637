import { isValidVaultName, type Subscription, sleep } from '@keystow/core'
import {
  checkVaultName,
  type Region,
  type ResourceGroup,
  type VaultNameStatus,
  type VaultPlacement,
} from '@keystow/core/vaults'
import { type Request, useRequest } from '../../components/hooks/useRequest'
import { useScope } from '../../stores/useScope'

const TYPING_PAUSE_MS = 400

export interface LocationChoices {
  resourceGroups: Request<ResourceGroup[]>
  regions: Request<Region[]>
}

export function useLocationChoices(subscription: Subscription | undefined): LocationChoices {
  const { vaults } = useScope().api
  const key = subscription?.id ?? ''
  return {
    resourceGroups: useRequest(key, async (signal) =>
      subscription ? vaults.listResourceGroups(subscription, { signal }) : []
    ),
    regions: useRequest(key, async (signal) => (subscription ? vaults.listRegions(subscription, { signal }) : [])),
  }
}

/** Asks Azure once the user pauses. The data is null while there is no valid name to check. */
export function useNameStatus(placement: VaultPlacement | undefined): Request<VaultNameStatus | null> {
  const { api } = useScope()
  const key = [placement?.subscriptionId, placement?.resourceGroup, placement?.name].join('/')
  return useRequest(key, async (signal) => {
    if (!placement || !isValidVaultName(placement.name)) return null
    await sleep(TYPING_PAUSE_MS, signal)
    return checkVaultName(api, placement, { signal })
  })
}
