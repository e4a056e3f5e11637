import { assertNameIsUnused } from '../api/createItem'
import type { VaultApi } from '../api/vaultApi'
import { collectPages } from '../http/paging'
import type { GuardedWrite } from '../http/writeOnce'
import type { ItemVersion } from '../model/item'
import type { VaultAddress } from '../model/vault'
import type { SecretInput } from './secretsApi'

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

/** Adds a version after `baseVersion`. It reads the current value, so call it only after user authentication. */
export function prepareSecretUpdate(
  api: VaultApi,
  vault: VaultAddress,
  secret: SecretInput,
  baseVersion: ItemVersion
): GuardedWrite<ItemVersion> {
  async function findEnabledResult(): Promise<ItemVersion | null> {
    const { metadata, value } = await api.secrets.getValue(vault, { name: secret.name })
    return metadata.version !== baseVersion.version && value === secret.value ? metadata : null
  }

  /** Azure refuses to read a disabled version, so it is recognised by its metadata. */
  async function findDisabledResult(): Promise<ItemVersion | null> {
    const versions = await collectPages(api.items.listVersions(vault, baseVersion))
    const isResult = ({ version, enabled, createdAt }: ItemVersion): boolean =>
      version !== baseVersion.version && !enabled && createdAt >= baseVersion.createdAt
    return versions.find(isResult) ?? null
  }

  return {
    write: () => api.secrets.set(vault, secret),
    findResult: secret.enabled ? findEnabledResult : findDisabledResult,
  }
}
