import { CURVES, type CurveName } from '../certificates/formats/publicKey'

export const RSA_MEMBERS = ['n', 'e', 'd', 'p', 'q', 'dp', 'dq', 'qi'] as const
export const EC_MEMBERS = ['x', 'y', 'd'] as const

type RsaNumbers = Record<(typeof RSA_MEMBERS)[number], bigint>
type EcNumbers = Record<(typeof EC_MEMBERS)[number], bigint>

const ONE = BigInt(1)

/** Checks the relations of RFC 8017, section 3.2, so that a change to any one number is detected. */
export function isConsistentRsaKey({ n, e, d, p, q, dp, dq, qi }: RsaNumbers): boolean {
  const matchesPrime = (prime: bigint, exponent: bigint): boolean =>
    prime > ONE && d % (prime - ONE) === exponent && (e * exponent) % (prime - ONE) === ONE
  return p * q === n && matchesPrime(p, dp) && matchesPrime(q, dq) && (qi * q) % p === ONE
}

/** True when `x` and `y` are the public point of `d`. */
export function isConsistentEcKey(curve: string, { x, y, d }: EcNumbers): boolean {
  const { Point } = CURVES[curve as CurveName].ecdsa
  if (!Point.Fn.isValidNot0(d)) return false
  // `Point.BASE` builds a lookup table on first use, which costs more than the one multiplication that it would serve.
  const publicPoint = Point.fromAffine(Point.BASE.toAffine()).multiply(d).toAffine()
  return publicPoint.x === x && publicPoint.y === y
}
