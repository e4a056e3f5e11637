import { toItemVersion } from '../api/itemSchemas'
import type { AzureClient, AzureRequest, RequestOptions } from '../http/azureClient'
import { buildVaultRequest, encodePath } from '../http/requests'
import { catchNotFound } from '../http/VaultError'
import type { ItemVersion } from '../model/item'
import type { Tags, VaultAddress } from '../model/vault'
import {
  type CertificateOperation,
  type CertificatePolicy,
  CONTENT_TYPES,
  certificateBodySchema,
  type KeyFileFormat,
  operationSchema,
  policySchema,
} from './certificateSchemas'
import { type ContactsApi, createContactsApi } from './contactsApi'
import { createIssuersApi, type IssuersApi } from './issuersApi'

export interface Certificate {
  metadata: ItemVersion
  /** Base64 DER, or null until the certificate is issued. */
  encodedCertificate: string | null
  /** Azure omits it when the request names a version. */
  policy: CertificatePolicy | null
}

export interface CertificateRequest {
  name: string
  policy: CertificatePolicy
  tags: Tags
}

export interface ImportPayload {
  format: KeyFileFormat
  /** PEM text or a base64 PFX. */
  value: string
  password?: string
}

export interface CertificatesApi extends IssuersApi, ContactsApi {
  /** Reads the current version unless `certificate.version` names another. It returns no private key. */
  get(
    vault: VaultAddress,
    certificate: { name: string; version?: string },
    options?: RequestOptions
  ): Promise<Certificate>
  /** Starts an operation that creates the certificate, or that adds a version when the name exists. */
  create(vault: VaultAddress, request: CertificateRequest): Promise<CertificateOperation>
  /** Creates the certificate, or adds a version when the name exists. */
  import(vault: VaultAddress, input: ImportPayload & { name: string; tags: Tags }): Promise<Certificate>
  getPolicy(vault: VaultAddress, name: string, options?: RequestOptions): Promise<CertificatePolicy>
  /** Replaces the groups that `changes` has and keeps the others. */
  updatePolicy(vault: VaultAddress, name: string, changes: CertificatePolicy): Promise<CertificatePolicy>
  /** Returns the latest operation, also a finished one, or null when there is none. */
  findOperation(vault: VaultAddress, name: string, options?: RequestOptions): Promise<CertificateOperation | null>
  /** Only asks: the issuer may still complete the operation. */
  cancelOperation(vault: VaultAddress, name: string): Promise<CertificateOperation>
  /** Also resolves when there is no operation. */
  deleteOperation(vault: VaultAddress, name: string): Promise<void>
  /** `encodedChain` holds base64 DER certificates, the leaf first. */
  merge(vault: VaultAddress, name: string, encodedChain: readonly string[]): Promise<Certificate>
}

function getPath(name: string, subpath: string): string {
  return encodePath`/certificates/${name}/` + subpath
}

export function createCertificatesApi(client: AzureClient): CertificatesApi {
  async function fetchCertificate(vault: VaultAddress, request: AzureRequest): Promise<Certificate> {
    const body = await client.fetchJson(request, certificateBodySchema)
    const metadata = toItemVersion(vault, 'certificate', body)
    return { metadata, encodedCertificate: body.cer || null, policy: body.policy ?? null }
  }

  return {
    ...createIssuersApi(client),
    ...createContactsApi(client),

    get: (vault, { name, version = '' }, options) =>
      fetchCertificate(vault, buildVaultRequest(vault, 'GET', getPath(name, encodeURIComponent(version)), options)),

    create: (vault, { name, ...body }) =>
      client.fetchJson(buildVaultRequest(vault, 'POST', getPath(name, 'create'), { body }), operationSchema),

    import(vault, { name, format, value, password, tags }) {
      const body = { value, pwd: password, policy: { secret_props: { contentType: CONTENT_TYPES[format] } }, tags }
      return fetchCertificate(vault, buildVaultRequest(vault, 'POST', getPath(name, 'import'), { body }))
    },

    getPolicy: (vault, name, options) =>
      client.fetchJson(buildVaultRequest(vault, 'GET', getPath(name, 'policy'), options), policySchema),

    updatePolicy: (vault, name, body) =>
      client.fetchJson(buildVaultRequest(vault, 'PATCH', getPath(name, 'policy'), { body }), policySchema),

    findOperation: (vault, name, options) =>
      catchNotFound(
        client.fetchJson(buildVaultRequest(vault, 'GET', getPath(name, 'pending'), options), operationSchema)
      ),

    cancelOperation(vault, name) {
      const body = { cancellation_requested: true }
      return client.fetchJson(buildVaultRequest(vault, 'PATCH', getPath(name, 'pending'), { body }), operationSchema)
    },

    async deleteOperation(vault, name) {
      await catchNotFound(client.send(buildVaultRequest(vault, 'DELETE', getPath(name, 'pending'))))
    },

    merge: (vault, name, x5c) =>
      fetchCertificate(vault, buildVaultRequest(vault, 'POST', getPath(name, 'pending/merge'), { body: { x5c } })),
  }
}
