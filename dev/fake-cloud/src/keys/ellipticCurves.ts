import type { ECDSA } from '@noble/curves/abstract/weierstrass.js'
import { p256, p384, p521 } from '@noble/curves/nist.js'
import { secp256k1 } from '@noble/curves/secp256k1.js'
import { base64urlnopad } from '@scure/base'
import { FakeHttpError } from '../http/responses'
import type { PrivateJwk } from './keyContent'

interface EllipticCurve {
  ecdsa: ECDSA
  algorithm: string
}

const CURVES = new Map<string | undefined, EllipticCurve>([
  ['P-256', { ecdsa: p256, algorithm: 'ES256' }],
  ['P-256K', { ecdsa: secp256k1, algorithm: 'ES256K' }],
  ['P-384', { ecdsa: p384, algorithm: 'ES384' }],
  ['P-521', { ecdsa: p521, algorithm: 'ES512' }],
])

// The default lookup table, which is built on first use, blocks Hermes for over a second on P-521.
for (const { ecdsa } of CURVES.values()) ecdsa.Point.BASE.precompute(1)

export function getEllipticCurve(name: string | undefined): EllipticCurve {
  const curve = CURVES.get(name)
  if (!curve) throw new FakeHttpError(400, 'BadParameter', `Unsupported curve: ${name}.`)
  return curve
}

/** Azure takes a digest, and accepts a signature with either form of `s`. */
const SIGNATURE_OPTIONS = { prehash: false, lowS: false }

function getEcdsa({ crv }: PrivateJwk, algorithm: string): ECDSA {
  const curve = getEllipticCurve(crv)
  if (curve.algorithm !== algorithm) throw new RangeError(`Curve ${crv} does not support algorithm ${algorithm}`)
  return curve.ecdsa
}

/** Returns the raw `r‖s` form. */
export function signWithEc(jwk: PrivateJwk, algorithm: string, digest: Uint8Array): Uint8Array {
  return getEcdsa(jwk, algorithm).sign(digest, base64urlnopad.decode(jwk.d ?? ''), SIGNATURE_OPTIONS)
}

export function verifyWithEc(jwk: PrivateJwk, algorithm: string, digest: Uint8Array, signature: Uint8Array): boolean {
  const { x = '', y = '' } = jwk
  const publicKey = Uint8Array.of(4, ...base64urlnopad.decode(x), ...base64urlnopad.decode(y))
  return getEcdsa(jwk, algorithm).verify(signature, digest, publicKey, SIGNATURE_OPTIONS)
}
