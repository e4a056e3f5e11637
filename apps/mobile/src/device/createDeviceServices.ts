import { createTimedClipboard } from '@keystow/core/clipboard'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { fetch } from 'expo/fetch'
import Constants from 'expo-constants'
import { Appearance } from 'react-native'
import type { Services } from '../services/Services'
import { createDeviceAuthorization } from './authorization'
import { deviceClipboard } from './clipboard'
import { deviceClock } from './clock'
import { createDeviceConnectivity } from './connectivity'
import { deviceBase64, deviceCrypto } from './crypto'
import { DeviceDateTimePicker } from './DeviceDateTimePicker'
import { createDeviceFiles } from './files'
import { createDeviceNotifications } from './notifications'
import { createOnDeviceModel } from './onDeviceModel'
import { createDeviceScreenProtection } from './screenProtection'
import { keychainStorage } from './secureStorage'
import { deviceUserAuthentication } from './userAuthentication'

export function createDeviceServices(): Omit<Services, 'loadDemoCloud'> {
  return {
    // Unlike React Native's own, Expo's fetch honours `redirect: 'manual'` and streams responses.
    fetch: fetch as Services['fetch'],
    authorization: createDeviceAuthorization(),
    builtInClientIds: Constants.expoConfig?.extra?.builtInClientIds ?? {},
    userAuthentication: deviceUserAuthentication,
    secureStorage: keychainStorage,
    storage: AsyncStorage,
    clipboard: createTimedClipboard(deviceClipboard, deviceClock, deviceCrypto),
    crypto: deviceCrypto,
    base64: deviceBase64,
    files: createDeviceFiles(),
    notifications: createDeviceNotifications(),
    connectivity: createDeviceConnectivity(),
    clock: deviceClock,
    screenProtection: createDeviceScreenProtection(),
    onDeviceModel: createOnDeviceModel(),
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    DateTimePicker: DeviceDateTimePicker,
  }
}
