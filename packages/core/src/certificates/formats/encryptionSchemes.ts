import { md5, sha1 } from '@noble/hashes/legacy.js'
import { sha224, sha256, sha384, sha512 } from '@noble/hashes/sha2.js'
import type { CHash } from '@noble/hashes/utils.js'
import { CIPHERS, type Cipher } from './ciphers'
import { CertificateFileError } from './fileProblem'
import { OIDS } from './oids'

export const DIGESTS: Record<string, CHash> = {
  '1.2.840.113549.2.5': md5,
  [OIDS.sha1]: sha1,
  '2.16.840.1.101.3.4.2.4': sha224,
  [OIDS.sha256]: sha256,
  '2.16.840.1.101.3.4.2.2': sha384,
  '2.16.840.1.101.3.4.2.3': sha512,
}

/** `hashName` is the name in WebCrypto. */
export const HMACS: Record<string, { hash: CHash; hashName: string }> = {
  [OIDS.hmacWithSha1]: { hash: sha1, hashName: 'SHA-1' },
  [OIDS.hmacWithSha256]: { hash: sha256, hashName: 'SHA-256' },
  '1.2.840.113549.2.10': { hash: sha384, hashName: 'SHA-384' },
  '1.2.840.113549.2.11': { hash: sha512, hashName: 'SHA-512' },
}

export const PBES2_CIPHERS: Record<string, Cipher> = {
  '2.16.840.1.101.3.4.1.2': CIPHERS['AES-128-CBC'],
  '2.16.840.1.101.3.4.1.22': CIPHERS['AES-192-CBC'],
  [OIDS.aes256Cbc]: CIPHERS['AES-256-CBC'],
  '1.2.840.113549.3.7': CIPHERS['DES-EDE3-CBC'],
  '1.3.14.3.2.7': CIPHERS['DES-CBC'],
}

/** Each derives its key and IV with SHA-1. */
export const PKCS12_CIPHERS: Record<string, Cipher> = {
  [OIDS.pbeWithSha1And3Des]: CIPHERS['DES-EDE3-CBC'],
  '1.2.840.113549.1.12.1.4': CIPHERS['DES-EDE-CBC'],
  '1.2.840.113549.1.12.1.5': CIPHERS['RC2-CBC'],
  '1.2.840.113549.1.12.1.6': CIPHERS['RC2-40-CBC'],
}

export const PBES1_SCHEMES: Record<string, { hash: CHash; cipher: Cipher }> = {
  '1.2.840.113549.1.5.3': { hash: md5, cipher: CIPHERS['DES-CBC'] },
  '1.2.840.113549.1.5.6': { hash: md5, cipher: CIPHERS['RC2-64-CBC'] },
  '1.2.840.113549.1.5.10': { hash: sha1, cipher: CIPHERS['DES-CBC'] },
  '1.2.840.113549.1.5.11': { hash: sha1, cipher: CIPHERS['RC2-64-CBC'] },
}

export function getSupportedEntry<Entry>(table: Record<string, Entry>, identifier: string): Entry {
  const entry = table[identifier]
  if (!entry) throw new CertificateFileError('unsupported_encryption')
  return entry
}
