import type { PrivateKey } from './privateKey'
import type { X509Certificate } from './x509'

export interface FileContents {
  format: 'pfx' | 'pem' | 'der'
  /** In the file's order. */
  certificates: X509Certificate[]
  privateKey: PrivateKey | null
}
