import { getVaultUri, type Tags, type VaultAddress } from '@keystow/core'
import type {
  CloudState,
  FakeSubscription,
  FakeTenant,
  FakeUser,
  FakeVault,
  FakeVaultProperties,
} from '../state/cloudState'
import { type FakeItem, getUnixTime } from '../state/item'
import { addVersion, setItemStatus } from '../state/itemStore'
import { assignRole, type RoleName } from '../state/roles'

/** Returns a GUID that is the same in every run, so that stored accounts and caches stay valid after a reload. */
export function createStableGuid(category: number, index: number): string {
  return `5a3f${String(category).padStart(4, '0')}-7c1e-4b6d-9e20-${String(index).padStart(12, '0')}`
}

/** Returns the Unix time `dayCount` days from now. */
export function getUnixTimeInDays(dayCount: number): number {
  return getUnixTime() + Math.round(dayCount * 86_400)
}

export function addTenant(state: CloudState, name: string, domain: string): FakeTenant {
  const tenant = { id: createStableGuid(1, state.tenants.length), name, domain, requiresOwnSignIn: false }
  state.tenants.push(tenant)
  return tenant
}

export function addSubscription(state: CloudState, tenant: FakeTenant, name: string): FakeSubscription {
  const subscription = { id: createStableGuid(2, state.subscriptions.length), name, tenantId: tenant.id }
  state.subscriptions.push(subscription)
  return subscription
}

export function addUser(state: CloudState, homeTenant: FakeTenant, alias: string, displayName: string): FakeUser {
  const user = {
    username: `${alias}@${homeTenant.domain}`,
    displayName,
    homeTenantId: homeTenant.id,
    objectIds: {},
    grantGeneration: 0,
  }
  state.users.push(user)
  joinTenant(state, user, homeTenant.id)
  return user
}

/** Returns the object id of `user` in the tenant, and makes the user a guest there when needed. */
export function joinTenant(state: CloudState, user: FakeUser, tenantId: string): string {
  user.objectIds[tenantId] ??= createStableGuid(100 + state.users.indexOf(user), Object.keys(user.objectIds).length)
  return user.objectIds[tenantId]
}

export function grantRoles(
  state: CloudState,
  user: FakeUser,
  subscription: FakeSubscription,
  roles: readonly RoleName[]
): void {
  const objectId = joinTenant(state, user, subscription.tenantId)
  for (const role of roles) assignRole(state, objectId, role, `/subscriptions/${subscription.id}`)
}

export interface VaultSeed extends Partial<FakeVaultProperties> {
  name: string
  resourceGroup?: string
  location?: string
  tags?: Tags
}

export function addVault(
  state: CloudState,
  subscription: FakeSubscription,
  { name, resourceGroup = 'rg-default', location = 'westeurope', tags = {}, ...properties }: VaultSeed
): FakeVault {
  const vault: FakeVault = {
    name,
    subscriptionId: subscription.id,
    resourceGroup,
    location,
    tags,
    properties: {
      tenantId: subscription.tenantId,
      sku: { family: 'A', name: 'standard' },
      accessPolicies: [],
      enableRbacAuthorization: true,
      softDeleteRetentionInDays: 90,
      publicNetworkAccess: 'Enabled',
      provisioningState: 'Succeeded',
      ...properties,
    },
    items: { secret: new Map(), key: new Map(), certificate: new Map() },
  }
  state.vaults.set(name.toLowerCase(), vault)
  return vault
}

export function getVault(state: CloudState, name: string): FakeVault {
  const vault = state.vaults.get(name)
  if (!vault) throw new Error(`The fake cloud has no vault named ${name}`)
  return vault
}

export function getVaultAddress(state: CloudState, vault: FakeVault): VaultAddress {
  return { name: vault.name, vaultUri: getVaultUri(state.cloud, vault.name), tenantId: vault.properties.tenantId }
}

export interface SecretSeed {
  name: string
  /** One version per value, oldest first. */
  values: readonly string[]
  contentType?: string
  tags?: Tags
  enabled?: boolean
  /** Of the current version. Negative for an expired secret. */
  expiresInDays?: number
  /** Of the current version. */
  ageInDays?: number
  daysBetweenVersions?: number
}

export function addSecret(state: CloudState, vault: FakeVault, seed: SecretSeed): void {
  const { name, values, contentType, tags, enabled, expiresInDays, ageInDays = 40, daysBetweenVersions = 27 } = seed
  values.forEach((value, index) => {
    const dayOffset = (index - (values.length - 1)) * daysBetweenVersions
    const exp = expiresInDays === undefined ? undefined : getUnixTimeInDays(expiresInDays + dayOffset)
    const attributes = { enabled, exp, created: getUnixTimeInDays(dayOffset - ageInDays) }
    addVersion(state, vault, 'secret', name, { content: { value, contentType }, tags, attributes })
  })
}

export function markDeleted(vault: FakeVault, item: FakeItem, daysAgo: number): void {
  setItemStatus(vault, item, 'deleted', 0)
  const scheduledPurgeDate = getUnixTimeInDays(vault.properties.softDeleteRetentionInDays - daysAgo)
  item.deletion = { deletedDate: getUnixTimeInDays(-daysAgo), scheduledPurgeDate }
}
