import { createStore, type StoreApi } from 'zustand/vanilla'
import type { VaultApi } from '../api/vaultApi'
import { catchForbidden } from '../http/VaultError'
import type { Inventory } from '../inventory'
import type { Vault } from '../model/vault'
import type { WebCrypto } from '../platform'
import { type AccessStatus, waitForAccess } from './vaultAccess'
import { prepareVaultCreation } from './vaultCreation'
import type { VaultInput } from './vaultManagementApi'

export type GrantResult =
  | 'granted'
  /** The user inherits roles that allow everything, so nothing was assigned. */
  | 'inherited'
  /** The user may not assign roles. */
  | 'forbidden'

/** The result of each stage, or null until the stage has finished. */
export interface VaultSetupState {
  vault: Vault | null
  grantResult: GrantResult | null
  accessStatus: AccessStatus | null
  /** The vault exists, or may exist. */
  isCommitted: boolean
}

export interface VaultSetup {
  input: VaultInput
  store: StoreApi<VaultSetupState>
  /** After a failure, continues with the stage that failed. */
  run(): Promise<void>
}

interface VaultSetupOptions {
  api: VaultApi
  inventory: Pick<Inventory, 'upsertVault' | 'syncVault'>
  crypto: WebCrypto
  signal: AbortSignal
}

/** Creates a vault, gives the user access to its items, and waits until that access works. */
export function createVaultSetup({ api, inventory, crypto, signal }: VaultSetupOptions, input: VaultInput): VaultSetup {
  const store = createStore<VaultSetupState>(() => ({
    vault: null,
    grantResult: null,
    accessStatus: null,
    isCommitted: false,
  }))
  const creation = prepareVaultCreation(api, input)

  async function createVault(): Promise<Vault> {
    const vault = await creation.run().finally(() => store.setState({ isCommitted: creation.isCommitted() }))
    inventory.upsertVault(vault)
    store.setState({ vault })
    return vault
  }

  async function grantAccess(vault: Vault): Promise<GrantResult> {
    // The access policy was part of the creation.
    if (vault.permissionModel === 'accessPolicy') return 'granted'
    const permissions = await catchForbidden(api.vaults.getPermissions(vault), null)
    if (permissions?.hasItemRoles) return 'inherited'
    const grant = api.vaults.grantOwnAccess(vault, crypto.randomUUID()).then(() => 'granted' as const)
    return catchForbidden(grant, 'forbidden' as const)
  }

  async function run(): Promise<void> {
    const vault = store.getState().vault ?? (await createVault())
    try {
      const grantResult = store.getState().grantResult ?? (await grantAccess(vault))
      store.setState({ grantResult })
      if (grantResult !== 'forbidden') store.setState({ accessStatus: await waitForAccess(api, vault, signal) })
    } finally {
      void inventory.syncVault(vault.name)
    }
  }

  return { input, store, run }
}
