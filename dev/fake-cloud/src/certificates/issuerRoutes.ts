import { getVaultUri, isValidItemName, memoizeByOwner } from '@keystow/core'
import { createDataPage } from '../http/paging'
import { FakeHttpError } from '../http/responses'
import { defineVaultRoute, type VaultRoute, type VaultRouteContext } from '../http/routing'
import type { FakeVault } from '../state/cloudState'
import type { DataPermission } from '../state/roles'

const ISSUER_PATH = '/certificates/issuers/:name'
const PROVIDERS = ['DigiCert', 'GlobalSign']

/** In Azure's wire format, plus the name. */
export interface FakeIssuer {
  name: string
  provider: string
  credentials?: { account_id?: string; pwd?: string }
  org_details?: { id?: string; admin_details?: object[] }
  attributes?: { enabled?: boolean }
}

/** By lower-case name. */
export const getIssuers = memoizeByOwner((_vault: FakeVault) => new Map<string, FakeIssuer>())

function getPermission(action: string): DataPermission {
  return { kind: 'certificate', action: `${action}issuers` }
}

function getIssuerId({ state, vault }: VaultRouteContext, { name }: FakeIssuer): string {
  return `${getVaultUri(state.cloud, vault.name)}/certificates/issuers/${name}`
}

function getIssuer({ vault, getParameter }: VaultRouteContext): FakeIssuer {
  const issuer = getIssuers(vault).get(getParameter('name').toLowerCase())
  if (!issuer) throw new FakeHttpError(404, 'CertificateIssuerNotFound', 'Issuer not found')
  return issuer
}

/** The password is never returned. */
function toIssuerBody(context: VaultRouteContext, issuer: FakeIssuer): object {
  const { provider, credentials, org_details, attributes } = issuer
  return {
    id: getIssuerId(context, issuer),
    provider,
    credentials: { account_id: credentials?.account_id },
    org_details,
    attributes: { enabled: attributes?.enabled ?? true },
  }
}

function storeIssuer(context: VaultRouteContext, issuer: FakeIssuer): object {
  if (!isValidItemName(issuer.name) || !PROVIDERS.includes(issuer.provider)) {
    throw new FakeHttpError(400, 'BadParameter', 'The issuer name or provider is invalid.')
  }
  getIssuers(context.vault).set(issuer.name.toLowerCase(), issuer)
  return toIssuerBody(context, issuer)
}

export const issuerRoutes: VaultRoute[] = [
  defineVaultRoute('GET', '/certificates/issuers', getPermission('list'), (context) =>
    createDataPage(context.request.url, getIssuers(context.vault), (issuer) => ({
      id: getIssuerId(context, issuer),
      provider: issuer.provider,
    }))
  ),

  defineVaultRoute('GET', ISSUER_PATH, getPermission('get'), (context) => ({
    body: toIssuerBody(context, getIssuer(context)),
  })),

  defineVaultRoute<FakeIssuer>('PUT', ISSUER_PATH, getPermission('set'), (context) => ({
    body: storeIssuer(context, { ...context.body, name: context.getParameter('name') }),
  })),

  defineVaultRoute<Partial<FakeIssuer>>('PATCH', ISSUER_PATH, getPermission('set'), (context) => ({
    body: storeIssuer(context, { ...getIssuer(context), ...context.body }),
  })),

  defineVaultRoute('DELETE', ISSUER_PATH, getPermission('delete'), (context) => {
    const issuer = getIssuer(context)
    getIssuers(context.vault).delete(issuer.name.toLowerCase())
    return { body: toIssuerBody(context, issuer) }
  }),
]
