import { describeCertificateImport } from './describeCertificateImport'
import { describeJwkImport } from './describeJwkImport'

const DER_SEQUENCE_TAG = 0x30

/** DER starts with a sequence and PEM has a marker. Bare base64 has no brace. */
function isJwkFile(bytes: Uint8Array): boolean {
  const text = Buffer.from(bytes).toString('latin1').replaceAll('\0', '')
  return bytes[0] !== DER_SEQUENCE_TAG && text.includes('{') && (text.includes('kty') || !text.includes('-----BEGIN'))
}

/** Chooses the importer by the file's content. */
export async function describeImport(bytes: Uint8Array, password?: string): Promise<object> {
  return isJwkFile(bytes) ? describeJwkImport(bytes) : describeCertificateImport(bytes, password)
}
