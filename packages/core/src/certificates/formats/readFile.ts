import type { BinaryString } from './bytes'
import { type CryptoTask, createSubtask, mapInSlices } from './cryptoTask'
import type { FileContents } from './fileContents'
import { CertificateFileError } from './fileProblem'
import { OIDS } from './oids'
import { tryPassword } from './password'
import { decryptTraditionalPem, decryptWithPassword } from './passwordEncryption'
import { type PemBlock, parseBase64, parsePem, toPemText } from './pem'
import { type PrivateKey, readPrivateKey } from './privateKey'
import { hasContextTag, hasType, parseAsn1, readChildren, readExplicit, readTypedValue } from './readAsn1'
import { isPfx, readPfx } from './readPfx'
import { encodeDer } from './writeAsn1'
import { parseCertificate, type X509Certificate } from './x509'

const SEQUENCE_TAG = '\x30'
const CERTIFICATE_LABEL_PATTERN = /CERTIFICATE$|^(PKCS7|PKCS #7 SIGNED DATA|CMS)$/

/** `der` is one certificate or a PKCS #7 bundle, which Microsoft's authority also labels `CERTIFICATE`. */
function extractCertificates(der: BinaryString): BinaryString[] {
  const node = parseAsn1(der)
  const fields = readChildren(node)
  if (hasType(fields[0], 'OID')) {
    const { oid, value } = readTypedValue(node)
    if (oid !== OIDS.signedData) throw new CertificateFileError('unrecognized_format')
    const certificateSet = readChildren(readExplicit(value)).find((field) => hasContextTag(field, 0))
    return certificateSet ? readChildren(certificateSet).map(encodeDer) : []
  }
  if (!hasType(fields[2], 'BITSTRING')) return []
  // OpenSSL's trusted certificates and padded downloads have bytes after the certificate.
  return [der.slice(0, encodeDer(node).length)]
}

async function readCertificates(task: CryptoTask, containers: readonly BinaryString[]): Promise<X509Certificate[]> {
  const certificateLists = await mapInSlices(createSubtask(task, 0, 2), containers, extractCertificates)
  return mapInSlices(createSubtask(task, 1, 2), certificateLists.flat(), parseCertificate)
}

async function readPemKey(
  task: CryptoTask,
  blocks: readonly PemBlock[],
  passwordText: string
): Promise<PrivateKey | null> {
  const keyBlocks = blocks.filter(({ label }) => label.endsWith('PRIVATE KEY'))
  const [block] = keyBlocks
  if (!block) return null
  const { label, der, encryption } = block
  if (keyBlocks.some((other) => other.der !== der)) throw new CertificateFileError('multiple_private_keys')
  if (!/^(RSA |EC |ENCRYPTED )?PRIVATE KEY$/.test(label)) throw new CertificateFileError('unsupported_key_type')
  if (!encryption && label !== 'ENCRYPTED PRIVATE KEY') return readPrivateKey(parseAsn1(der))

  const keyInfo = await tryPassword(passwordText, (password) =>
    encryption
      ? decryptTraditionalPem(task, encryption, der, password)
      : decryptWithPassword(task, readChildren(parseAsn1(der)), password)
  )
  return readPrivateKey(keyInfo)
}

/** Detects the format by content: PEM, or PKCS #12, PKCS #7 or a certificate as binary or as bare base64. */
export async function readFileContents(
  task: CryptoTask,
  content: BinaryString,
  password?: string
): Promise<FileContents> {
  const text = toPemText(content)
  const blocks = await parsePem(createSubtask(task, 0, 3), text)
  if (blocks.length > 0) {
    const containers = blocks.filter(({ label }) => CERTIFICATE_LABEL_PATTERN.test(label)).map(({ der }) => der)
    return {
      format: 'pem',
      certificates: await readCertificates(createSubtask(task, 1, 3), containers),
      privateKey: await readPemKey(createSubtask(task, 2, 3), blocks, password ?? ''),
    }
  }

  const der = content.startsWith(SEQUENCE_TAG) ? content : parseBase64(text)
  if (!der?.startsWith(SEQUENCE_TAG)) throw new CertificateFileError('unrecognized_format')
  const node = parseAsn1(der)
  return isPfx(node)
    ? readPfx(task, node, password)
    : { format: 'der', certificates: await readCertificates(task, [der]), privateKey: null }
}
