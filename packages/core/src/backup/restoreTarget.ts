import type { CloudEnvironment } from '../model/cloud'
import { hasVaultResource, type KnownVault } from '../model/vault'
import type { BackupManifest } from './backupPayload'

/** Derives the Azure geography from a location's name: `westus2` and `eastus` are both in `us`. */
export function getGeography(location: string): string {
  if (/^us(gov|dod)/.test(location)) return 'usgov'
  return location.replace(/north|south|east|west|central|jio|euap|\d/g, '')
}

export type RestoreMismatch = 'cloud' | 'subscription' | 'geography'

/** Azure restores a blob only within its subscription and geography. Null when both match or are unknown. */
export function findRestoreMismatch(
  manifest: BackupManifest,
  environment: CloudEnvironment,
  vault: KnownVault
): RestoreMismatch | null {
  if (manifest.environment !== environment) return 'cloud'
  if (!hasVaultResource(vault) || manifest.subscriptionId === null || manifest.location === null) return null
  if (manifest.subscriptionId.toLowerCase() !== vault.subscriptionId.toLowerCase()) return 'subscription'
  return getGeography(manifest.location) === getGeography(vault.location) ? null : 'geography'
}
