import {
  type AzureClient,
  createAzureClient,
  createMemoryStorage,
  createTokenProvider,
  createTransport,
  createVaultApi,
  getRefreshTokenKey,
  systemClock,
  type VaultApi,
} from '@keystow/core'
import type { FakeCloud } from './createFakeCloud'
import { issueGrant } from './identity/tokens'
import type { FakeUser } from './state/cloudState'

/** Returns the real client, signed in to `fakeCloud` as `user`. */
export function createFakeAzureClient(
  { state, fetch }: Pick<FakeCloud, 'state' | 'fetch'>,
  user: FakeUser,
  signal: AbortSignal = new AbortController().signal
): AzureClient {
  const secureStorage = createMemoryStorage()
  void secureStorage.setItem(getRefreshTokenKey(user.homeTenantId), issueGrant(state, user, user.homeTenantId))
  const transport = createTransport(fetch)
  const client = { cloud: state.cloud, clientId: state.crypto.randomUUID(), transport }
  const tokens = createTokenProvider({ client, homeTenantId: user.homeTenantId, secureStorage, clock: systemClock })
  return createAzureClient({ cloud: state.cloud, transport, tokens, signal })
}

export function createFakeVaultApi(...parameters: Parameters<typeof createFakeAzureClient>): VaultApi {
  return createVaultApi(createFakeAzureClient(...parameters))
}
