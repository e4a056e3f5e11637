import ipaddr from 'ipaddr.js'
import { MAX_IP_RULE_COUNT, toCidr } from './networkRules'

export type IpRuleProblem =
  | 'malformed'
  | 'ipv6'
  /** Two addresses with a dash between them. */
  | 'addressSpan'
  /** The address of a range is not its first, as in 203.0.113.24/24. */
  | 'hostBitsSet'
  | 'allAddresses'
  | 'private'
  | 'reserved'
  | 'duplicate'
  | 'tooMany'

export interface RefusedIpEntry {
  text: string
  problem: IpRuleProblem
}

export interface ParsedIpList {
  /** In CIDR notation and in the order of the text. */
  ipRules: string[]
  refusedEntries: RefusedIpEntry[]
}

type Range = [address: ipaddr.IPv4, prefixLength: number]

const parseRange = (cidr: string): Range => ipaddr.IPv4.parseCIDR(cidr)

const PRIVATE_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'].map(parseRange)
// ipaddr.js also classifies the documentation ranges as reserved, but Azure accepts them.
const RESERVED_RANGES = ['0.0.0.0/8', '100.64.0.0/10', '127.0.0.0/8', '169.254.0.0/16', '224.0.0.0/3'].map(parseRange)

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
const COMMENTS = /(#|(^|\s)\/\/).*/g
const BULLETS_AND_CODE_FENCES = /^[ \t]*([-*•][ \t]|```[a-z]*\s)/gm
const SPACED_SLASH_OR_DASH = /(\d)[ \t]*([/–-])[ \t]*(?=\d)/g
const SEPARATORS = /[\s,;|、"'`‘’“”[\]]+/

function isOverlapping([address, prefixLength]: Range, ranges: readonly Range[]): boolean {
  return ranges.some(([other, otherLength]) => address.match(other, Math.min(prefixLength, otherLength)))
}

function findSyntaxProblem(entry: string): IpRuleProblem {
  if (ipaddr.IPv6.isValid(entry) || ipaddr.IPv6.isValidCIDR(entry)) return 'ipv6'
  return /^[\d.]+[–-][\d.]+$/.test(entry) ? 'addressSpan' : 'malformed'
}

/** Returns the range that contains `cidr`'s address, such as 203.0.113.0/24 for 203.0.113.24/24. */
export function getEnclosingRange(cidr: string): string {
  return `${ipaddr.IPv4.networkAddressFromCIDR(cidr)}/${parseRange(cidr)[1]}`
}

/** Returns why Azure would refuse `entry`, an address or a CIDR range, as an IP rule. */
export function findIpRuleProblem(entry: string): IpRuleProblem | null {
  const cidr = toCidr(entry)
  // This refuses the octal, hexadecimal and shortened forms that ipaddr.js otherwise reads.
  if (!ipaddr.IPv4.isValidCIDRFourPartDecimal(cidr) || /\/0\d/.test(cidr)) return findSyntaxProblem(entry)
  const range = parseRange(cidr)
  if (range[1] === 0) return 'allAddresses'
  if (isOverlapping(range, PRIVATE_RANGES)) return 'private'
  if (isOverlapping(range, RESERVED_RANGES)) return 'reserved'
  return getEnclosingRange(cidr) === cidr ? null : 'hostBitsSet'
}

function splitIpList(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(COMMENTS, '')
    .replace(BULLETS_AND_CODE_FENCES, '')
    .replace(SPACED_SLASH_OR_DASH, '$1$2')
    .split(SEPARATORS)
    .filter((entry) => entry !== '')
}

/** Reads one address, one range, or a list as it is copied from a message, a spreadsheet, JSON or YAML. */
export function parseIpList(text: string, existingRules: readonly string[]): ParsedIpList {
  const knownRules = new Set(existingRules)
  const result: ParsedIpList = { ipRules: [], refusedEntries: [] }

  function findProblem(entry: string): IpRuleProblem | null {
    if (knownRules.has(toCidr(entry))) return 'duplicate'
    return knownRules.size >= MAX_IP_RULE_COUNT ? 'tooMany' : findIpRuleProblem(entry)
  }

  for (const entry of splitIpList(text)) {
    const problem = findProblem(entry)
    if (problem) {
      result.refusedEntries.push({ text: entry, problem })
    } else {
      knownRules.add(toCidr(entry))
      result.ipRules.push(toCidr(entry))
    }
  }
  return result
}

/** Returns the rules whose range contains `address`. None contains text that is not an IPv4 address. */
export function findCoveringRules(ipRules: readonly string[], address: string): string[] {
  if (!ipaddr.IPv4.isValidFourPartDecimal(address)) return []
  const parsedAddress = ipaddr.IPv4.parse(address)
  // Parsing dominates the cost, and a /32 can only equal the address.
  return ipRules.filter((rule) =>
    rule.endsWith('/32') ? rule === toCidr(address) : parsedAddress.match(parseRange(rule))
  )
}

/** Keeps the rules whose text contains `queryText` or whose range contains it as an address. */
export function filterIpRules(ipRules: readonly string[], queryText: string): string[] {
  const query = queryText.trim()
  const coveringRules = new Set(findCoveringRules(ipRules, query))
  return ipRules.filter((rule) => rule.includes(query) || coveringRules.has(rule))
}

export function describeIpRange(cidr: string): { addressCount: number; firstAddress: string; lastAddress: string } {
  return {
    addressCount: 2 ** (32 - parseRange(cidr)[1]),
    firstAddress: ipaddr.IPv4.networkAddressFromCIDR(cidr).toString(),
    lastAddress: ipaddr.IPv4.broadcastAddressFromCIDR(cidr).toString(),
  }
}
