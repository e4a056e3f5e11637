import type { VaultAddress } from '../model/vault'
import type { AzureClient, AzureRequest } from './azureClient'
import type { HttpMethod } from './transport'

export const API_VERSIONS = {
  vaultData: '7.5',
  // Every older version retires on 27 February 2027.
  vaultManagement: '2026-02-01',
  privateDns: '2020-06-01',
  network: '2024-01-01',
  subscriptions: '2022-12-01',
  resourceGroups: '2024-03-01',
  authorization: '2022-04-01',
  resourceGraph: '2022-10-01',
} as const

interface RequestParts extends Pick<AzureRequest, 'body' | 'headers' | 'signal'> {
  query?: Record<string, string>
}

/** A template tag that percent-encodes each interpolated value as one path segment. */
export function encodePath(literals: TemplateStringsArray, ...segments: string[]): string {
  return String.raw(literals, ...segments.map(encodeURIComponent))
}

function buildUrl(origin: string, path: string, apiVersion: string, query?: Record<string, string>): string {
  return `${origin}${path}?${new URLSearchParams({ 'api-version': apiVersion, ...query })}`
}

export function buildVaultRequest(
  vault: VaultAddress,
  method: HttpMethod,
  path: string,
  { query, ...parts }: RequestParts = {}
): AzureRequest {
  const url = buildUrl(vault.vaultUri, path, API_VERSIONS.vaultData, query)
  return { method, url, tenantId: vault.tenantId, ...parts }
}

export function buildManagementRequest(
  client: AzureClient,
  method: HttpMethod,
  path: string,
  { query, apiVersion, ...parts }: RequestParts & { tenantId: string; apiVersion: string }
): AzureRequest {
  return { method, url: buildUrl(`https://${client.cloud.managementHost}`, path, apiVersion, query), ...parts }
}
