import { getModulusBitCount, getThumbprint, readImportFile } from '@keystow/core/certificates'

/** Returns what the app's importer makes of a certificate file. The result holds no key material. */
export async function describeCertificateImport(bytes: Uint8Array, password?: string): Promise<object> {
  const { value, problem } = await readImportFile({ crypto }, bytes, password ?? '')
  if (!value) return { outcome: 'reject', errorCode: problem }

  const { chain, privateKey } = value
  const [leaf] = chain
  return {
    outcome: 'accept',
    thumbprintSha1: getThumbprint(leaf),
    subject: leaf.subject,
    notAfter: new Date(leaf.notAfter).toISOString(),
    keyType: privateKey.type,
    ...(privateKey.type === 'RSA' ? { keySize: getModulusBitCount(privateKey) } : { curve: privateKey.curve }),
    certificateCount: chain.length,
  }
}
