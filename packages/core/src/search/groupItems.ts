import type { ItemKind, VaultItem } from '../model/item'

export interface ItemGroup {
  vaultName: string
  kind: ItemKind
  items: VaultItem[]
}

/** The groups of one vault are adjacent. Vaults, kinds and items keep the order of their first appearance. */
export function groupItems(items: readonly VaultItem[]): ItemGroup[] {
  const groupsByVault = new Map<string, ItemGroup[]>()
  for (const item of items) {
    const { vaultName, kind } = item
    const groups = groupsByVault.get(vaultName) ?? []
    const group = groups.find((candidate) => candidate.kind === kind)
    if (group) group.items.push(item)
    else groupsByVault.set(vaultName, [...groups, { vaultName, kind, items: [item] }])
  }
  return [...groupsByVault.values()].flat()
}
