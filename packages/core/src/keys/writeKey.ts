import { assertNameIsUnused } from '../api/createItem'
import type { VaultApi } from '../api/vaultApi'
import { collectPages } from '../http/paging'
import { createWriteOnce, type GuardedWrite } from '../http/writeOnce'
import type { ItemVersion } from '../model/item'
import type { VaultAddress } from '../model/vault'
import type { KeyCreationInput, KeyImportInput } from './keysApi'

/** Generates or imports a key under an unused name. */
export function prepareNewKey(
  api: VaultApi,
  vault: VaultAddress,
  key: KeyCreationInput | KeyImportInput
): GuardedWrite<ItemVersion> {
  const target = { kind: 'key', name: key.name } as const
  return {
    async write() {
      await assertNameIsUnused(api, vault, target)
      const { metadata } = await ('jwk' in key ? api.keys.import(vault, key) : api.keys.create(vault, key))
      return metadata
    },
    findResult: () => api.items.findAnyVersion(vault, target),
  }
}

/**
 * Use one result for all attempts: it remembers which versions existed before the last attempt.
 * It lists the versions instead of reading the current one, because Azure may refuse to read a disabled key.
 */
export function prepareKeyRotation(api: VaultApi, vault: VaultAddress, name: string): GuardedWrite<ItemVersion> {
  const listVersions = (): Promise<ItemVersion[]> => collectPages(api.items.listVersions(vault, { kind: 'key', name }))
  let earlierVersionIds = new Set<string>()
  return {
    async write() {
      earlierVersionIds = new Set((await listVersions()).map(({ version }) => version))
      return (await api.keys.rotate(vault, name)).metadata
    },
    findResult: async () => (await listVersions()).find(({ version }) => !earlierVersionIds.has(version)) ?? null,
  }
}

export type RotateKey = () => Promise<ItemVersion>

/** The returned function joins a rotation that is still pending, and checks an unconfirmed one before it rotates again. */
export function createKeyRotator(api: VaultApi, vault: VaultAddress, name: string): RotateKey {
  const writeOnce = createWriteOnce()
  const rotation = prepareKeyRotation(api, vault, name)
  let pendingRotation: Promise<ItemVersion> | null = null
  return () => {
    pendingRotation ??= writeOnce(name, rotation).finally(() => {
      pendingRotation = null
    })
    return pendingRotation
  }
}
