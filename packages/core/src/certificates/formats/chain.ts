import type { BinaryString } from './bytes'
import { OIDS } from './oids'
import { isSamePublicKey, type PublicKey } from './publicKey'
import { hasContextTag, parseAsn1, readChildren, readContent } from './readAsn1'
import type { X509Certificate } from './x509'

/** The certificate itself, then each issuer in turn. */
export type CertificateChain = [leaf: X509Certificate, ...issuers: X509Certificate[]]

function readSubjectKeyId({ extensions }: X509Certificate): BinaryString | undefined {
  const value = extensions.get(OIDS.subjectKeyIdentifier)
  return value && readContent(parseAsn1(value))
}

function readAuthorityKeyId({ extensions }: X509Certificate): BinaryString | undefined {
  const value = extensions.get(OIDS.authorityKeyIdentifier)
  const keyIdField = value && readChildren(parseAsn1(value)).find((field) => hasContextTag(field, 0))
  return keyIdField && readContent(keyIdField)
}

/** An authority can renew with a new key under the same name, so the key identifier decides between `candidates`. */
function selectIssuer(certificate: X509Certificate, candidates: X509Certificate[]): X509Certificate | undefined {
  if (candidates.length < 2) return candidates[0]
  const keyId = readAuthorityKeyId(certificate)
  return candidates.find((candidate) => keyId && readSubjectKeyId(candidate) === keyId) ?? candidates[0]
}

/**
 * Returns the chain of the certificate for `publicKey`, or null when there is none. Duplicates and unrelated
 * certificates are left out. Among equally suitable candidates, the one that expires last is taken.
 */
export function buildChain(certificates: readonly X509Certificate[], publicKey: PublicKey): CertificateChain | null {
  const latestFirst = [...certificates].sort((first, second) => second.notAfter - first.notAfter)
  const leaf = latestFirst.find((certificate) => isSamePublicKey(publicKey, certificate.publicKey))
  if (!leaf) return null

  const candidatesBySubject = new Map<string, X509Certificate[]>()
  for (const certificate of latestFirst) {
    if (isSamePublicKey(publicKey, certificate.publicKey)) continue
    const subject = certificate.subject.toLowerCase()
    const candidates = candidatesBySubject.get(subject) ?? []
    candidates.push(certificate)
    candidatesBySubject.set(subject, candidates)
  }

  function takeIssuer(certificate: X509Certificate): X509Certificate | undefined {
    const subject = certificate.issuer.toLowerCase()
    const candidates = candidatesBySubject.get(subject) ?? []
    candidatesBySubject.delete(subject)
    return selectIssuer(certificate, candidates)
  }

  const chain: CertificateChain = [leaf]
  for (let issuer = takeIssuer(leaf); issuer; issuer = takeIssuer(issuer)) chain.push(issuer)
  return chain
}
