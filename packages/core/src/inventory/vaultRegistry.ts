import type { StoreApi } from 'zustand/vanilla'
import { hasVaultResource, type KnownVault, type Vault } from '../model/vault'
import type { Clock } from '../platform'
import type { InventoryState } from './inventoryState'

/** For this long after the user's own change to a vault, Azure's lists may still show the earlier state. */
const DISCOVERY_LAG_MS = 10 * 60_000

/** The name of a vault that the user created, changed or deleted, and the time. */
export type VaultWrite = [vaultName: string, writtenAt: number]

/** Owns `vaults` in the store. The user's recent writes take precedence over what discovery reports. */
export interface VaultRegistry {
  restoreVaults(vaults: readonly KnownVault[], writes: readonly VaultWrite[]): void
  getRecentWrites(): VaultWrite[]
  upsertVault(vault: KnownVault): void
  removeVault(vaultName: string): void
  addDiscoveredVaults(vaults: readonly Vault[]): void
  /** Never removes a vault that was opened by its address, because discovery cannot see it. */
  removeUndiscoveredVaults(isUndiscovered: (vault: Vault) => boolean): void
}

interface VaultRegistryOptions {
  store: StoreApi<InventoryState>
  clock: Clock
  /** Called before the vault and its lists leave the store. */
  onRemove(vaultName: string): void
}

/** Returns `previous` when `next` has the same JSON content, so that subscribers see no change. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && JSON.stringify(previous) === JSON.stringify(next) ? previous : next
}

export function createVaultRegistry({ store, clock, onRemove }: VaultRegistryOptions): VaultRegistry {
  let writeTimes = new Map<string, number>()

  function isRecentlyWritten(vaultName: string): boolean {
    const writtenAt = writeTimes.get(vaultName)
    return writtenAt !== undefined && Math.abs(clock.getTime() - writtenAt) < DISCOVERY_LAG_MS
  }

  function setVaults(nextVaults: readonly KnownVault[]): void {
    const { vaults } = store.getState()
    const changedVaults = nextVaults.filter(
      (vault) => reuseIfEqual(vaults.get(vault.name), vault) !== vaults.get(vault.name)
    )
    if (changedVaults.length === 0) return
    store.setState({ vaults: new Map([...vaults, ...changedVaults.map((vault) => [vault.name, vault] as const)]) })
  }

  function deleteVaults(vaultNames: readonly string[]): void {
    if (vaultNames.length === 0) return
    for (const vaultName of vaultNames) onRemove(vaultName)
    const vaults = new Map(store.getState().vaults)
    const lists = new Map(store.getState().lists)
    for (const vaultName of vaultNames) {
      vaults.delete(vaultName)
      lists.delete(vaultName)
    }
    store.setState({ vaults, lists })
  }

  return {
    restoreVaults(vaults, writes) {
      setVaults(vaults.filter(({ name }) => !writeTimes.has(name)))
      writeTimes = new Map([...writes, ...writeTimes])
    },
    getRecentWrites: () => [...writeTimes].filter(([vaultName]) => isRecentlyWritten(vaultName)),
    upsertVault(vault) {
      if (hasVaultResource(vault)) writeTimes.set(vault.name, clock.getTime())
      else {
        const knownVault = store.getState().vaults.get(vault.name)
        if (knownVault && hasVaultResource(knownVault)) return
        writeTimes.delete(vault.name)
      }
      setVaults([vault])
    },
    removeVault(vaultName) {
      writeTimes.set(vaultName, clock.getTime())
      deleteVaults([vaultName])
    },
    addDiscoveredVaults: (vaults) => setVaults(vaults.filter(({ name }) => !isRecentlyWritten(name))),
    removeUndiscoveredVaults(isUndiscovered) {
      const vaults = [...store.getState().vaults.values()].filter(hasVaultResource)
      deleteVaults(
        vaults.filter((vault) => isUndiscovered(vault) && !isRecentlyWritten(vault.name)).map(({ name }) => name)
      )
    },
  }
}
