import type { Cloud, CloudEnvironment, ItemKind, Tags, WebCrypto } from '@keystow/core'
import type { FakeItem } from './item'

export interface FakeUser {
  username: string
  displayName: string
  homeTenantId: string
  /** The user's object id in each tenant that the user belongs to. */
  objectIds: Record<string, string>
  /** Raising it revokes the user's refresh tokens. */
  grantGeneration: number
}

export interface FakeTenant {
  id: string
  name: string
  domain: string
  /** When true, the tenant refuses refresh tokens that come from a sign-in to another tenant. */
  requiresOwnSignIn: boolean
}

export interface FakeSubscription {
  id: string
  name: string
  tenantId: string
}

export interface FakeRoleAssignment {
  id: string
  scope: string
  principalId: string
  roleId: string
  /** Assignments propagate with a delay. */
  effectiveAt: number
}

export interface FakeAccessPolicy {
  tenantId: string
  objectId: string
  permissions: { secrets?: string[]; keys?: string[]; certificates?: string[] }
}

export interface FakeNetworkAcls {
  bypass: string
  defaultAction: string
  ipRules: { value: string }[]
  virtualNetworkRules: { id: string; ignoreMissingVnetServiceEndpoint?: boolean }[]
}

/** The `properties` of the vault resource, in Azure's wire format. */
export interface FakeVaultProperties {
  tenantId: string
  sku: { family: 'A'; name: 'standard' | 'premium' }
  accessPolicies: FakeAccessPolicy[]
  enableRbacAuthorization: boolean
  enablePurgeProtection?: true
  softDeleteRetentionInDays: number
  publicNetworkAccess: string
  networkAcls?: FakeNetworkAcls
  provisioningState: string
}

export interface FakeVault {
  name: string
  subscriptionId: string
  resourceGroup: string
  location: string
  tags: Tags
  properties: FakeVaultProperties
  /** Live and deleted items, by lower-case name. */
  items: { [Kind in ItemKind]: Map<string, FakeItem<Kind>> }
}

export interface CloudState {
  environment: CloudEnvironment
  cloud: Cloud
  crypto: WebCrypto
  /** The public address that requests appear to come from. */
  clientAddress: string
  /** How long a delete, recover or purge continues after its response. */
  transitionMs: number
  users: FakeUser[]
  tenants: FakeTenant[]
  subscriptions: FakeSubscription[]
  roleAssignments: FakeRoleAssignment[]
  /** Live vaults, by lower-case name. */
  vaults: Map<string, FakeVault>
}

export function getVaultId({ subscriptionId, resourceGroup, name }: FakeVault): string {
  return `/subscriptions/${subscriptionId}/resourceGroups/${resourceGroup}/providers/Microsoft.KeyVault/vaults/${name}`
}
