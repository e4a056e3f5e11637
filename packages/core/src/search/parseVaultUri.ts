import type { ItemTarget } from '../api/itemsApi'
import { CLOUD_ENVIRONMENTS, CLOUDS, type CloudEnvironment, getUrlAudience } from '../model/cloud'
import { ITEM_COLLECTIONS, ITEM_KINDS } from '../model/item'
import { isValidItemName, isValidVaultName } from '../model/validation'

export interface VaultUriTarget {
  vaultName: string
  item: ItemTarget | null
}

export type ParsedVaultUri =
  | { status: 'valid'; target: VaultUriTarget }
  | { status: 'otherCloud'; environment: CloudEnvironment }
  | { status: 'unknownHost' }
  | { status: 'invalidPath' }

/** Also finds a URI in quotes or in an App Service reference: `@Microsoft.KeyVault(SecretUri=https://...)`. */
const URI_PATTERN = /https?:\/\/[^\s"'<>();]+/i
const SCHEMELESS_URI_PATTERN = /^[a-z0-9-]+\.vault\.\S+$/i

function findUriText(text: string): string | undefined {
  return SCHEMELESS_URI_PATTERN.test(text) ? `https://${text}` : URI_PATTERN.exec(text)?.[0]
}

/** Returns null when `text` holds no URI. The version in an item's URI is ignored. */
export function parseVaultUri(text: string, accountEnvironment: CloudEnvironment): ParsedVaultUri | null {
  const uriText = findUriText(text.trim())
  if (!uriText) return null
  if (!URL.canParse(uriText)) return { status: 'unknownHost' }

  const url = new URL(uriText)
  const [vaultName = ''] = url.hostname.split('.')
  const environment = CLOUD_ENVIRONMENTS.find((candidate) => getUrlAudience(CLOUDS[candidate], url) === 'vault')
  if (!environment || !isValidVaultName(vaultName)) return { status: 'unknownHost' }
  if (environment !== accountEnvironment) return { status: 'otherCloud', environment }

  const [collection, name] = url.pathname.split('/').filter((segment) => segment !== '')
  const kind = ITEM_KINDS.find((candidate) => ITEM_COLLECTIONS[candidate] === collection?.toLowerCase())
  if ((collection && !kind) || (name && !isValidItemName(name))) return { status: 'invalidPath' }
  return { status: 'valid', target: { vaultName, item: kind && name ? { kind, name } : null } }
}
