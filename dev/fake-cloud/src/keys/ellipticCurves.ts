import type { ECDSA } from '@noble/curves/abstract/weierstrass.js'
import { p256, p384, p521 } from '@noble/curves/nist.js'
import { secp256k1 } from '@noble/curves/secp256k1.js'
import { FakeHttpError } from '../http/responses'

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

export function getEllipticCurve(name: string | undefined): EllipticCurve {
  const curve = CURVES.get(name)
  if (!curve) throw new FakeHttpError(400, 'BadParameter', `Unsupported curve: ${name}.`)
  return curve
}
