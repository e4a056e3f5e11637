import { hasVaultResource } from '@keystow/core'
import { getNetworkAccess, type NetworkRules, toCidr } from '@keystow/core/network'
import type { AccountScope } from '../../stores/accountScope'
import { forgetAllowedAddresses } from './allowed-addresses/allowedAddresses'

/** Brings the inventory and the reminders in line with `rules`, the result of the user's own write. */
export async function recordNetworkRules(scope: AccountScope, vaultName: string, rules: NetworkRules): Promise<void> {
  const { inventory } = scope
  const vault = inventory.store.getState().vaults.get(vaultName)
  if (vault && hasVaultResource(vault)) inventory.upsertVault({ ...vault, networkAccess: getNetworkAccess(rules) })
  void inventory.syncVault(vaultName)
  await forgetAllowedAddresses(scope, vaultName, ({ address }) => !rules.ipRules.includes(toCidr(address)))
}
