import { sha1 } from '@noble/hashes/legacy.js'
import { type BinaryString, getRandomBytes } from './bytes'
import { CIPHERS, type Cipher, type CipherKey, runCipher } from './ciphers'
import { type CryptoTask, createSubtask } from './cryptoTask'
import { getSupportedEntry, HMACS, PBES1_SCHEMES, PBES2_CIPHERS, PKCS12_CIPHERS } from './encryptionSchemes'
import { CertificateFileError } from './fileProblem'
import {
  deriveOpenSslKey,
  derivePbkdf2Bytes,
  derivePkcs12Bytes,
  hashRepeatedly,
  MAX_PBKDF2_ITERATIONS,
  readDerivationParameters,
} from './keyDerivation'
import { OIDS } from './oids'
import type { EncodedPassword } from './password'
import type { PemBlock } from './pem'
import { type Asn1, hasType, parseAsn1, readChildren, readContent, readTypedValue } from './readAsn1'
import { createNumber, createOctetString, createSequence, createTypedValue } from './writeAsn1'

export interface Protection {
  /** `aes` is PBES2 with AES-256 and SHA-256. `tripleDes` is the older scheme that every PKCS #12 reader knows. */
  scheme: 'aes' | 'tripleDes'
  password: EncodedPassword
  iterationCount: number
}

/** `algorithm` is the AlgorithmIdentifier of PBKDF2. */
export function derivePbkdf2Key(
  task: CryptoTask,
  algorithm: Asn1 | undefined,
  password: EncodedPassword,
  byteCount: number
): Promise<BinaryString> {
  const { oid, value } = readTypedValue(algorithm)
  if (oid !== OIDS.pbkdf2) throw new CertificateFileError('unsupported_encryption')
  const fields = readChildren(value)
  const hmacField = fields.slice(2).find((field) => hasType(field, 'SEQUENCE'))
  const { hashName } = getSupportedEntry(HMACS, hmacField ? readTypedValue(hmacField).oid : OIDS.hmacWithSha1)
  const parameters = readDerivationParameters(fields, MAX_PBKDF2_ITERATIONS)
  return derivePbkdf2Bytes(task, { ...parameters, hashName, password: password.utf8, byteCount })
}

async function deriveCipherKey(
  task: CryptoTask,
  algorithm: Asn1 | undefined,
  password: EncodedPassword
): Promise<CipherKey> {
  const { oid, value } = readTypedValue(algorithm)
  const fields = readChildren(value)
  if (oid === OIDS.pbes2) {
    const { oid: cipherOid, value: iv } = readTypedValue(fields[1])
    const cipher = getSupportedEntry(PBES2_CIPHERS, cipherOid)
    return { cipher, key: await derivePbkdf2Key(task, fields[0], password, cipher.keyByteCount), iv: readContent(iv) }
  }

  const pbes1Scheme = PBES1_SCHEMES[oid]
  if (pbes1Scheme) {
    const { salt, iterationCount } = readDerivationParameters(fields)
    const digest = await hashRepeatedly(task, pbes1Scheme.hash, password.utf8 + salt, iterationCount)
    return { cipher: pbes1Scheme.cipher, key: digest.slice(0, 8), iv: digest.slice(8, 16) }
  }

  const cipher = getSupportedEntry(PKCS12_CIPHERS, oid)
  const derivation = { ...readDerivationParameters(fields), hash: sha1, password: password.utf16 }
  const keyDerivation = { ...derivation, purpose: 'key', byteCount: cipher.keyByteCount } as const
  return {
    cipher,
    key: await derivePkcs12Bytes(createSubtask(task, 0, 2), keyDerivation),
    iv: await derivePkcs12Bytes(createSubtask(task, 1, 2), { ...derivation, purpose: 'iv', byteCount: 8 }),
  }
}

/** These ciphers do not authenticate, so a wrong key shows only as invalid padding or as plaintext that is not ASN.1. */
async function decryptAsn1(task: CryptoTask, cipherKey: CipherKey, ciphertext: BinaryString): Promise<Asn1> {
  const node = await runCipher(task.crypto, 'decrypt', cipherKey, ciphertext)
    .then(parseAsn1)
    .catch(() => undefined)
  if (!node || !hasType(node, 'SEQUENCE')) throw new CertificateFileError('wrong_password')
  return node
}

/** `fields` are an AlgorithmIdentifier and the ciphertext, as in an EncryptedPrivateKeyInfo. */
export async function decryptWithPassword(
  task: CryptoTask,
  [algorithm, ciphertext]: readonly Asn1[],
  password: EncodedPassword
): Promise<Asn1> {
  return decryptAsn1(task, await deriveCipherKey(task, algorithm, password), readContent(ciphertext))
}

export function decryptTraditionalPem(
  task: CryptoTask,
  { cipherName, iv }: NonNullable<PemBlock['encryption']>,
  ciphertext: BinaryString,
  password: EncodedPassword
): Promise<Asn1> {
  const cipher = getSupportedEntry<Cipher>(CIPHERS, cipherName.toUpperCase())
  const key = deriveOpenSslKey(password.utf8, iv.slice(0, 8), cipher.keyByteCount)
  return decryptAsn1(task, { cipher, key, iv }, ciphertext)
}

function createEncryptionAlgorithm({ crypto }: CryptoTask, { scheme, iterationCount }: Protection): Asn1 {
  const derivationFields = [createOctetString(getRandomBytes(crypto, 16)), createNumber(iterationCount)]
  if (scheme === 'tripleDes') return createTypedValue(OIDS.pbeWithSha1And3Des, createSequence(...derivationFields))
  const pbkdf2Parameters = createSequence(...derivationFields, createTypedValue(OIDS.hmacWithSha256))
  return createTypedValue(
    OIDS.pbes2,
    createSequence(
      createTypedValue(OIDS.pbkdf2, pbkdf2Parameters),
      createTypedValue(OIDS.aes256Cbc, createOctetString(getRandomBytes(crypto, 16)))
    )
  )
}

/** Returns an EncryptedPrivateKeyInfo. */
export async function encryptPkcs8(task: CryptoTask, pkcs8: BinaryString, protection: Protection): Promise<Asn1> {
  const algorithm = createEncryptionAlgorithm(task, protection)
  const cipherKey = await deriveCipherKey(task, algorithm, protection.password)
  return createSequence(algorithm, createOctetString(await runCipher(task.crypto, 'encrypt', cipherKey, pkcs8)))
}
