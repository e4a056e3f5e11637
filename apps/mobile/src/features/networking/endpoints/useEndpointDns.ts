import type { Vault } from '@keystow/core'
import {
  checkEndpointDns,
  type EndpointConnection,
  type EndpointDns,
  listVaultZones,
  type VaultZone,
} from '@keystow/core/network'
import { useReloadingRequest } from '../../../components/hooks/useReloadingRequest'
import { type Request, useRequest } from '../../../components/hooks/useRequest'
import { useScope } from '../../../stores/useScope'
import { useTenantSubscriptions } from '../useTenantSubscriptions'

function useVaultZoneLoader(vault: Vault): { key: string; loadZones(signal: AbortSignal): Promise<VaultZone[]> } {
  const { api, cloud } = useScope()
  const { subscriptions, subscriptionsKey } = useTenantSubscriptions(vault)
  const names = { zoneName: cloud.privateDnsZoneName, vaultName: vault.name }
  return { key: subscriptionsKey, loadZones: (signal) => listVaultZones(api, subscriptions, names, { signal }) }
}

export function useVaultZones(vault: Vault): Request<VaultZone[]> {
  const { key, loadZones } = useVaultZoneLoader(vault)
  return useRequest(key, loadZones)
}

/** Checks the DNS of each approved connection. The result is by connection id, with null for an unreadable endpoint. */
export function useEndpointDns(
  vault: Vault,
  connections: readonly EndpointConnection[]
): Request<Map<string, EndpointDns | null>> {
  const { api } = useScope()
  const { key, loadZones } = useVaultZoneLoader(vault)
  const approvedConnections = connections.filter(({ status }) => status === 'Approved')

  return useReloadingRequest([key, ...approvedConnections.map(({ id }) => id)].join(), async (signal) => {
    const vaultZones = approvedConnections.length > 0 ? await loadZones(signal) : []
    const checkConnection = async (connection: EndpointConnection): Promise<[string, EndpointDns | null]> => [
      connection.id,
      await checkEndpointDns(api, connection, vaultZones, { signal }),
    ]
    return new Map(await Promise.all(approvedConnections.map(checkConnection)))
  })
}
