import type { KeyValueStorage } from '@keystow/core'
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  STORAGE_TYPE,
  setGenericPassword,
} from 'react-native-keychain'

/** Each entry is one keychain service. */
export const keychainStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key })
    return credentials ? credentials.password : null
  },

  async setItem(key, value) {
    const result = await setGenericPassword('keystow', value, {
      service: key,
      // The background task reads tokens and the cache key while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (!result) throw new Error(`The keychain refused to store ${key}`)
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key })
  },

  getAllKeys: () => getAllGenericPasswordServices(),
}
