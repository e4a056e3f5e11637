import type { WebCrypto } from '@keystow/core'
import { toBinaryString, toBytes } from '@keystow/core/certificates/formats'
import { base64urlnopad, hex } from '@scure/base'
import forge from 'node-forge/lib/forge'
import 'node-forge/lib/mgf'
import 'node-forge/lib/pss'
import 'node-forge/lib/rsa'
import 'node-forge/lib/sha512'
import type { PrivateJwk } from './keyContent'

// WebCrypto does OAEP natively. It has neither RSA1_5 nor a way to sign a given digest, so node-forge does those.

const OAEP_HASHES = new Map([
  ['RSA-OAEP', 'SHA-1'],
  ['RSA-OAEP-256', 'SHA-256'],
])

function toBigInteger(member = ''): forge.jsbn.BigInteger {
  return new forge.jsbn.BigInteger(hex.encode(base64urlnopad.decode(member)), 16)
}

function toPublicKey({ n, e }: PrivateJwk): forge.pki.rsa.PublicKey {
  return forge.pki.rsa.setPublicKey(toBigInteger(n), toBigInteger(e))
}

function toPrivateKey({ n, e, d, p, q, dp, dq, qi }: PrivateJwk): forge.pki.rsa.PrivateKey {
  const members = [n, e, d, p, q, dp, dq, qi].map((member) => toBigInteger(member))
  return forge.pki.rsa.setPrivateKey(...(members as Parameters<typeof forge.pki.rsa.setPrivateKey>))
}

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
  if (algorithm === 'RSA1_5') return toBytes(toPublicKey(jwk).encrypt(toBinaryString(plaintext)))
  return applyOaep(crypto, { kty: jwk.kty, n: jwk.n, e: jwk.e }, algorithm, 'encrypt', plaintext)
}

export async function decryptWithRsa(
  crypto: WebCrypto,
  jwk: PrivateJwk,
  algorithm: string,
  ciphertext: Uint8Array
): Promise<Uint8Array> {
  if (algorithm === 'RSA1_5') return toBytes(toPrivateKey(jwk).decrypt(toBinaryString(ciphertext)))
  return applyOaep(crypto, jwk, algorithm, 'decrypt', ciphertext)
}

function createHash(algorithm: string): forge.md.MessageDigest {
  if (!/^[RP]S(256|384|512)$/.test(algorithm)) throw new RangeError(`Unsupported signature algorithm ${algorithm}`)
  return forge.md[`sha${algorithm.slice(2)}` as 'sha256' | 'sha384' | 'sha512'].create()
}

/** Returns undefined for node-forge's default, PKCS #1 v1.5. */
function createPadding(algorithm: string): forge.pss.PSS | undefined {
  const md = createHash(algorithm)
  if (algorithm.startsWith('RS')) return undefined
  return forge.pss.create({ md, mgf: forge.mgf.mgf1.create(createHash(algorithm)), saltLength: md.digestLength })
}

export function signWithRsa(jwk: PrivateJwk, algorithm: string, digest: Uint8Array): Uint8Array {
  const finishedHash = { ...createHash(algorithm), digest: () => forge.util.createBuffer(toBinaryString(digest)) }
  return toBytes(toPrivateKey(jwk).sign(finishedHash, createPadding(algorithm)))
}

export function verifyWithRsa(jwk: PrivateJwk, algorithm: string, digest: Uint8Array, signature: Uint8Array): boolean {
  const padding = createPadding(algorithm)
  try {
    return toPublicKey(jwk).verify(toBinaryString(digest), toBinaryString(signature), padding)
  } catch {
    // node-forge throws when the padding is malformed.
    return false
  }
}
