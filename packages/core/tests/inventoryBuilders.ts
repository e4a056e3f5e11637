import { EMPTY_INVENTORY, getVaultLists } from '../src/inventory'

export function createItem(name, fields = {}) {
  return {
    name,
    kind: 'secret',
    vaultName: 'kv-main',
    enabled: true,
    expires: null,
    tags: {},
    contentType: null,
    ...fields,
  }
}

/** Returns an inventory state with `items` and the vaults that they name. */
export function createState(items) {
  const vaults = new Map()
  const lists = new Map()
  for (const item of items) {
    const vaultLists = getVaultLists({ lists }, item.vaultName)
    const list = { ...vaultLists[item.kind], items: [...vaultLists[item.kind].items, item] }
    vaults.set(item.vaultName, { name: item.vaultName })
    lists.set(item.vaultName, { ...vaultLists, [item.kind]: list })
  }
  return { ...EMPTY_INVENTORY, vaults, lists }
}
