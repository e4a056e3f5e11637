import { memoizeByOwner } from '@keystow/core'
import { type BinaryString, encodePem, parsePem, parseSigningRequest } from '@keystow/core/certificates/formats'
import { createKeyContent } from '../keys/keyContent'
import { getUnixTimeInDays } from '../sample-data/builders'
import type { CloudState } from '../state/cloudState'
import { getPrivateKey } from './keyConversion'
import { completePolicy } from './policies'
import { type CertificateTemplate, type Signer, signCertificate } from './signing'

const AUTHORITY_SUBJECT = 'CN=Example Issuing CA,O=Example Ltd'
const AUTHORITY_VALIDITY_DAYS = 20 * 365

const getAuthority = memoizeByOwner(async (state: CloudState): Promise<Signer & { der: BinaryString }> => {
  const privateKey = await getPrivateKey(state, createKeyContent({ kty: 'EC' }))
  const signer = { subject: AUTHORITY_SUBJECT, privateKey }
  const template = {
    properties: {
      subject: AUTHORITY_SUBJECT,
      ekus: [],
      key_usage: ['keyCertSign'],
      validity_months: 0,
      basic_constraints: { ca: true },
    },
    publicKey: privateKey,
    nbf: getUnixTimeInDays(-AUTHORITY_VALIDITY_DAYS),
    exp: getUnixTimeInDays(AUTHORITY_VALIDITY_DAYS),
  }
  return { ...signer, der: await signCertificate(state.crypto, template, signer) }
})

/** One authority per cloud stands in for every named issuer. Returns the certificate and then the authority's own. */
export async function issueFromAuthority(
  state: CloudState,
  template: CertificateTemplate
): Promise<[BinaryString, BinaryString]> {
  const authority = await getAuthority(state)
  return [await signCertificate(state.crypto, template, authority), authority.der]
}

/** Plays an outside authority in tests: returns the PEM chain for a PEM signing request, valid for a year. */
export async function signRequest(state: CloudState, signingRequest: string): Promise<string> {
  const [block] = await parsePem(state, signingRequest)
  const { subject, publicKey } = parseSigningRequest(block?.der ?? '')
  const properties = completePolicy({ x509_props: { subject, key_usage: [] } }).x509_props
  const chain = await issueFromAuthority(state, {
    properties,
    publicKey,
    nbf: getUnixTimeInDays(0),
    exp: getUnixTimeInDays(365),
  })
  return chain.map((der) => encodePem('CERTIFICATE', der)).join('')
}
