import { assertNameIsUnused } from '../api/createItem'
import type { VaultApi } from '../api/vaultApi'
import { catchNotFound, VaultError } from '../http/VaultError'
import type { GuardedWrite } from '../http/writeOnce'
import { isSameName } from '../model/item'
import type { Tags, VaultAddress } from '../model/vault'
import type { WebCrypto } from '../platform'
import { type CertificateWithKey, createImportPayload } from './certificateFiles'
import type { CertificateOperation, CertificatePolicy, KeyFileFormat } from './certificateSchemas'
import type { Certificate, CertificateRequest } from './certificatesApi'
import type { Contact } from './contactsApi'
import { encodeBase64 } from './formats/bytes'
import type { CertificateChain } from './formats/chain'
import type { Issuer, IssuerInput } from './issuersApi'
import { getPolicyChanges, type PolicySettings, readPolicySettings } from './policySettings'

export function prepareCertificateCreation(
  api: VaultApi,
  vault: VaultAddress,
  request: CertificateRequest
): GuardedWrite<CertificateOperation> {
  return {
    async write() {
      await assertNameIsUnused(api, vault, { kind: 'certificate', name: request.name })
      return api.certificates.create(vault, request)
    },
    findResult: () => api.certificates.findOperation(vault, request.name),
  }
}

/** Requests a new version with the current policy. `previousRequestId` is that of the operation before this one. */
export function prepareRenewal(
  api: VaultApi,
  vault: VaultAddress,
  { name, tags }: { name: string; tags: Tags },
  previousRequestId: string | undefined
): GuardedWrite<CertificateOperation> {
  return {
    write: async () =>
      api.certificates.create(vault, { name, tags, policy: await api.certificates.getPolicy(vault, name) }),
    async findResult() {
      const operation = await api.certificates.findOperation(vault, name)
      return operation?.requestId === previousRequestId ? null : operation
    },
  }
}

export function prepareCancellation(
  api: VaultApi,
  vault: VaultAddress,
  name: string
): GuardedWrite<CertificateOperation> {
  return {
    write: () => api.certificates.cancelOperation(vault, name),
    async findResult() {
      const operation = await api.certificates.findOperation(vault, name)
      return operation?.isCancellationRequested ? operation : null
    },
  }
}

/** Returns the certificate when its current version is the leaf of `chain`. */
async function findStoredLeaf(
  api: VaultApi,
  vault: VaultAddress,
  name: string,
  [leaf]: CertificateChain
): Promise<Certificate | null> {
  const certificate = await catchNotFound(api.certificates.get(vault, { name }))
  return certificate?.encodedCertificate === encodeBase64(leaf.der) ? certificate : null
}

export function prepareMerge(
  api: VaultApi,
  vault: VaultAddress,
  name: string,
  chain: CertificateChain
): GuardedWrite<Certificate> {
  const encodedChain = chain.map(({ der }) => encodeBase64(der))
  return {
    write: () => api.certificates.merge(vault, name, encodedChain),
    findResult: () => findStoredLeaf(api, vault, name, chain),
  }
}

interface CertificateImport {
  name: string
  tags: Tags
  certificate: CertificateWithKey
  /** For a new certificate. A new version has the format of the policy, which is the one that apps expect. */
  format: KeyFileFormat
  /** True when the user has agreed to add a version to the certificate with this name. */
  isNewVersion: boolean
}

export function prepareImport(
  api: VaultApi,
  crypto: WebCrypto,
  vault: VaultAddress,
  { name, tags, certificate, format, isNewVersion }: CertificateImport
): GuardedWrite<Certificate> {
  return {
    async write() {
      if (!isNewVersion) await assertNameIsUnused(api, vault, { kind: 'certificate', name })
      const policy = isNewVersion ? await api.certificates.getPolicy(vault, name) : null
      const payload = await createImportPayload(
        crypto,
        certificate,
        policy ? readPolicySettings(policy).format : format
      )
      return api.certificates.import(vault, { name, tags, ...payload })
    },
    findResult: () => findStoredLeaf(api, vault, name, certificate.chain),
  }
}

/** Applies the edit to the policy as it is now. Repeating it changes nothing more. */
export async function savePolicySettings(
  api: VaultApi,
  vault: VaultAddress,
  name: string,
  { original, edited }: Record<'original' | 'edited', PolicySettings>
): Promise<CertificatePolicy> {
  const policy = await api.certificates.getPolicy(vault, name)
  const changes = getPolicyChanges(policy, original, edited)
  return Object.keys(changes).length === 0 ? policy : api.certificates.updatePolicy(vault, name, changes)
}

export function prepareIssuerCreation(api: VaultApi, vault: VaultAddress, issuer: IssuerInput): GuardedWrite<Issuer> {
  const findIssuer = (): Promise<Issuer | null> => catchNotFound(api.certificates.getIssuer(vault, issuer.name))
  return {
    async write() {
      if (await findIssuer()) throw new VaultError('alreadyExists')
      return api.certificates.setIssuer(vault, issuer)
    },
    findResult: findIssuer,
  }
}

/**
 * Removes the contact with `removedEmail`, adds `added`, or both for an edit. Azure replaces the whole list, so the
 * change is applied to a fresh copy. Repeating it changes nothing more.
 */
export async function changeContacts(
  api: VaultApi,
  vault: VaultAddress,
  { removedEmail, added }: { removedEmail?: string; added?: Contact }
): Promise<Contact[]> {
  const replacedEmails = [removedEmail, added?.email].filter((email) => email !== undefined)
  const isKept = (contact: Contact): boolean => !replacedEmails.some((email) => isSameName(email, contact.email))
  const keptContacts = (await api.certificates.listContacts(vault)).filter(isKept)
  return api.certificates.setContacts(vault, added ? [...keptContacts, added] : keptContacts)
}
