// The RSA primitives of RFC 8017, section 5, without padding. They are not constant-time: the keys are sample data.
import { mod } from '@noble/curves/abstract/modular.js'
import { bitLen, bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js'
import { base64urlnopad } from '@scure/base'
import type { PrivateJwk } from './keyContent'

const ONE = BigInt(1)

function decodeNumber(member = ''): bigint {
  return bytesToNumberBE(base64urlnopad.decode(member))
}

/** Uses Barrett reduction, because on Hermes one BigInt division costs as much as dozens of multiplications. */
function computeModularPower(base: bigint, exponent: bigint, modulus: bigint): bigint {
  const shift = BigInt(2 * bitLen(modulus))
  const reciprocal = (ONE << shift) / modulus

  function multiply(first: bigint, second: bigint): bigint {
    const product = first * second
    // The estimated quotient is exact or one too small.
    const remainder = product - ((product * reciprocal) >> shift) * modulus
    return remainder < modulus ? remainder : remainder - modulus
  }

  const reducedBase = base % modulus
  let power = ONE
  for (const bit of exponent.toString(2)) {
    power = multiply(power, power)
    if (bit === '1') power = multiply(power, reducedBase)
  }
  return power
}

export function getModulusBitCount({ n }: PrivateJwk): number {
  return bitLen(decodeNumber(n))
}

export function getBlockByteCount(jwk: PrivateJwk): number {
  return Math.ceil(getModulusBitCount(jwk) / 8)
}

function decodeBlock(jwk: PrivateJwk, block: Uint8Array): bigint {
  const value = bytesToNumberBE(block)
  if (block.length !== getBlockByteCount(jwk) || value >= decodeNumber(jwk.n)) {
    throw new RangeError('block must have the length of the modulus and be smaller than it')
  }
  return value
}

export function applyPublicKey(jwk: PrivateJwk, block: Uint8Array): Uint8Array {
  const result = computeModularPower(decodeBlock(jwk, block), decodeNumber(jwk.e), decodeNumber(jwk.n))
  return numberToBytesBE(result, block.length)
}

/** Uses the Chinese remainder theorem. */
export function applyPrivateKey(jwk: PrivateJwk, block: Uint8Array): Uint8Array {
  const value = decodeBlock(jwk, block)
  const p = decodeNumber(jwk.p)
  const q = decodeNumber(jwk.q)
  const resultModP = computeModularPower(value, decodeNumber(jwk.dp), p)
  const resultModQ = computeModularPower(value, decodeNumber(jwk.dq), q)
  const result = resultModQ + q * mod((resultModP - resultModQ) * decodeNumber(jwk.qi), p)
  return numberToBytesBE(result, block.length)
}
