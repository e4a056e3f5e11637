import type { WebCrypto } from '@keystow/core'
import type { PrivateJwk } from './keyContent'
import { createSignaturePadding, padPlaintext, unpadPlaintext } from './rsaPadding'
import { applyPrivateKey, applyPublicKey } from './rsaPrimitives'

// WebCrypto does OAEP natively. It has neither RSA1_5 nor a way to sign a given digest, so those run in JavaScript.

const OAEP_HASHES = new Map([
  ['RSA-OAEP', 'SHA-1'],
  ['RSA-OAEP-256', 'SHA-256'],
])

async function applyOaep(
  crypto: WebCrypto,
  jwk: JsonWebKey,
  algorithm: string,
  operation: 'encrypt' | 'decrypt',
  input: Uint8Array
): Promise<Uint8Array> {
  const hash = OAEP_HASHES.get(algorithm)
  if (!hash) throw new RangeError(`Unsupported encryption algorithm ${algorithm}`)
  const key = await crypto.subtle.importKey('jwk', jwk, { name: 'RSA-OAEP', hash }, false, [operation])
  return new Uint8Array(await crypto.subtle[operation]({ name: 'RSA-OAEP' }, key, Uint8Array.from(input)))
}

export async function encryptWithRsa(
  crypto: WebCrypto,
  jwk: PrivateJwk,
  algorithm: string,
  plaintext: Uint8Array
): Promise<Uint8Array> {
  if (algorithm === 'RSA1_5') return applyPublicKey(jwk, padPlaintext(crypto, jwk, plaintext))
  return applyOaep(crypto, { kty: jwk.kty, n: jwk.n, e: jwk.e }, algorithm, 'encrypt', plaintext)
}

export async function decryptWithRsa(
  crypto: WebCrypto,
  jwk: PrivateJwk,
  algorithm: string,
  ciphertext: Uint8Array
): Promise<Uint8Array> {
  if (algorithm === 'RSA1_5') return unpadPlaintext(applyPrivateKey(jwk, ciphertext))
  return applyOaep(crypto, jwk, algorithm, 'decrypt', ciphertext)
}

export function signWithRsa(jwk: PrivateJwk, algorithm: string, digest: Uint8Array): Uint8Array {
  return applyPrivateKey(jwk, createSignaturePadding(jwk, algorithm).encode(digest))
}

export function verifyWithRsa(jwk: PrivateJwk, algorithm: string, digest: Uint8Array, signature: Uint8Array): boolean {
  const padding = createSignaturePadding(jwk, algorithm)
  try {
    return padding.verify(digest, applyPublicKey(jwk, signature))
  } catch {
    // The signature is out of range, or its padding is malformed.
    return false
  }
}
