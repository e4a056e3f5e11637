import { md5 } from '@noble/hashes/legacy.js'
import type { CHash } from '@noble/hashes/utils.js'
import { type BinaryString, toBinaryString, toBytes } from './bytes'
import { type CryptoTask, createSubtask, endSlice } from './cryptoTask'
import { CertificateFileError } from './fileProblem'
import { type Asn1, readContent, readNumber } from './readAsn1'

/** For the derivations that run in JavaScript. It is also the most that Windows accepts in a PFX file. */
const MAX_HASH_ITERATIONS = 600_000
/** PBKDF2 runs in native code. */
export const MAX_PBKDF2_ITERATIONS = 2_000_000
const MAX_SALT_BYTES = 1024
const ITERATIONS_PER_SLICE = 1000

const PKCS12_PURPOSES = { key: '\x01', iv: '\x02', mac: '\x03' } as const

export interface DerivationParameters {
  salt: BinaryString
  iterationCount: number
}

/** Reads adjacent salt and iteration count fields. An omitted count is 1. */
export function readDerivationParameters(
  [saltField, countField]: readonly (Asn1 | undefined)[],
  maxIterationCount = MAX_HASH_ITERATIONS
): DerivationParameters {
  const salt = readContent(saltField)
  const iterationCount = countField ? readNumber(countField) : 1
  if (iterationCount > maxIterationCount) throw new CertificateFileError('too_many_iterations')
  if (iterationCount === 0 || salt.length > MAX_SALT_BYTES) throw new CertificateFileError('malformed_file')
  return { salt, iterationCount }
}

/** PBKDF1, and the core of the PKCS #12 derivation. WebCrypto has neither, so this yields to the UI between slices. */
export async function hashRepeatedly(
  task: CryptoTask,
  hash: CHash,
  input: BinaryString,
  iterationCount: number
): Promise<BinaryString> {
  let digest: Uint8Array = toBytes(input)
  for (let iteration = 1; iteration <= iterationCount; iteration += 1) {
    digest = hash(digest)
    if (iteration % ITERATIONS_PER_SLICE === 0) await endSlice(task, iteration / iterationCount)
  }
  return toBinaryString(digest)
}

function repeatToBlocks(binary: BinaryString, blockLength: number): BinaryString {
  return binary.padEnd(Math.ceil(binary.length / blockLength) * blockLength, binary)
}

/** Adds `addend` + 1 to each block of `input`, as big-endian integers that wrap around. */
function addToBlocks(input: BinaryString, addend: BinaryString): BinaryString {
  const sum = new Uint8Array(input.length)
  let carry = 0
  for (let index = input.length - 1; index >= 0; index -= 1) {
    const offset = index % addend.length
    carry = input.charCodeAt(index) + addend.charCodeAt(offset) + (offset === addend.length - 1 ? 1 : carry >> 8)
    sum[index] = carry
  }
  return toBinaryString(sum)
}

interface Pkcs12Derivation extends DerivationParameters {
  hash: CHash
  password: BinaryString
  purpose: keyof typeof PKCS12_PURPOSES
  byteCount: number
}

/** RFC 7292, appendix B.2. node-forge's version is synchronous and would block the UI. */
export async function derivePkcs12Bytes(task: CryptoTask, derivation: Pkcs12Derivation): Promise<BinaryString> {
  const { hash, password, salt, iterationCount, purpose, byteCount } = derivation
  const prefix = PKCS12_PURPOSES[purpose].repeat(hash.blockLen)
  const roundCount = Math.ceil(byteCount / hash.outputLen)
  let input = repeatToBlocks(salt, hash.blockLen) + repeatToBlocks(password, hash.blockLen)
  let output = ''
  for (let round = 0; round < roundCount; round += 1) {
    const digest = await hashRepeatedly(createSubtask(task, round, roundCount), hash, prefix + input, iterationCount)
    output += digest
    input = addToBlocks(input, digest.padEnd(hash.blockLen, digest))
  }
  return output.slice(0, byteCount)
}

interface Pbkdf2Derivation extends DerivationParameters {
  hashName: string
  password: BinaryString
  byteCount: number
}

export async function derivePbkdf2Bytes(task: CryptoTask, derivation: Pbkdf2Derivation): Promise<BinaryString> {
  const { hashName, password, salt, iterationCount, byteCount } = derivation
  const { subtle } = task.crypto
  // HMAC pads its key with zeros, so one zero byte equals the empty password, which native libraries may refuse.
  const baseKey = await subtle.importKey('raw', toBytes(password || '\0'), 'PBKDF2', false, ['deriveBits'])
  const algorithm = { name: 'PBKDF2', hash: hashName, salt: toBytes(salt), iterations: iterationCount }
  const bits = await subtle.deriveBits(algorithm, baseKey, byteCount * 8)
  task.onProgress?.(1)
  return toBinaryString(bits)
}

/** OpenSSL's EVP_BytesToKey, as its traditional PEM encryption uses it. */
export function deriveOpenSslKey(password: BinaryString, salt: BinaryString, byteCount: number): BinaryString {
  let key = ''
  let digest = ''
  while (key.length < byteCount) {
    digest = toBinaryString(md5(toBytes(digest + password + salt)))
    key += digest
  }
  return key.slice(0, byteCount)
}
