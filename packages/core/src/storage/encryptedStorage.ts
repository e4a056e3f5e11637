import type { Base64Codec, KeyValueStorage, WebCrypto } from '../platform'

const ENCRYPTION_KEY_NAME = 'encryptionKey.v1'
const FORMAT_VERSION = 'v1'
const KEY_BYTES = 32
const NONCE_BYTES = 12

export interface EncryptedStorageOptions {
  storage: KeyValueStorage
  /** Holds the AES key, which is created on first use. */
  secureStorage: KeyValueStorage
  crypto: WebCrypto
  base64: Base64Codec
}

/**
 * Stores each value as `v1.{nonce}.{ciphertext}`: AES-256-GCM, with the entry's key as additional data.
 * An entry that fails authentication reads as missing.
 */
export function createEncryptedStorage({
  storage,
  secureStorage,
  crypto,
  base64,
}: EncryptedStorageOptions): KeyValueStorage {
  let keyPromise: Promise<CryptoKey> | null = null

  async function loadOrCreateKey(): Promise<CryptoKey> {
    const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME)
    const keyBytes = storedKey ? base64.decode(storedKey) : crypto.getRandomValues(new Uint8Array(KEY_BYTES))
    if (!storedKey) await secureStorage.setItem(ENCRYPTION_KEY_NAME, base64.encode(keyBytes))
    return crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt'])
  }

  function getKey(): Promise<CryptoKey> {
    keyPromise ??= loadOrCreateKey().catch((error: unknown) => {
      // The keychain can be temporarily unavailable, so a failure is not cached.
      keyPromise = null
      throw error
    })
    return keyPromise
  }

  function getParameters(key: string, nonce: Uint8Array<ArrayBuffer>): AesGcmParams {
    return { name: 'AES-GCM', iv: nonce, additionalData: new TextEncoder().encode(key) }
  }

  return {
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),

    async getItem(key) {
      const [formatVersion, nonce, ciphertext] = (await storage.getItem(key))?.split('.') ?? []
      if (formatVersion !== FORMAT_VERSION || !nonce || !ciphertext) return null
      const cryptoKey = await getKey()
      try {
        const parameters = getParameters(key, base64.decode(nonce))
        return new TextDecoder().decode(await crypto.subtle.decrypt(parameters, cryptoKey, base64.decode(ciphertext)))
      } catch {
        return null
      }
    },

    async setItem(key, value) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES))
      const plaintext = new TextEncoder().encode(value)
      const ciphertext = await crypto.subtle.encrypt(getParameters(key, nonce), await getKey(), plaintext)
      await storage.setItem(
        key,
        [FORMAT_VERSION, base64.encode(nonce), base64.encode(new Uint8Array(ciphertext))].join('.')
      )
    },
  }
}
