export interface CertificateContent {
  subject: string
}
