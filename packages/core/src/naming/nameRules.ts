import { isValidVaultName } from '../model/validation'

/** The Cloud Adoption Framework's abbreviations: vault, resource group, virtual network, subnet, private endpoint. */
export const RESOURCE_PREFIXES = ['kv', 'rg', 'vnet', 'snet', 'pep'] as const
export type ResourcePrefix = (typeof RESOURCE_PREFIXES)[number]

export const MAX_NAME_LENGTHS: Record<ResourcePrefix, number> = { kv: 24, rg: 90, vnet: 64, snet: 80, pep: 64 }

const RESOURCE_GROUP_PATTERN = /^[\p{L}\p{Nd}_().-]+$/u
const NETWORK_RESOURCE_PATTERN = /^[a-z0-9]([\w.-]*\w)?$/i

/** Checks `name` against Azure's rules for the resource type. The name need not start with `prefix`. */
export function isValidResourceName(prefix: ResourcePrefix, name: string): boolean {
  if (name.length > MAX_NAME_LENGTHS[prefix]) return false
  if (prefix === 'kv') return isValidVaultName(name)
  if (prefix === 'rg') return RESOURCE_GROUP_PATTERN.test(name) && !name.endsWith('.')
  return NETWORK_RESOURCE_PATTERN.test(name) && (prefix === 'snet' || name.length > 1)
}
