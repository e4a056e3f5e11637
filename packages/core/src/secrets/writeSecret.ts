import { assertNameIsUnused } from '../api/createItem'
import type { VaultApi } from '../api/vaultApi'
import { collectPages } from '../http/paging'
import { VaultError } from '../http/VaultError'
import type { GuardedWrite } from '../http/writeOnce'
import { DAY_MS } from '../model/expiryStatus'
import type { ItemVersion, VaultItem } from '../model/item'
import type { VaultAddress } from '../model/vault'
import { readCurrentSecret } from './readSecret'
import type { SecretInput } from './secretsApi'

const DEFAULT_LIFETIME_MS = 90 * DAY_MS

export function isExpired({ expires }: Pick<VaultItem, 'expires'>, now: number): boolean {
  return expires !== null && expires < now
}

/** The expiry of the version after `current`: the same date, or the same lifetime from `now` once that date has passed. */
export function getNextExpiry(current: Pick<VaultItem, 'expires' | 'createdAt'>, now: number): number | null {
  if (current.expires === null || !isExpired(current, now)) return current.expires
  const lifetimeMs = current.expires - current.createdAt
  return now + (lifetimeMs >= DAY_MS ? lifetimeMs : DEFAULT_LIFETIME_MS)
}

/** Reads no value, because creating a secret needs no user authentication. */
export function prepareSecretCreation(
  api: VaultApi,
  vault: VaultAddress,
  secret: SecretInput
): GuardedWrite<ItemVersion> {
  const target = { kind: 'secret', name: secret.name } as const
  return {
    async write() {
      await assertNameIsUnused(api, vault, target)
      return api.secrets.set(vault, secret)
    },
    findResult: () => api.items.findAnyVersion(vault, target),
  }
}

export interface SecretUpdate {
  secret: SecretInput
  /** The last version that the user knows of: the one the editor opened with, or one that they agreed to replace. */
  baseVersion: ItemVersion
  /** Called when another version has become current. Resolving to false cancels the write. */
  confirmOverwrite(newerVersion: ItemVersion): Promise<boolean>
}

/** Adds a version. It reads the current value, so call it only after user authentication. */
export function prepareSecretUpdate(
  api: VaultApi,
  vault: VaultAddress,
  { secret, baseVersion, confirmOverwrite }: SecretUpdate
): GuardedWrite<ItemVersion> {
  let precedingVersion = baseVersion

  /** Recognises a version whose value cannot be read. */
  async function findResultByMetadata(): Promise<ItemVersion | null> {
    const versions = await collectPages(api.items.listVersions(vault, baseVersion))
    const isResult = ({ version, enabled, createdAt }: ItemVersion): boolean =>
      version !== precedingVersion.version && enabled === secret.enabled && createdAt >= precedingVersion.createdAt
    return versions.find(isResult) ?? null
  }

  return {
    async write() {
      // Key Vault has no conditional write, so a version added between this read and the PUT goes unnoticed.
      const { metadata } = await readCurrentSecret(api, vault, secret.name)
      if (metadata.version !== baseVersion.version && !(await confirmOverwrite(metadata))) {
        throw new VaultError('cancelled')
      }
      precedingVersion = metadata
      return api.secrets.set(vault, secret)
    },
    async findResult() {
      const { metadata, value } = await readCurrentSecret(api, vault, secret.name)
      if (value === null) return findResultByMetadata()
      return metadata.version !== precedingVersion.version && value === secret.value ? metadata : null
    },
  }
}

/**
 * Makes `value` the current, usable value, with the current version's tags and content type.
 * It adds no version when that is the case already. Call it only after user authentication.
 */
export function prepareRollback(
  api: VaultApi,
  vault: VaultAddress,
  { name, value }: Pick<SecretInput, 'name' | 'value'>,
  now: number
): GuardedWrite<ItemVersion> {
  async function readState(): Promise<{ current: ItemVersion; isApplied: boolean }> {
    const { metadata: current, value: currentValue } = await readCurrentSecret(api, vault, name)
    const isUsable = !isExpired(current, now) && (current.notBefore ?? now) <= now
    return { current, isApplied: currentValue === value && isUsable }
  }

  return {
    async write() {
      const { current, isApplied } = await readState()
      if (isApplied) return current
      const { tags, contentType } = current
      const expires = getNextExpiry(current, now)
      return api.secrets.set(vault, { name, value, tags, contentType, expires, notBefore: null, enabled: true })
    },
    async findResult() {
      const { current, isApplied } = await readState()
      return isApplied ? current : null
    },
  }
}
