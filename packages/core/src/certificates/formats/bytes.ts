import type { WebCrypto } from '../../platform'
import { forge } from './forge'

/** One character per byte, which is how node-forge represents binary data. */
export type BinaryString = string

/** node-forge passes each byte as an argument of one call, and the engine limits their number. */
const BYTES_PER_CHUNK = 8192

export function toBinaryString(source: Uint8Array | ArrayBuffer): BinaryString {
  const bytes = new Uint8Array(source)
  const chunks: BinaryString[] = []
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    chunks.push(forge.util.binary.raw.encode(bytes.subarray(offset, offset + BYTES_PER_CHUNK)))
  }
  return chunks.join('')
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
