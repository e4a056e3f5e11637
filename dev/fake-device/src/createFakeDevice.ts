import { createMemoryStorage, type FetchFunction, systemClock } from '@keystow/core'
import { createTimedClipboard } from '@keystow/core/clipboard'
import { createDemoCloud } from '@keystow/fake-cloud'
import type { Services } from '@keystow/mobile/src/services/Services'
import { base64 } from '@scure/base'
import { AppState, Platform } from 'react-native'
import { FakeDateTimePicker } from './FakeDateTimePicker'
import { createFakeClipboard, type FakeClipboard } from './fakeClipboard'
import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity'
import { createFakeFiles, type FakeFiles } from './fakeFiles'
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications'
import { createFakeOnDeviceModel, type FakeOnDeviceModel } from './fakeOnDeviceModel'
import { createFakeScreenProtection, type FakeScreenProtection } from './fakeScreenProtection'
import { createFakeUserAuthentication, type FakeUserAuthentication } from './fakeUserAuthentication'

/** The fake cloud accepts any client id. */
const FAKE_CLIENT_ID = '00000000-0000-4000-8000-000000000000'

/** `services` for the app, and the handles that control and inspect each fake. */
export interface FakeDevice {
  services: Services
  clipboard: FakeClipboard
  connectivity: FakeConnectivity
  files: FakeFiles
  notifications: FakeNotifications
  onDeviceModel: FakeOnDeviceModel
  screenProtection: FakeScreenProtection
  userAuthentication: FakeUserAuthentication
}

export function createFakeDevice(overrides: Pick<Services, 'fetch' | 'authorization'> & Partial<Services>): FakeDevice {
  const fakes = {
    clipboard: createFakeClipboard(
      Platform.OS === 'android' ? 'android' : 'ios',
      () => AppState.currentState === 'active'
    ),
    connectivity: createFakeConnectivity(),
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    onDeviceModel: createFakeOnDeviceModel(),
    screenProtection: createFakeScreenProtection(),
    userAuthentication: createFakeUserAuthentication(),
  }
  const webCrypto = overrides.crypto ?? crypto
  const clock = overrides.clock ?? systemClock
  const fetch: FetchFunction = (url, init) =>
    fakes.connectivity.isOffline()
      ? Promise.reject(new TypeError('Network request failed'))
      : overrides.fetch(url, init)

  const services: Services = {
    ...fakes,
    builtInClientIds: { commercial: FAKE_CLIENT_ID, usgov: FAKE_CLIENT_ID },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    crypto: webCrypto,
    base64: { encode: base64.encode, decode: (text) => base64.decode(text) as Uint8Array<ArrayBuffer> },
    clock,
    clipboard: createTimedClipboard(fakes.clipboard, clock, webCrypto),
    setAppearance: () => undefined,
    DateTimePicker: FakeDateTimePicker,
    loadDemoCloud: async () => createDemoCloud(webCrypto),
    ...overrides,
    fetch,
  }
  return { ...fakes, services }
}
