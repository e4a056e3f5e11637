import { type BinaryString, decodeBase64, encodeBase64, fromHex } from './bytes'
import { type CryptoTask, mapInSlices } from './cryptoTask'
import { CertificateFileError } from './fileProblem'

const BEGIN_MARKER = '-----BEGIN '
const ENCRYPTION_HEADER_PATTERN = /^\s*Proc-Type: *4, *ENCRYPTED\s+DEK-Info: *([\w-]+), *([0-9A-F]+)/i

export interface PemBlock {
  label: string
  der: BinaryString
  /** Set for a key in OpenSSL's traditional encrypted form. */
  encryption?: { cipherName: string; iv: BinaryString }
}

/**
 * PEM is ASCII, so every other byte can go: byte order marks, the zero bytes of UTF-16, and non-breaking spaces.
 * Escaped line breaks come from JSON and .env files.
 */
export function toPemText(content: BinaryString): string {
  return content.replace(/[^\t\n\r -~]+/g, '').replace(/\\[nr]/g, '\n')
}

/** Returns null when `text` holds anything besides base64 and white space. */
export function parseBase64(text: string): BinaryString | null {
  const base64 = text.replace(/\s+/g, '').replace(/={1,2}$/, '')
  if (base64 === '' || /[^A-Za-z0-9+/]/.test(base64)) return null
  return decodeBase64(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='))
}

function parseBlock(section: string): PemBlock {
  const [beginLine = '', label] = section.match(/^([A-Z0-9 #]+)-----/) ?? []
  const endIndex = section.indexOf(`-----END ${label}-----`)
  if (!label || endIndex === -1) throw new CertificateFileError('malformed_file')

  const body = section.slice(beginLine.length, endIndex)
  const [header = '', cipherName, iv] = body.match(ENCRYPTION_HEADER_PATTERN) ?? []
  const der = parseBase64(body.slice(header.length))
  if (!der) throw new CertificateFileError('malformed_file')
  return { label, der, encryption: cipherName && iv ? { cipherName, iv: fromHex(iv) } : undefined }
}

/** Ignores text between blocks. Unlike node-forge's parser, it accepts any indentation and line length. */
export function parsePem(task: CryptoTask, text: string): Promise<PemBlock[]> {
  return mapInSlices(task, text.split(BEGIN_MARKER).slice(1), parseBlock)
}

export function encodePem(label: string, der: BinaryString): string {
  const body = encodeBase64(der).replace(/.{1,64}/g, '$&\n')
  return `${BEGIN_MARKER}${label}-----\n${body}-----END ${label}-----\n`
}
