export type Tags = Record<string, string>

export interface Tenant {
  id: string
  name: string
}

export interface Subscription {
  id: string
  name: string
  tenantId: string
}

/** What a data-plane request needs. */
export interface VaultAddress {
  /** Lower case. Vault names are unique within a cloud, so the name is the vault's key in stores and routes. */
  name: string
  /** Without a trailing slash. */
  vaultUri: string
  /** The tenant whose tokens the vault accepts. */
  tenantId: string
}

export interface Vault extends VaultAddress {
  /** The Azure Resource Manager id. */
  id: string
  subscriptionId: string
  resourceGroup: string
  location: string
  sku: 'standard' | 'premium'
  softDeleteDays: number
  purgeProtection: boolean
  permissionModel: 'rbac' | 'accessPolicy'
  /** `all`: no firewall. `selected`: listed addresses and subnets. `private`: private endpoints only. */
  networkAccess: 'all' | 'selected' | 'private'
  tags: Tags
}

/** A vault opened by its URI has only an address: the user may read its items but not its resource. */
export type KnownVault = Vault | VaultAddress

export function hasVaultResource(vault: KnownVault): vault is Vault {
  return 'id' in vault
}

/** Returns the segment after `segmentName` in an Azure Resource Manager id, or '' when the id has none. */
export function getResourceIdSegment(resourceId: string, segmentName: string): string {
  const segments = resourceId.split('/')
  const index = segments.findIndex(
    (segment, segmentIndex) => segmentIndex % 2 === 1 && segment.toLowerCase() === segmentName.toLowerCase()
  )
  return index === -1 ? '' : (segments[index + 1] ?? '')
}
