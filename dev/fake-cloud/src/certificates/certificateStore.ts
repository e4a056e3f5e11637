import { isSameName, memoizeByOwner, type Tags } from '@keystow/core'
import { CONTENT_TYPES, SELF_ISSUER } from '@keystow/core/certificates'
import {
  type BinaryString,
  encodeBase64,
  encodePassword,
  fromHex,
  getThumbprint,
  parseCertificate,
  writePem,
  writePfx,
} from '@keystow/core/certificates/formats'
import { FakeHttpError } from '../http/responses'
import type { VaultContext } from '../items/itemBodies'
import type { KeyContent } from '../keys/keyContent'
import { addManagedKey } from '../keys/managedKey'
import { type FakeAttributes, type FakeItem, type FakeVersion, getCurrentVersion } from '../state/item'
import { addVersion, assertNameIsWritable, assertValidTags, findItem } from '../state/itemStore'
import { issueFromAuthority } from './authority'
import type { CertificateContent, FakePolicy } from './certificateContent'
import { encodeBase64Url, getPrivateKey } from './keyConversion'
import { createPolicyKey } from './policies'
import { signCertificate } from './signing'

export type FakeCertificate = FakeItem<'certificate'>
export type CertificateVersion = FakeVersion<'certificate'>
/** DER, the leaf first. */
export type EncodedChain = [BinaryString, ...BinaryString[]]

interface IssuedParts {
  x5t: string
  cer?: string
  secretValue: string
}

/** Throws Azure's error when a create or an import cannot use `name`. */
export function assertCanAddCertificate({ vault }: VaultContext, name: string, tags: Tags | undefined): void {
  assertNameIsWritable(vault, 'certificate', name)
  assertValidTags(tags)
  for (const item of [findItem(vault, 'secret', name), findItem(vault, 'key', name)]) {
    if (item && !item.managed && item.status !== 'purged') {
      throw new FakeHttpError(409, 'Conflict', `A ${item.kind} with the name ${name} already exists in this vault.`)
    }
  }
  const certificate = findItem(vault, 'certificate', name)
  if (certificate?.status === 'live' && getCurrentVersion(certificate).content.operation?.status === 'inProgress') {
    const message =
      "A new key vault certificate can not be created or imported while a pending key vault certificate's status is inProgress."
    throw new FakeHttpError(409, 'Forbidden', message)
  }
}

/** Signs a certificate as the policy's issuer would. */
export async function issueChain(
  { state }: VaultContext,
  policy: FakePolicy,
  key: KeyContent,
  validity: { nbf: number; exp: number }
): Promise<EncodedChain> {
  const privateKey = await getPrivateKey(state, key)
  const template = { properties: policy.x509_props, publicKey: privateKey, ...validity }
  if (!isSameName(policy.issuer.name, SELF_ISSUER)) return issueFromAuthority(state, template)
  return [await signCertificate(state.crypto, template, { subject: policy.x509_props.subject, privateKey })]
}

/** As in Azure, the secret has no password, and it lacks the key when that is not exportable. */
async function encodeIssuedParts(
  { state }: VaultContext,
  policy: FakePolicy,
  key: KeyContent,
  chain: EncodedChain
): Promise<IssuedParts> {
  const privateKey = policy.key_props.exportable ? await getPrivateKey(state, key) : null
  const entries = { chain: chain.map((der) => ({ der })), privateKey }
  const protection = { scheme: 'tripleDes', password: encodePassword(''), iterationCount: 100 } as const
  const isPem = policy.secret_props.contentType === CONTENT_TYPES.pem
  return {
    x5t: encodeBase64Url(fromHex(getThumbprint({ der: chain[0] }))),
    cer: encodeBase64(chain[0]),
    secretValue: isPem ? await writePem(state, entries) : encodeBase64(await writePfx(state, entries, protection)),
  }
}

interface VersionSource extends Pick<CertificateContent, 'policy' | 'operation'> {
  name: string
  key: KeyContent
  tags?: Tags
  attributes: Partial<FakeAttributes>
}

/** Adds the version with its managed secret and key. It replaces the unissued version of a first request. */
export function addIssuedVersion(
  { state, vault }: VaultContext,
  { name, policy, operation, key, tags, attributes }: VersionSource,
  { x5t, cer, secretValue }: IssuedParts
): FakeCertificate {
  const { item, version } = addVersion(state, vault, 'certificate', name, {
    content: { policy, operation, x5t, cer },
    tags,
    attributes,
  })
  item.versions = item.versions.filter(({ content }) => content.x5t)
  const linkedInput = { versionId: version.id, attributes: version.attributes, tags }
  const secretContent = { value: secretValue, contentType: policy.secret_props.contentType }
  addVersion(state, vault, 'secret', name, { ...linkedInput, content: secretContent, managed: true })
  addManagedKey(state, vault, name, { ...linkedInput, content: key })
  return item
}

/** The version's dates are those of the leaf. */
export async function storeChain(
  context: VaultContext,
  source: VersionSource,
  chain: EncodedChain
): Promise<FakeCertificate> {
  const { notBefore, notAfter } = parseCertificate(chain[0])
  const attributes = { ...source.attributes, nbf: notBefore / 1000, exp: notAfter / 1000 }
  return addIssuedVersion(
    context,
    { ...source, attributes },
    await encodeIssuedParts(context, source.policy, source.key, chain)
  )
}

export function findLinkedVersion<Kind extends 'secret' | 'key'>(
  { vault }: VaultContext,
  kind: Kind,
  { name }: FakeCertificate,
  { id }: CertificateVersion
): FakeVersion<Kind> | undefined {
  return findItem(vault, kind, name)?.versions.find((version) => version.id === id)
}

/** Concurrent requests share one result. */
const getSampleTask = memoizeByOwner((_version: CertificateVersion): { promise?: Promise<void> } => ({}))

/** Gives a sample version its key, certificate and secret value on its first read. */
export async function materializeVersion(
  context: VaultContext,
  item: FakeCertificate,
  version: CertificateVersion
): Promise<void> {
  const { content, attributes } = version
  if (!content.x5t || content.cer) return

  async function signSample(): Promise<void> {
    const key = findLinkedVersion(context, 'key', item, version)?.content ?? createPolicyKey(content.policy)
    const chain = await issueChain(context, content.policy, key, { nbf: attributes.nbf ?? 0, exp: attributes.exp ?? 0 })
    const { secretValue, ...publicParts } = await encodeIssuedParts(context, content.policy, key, chain)
    const secret = findLinkedVersion(context, 'secret', item, version)
    if (secret) secret.content.value = secretValue
    Object.assign(content, publicParts)
  }
  const task = getSampleTask(version)
  task.promise ??= signSample()
  await task.promise
}
