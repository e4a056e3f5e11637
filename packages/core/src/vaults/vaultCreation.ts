import type { VaultApi } from '../api/vaultApi'
import { isVaultError, VaultError } from '../http/VaultError'
import type { Vault } from '../model/vault'
import { checkVaultName, isUsableNameStatus } from './checkVaultName'
import type { VaultInput } from './vaultManagementApi'
import { toResourceReference, toSubscriptionReference } from './vaultResource'

export interface VaultCreation {
  /** Creates the resource group if needed, and the vault. Call it again after a failure. */
  run(): Promise<Vault>
  /** True once Azure has, or may have, received the PUT. The input can no longer change after that. */
  isCommitted(): boolean
}

function hasErrorCode(error: unknown, code: string): boolean {
  return isVaultError(error) && error.details.code === code
}

/** Never sends a PUT to a vault that exists, and never reports the result of its own earlier attempt as a conflict. */
export function prepareVaultCreation(api: VaultApi, input: VaultInput): VaultCreation {
  const subscription = toSubscriptionReference(input)
  const findOwnVault = (): Promise<Vault | null> => api.vaults.findProvisioned(toResourceReference(input))
  let isCommitted = false

  /** The PUT of an earlier attempt holds the name some time before its vault can be read. */
  const createNameError = (): VaultError =>
    isCommitted ? new VaultError('operationInProgress', { isOutcomeUnknown: true }) : new VaultError('alreadyExists')

  async function registerAndCreate(): Promise<Vault> {
    try {
      return await api.vaults.create(input)
    } catch (error) {
      if (!hasErrorCode(error, 'MissingSubscriptionRegistration')) throw error
      await api.vaults.registerProvider(subscription)
      return api.vaults.create(input)
    }
  }

  async function createUnderUnusedName(): Promise<Vault> {
    if (!isUsableNameStatus(await checkVaultName(api, input))) throw createNameError()
    await api.vaults.ensureResourceGroup(subscription, { name: input.resourceGroup, location: input.location })
    try {
      return await registerAndCreate()
    } catch (error) {
      if (hasErrorCode(error, 'VaultAlreadyExists')) throw createNameError()
      if (!isVaultError(error) || !error.details.isOutcomeUnknown) throw error
      isCommitted = true
      const vault = await findOwnVault().catch(() => null)
      if (!vault) throw error
      return vault
    }
  }

  return {
    async run() {
      const vault = (isCommitted ? await findOwnVault() : null) ?? (await createUnderUnusedName())
      isCommitted = true
      return vault
    },
    isCommitted: () => isCommitted,
  }
}
