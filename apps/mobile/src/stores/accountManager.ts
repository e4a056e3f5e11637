import {
  type Account,
  accountSchema,
  CLOUDS,
  type CloudEnvironment,
  clearStorage,
  createPersistedStore,
  createTransport,
  memoizeByOwner,
  type PersistedStore,
  signIn,
} from '@keystow/core'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Services } from '../services/Services'
import { type AccountScope, createAccountScope, getAccountId, getAccountStorage } from './accountScope'
import { createDemoScope } from './demoScope'

const registrySchema = z.object({ accounts: z.array(accountSchema), activeAccountId: z.string().nullable() })

export type AccountRegistry = z.infer<typeof registrySchema>

export const getAccountRegistry = memoizeByOwner(
  ({ storage }: Services): PersistedStore<AccountRegistry> =>
    createPersistedStore({
      storage,
      key: 'accounts',
      version: 1,
      schema: registrySchema,
      initialState: { accounts: [], activeAccountId: null },
    })
)

export interface SignInOptions {
  environment: CloudEnvironment
  clientId: string
  /** A tenant id or domain. Defaults to the user's home tenant. */
  tenant?: string
}

/** Owns the one live scope and every change to the list of accounts. */
export interface AccountManager {
  session: StoreApi<{ scope: AccountScope | null }>
  /** Opens the account that was active last. Also ends demo mode. */
  openActiveAccount(): Promise<void>
  addAccount(options: SignInOptions): Promise<void>
  switchAccount(accountId: string): Promise<void>
  /** Erases the account's tokens, encryption key and stored data. */
  removeAccount(accountId: string): Promise<void>
  startDemo(): Promise<void>
}

function createAccountManager(services: Services): AccountManager {
  const registry = getAccountRegistry(services)
  const session = createStore<{ scope: AccountScope | null }>(() => ({ scope: null }))
  const removalControllers = new Map<string, AbortController>()

  function replaceScope(scope: AccountScope | null): void {
    session.getState().scope?.dispose()
    session.setState({ scope })
  }

  function recordStatusChanges({ account, inventory }: AccountScope): void {
    inventory.store.subscribe(({ discovery }, previousState) => {
      if (discovery === previousState.discovery || discovery.isSyncing) return
      if (discovery.error && !discovery.error.details.challenge) return
      const status = discovery.error ? 'signInRequired' : 'signedIn'
      void registry.update((state) => ({
        ...state,
        accounts: state.accounts.map((other) => (other.id === account.id ? { ...other, status } : other)),
      }))
    })
  }

  function createScope(account: Account): AccountScope {
    const removalController = removalControllers.get(account.id) ?? new AbortController()
    removalControllers.set(account.id, removalController)
    const scope = createAccountScope(account, services, removalController.signal)
    recordStatusChanges(scope)
    return scope
  }

  async function openActiveAccount(): Promise<void> {
    await registry.ready
    const { accounts, activeAccountId } = registry.store.getState()
    const account = accounts.find(({ id }) => id === activeAccountId)
    replaceScope(account ? createScope(account) : null)
  }

  async function addAccount({ environment, clientId, tenant = 'organizations' }: SignInOptions): Promise<void> {
    const client = { cloud: CLOUDS[environment], clientId, transport: createTransport(services.fetch) }
    const { identity, tokens } = await signIn(client, services.authorization, {
      tenantId: tenant,
      audience: 'management',
    })
    const { tenantId, displayName, username } = identity
    const id = getAccountId(environment, identity)
    const account: Account = {
      id,
      environment,
      tenantId,
      clientId,
      displayName,
      username,
      addedAt: services.clock.getTime(),
      status: 'signedIn',
    }

    const scope = createScope(account)
    await scope.tokens.storeSignIn({ tenantId, audience: 'management' }, tokens)
    await registry.update(({ accounts }) => ({
      accounts: [...accounts.filter((other) => other.id !== id), account],
      activeAccountId: id,
    }))
    replaceScope(scope)
  }

  async function removeAccount(accountId: string): Promise<void> {
    removalControllers.get(accountId)?.abort()
    removalControllers.delete(accountId)
    // The account stays listed until its data is gone, so that a failed removal can be repeated.
    await clearStorage(getAccountStorage(services.secureStorage, accountId))
    await clearStorage(getAccountStorage(services.storage, accountId))
    await registry.update((state) => {
      const accounts = state.accounts.filter(({ id }) => id !== accountId)
      return {
        accounts,
        activeAccountId: state.activeAccountId === accountId ? (accounts[0]?.id ?? null) : state.activeAccountId,
      }
    })
    if (session.getState().scope?.account.id === accountId) await openActiveAccount()
  }

  return {
    session,
    openActiveAccount,
    addAccount,
    removeAccount,
    async switchAccount(activeAccountId) {
      await registry.update((state) => ({ ...state, activeAccountId }))
      await openActiveAccount()
    },
    startDemo: async () => replaceScope(await createDemoScope(services)),
  }
}

export const getAccountManager = memoizeByOwner(createAccountManager)
