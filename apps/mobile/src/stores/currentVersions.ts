import { getItemKey, type ItemVersion, memoizeByOwner, type VaultItem } from '@keystow/core'
import type { AccountScope } from './accountScope'

const getCurrentVersions = memoizeByOwner((_scope: AccountScope) => new Map<string, ItemVersion>())

/** Records the response to a write or to a versionless read. Only such a response names the current version for certain. */
export function recordCurrentVersion(scope: AccountScope, version: ItemVersion): void {
  getCurrentVersions(scope).set(getItemKey(version), version)
  scope.inventory.upsertItem(version)
}

/** Returns undefined when nothing is recorded, or when a sync has found a newer version since. */
export function findRecordedVersionId(scope: AccountScope, item: VaultItem): string | undefined {
  const recordedVersion = getCurrentVersions(scope).get(getItemKey(item))
  return recordedVersion?.createdAt === item.createdAt ? recordedVersion.version : undefined
}
