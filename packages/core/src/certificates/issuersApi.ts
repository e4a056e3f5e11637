import { z } from 'zod'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { collectPages, iteratePages } from '../http/paging'
import { buildVaultRequest, encodePath } from '../http/requests'
import { catchNotFound } from '../http/VaultError'
import type { VaultAddress } from '../model/vault'

export const ISSUER_PROVIDERS = ['DigiCert', 'GlobalSign'] as const

export interface IssuerSummary {
  name: string
  provider: string
}

export interface IssuerAdministrator {
  firstName: string
  lastName: string
  email: string
  phone: string
}

/** Unset text is empty. Azure never returns the password. */
export interface Issuer extends IssuerSummary {
  accountId: string
  organizationId: string
  administrators: IssuerAdministrator[]
  enabled: boolean
}

export interface IssuerInput extends Issuer {
  /** In an update, an empty password keeps the stored account id and password. */
  password: string
}

export interface IssuersApi {
  listIssuers(vault: VaultAddress, options?: RequestOptions): Promise<IssuerSummary[]>
  getIssuer(vault: VaultAddress, name: string, options?: RequestOptions): Promise<Issuer>
  /** Replaces an issuer that has the name. */
  setIssuer(vault: VaultAddress, issuer: IssuerInput): Promise<Issuer>
  updateIssuer(vault: VaultAddress, issuer: IssuerInput): Promise<Issuer>
  /** Also resolves when there is no such issuer. */
  deleteIssuer(vault: VaultAddress, name: string): Promise<void>
}

export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '')

const administratorSchema = z
  .object({
    first_name: optionalTextSchema,
    last_name: optionalTextSchema,
    email: optionalTextSchema,
    phone: optionalTextSchema,
  })
  .transform(({ first_name, last_name, email, phone }) => ({
    firstName: first_name,
    lastName: last_name,
    email,
    phone,
  }))

const issuerSchema: z.ZodType<Issuer> = z
  .object({
    id: z.string(),
    provider: optionalTextSchema,
    credentials: z.object({ account_id: optionalTextSchema }).nullish(),
    org_details: z.object({ id: optionalTextSchema, admin_details: z.array(administratorSchema).nullish() }).nullish(),
    attributes: z.object({ enabled: z.boolean().nullish() }).nullish(),
  })
  .transform(({ id, provider, credentials, org_details, attributes }) => ({
    name: id.slice(id.lastIndexOf('/') + 1),
    provider,
    accountId: credentials?.account_id ?? '',
    organizationId: org_details?.id ?? '',
    administrators: org_details?.admin_details ?? [],
    enabled: attributes?.enabled ?? true,
  }))

function toIssuerBody({ provider, accountId, password, organizationId, administrators, enabled }: IssuerInput): object {
  const toAdministratorBody = ({ firstName, lastName, email, phone }: IssuerAdministrator): object => ({
    first_name: firstName || undefined,
    last_name: lastName || undefined,
    email,
    phone: phone || undefined,
  })
  return {
    provider,
    credentials: password ? { account_id: accountId, pwd: password } : undefined,
    org_details: { id: organizationId || undefined, admin_details: administrators.map(toAdministratorBody) },
    attributes: { enabled },
  }
}

export function createIssuersApi(client: AzureClient): IssuersApi {
  const getPath = (name: string): string => encodePath`/certificates/issuers/${name}`
  const writeIssuer = (method: 'PUT' | 'PATCH', vault: VaultAddress, issuer: IssuerInput): Promise<Issuer> =>
    client.fetchJson(
      buildVaultRequest(vault, method, getPath(issuer.name), { body: toIssuerBody(issuer) }),
      issuerSchema
    )

  return {
    listIssuers: (vault, options) =>
      collectPages(
        iteratePages(
          client,
          buildVaultRequest(vault, 'GET', '/certificates/issuers', options),
          issuerSchema.transform(({ name, provider }) => ({ name, provider }))
        )
      ),
    getIssuer: (vault, name, options) =>
      client.fetchJson(buildVaultRequest(vault, 'GET', getPath(name), options), issuerSchema),
    setIssuer: (vault, issuer) => writeIssuer('PUT', vault, issuer),
    updateIssuer: (vault, issuer) => writeIssuer('PATCH', vault, issuer),
    async deleteIssuer(vault, name) {
      await catchNotFound(client.send(buildVaultRequest(vault, 'DELETE', getPath(name))))
    },
  }
}
