// The paddings of RFC 8017 that WebCrypto lacks: PKCS #1 v1.5 encryption, and signatures of a given digest.
import type { WebCrypto } from '@keystow/core'
import {
  createOctetString,
  createSequence,
  createTypedValue,
  encodeDer,
  toBinaryString,
  toBytes,
} from '@keystow/core/certificates/formats'
import { concatBytes, equalBytes } from '@noble/curves/utils.js'
import forge from 'node-forge/lib/forge'
import 'node-forge/lib/mgf'
import 'node-forge/lib/pss'
import 'node-forge/lib/sha256'
import 'node-forge/lib/sha512'
import type { PrivateJwk } from './keyContent'
import { getBlockByteCount, getModulusBitCount } from './rsaPrimitives'

const HASH_OIDS = {
  sha256: '2.16.840.1.101.3.4.2.1',
  sha384: '2.16.840.1.101.3.4.2.2',
  sha512: '2.16.840.1.101.3.4.2.3',
}

const SIGNATURE_BLOCK_TYPE = 1
const ENCRYPTION_BLOCK_TYPE = 2
const MIN_FILLER_BYTES = 8

/** Returns the length of the filler in a PKCS #1 v1.5 block, which is `00 type filler 00 payload`. */
function getFillerByteCount(jwk: PrivateJwk, payload: Uint8Array): number {
  const byteCount = getBlockByteCount(jwk) - payload.length - 3
  if (byteCount < MIN_FILLER_BYTES) throw new RangeError(`payload of ${payload.length} bytes is too long for the key`)
  return byteCount
}

export function padPlaintext(crypto: WebCrypto, jwk: PrivateJwk, plaintext: Uint8Array): Uint8Array {
  // A zero byte would end the filler.
  const filler = crypto.getRandomValues(new Uint8Array(getFillerByteCount(jwk, plaintext))).map((byte) => byte || 1)
  return concatBytes(Uint8Array.of(0, ENCRYPTION_BLOCK_TYPE), filler, Uint8Array.of(0), plaintext)
}

export function unpadPlaintext(block: Uint8Array): Uint8Array {
  const separatorIndex = block.indexOf(0, 2)
  if (block[0] !== 0 || block[1] !== ENCRYPTION_BLOCK_TYPE || separatorIndex < 2 + MIN_FILLER_BYTES) {
    throw new RangeError('block has no valid PKCS #1 v1.5 padding')
  }
  return block.slice(separatorIndex + 1)
}

function getHashName(algorithm: string): keyof typeof HASH_OIDS {
  if (!/^[RP]S(256|384|512)$/.test(algorithm)) throw new RangeError(`Unsupported signature algorithm ${algorithm}`)
  return `sha${algorithm.slice(2)}` as keyof typeof HASH_OIDS
}

interface SignaturePadding {
  encode(digest: Uint8Array): Uint8Array
  /** May throw for a malformed `block`. */
  verify(digest: Uint8Array, block: Uint8Array): boolean
}

function createPkcs1Padding(jwk: PrivateJwk, algorithm: string): SignaturePadding {
  const hashIdentifier = createTypedValue(HASH_OIDS[getHashName(algorithm)])
  function encodeDigest(digest: Uint8Array): Uint8Array {
    const digestInfo = toBytes(encodeDer(createSequence(hashIdentifier, createOctetString(toBinaryString(digest)))))
    const filler = new Uint8Array(getFillerByteCount(jwk, digestInfo)).fill(0xff)
    return concatBytes(Uint8Array.of(0, SIGNATURE_BLOCK_TYPE), filler, Uint8Array.of(0), digestInfo)
  }
  return { encode: encodeDigest, verify: (digest, block) => equalBytes(encodeDigest(digest), block) }
}

function createPssPadding(jwk: PrivateJwk, algorithm: string): SignaturePadding {
  const createHash = (): forge.md.MessageDigest => forge.md[getHashName(algorithm)].create()
  const md = createHash()
  const pss = forge.pss.create({ md, mgf: forge.mgf.mgf1.create(createHash()), saltLength: md.digestLength })
  const bitCount = getModulusBitCount(jwk)
  return {
    encode(digest) {
      const finishedHash = { digest: () => forge.util.createBuffer(toBinaryString(digest)) }
      return toBytes(pss.encode(finishedHash, bitCount))
    },
    verify: (digest, block) => pss.verify(toBinaryString(digest), toBinaryString(block), bitCount),
  }
}

export function createSignaturePadding(jwk: PrivateJwk, algorithm: string): SignaturePadding {
  return algorithm.startsWith('RS') ? createPkcs1Padding(jwk, algorithm) : createPssPadding(jwk, algorithm)
}
