import { getVaultUri, ITEM_COLLECTIONS, type ItemKind } from '@keystow/core'
import type { VaultRouteContext } from '../http/routing'
import type { FakeItem, FakeVersion } from '../state/item'

export type VaultContext = Pick<VaultRouteContext, 'state' | 'vault'>

/** How one kind appears on the wire. The routes that all kinds share are built from it. */
export interface ItemSerializer<Kind extends ItemKind> {
  kind: Kind
  /** The list entry's fields besides those of `toCommonFields`. */
  toListFields(id: string, version: FakeVersion<Kind>): object
  /** The full representation, without a secret's value. */
  toBundle(context: VaultContext, item: FakeItem<Kind>, version: FakeVersion<Kind>): object | Promise<object>
  /** Lists omit an item for which it returns false. */
  isListed?(item: FakeItem<Kind>, url: URL): boolean
}

export function getItemId({ state, vault }: VaultContext, item: FakeItem, version?: FakeVersion): string {
  const id = `${getVaultUri(state.cloud, vault.name)}/${ITEM_COLLECTIONS[item.kind]}/${item.name}`
  return version ? `${id}/${version.id}` : id
}

export function toCommonFields({ vault }: VaultContext, item: FakeItem, version: FakeVersion): object {
  const { softDeleteRetentionInDays, enablePurgeProtection } = vault.properties
  const retention = softDeleteRetentionInDays === 90 ? 'Recoverable' : 'CustomizedRecoverable'
  return {
    attributes: {
      ...version.attributes,
      recoveryLevel: enablePurgeProtection ? retention : `${retention}+Purgeable`,
      recoverableDays: softDeleteRetentionInDays,
    },
    tags: version.tags,
    managed: item.managed || undefined,
  }
}

export function toDeletionFields({ state, vault }: VaultContext, item: FakeItem): object {
  const recoveryId = `${getVaultUri(state.cloud, vault.name)}/deleted${ITEM_COLLECTIONS[item.kind]}/${item.name}`
  return { recoveryId, ...item.deletion }
}
