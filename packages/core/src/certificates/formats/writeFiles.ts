import { type BinaryString, getRandomBytes } from './bytes'
import type { CryptoTask } from './cryptoTask'
import { OIDS } from './oids'
import { encryptPkcs8, type Protection } from './passwordEncryption'
import { encodePem } from './pem'
import { computePfxMac } from './pfxMac'
import { encodePkcs8, type PrivateKey } from './privateKey'
import type { Asn1 } from './readAsn1'
import {
  createNumber,
  createOctetString,
  createOid,
  createSequence,
  createSet,
  createTagged,
  createTypedValue,
  encodeDer,
} from './writeAsn1'

interface FileEntries {
  /** The leaf is first. */
  chain: readonly { der: BinaryString }[]
  privateKey: PrivateKey | null
}

/** Returns the PKCS #8 key, encrypted when `protection` is given, and then the chain. */
export async function writePem(
  task: CryptoTask,
  { chain, privateKey }: FileEntries,
  protection?: Protection
): Promise<string> {
  const certificateBlocks = chain.map(({ der }) => encodePem('CERTIFICATE', der)).join('')
  if (!privateKey) return certificateBlocks
  const pkcs8 = encodePkcs8(privateKey)
  if (!protection) return encodePem('PRIVATE KEY', pkcs8) + certificateBlocks
  return encodePem('ENCRYPTED PRIVATE KEY', encodeDer(await encryptPkcs8(task, pkcs8, protection))) + certificateBlocks
}

function createOctetsValue(oid: string, content: BinaryString): Asn1 {
  return createTypedValue(oid, createTagged(0, [createOctetString(content)]))
}

/** Windows and Java pair the key with its certificate by the local key id of the two bags. */
function createBag(oid: string, value: Asn1, hasKeyId: boolean): Asn1 {
  const keyId = createTypedValue(OIDS.localKeyId, createSet(createOctetString('\x01\0\0\0')))
  return createSequence(createOid(oid), createTagged(0, [value]), ...(hasKeyId ? [createSet(keyId)] : []))
}

/** Returns a PKCS #12 file. Only the key is encrypted; the MAC covers the certificates too. */
export async function writePfx(
  task: CryptoTask,
  { chain, privateKey }: FileEntries,
  protection: Protection
): Promise<BinaryString> {
  const certificateBags = chain.map(({ der }, index) =>
    createBag(OIDS.certBag, createOctetsValue(OIDS.x509Certificate, der), index === 0)
  )
  const safes = [createSequence(...certificateBags)]
  if (privateKey) {
    const encryptedKey = await encryptPkcs8({ crypto: task.crypto }, encodePkcs8(privateKey), protection)
    safes.push(createSequence(createBag(OIDS.shroudedKeyBag, encryptedKey, true)))
  }
  const content = encodeDer(createSequence(...safes.map((safe) => createOctetsValue(OIDS.data, encodeDer(safe)))))

  const algorithm = createTypedValue(protection.scheme === 'aes' ? OIDS.sha256 : OIDS.sha1)
  const derivationFields = [createOctetString(getRandomBytes(task.crypto, 16)), createNumber(protection.iterationCount)]
  const mac = await computePfxMac(task, content, { algorithm, derivationFields, password: protection.password })
  const macData = createSequence(createSequence(algorithm, createOctetString(mac)), ...derivationFields)
  return encodeDer(createSequence(createNumber(3), createOctetsValue(OIDS.data, content), macData))
}
