import { catchNotFound, isVaultError, type Vault } from '@keystow/core'
import { EMPTY_FIREWALL_CHANGE, isAddressAllowed, type NetworkRules, toCidr } from '@keystow/core/network'
import type { AccountScope } from '../../../stores/accountScope'
import { recordNetworkRules } from '../recordNetworkRules'
import { type AllowedAddress, forgetAllowedAddresses, rememberAllowedAddress } from './allowedAddresses'

/** A reminder is stored before its rule is written, so the rule of a younger one may still appear. */
const MAX_WRITE_DURATION_MS = 5 * 60_000

/** Writes nothing when a rule already covers `address`, so that a colleague's rule is never offered for removal. */
export async function addAddressRule(scope: AccountScope, vault: Vault, address: string): Promise<void> {
  const { api, services } = scope
  if (isAddressAllowed(await api.network.getRules(vault), address)) return

  // Stored first: if the response is lost or the app is closed, the rule exists and needs its reminder.
  await rememberAllowedAddress(scope, { vault, address, addedAt: services.clock.getTime() })
  try {
    const ipRules = { added: [toCidr(address)], removed: [] }
    await api.network.changeRules(vault, { ...EMPTY_FIREWALL_CHANGE, ipRules })
  } catch (error) {
    const mayExist = isVaultError(error) && (error.details.isOutcomeUnknown || error.kind === 'cancelled')
    if (!mayExist) await forgetAllowedAddresses(scope, vault.name, (entry) => entry.address === address)
    throw error
  }
}

export async function removeAddressRule(scope: AccountScope, { vault, address }: AllowedAddress): Promise<void> {
  const ipRules = { added: [], removed: [toCidr(address)] }
  const rules = await catchNotFound(scope.api.network.changeRules(vault, { ...EMPTY_FIREWALL_CHANGE, ipRules }))
  if (rules) await recordNetworkRules(scope, vault.name, rules)
  else await forgetAllowedAddresses(scope, vault.name, () => true)
}

/** Forgets the reminders whose rule someone else has removed from `rules`, or whose write never arrived. */
export function forgetMissingAddresses(scope: AccountScope, vaultName: string, rules: NetworkRules): Promise<void> {
  const cutoffTime = scope.services.clock.getTime() - MAX_WRITE_DURATION_MS
  return forgetAllowedAddresses(
    scope,
    vaultName,
    ({ address, addedAt }) => addedAt < cutoffTime && !rules.ipRules.includes(toCidr(address))
  )
}
