import type { BinaryString } from './bytes'
import { type CryptoTask, createSubtask, mapInSlices } from './cryptoTask'
import type { FileContents } from './fileContents'
import { CertificateFileError } from './fileProblem'
import { readDerivationParameters } from './keyDerivation'
import { OIDS } from './oids'
import { type EncodedPassword, tryPassword } from './password'
import { decryptWithPassword } from './passwordEncryption'
import { computePfxMac } from './pfxMac'
import { type PrivateKey, readPrivateKey } from './privateKey'
import { type Asn1, hasType, parseAsn1, readChildren, readContent, readExplicit, readTypedValue } from './readAsn1'
import { parseCertificate, type X509Certificate } from './x509'

/** Tools write one to three. Each can ask for a key derivation of its own. */
const MAX_SAFE_COUNT = 8

/** Above this count, finding out that the empty password is wrong takes seconds. */
const MAX_GUESS_ITERATIONS = 10_000

type SafeBag = ReturnType<typeof readTypedValue>

export function isPfx(node: Asn1): boolean {
  const [version, authSafe] = readChildren(node)
  return hasType(version, 'INTEGER') && readContent(version) === '\x03' && hasType(authSafe, 'SEQUENCE')
}

async function verifyMac(
  task: CryptoTask,
  macData: Asn1,
  content: BinaryString,
  password: EncodedPassword
): Promise<void> {
  const [digestInfo, ...derivationFields] = readChildren(macData)
  const [algorithm, expectedMac] = readChildren(digestInfo)
  const mac = await computePfxMac(task, content, { algorithm, derivationFields, password })
  if (mac !== readContent(expectedMac)) throw new CertificateFileError('wrong_password')
}

async function readSafe(task: CryptoTask, contentInfo: Asn1, password: EncodedPassword): Promise<Asn1> {
  const { oid, value } = readTypedValue(contentInfo)
  if (oid === OIDS.data) return parseAsn1(readContent(value))
  if (oid !== OIDS.encryptedData) throw new CertificateFileError('unsupported_encryption')
  const [, encryptedContentInfo] = readChildren(readExplicit(value))
  return decryptWithPassword(task, readChildren(encryptedContentInfo).slice(1), password)
}

async function readBags(task: CryptoTask, content: BinaryString, password: EncodedPassword): Promise<SafeBag[]> {
  const contentInfos = readChildren(parseAsn1(content))
  if (contentInfos.length > MAX_SAFE_COUNT) throw new CertificateFileError('too_many_iterations')
  const safes: Asn1[] = []
  for (const [index, contentInfo] of contentInfos.entries()) {
    safes.push(await readSafe(createSubtask(task, index, contentInfos.length), contentInfo, password))
  }
  return safes.flatMap(readChildren).map(readTypedValue)
}

function readCertificateBags(task: CryptoTask, bags: SafeBag[]): Promise<X509Certificate[]> {
  const certificateBags = bags.filter(({ oid }) => oid === OIDS.certBag)
  return mapInSlices(task, certificateBags, (bag) =>
    parseCertificate(readContent(readTypedValue(readExplicit(bag.value)).value))
  )
}

async function readKeyBag(task: CryptoTask, bags: SafeBag[], password: EncodedPassword): Promise<PrivateKey | null> {
  const [keyBag, otherKeyBag] = bags.filter(({ oid }) => oid === OIDS.keyBag || oid === OIDS.shroudedKeyBag)
  if (otherKeyBag) throw new CertificateFileError('multiple_private_keys')
  if (!keyBag) return null
  const keyInfo = readExplicit(keyBag.value)
  if (keyBag.oid === OIDS.keyBag) return readPrivateKey(keyInfo)
  return readPrivateKey(await decryptWithPassword(task, readChildren(keyInfo), password))
}

/** Reads a PKCS #12 file. node-forge's reader handles neither EC certificates nor non-ASCII passwords with AES. */
export function readPfx(task: CryptoTask, node: Asn1, passwordText: string | undefined): Promise<FileContents> {
  const [, authSafe, macData] = readChildren(node)
  const { oid, value } = readTypedValue(authSafe)
  if (oid !== OIDS.data) throw new CertificateFileError('unsupported_encryption')
  const content = readContent(value)
  const macIterationCount = macData ? readDerivationParameters(readChildren(macData).slice(1)).iterationCount : 0
  if (passwordText === undefined && macIterationCount > MAX_GUESS_ITERATIONS)
    throw new CertificateFileError('password_required')

  return tryPassword(passwordText ?? '', async (password) => {
    if (macData) await verifyMac(createSubtask(task, 0, 3), macData, content, password)
    const bagTask = createSubtask(task, 1, 3)
    const bags = await readBags(createSubtask(bagTask, 0, 2), content, password)
    const certificates = await readCertificateBags(createSubtask(bagTask, 1, 2), bags)
    return { format: 'pfx', certificates, privateKey: await readKeyBag(createSubtask(task, 2, 3), bags, password) }
  })
}
