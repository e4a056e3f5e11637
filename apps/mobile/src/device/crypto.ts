import type { Base64Codec, WebCrypto } from '@keystow/core'
import { getRandomValues, randomUUID } from 'expo-crypto'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import QuickCrypto from 'react-native-quick-crypto'

// Both libraries follow the Web Crypto API and declare their own types for it.
export const deviceCrypto = { getRandomValues, randomUUID, subtle: QuickCrypto.subtle } as unknown as WebCrypto

export const deviceBase64: Base64Codec = {
  encode: (bytes) => fromByteArray(bytes),
  decode: (text) => toByteArray(text) as Uint8Array<ArrayBuffer>,
}
