import type { Vault } from './vault'

export interface PublicAccessSettings {
  /** False overrides `defaultAction` and every rule. */
  isPublicAccessEnabled: boolean
  defaultAction: 'Allow' | 'Deny'
}

export function getNetworkAccess({
  isPublicAccessEnabled,
  defaultAction,
}: PublicAccessSettings): Vault['networkAccess'] {
  if (!isPublicAccessEnabled) return 'private'
  return defaultAction === 'Deny' ? 'selected' : 'all'
}
