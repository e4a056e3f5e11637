import type { VaultApi } from '../api/vaultApi'
import type { GuardedWrite } from '../http/writeOnce'
import { getNetworkAccess } from '../model/networkAccess'
import type { Vault, VaultAddress } from '../model/vault'
import { probeDataAccess } from './dataAccess'
import { findCoveringRules } from './ipRules'
import {
  applyFirewallChange,
  diffNetworkRules,
  type FirewallChange,
  isFirewallChangeApplied,
  type NetworkRules,
} from './networkRules'
import type { ResourceReference } from './resourceId'

export type FirewallWarning =
  | 'opensToAllNetworks'
  | 'disablesPublicAccess'
  | 'blocksClient'
  /** The change narrows access, and it is not known which rule admits this device. */
  | 'mayBlockClient'

export function isAddressAllowed(rules: NetworkRules, address: string): boolean {
  const access = getNetworkAccess(rules)
  return access === 'all' || (access === 'selected' && findCoveringRules(rules.ipRules, address).length > 0)
}

interface ClientStatus {
  /** True when the vault already refuses this device. */
  isBlocked: boolean
  /** Azure names the address only in a refusal, so it can be unknown. */
  address: string | undefined
}

export function findFirewallWarning(
  before: NetworkRules,
  after: NetworkRules,
  { isBlocked, address }: ClientStatus
): FirewallWarning | null {
  const accessBefore = getNetworkAccess(before)
  const accessAfter = getNetworkAccess(after)
  if (accessAfter === 'all') return accessBefore === 'all' ? null : 'opensToAllNetworks'
  if (accessBefore === 'private') return null
  if (accessAfter === 'private') return 'disablesPublicAccess'
  if (isBlocked || (address && isAddressAllowed(after, address))) return null
  if (address && isAddressAllowed(before, address)) return 'blocksClient'

  const { ipRules, vnetRuleIds } = diffNetworkRules(before, after)
  const isNarrowed = accessBefore === 'all' || ipRules.removed.length > 0 || vnetRuleIds.removed.length > 0
  return isNarrowed ? 'mayBlockClient' : null
}

const UNKNOWN_CLIENT: ClientStatus = { isBlocked: false, address: undefined }

async function probeClient(api: VaultApi, vault: VaultAddress, blockedVault?: VaultAddress): Promise<ClientStatus> {
  const access = await probeDataAccess(api, vault)
  if (access.status !== 'allowed') return { isBlocked: true, address: access.clientAddress }
  return { isBlocked: false, address: blockedVault && (await probeDataAccess(api, blockedVault)).clientAddress }
}

export interface FirewallPreview {
  /** The rules in Azure now. */
  currentRules: NetworkRules
  /** The part of the change that those rules do not hold yet. */
  remainingChange: FirewallChange
  warning: FirewallWarning | null
  clientAddress: string | undefined
}

/** `blockedVault` is another vault whose firewall refuses this device. Its 403 reveals the device's address. */
export async function previewFirewallChange(
  api: VaultApi,
  vault: Vault,
  change: FirewallChange,
  blockedVault?: VaultAddress
): Promise<FirewallPreview> {
  const currentRules = await api.network.getRules(vault)
  const nextRules = applyFirewallChange(currentRules, change)
  const isClientAtRisk = findFirewallWarning(currentRules, nextRules, UNKNOWN_CLIENT) === 'mayBlockClient'
  // The firewall must stay editable when data requests fail.
  const client = isClientAtRisk
    ? await probeClient(api, vault, blockedVault).catch(() => UNKNOWN_CLIENT)
    : UNKNOWN_CLIENT
  return {
    currentRules,
    remainingChange: diffNetworkRules(currentRules, nextRules),
    warning: findFirewallWarning(currentRules, nextRules, client),
    clientAddress: client.address,
  }
}

/** Adds the Key Vault service endpoint to `serviceEndpointSubnetIds` first, because Azure refuses their rules without it. */
export function prepareFirewallChange(
  api: VaultApi,
  vault: ResourceReference,
  change: FirewallChange,
  serviceEndpointSubnetIds: readonly string[] = []
): GuardedWrite<NetworkRules> {
  let hasServiceEndpoints = serviceEndpointSubnetIds.length === 0
  return {
    async write() {
      // In sequence: a virtual network takes one subnet update at a time.
      for (const id of serviceEndpointSubnetIds) {
        await api.network.addVaultServiceEndpoint({ id, tenantId: vault.tenantId })
      }
      hasServiceEndpoints = true
      return api.network.changeRules(vault, change)
    },
    async findResult() {
      const rules = await api.network.getRules(vault)
      return hasServiceEndpoints && isFirewallChangeApplied(rules, change) ? rules : null
    },
  }
}
