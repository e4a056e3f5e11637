import type { PublicAccessSettings } from '../model/networkAccess'

export const MAX_IP_RULE_COUNT = 1000
export const MAX_SUBNET_RULE_COUNT = 200

export interface FirewallSettings extends PublicAccessSettings {
  allowsTrustedServices: boolean
}

export interface NetworkRules extends FirewallSettings {
  /** In CIDR notation. */
  ipRules: readonly string[]
  /** Subnet ids. */
  vnetRuleIds: readonly string[]
}

export interface ListChange {
  added: readonly string[]
  removed: readonly string[]
}

/** What one user changed, so that it can be applied to rules that others have changed since. */
export interface FirewallChange {
  settings: Partial<FirewallSettings>
  ipRules: ListChange
  vnetRuleIds: ListChange
}

const SETTING_NAMES = ['isPublicAccessEnabled', 'defaultAction', 'allowsTrustedServices'] as const

export const EMPTY_FIREWALL_CHANGE: FirewallChange = {
  settings: {},
  ipRules: { added: [], removed: [] },
  vnetRuleIds: { added: [], removed: [] },
}

/** A bare address equals its /32. */
export function toCidr(ipRule: string): string {
  return ipRule.includes('/') ? ipRule : `${ipRule}/32`
}

function excludeEntries(entries: readonly string[], excludedEntries: readonly string[]): string[] {
  const excludedKeys = new Set(excludedEntries.map((entry) => entry.toLowerCase()))
  return entries.filter((entry) => !excludedKeys.has(entry.toLowerCase()))
}

function diffLists(before: readonly string[], after: readonly string[]): ListChange {
  return { added: excludeEntries(after, before), removed: excludeEntries(before, after) }
}

function applyListChange(entries: readonly string[], { added, removed }: ListChange): string[] {
  return [...excludeEntries(entries, removed), ...excludeEntries(added, entries)]
}

export function diffNetworkRules(before: NetworkRules, after: NetworkRules): FirewallChange {
  const changedNames = SETTING_NAMES.filter((name) => before[name] !== after[name])
  return {
    settings: Object.fromEntries(changedNames.map((name) => [name, after[name]])),
    ipRules: diffLists(before.ipRules, after.ipRules),
    vnetRuleIds: diffLists(before.vnetRuleIds, after.vnetRuleIds),
  }
}

/** Applying a change twice equals applying it once. */
export function applyFirewallChange(rules: NetworkRules, change: FirewallChange): NetworkRules {
  return {
    ...rules,
    ...change.settings,
    ipRules: applyListChange(rules.ipRules, change.ipRules),
    vnetRuleIds: applyListChange(rules.vnetRuleIds, change.vnetRuleIds),
  }
}

export function countFirewallChanges({ settings, ipRules, vnetRuleIds }: FirewallChange): number {
  const lists = [Object.keys(settings), ipRules.added, ipRules.removed, vnetRuleIds.added, vnetRuleIds.removed]
  return lists.reduce((count, list) => count + list.length, 0)
}

export function isFirewallChangeApplied(rules: NetworkRules, change: FirewallChange): boolean {
  return countFirewallChanges(diffNetworkRules(rules, applyFirewallChange(rules, change))) === 0
}
