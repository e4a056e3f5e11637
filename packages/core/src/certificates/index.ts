export * from './alternativeNames'
export * from './certificateFiles'
export {
  type CertificateOperation,
  CONTENT_TYPES,
  type KeyFileFormat,
} from './certificateSchemas'
export * from './certificateWrites'
export type { Contact } from './contactsApi'
export type { CertificateChain } from './formats/chain'
export type { CryptoTask } from './formats/cryptoTask'
export type { FileProblem, FileResult } from './formats/fileProblem'
export { getModulusBitCount, type PublicKey } from './formats/publicKey'
export { getThumbprint, type X509Certificate } from './formats/x509'
export {
  ISSUER_PROVIDERS,
  type Issuer,
  type IssuerAdministrator,
  type IssuerInput,
} from './issuersApi'
export * from './policySettings'
export * from './subject'
