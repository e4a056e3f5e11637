import type { WebCrypto } from '../../platform'
import { type BinaryString, toBinaryString, toBytes } from './bytes'
import { forge } from './forge'

export interface Cipher {
  family: 'AES' | 'DES' | 'RC2'
  keyByteCount: number
}

/** All in CBC mode, by OpenSSL's names. */
export const CIPHERS = {
  'AES-128-CBC': { family: 'AES', keyByteCount: 16 },
  'AES-192-CBC': { family: 'AES', keyByteCount: 24 },
  'AES-256-CBC': { family: 'AES', keyByteCount: 32 },
  'DES-EDE3-CBC': { family: 'DES', keyByteCount: 24 },
  'DES-EDE-CBC': { family: 'DES', keyByteCount: 16 },
  'DES-CBC': { family: 'DES', keyByteCount: 8 },
  'RC2-CBC': { family: 'RC2', keyByteCount: 16 },
  'RC2-64-CBC': { family: 'RC2', keyByteCount: 8 },
  'RC2-40-CBC': { family: 'RC2', keyByteCount: 5 },
} as const satisfies Record<string, Cipher>

export interface CipherKey {
  cipher: Cipher
  key: BinaryString
  iv: BinaryString
}

type Direction = 'encrypt' | 'decrypt'

function runLegacyCipher(direction: Direction, { cipher, key, iv }: CipherKey, input: BinaryString): BinaryString {
  const isEncryption = direction === 'encrypt'
  const createDes = (): ReturnType<typeof forge.cipher.createCipher> => {
    // Repeating a short key turns Triple DES into its two-key form or into single DES.
    const des = forge.cipher[isEncryption ? 'createCipher' : 'createDecipher']('3DES-CBC', key.padEnd(24, key))
    des.start({ iv })
    return des
  }
  const createRc2 = (): ReturnType<typeof forge.rc2.createEncryptionCipher> => {
    const rc2 = forge.rc2[isEncryption ? 'createEncryptionCipher' : 'createDecryptionCipher'](key, key.length * 8)
    rc2.start(iv)
    return rc2
  }

  const instance = cipher.family === 'DES' ? createDes() : createRc2()
  instance.update(forge.util.createBuffer(input))
  if (!instance.finish()) throw new Error(`The ${cipher.family} padding is invalid`)
  return instance.output.getBytes()
}

/** Rejects when the padding of a decrypted input is invalid. AES runs in native code. */
export async function runCipher(
  { subtle }: WebCrypto,
  direction: Direction,
  cipherKey: CipherKey,
  input: BinaryString
): Promise<BinaryString> {
  if (cipherKey.cipher.family !== 'AES') return runLegacyCipher(direction, cipherKey, input)
  const key = await subtle.importKey('raw', toBytes(cipherKey.key), 'AES-CBC', false, [direction])
  return toBinaryString(await subtle[direction]({ name: 'AES-CBC', iv: toBytes(cipherKey.iv) }, key, toBytes(input)))
}
