import type { WebCrypto } from '@keystow/core'
import { base64urlnopad } from '@scure/base'
import type { CloudState } from '../state/cloudState'
import { getEllipticCurve } from './ellipticCurves'
import type { KeyContent, PrivateJwk } from './keyContent'

async function generateRsaJwk(crypto: WebCrypto, modulusLength: number): Promise<PrivateJwk> {
  const algorithm = { name: 'RSA-OAEP', hash: 'SHA-256', modulusLength, publicExponent: Uint8Array.of(1, 0, 1) }
  const { privateKey } = await crypto.subtle.generateKey(algorithm, true, ['encrypt', 'decrypt'])
  const { n, e, d, p, q, dp, dq, qi } = await crypto.subtle.exportKey('jwk', privateKey)
  return { kty: 'RSA', n, e, d, p, q, dp, dq, qi }
}

/** WebCrypto lacks P-256K, so only the random seed comes from `crypto`. */
function generateEcJwk(crypto: WebCrypto, curveName: string): PrivateJwk {
  const { ecdsa } = getEllipticCurve(curveName)
  const secretKey = ecdsa.utils.randomSecretKey(crypto.getRandomValues(new Uint8Array(ecdsa.lengths.seed ?? 0)))
  const coordinates = ecdsa.getPublicKey(secretKey, false).subarray(1)
  return {
    kty: 'EC',
    crv: curveName,
    x: base64urlnopad.encode(coordinates.subarray(0, coordinates.length / 2)),
    y: base64urlnopad.encode(coordinates.subarray(coordinates.length / 2)),
    d: base64urlnopad.encode(secretKey),
  }
}

async function generateJwk(crypto: WebCrypto, { kty, keySize = 0, curve }: KeyContent): Promise<PrivateJwk> {
  if (curve) return generateEcJwk(crypto, curve)
  if (kty.startsWith('RSA')) return generateRsaJwk(crypto, keySize)
  return { kty: 'oct', k: base64urlnopad.encode(crypto.getRandomValues(new Uint8Array(keySize / 8))) }
}

/** Generates the material on first use. `subtle.importKey('jwk', …)` accepts the result, except for P-256K. */
export async function getPrivateJwk(state: CloudState, { content }: { content: KeyContent }): Promise<PrivateJwk> {
  const material = content.material ?? (await generateJwk(state.crypto, content))
  // A concurrent request may have stored its material during the await.
  content.material ??= material
  return content.material
}
