import type { KeyValueStorage } from '@keystow/core'
import { createPrefixedStorage } from '@keystow/core'
import { createFakeDevice, createFakeModelServer, type FakeDevice, type FakeModelServer } from '@keystow/fake-device'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { browserFiles } from './browserFiles'
import { createTestAuthorization, type LoginChoice } from './testAuthorization'
import { createTestClouds, type TestClouds, type TestLogin } from './testLogins'

const LATENCY_MS = 60
const MODEL_WORD_DELAY_MS = 25

export type LoginPrompt = StoreApi<{ logins: TestLogin[]; choose(choice: LoginChoice): void } | null>

export interface PreviewEnvironment extends TestClouds {
  device: FakeDevice
  modelServer: FakeModelServer
  loginPrompt: LoginPrompt
}

// Accounts survive a reload of the tab. The fake cloud does not.
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
}

export function createPreviewEnvironment(): PreviewEnvironment {
  const testClouds = createTestClouds({ crypto, latencyMs: LATENCY_MS })
  const loginPrompt: LoginPrompt = createStore<ReturnType<LoginPrompt['getState']>>(() => null)

  const authorization = createTestAuthorization(({ authorizationEndpoint }) => {
    const logins = Object.values(testClouds.logins).filter(({ cloud }) =>
      authorizationEndpoint.startsWith(cloud.state.cloud.loginUrl)
    )
    return new Promise<LoginChoice>((choose) => loginPrompt.setState({ logins, choose }, true)).finally(() =>
      loginPrompt.setState(null, true)
    )
  })

  const modelServer = createFakeModelServer({ fallbackFetch: testClouds.fetch, wordDelayMs: MODEL_WORD_DELAY_MS })
  const device = createFakeDevice({
    fetch: modelServer.fetch,
    authorization,
    files: browserFiles,
    storage: createPrefixedStorage(tabStorage, 'storage.'),
    secureStorage: createPrefixedStorage(tabStorage, 'keychain.'),
  })
  return { ...testClouds, device, modelServer, loginPrompt }
}
