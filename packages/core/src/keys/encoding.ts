import type { Base64Codec } from '../platform'

export const TEXT_ENCODINGS = ['text', 'base64', 'base64url'] as const
export type TextEncoding = (typeof TEXT_ENCODINGS)[number]

/** The unused bits of an incomplete final group are zero. Otherwise the text was cut off or altered. */
const FINAL_DIGITS_PATTERN = /^(|.[AQgw]|..[AEIMQUYcgkosw048])$/

/** Accepts either alphabet, with or without padding and line breaks. Returns null for other text. */
export function decodeBase64(base64: Base64Codec, text: string): Uint8Array<ArrayBuffer> | null {
  const digits = text.replace(/\s+/g, '').replace(/={1,2}$/, '')
  const finalDigits = digits.slice(digits.length - (digits.length % 4))
  if (/[^\w+/-]/.test(digits) || !FINAL_DIGITS_PATTERN.test(finalDigits)) return null
  const standardDigits = digits.replaceAll('-', '+').replaceAll('_', '/')
  return base64.decode(standardDigits.padEnd(Math.ceil(digits.length / 4) * 4, '='))
}

export function toBase64Url(standardBase64: string): string {
  return standardBase64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
}

export function encodeBase64Url(base64: Base64Codec, bytes: Uint8Array): string {
  return toBase64Url(base64.encode(bytes))
}

/** Returns null when `text` is not valid in `encoding`. */
export function decodeText(base64: Base64Codec, text: string, encoding: TextEncoding): Uint8Array<ArrayBuffer> | null {
  return encoding === 'text' ? new TextEncoder().encode(text) : decodeBase64(base64, text)
}

export function encodeBytes(base64: Base64Codec, bytes: Uint8Array, encoding: TextEncoding): string {
  if (encoding === 'text') return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes)
  return encoding === 'base64' ? base64.encode(bytes) : encodeBase64Url(base64, bytes)
}

/** True for valid UTF-8 without control characters other than tabs and line breaks, which a screen would not show. */
export function isDisplayableText(bytes: Uint8Array): boolean {
  if (bytes.some((byte) => byte === 0x7f || (byte < 0x20 && byte !== 0x09 && byte !== 0x0a && byte !== 0x0d)))
    return false
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(bytes)
    return true
  } catch {
    return false
  }
}
