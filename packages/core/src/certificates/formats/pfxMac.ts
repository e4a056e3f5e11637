import { hmac } from '@noble/hashes/hmac.js'
import type { CHash } from '@noble/hashes/utils.js'
import { type BinaryString, toBinaryString, toBytes } from './bytes'
import type { CryptoTask } from './cryptoTask'
import { DIGESTS, getSupportedEntry, HMACS } from './encryptionSchemes'
import { CertificateFileError } from './fileProblem'
import { derivePkcs12Bytes, readDerivationParameters } from './keyDerivation'
import { OIDS } from './oids'
import type { EncodedPassword } from './password'
import { derivePbkdf2Key } from './passwordEncryption'
import { type Asn1, readChildren, readNumber, readTypedValue } from './readAsn1'

const MAX_MAC_KEY_BYTES = 128

interface MacKey {
  hash: CHash
  key: BinaryString
}

/** RFC 9579. */
async function derivePbmac1Key(
  task: CryptoTask,
  parameters: Asn1 | undefined,
  password: EncodedPassword
): Promise<MacKey> {
  const [derivation, hmacAlgorithm] = readChildren(parameters)
  const byteCount = readNumber(readChildren(readTypedValue(derivation).value)[2])
  if (byteCount > MAX_MAC_KEY_BYTES) throw new CertificateFileError('malformed_file')
  const { hash } = getSupportedEntry(HMACS, readTypedValue(hmacAlgorithm).oid)
  return { hash, key: await derivePbkdf2Key(task, derivation, password, byteCount) }
}

interface MacParameters {
  algorithm: Asn1 | undefined
  /** The salt and iteration count fields of the MacData. */
  derivationFields: readonly Asn1[]
  password: EncodedPassword
}

async function deriveMacKey(
  task: CryptoTask,
  { algorithm, derivationFields, password }: MacParameters
): Promise<MacKey> {
  const { oid, value } = readTypedValue(algorithm)
  if (oid === OIDS.pbmac1) return derivePbmac1Key(task, value, password)
  const hash = getSupportedEntry(DIGESTS, oid)
  const derivation = { ...readDerivationParameters(derivationFields), hash, password: password.utf16 }
  return { hash, key: await derivePkcs12Bytes(task, { ...derivation, purpose: 'mac', byteCount: hash.outputLen }) }
}

export async function computePfxMac(
  task: CryptoTask,
  content: BinaryString,
  parameters: MacParameters
): Promise<BinaryString> {
  const { hash, key } = await deriveMacKey(task, parameters)
  return toBinaryString(hmac(hash, toBytes(key), toBytes(content)))
}
