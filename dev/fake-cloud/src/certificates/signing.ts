import type { WebCrypto } from '@keystow/core'
import {
  type Asn1,
  type BinaryString,
  CURVES,
  createBitString,
  createNumber,
  createOid,
  createPublicKeyInfo,
  createSequence,
  createSet,
  createTagged,
  createTypedValue,
  createUnsignedInteger,
  encodeDer,
  encodePkcs8,
  getRandomBytes,
  type PrivateKey,
  type PublicKey,
  toBinaryString,
  toBytes,
} from '@keystow/core/certificates/formats'
import type { FakePolicy } from './certificateContent'
import { createExtensions, createName, createTime } from './x509Fields'

const SHA256_WITH_RSA_OID = '1.2.840.113549.1.1.11'
const EXTENSION_REQUEST_OID = '1.2.840.113549.1.9.14'
/** Each curve signs with the digest of its size. */
const ECDSA_OIDS = {
  'P-256': '1.2.840.10045.4.3.2',
  'P-256K': '1.2.840.10045.4.3.2',
  'P-384': '1.2.840.10045.4.3.3',
  'P-521': '1.2.840.10045.4.3.4',
}

export interface Signer {
  subject: string
  privateKey: PrivateKey
}

export interface CertificateTemplate {
  properties: FakePolicy['x509_props']
  publicKey: PublicKey
  /** Unix seconds. */
  nbf: number
  exp: number
}

function createSignatureAlgorithm(key: PrivateKey): Asn1 {
  return key.type === 'RSA' ? createTypedValue(SHA256_WITH_RSA_OID) : createSequence(createOid(ECDSA_OIDS[key.curve]))
}

async function signMessage(
  { subtle }: WebCrypto,
  key: PrivateKey,
  message: BinaryString
): Promise<Uint8Array | ArrayBuffer> {
  if (key.type === 'EC') return CURVES[key.curve].ecdsa.sign(toBytes(message), toBytes(key.d), { format: 'der' })
  const algorithm = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' }
  const signingKey = await subtle.importKey('pkcs8', toBytes(encodePkcs8(key)), algorithm, false, ['sign'])
  return subtle.sign(algorithm, signingKey, toBytes(message))
}

async function encodeSigned(crypto: WebCrypto, key: PrivateKey, body: Asn1): Promise<BinaryString> {
  const signature = toBinaryString(await signMessage(crypto, key, encodeDer(body)))
  return encodeDer(createSequence(body, createSignatureAlgorithm(key), createBitString(signature)))
}

/** Returns an X.509 version 3 certificate as DER. */
export function signCertificate(
  crypto: WebCrypto,
  { properties, publicKey, nbf, exp }: CertificateTemplate,
  signer: Signer
): Promise<BinaryString> {
  const body = createSequence(
    createTagged(0, [createNumber(2)]),
    createUnsignedInteger(`\x4b${getRandomBytes(crypto, 15)}`),
    createSignatureAlgorithm(signer.privateKey),
    createName(signer.subject),
    createSequence(createTime(nbf), createTime(exp)),
    createName(properties.subject),
    createPublicKeyInfo(publicKey),
    createTagged(3, [createExtensions(properties)])
  )
  return encodeSigned(crypto, signer.privateKey, body)
}

/** Returns a PKCS #10 request as DER. */
export function createSigningRequest(
  crypto: WebCrypto,
  properties: FakePolicy['x509_props'],
  key: PrivateKey
): Promise<BinaryString> {
  const body = createSequence(
    createNumber(0),
    createName(properties.subject),
    createPublicKeyInfo(key),
    createTagged(0, [createTypedValue(EXTENSION_REQUEST_OID, createSet(createExtensions(properties)))])
  )
  return encodeSigned(crypto, key, body)
}
