import type { WebCrypto } from '../../platform'
import { forge } from './forge'

/** One character per byte, which is how node-forge represents binary data. */
export type BinaryString = string

export function toBinaryString(bytes: Uint8Array | ArrayBuffer): BinaryString {
  return forge.util.createBuffer(new Uint8Array(bytes).buffer).getBytes()
}

export function toBytes(binary: BinaryString): Uint8Array<ArrayBuffer> {
  return forge.util.binary.raw.decode(binary) as Uint8Array<ArrayBuffer>
}

export function toHex(binary: BinaryString): string {
  return forge.util.bytesToHex(binary).toUpperCase()
}

export function getRandomBytes(crypto: WebCrypto, byteCount: number): BinaryString {
  return toBinaryString(crypto.getRandomValues(new Uint8Array(byteCount)))
}

export const {
  decode64: decodeBase64,
  encode64: encodeBase64,
  decodeUtf8,
  encodeUtf8,
  hexToBytes: fromHex,
} = forge.util
