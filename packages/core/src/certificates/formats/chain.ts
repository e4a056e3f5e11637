import { isSamePublicKey, type PublicKey } from './publicKey'
import type { X509Certificate } from './x509'

/** The certificate itself, then each issuer in turn. */
export type CertificateChain = [leaf: X509Certificate, ...issuers: X509Certificate[]]

/**
 * Returns the chain of the certificate for `publicKey`, or null when there is none. Duplicates and unrelated
 * certificates are left out. Among several candidates, the one that expires last is taken.
 */
export function buildChain(certificates: readonly X509Certificate[], publicKey: PublicKey): CertificateChain | null {
  const byExpiry = [...certificates].sort((first, second) => first.notAfter - second.notAfter)
  const leaf = byExpiry.filter((certificate) => isSamePublicKey(publicKey, certificate.publicKey)).at(-1)
  if (!leaf) return null

  const otherCertificates = byExpiry.filter((certificate) => !isSamePublicKey(publicKey, certificate.publicKey))
  const bySubject = new Map(otherCertificates.map((certificate) => [certificate.subject.toLowerCase(), certificate]))
  const takeIssuer = ({ issuer }: X509Certificate): X509Certificate | undefined => {
    const certificate = bySubject.get(issuer.toLowerCase())
    bySubject.delete(issuer.toLowerCase())
    return certificate
  }

  const chain: CertificateChain = [leaf]
  for (let issuer = takeIssuer(leaf); issuer; issuer = takeIssuer(issuer)) chain.push(issuer)
  return chain
}
