import ipaddr from 'ipaddr.js'
import type { KeyValueStorage } from '../../platform'
import type { RemoteKind } from './AssistantProvider'

export type EndpointProblem = 'malformed' | 'hasCredentialsOrQuery' | 'httpsRequired' | 'publicCleartext'

export type ParsedEndpoint =
  { baseUrl: string; problem?: undefined } | { baseUrl?: undefined; problem: EndpointProblem }

/** Link-local addresses are left out: cloud metadata services use them, and model servers do not. */
const PRIVATE_RANGES = ['private', 'loopback', 'uniqueLocal']

function isPrivateHost(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '')
  if (ipaddr.IPv4.isValidFourPartDecimal(address) || ipaddr.IPv6.isValid(address))
    return PRIVATE_RANGES.includes(ipaddr.parse(address).range())
  return hostname === 'localhost' || /^([a-z0-9-]+\.)+local$/.test(hostname)
}

function parseUrl(text: string): URL | null {
  try {
    return /\s/.test(text) ? null : new URL(text)
  } catch {
    return null
  }
}

/**
 * Returns the URL that `/models` and `/chat/completions` are appended to. An address without a path gets `/v1`.
 * Android can permit cleartext only for the whole app, so this check is what restricts it to private hosts.
 */
export function parseEndpoint(kind: RemoteKind, address: string): ParsedEndpoint {
  const text = address.trim()
  const url = parseUrl(text.includes('://') ? text : `${kind === 'local' ? 'http' : 'https'}://${text}`)
  if (!url?.hostname || !['http:', 'https:'].includes(url.protocol)) return { problem: 'malformed' }
  if (url.username || url.password || url.search || url.hash) return { problem: 'hasCredentialsOrQuery' }
  if (url.protocol === 'http:' && kind === 'hosted') return { problem: 'httpsRequired' }
  if (url.protocol === 'http:' && !isPrivateHost(url.hostname)) return { problem: 'publicCleartext' }

  const path = url.pathname.replace(/\/+$/, '').replace(/\/chat\/completions$/, '')
  return { baseUrl: `${url.protocol}//${url.host}${path || '/v1'}` }
}

function getStorageKey(kind: RemoteKind): string {
  return `assistant.${kind}.apiKey`
}

/** Stores `apiKey` together with the only endpoint that may receive it. Null removes the key. */
export function storeApiKey(
  secureStorage: KeyValueStorage,
  kind: RemoteKind,
  baseUrl: string,
  apiKey: string | null
): Promise<void> {
  if (apiKey === null) return secureStorage.removeItem(getStorageKey(kind))
  return secureStorage.setItem(getStorageKey(kind), JSON.stringify({ baseUrl, apiKey }))
}

/** Returns null unless the stored key was entered for exactly `baseUrl`. */
export async function readApiKey(
  secureStorage: KeyValueStorage,
  kind: RemoteKind,
  baseUrl: string
): Promise<string | null> {
  const text = await secureStorage.getItem(getStorageKey(kind))
  const entry = text === null ? null : (JSON.parse(text) as { baseUrl: string; apiKey: string })
  return entry?.baseUrl === baseUrl ? entry.apiKey : null
}
