import { EMPTY_INVENTORY } from '../../inventory'
import { DAY_MS } from '../../model/expiryStatus'
import { ITEM_KINDS } from '../../model/item'

/** Wednesday 13 January 2027, at noon local time. */
export const NOW = new Date(2027, 0, 13, 12).getTime()

export function createItem(vaultName, kind, name, expiresInDays, overrides = {}) {
  const expires = expiresInDays === null ? null : NOW + expiresInDays * DAY_MS
  return { vaultName, kind, name, expires, enabled: true, tags: {}, ...overrides }
}

function createVault(name, purgeProtection, networkAccess, tags = {}) {
  return { id: `/vaults/${name}`, name, resourceGroup: 'rg-shop-prod', purgeProtection, networkAccess, tags }
}

const VAULTS = [
  createVault('kv-prod', true, 'selected', { env: 'prod' }),
  createVault('kv-dev', false, 'all', { env: 'dev' }),
  createVault('kv-web', true, 'all'),
  createVault('kv-locked', false, 'private', { env: 'prod' }),
]

const ITEMS = [
  createItem('kv-prod', 'secret', 'smtp-password', -7, { tags: { env: 'prod' } }),
  createItem('kv-prod', 'secret', 'db-password', 5, { tags: { env: 'prod', Team: 'Orders' } }),
  createItem('kv-prod', 'key', 'signing-key', 16, { tags: { team: 'identity' } }),
  createItem('kv-prod', 'secret', 'webhook-token', null),
  createItem('kv-dev', 'secret', 'old-token', -60, { enabled: false }),
  createItem('kv-dev', 'key', 'test-key', null, { enabled: false, tags: { env: 'dev' } }),
  createItem('kv-dev', 'secret', 'db-login', 55, { tags: { team: 'orders' } }),
  createItem('kv-web', 'certificate', 'api-cert', 1),
  createItem('kv-web', 'certificate', 'www-cert', 25),
  createItem('kv-web', 'certificate', 'root-cert', 400),
]

export const NETWORKS = [
  {
    name: 'vnet-hub',
    addressPrefixes: ['10.0.0.0/16', 'fd00::/48'],
    subnets: [{ addressPrefixes: ['10.0.0.0/24'] }, { addressPrefixes: ['10.0.2.0/24'] }],
  },
]

/** kv-locked has never been read. */
export function createSources({ items = ITEMS, extraVaults = [], inventory = {} } = {}) {
  const vaults = [...VAULTS, ...extraVaults]
  const createLists = (vaultName) =>
    Object.fromEntries(
      ITEM_KINDS.map((kind) => [
        kind,
        {
          syncedAt: NOW,
          error: null,
          items: items.filter((item) => item.vaultName === vaultName && item.kind === kind),
        },
      ])
    )
  return {
    now: NOW,
    soonDays: 30,
    listNetworks: async () => ({ networks: NETWORKS, isComplete: true }),
    inventory: {
      ...EMPTY_INVENTORY,
      discovery: { isSyncing: false, error: null, syncedAt: NOW },
      vaults: new Map(vaults.map((vault) => [vault.name, vault])),
      lists: new Map(vaults.filter(({ name }) => name !== 'kv-locked').map(({ name }) => [name, createLists(name)])),
      ...inventory,
    },
  }
}
