import {
  type Account,
  CLOUDS,
  type Cloud,
  createAbortableStorage,
  createAzureClient,
  createEncryptedStorage,
  createPrefixedStorage,
  createTokenProvider,
  createTransport,
  createVaultApi,
  type Identity,
  isSameName,
  type KeyValueStorage,
  type SignInChallenge,
  signIn,
  type TokenProvider,
  type VaultApi,
  VaultError,
} from '@keystow/core'
import { createInventory, type Inventory } from '@keystow/core/inventory'
import type { Services } from '../services/Services'

export const DEMO_ACCOUNT_ID = 'demo'

/** Everything that belongs to one account. A feature attaches its own store to it with `memoizeByOwner`. */
export interface AccountScope {
  account: Account
  cloud: Cloud
  /** The services that the scope runs on. In demo mode they reach only the demo cloud and store nothing on disk. */
  services: Services
  api: VaultApi
  tokens: TokenProvider
  inventory: Inventory
  /** Encrypted, restricted to the account, and erased with it. */
  storage: KeyValueStorage
  /** Aborts when the scope is disposed of. */
  signal: AbortSignal
  /** Runs the interactive sign-in that `challenge` asks for. */
  reauthenticate(challenge: SignInChallenge): Promise<void>
  dispose(): void
}

export function getAccountId(environment: Account['environment'], { tenantId, objectId }: Identity): string {
  return `${environment}.${tenantId}.${objectId}`
}

export function getAccountStorage(storage: KeyValueStorage, accountId: string): KeyValueStorage {
  return createPrefixedStorage(storage, `account.${accountId}.`)
}

/** A guest has another object id in each tenant, so only the username identifies the user there. */
function isAccountUser(account: Account, identity: Identity): boolean {
  if (identity.tenantId === account.tenantId) return getAccountId(account.environment, identity) === account.id
  return isSameName(identity.username, account.username)
}

/**
 * Writes continue after `dispose`, so that a refresh in flight still stores its rotated token.
 * They stop when `removalSignal` aborts.
 */
export function createAccountScope(
  account: Account,
  services: Services,
  removalSignal: AbortSignal = new AbortController().signal
): AccountScope {
  const { crypto, base64, clock, connectivity } = services
  const controller = new AbortController()
  const { signal } = controller
  const cloud = CLOUDS[account.environment]

  const secureStorage = createAbortableStorage(getAccountStorage(services.secureStorage, account.id), removalSignal)
  const plainStorage = createAbortableStorage(getAccountStorage(services.storage, account.id), removalSignal)
  const storage = createEncryptedStorage({ storage: plainStorage, secureStorage, crypto, base64 })

  const transport = createTransport(services.fetch)
  const identityClient = { cloud, clientId: account.clientId, transport }
  const tokens = createTokenProvider({ client: identityClient, homeTenantId: account.tenantId, secureStorage, clock })
  const api = createVaultApi(createAzureClient({ cloud, transport, tokens, signal }))
  const inventory = createInventory({
    api,
    homeTenantId: account.tenantId,
    clock,
    storage,
    isOffline: connectivity.isOffline,
  })

  async function reauthenticate(challenge: SignInChallenge): Promise<void> {
    const result = await signIn(identityClient, services.authorization, challenge, account.username)
    if (!isAccountUser(account, result.identity)) throw new VaultError('wrongAccount', { challenge })
    await tokens.storeSignIn(challenge, result.tokens)
  }

  return {
    account,
    cloud,
    services,
    api,
    tokens,
    inventory,
    storage,
    signal,
    reauthenticate,
    dispose: () => controller.abort(),
  }
}
