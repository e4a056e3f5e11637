import type { VaultApi } from '../api/vaultApi'
import type { RequestOptions } from '../http/azureClient'
import { catchForbidden, catchNotFound } from '../http/VaultError'
import { isSameName } from '../model/item'
import { toResourceReference, toSubscriptionReference, type VaultPlacement } from './vaultResource'

export type VaultNameStatus =
  | 'available'
  /** The user's role is limited to a resource group, which has no such vault. A PUT cannot replace anything. */
  | 'unverified'
  /** The vault is in the chosen resource group. */
  | 'exists'
  /** A deleted vault of the chosen subscription has the name. */
  | 'deleted'
  | 'taken'

export async function checkVaultName(
  { vaults }: VaultApi,
  placement: VaultPlacement,
  options?: RequestOptions
): Promise<VaultNameStatus> {
  const subscription = toSubscriptionReference(placement)
  const availability = vaults.isNameAvailable(subscription, placement.name, options)
  const isAvailable = await catchForbidden(availability, null)
  if (isAvailable) return 'available'
  if (await catchNotFound(vaults.get(toResourceReference(placement), options))) return 'exists'
  if (isAvailable === null) return 'unverified'

  const deletedVaults = await catchForbidden(vaults.listDeleted(subscription, options), [])
  return deletedVaults.some(({ name }) => isSameName(name, placement.name)) ? 'deleted' : 'taken'
}

export function isUsableNameStatus(status: VaultNameStatus): boolean {
  return status === 'available' || status === 'unverified'
}
