import ipaddr from 'ipaddr.js'

/** An aligned IPv4 range. `size` is a power of two. */
export interface AddressBlock {
  start: number
  size: number
}

/** Returns null for anything but IPv4 CIDR notation. The block starts at the network address. */
export function parseBlock(cidr: string): AddressBlock | null {
  if (!ipaddr.IPv4.isValidCIDRFourPartDecimal(cidr)) return null
  const [address, prefixLength] = ipaddr.IPv4.parseCIDR(cidr)
  const value = address.octets.reduce((sum, octet) => sum * 256 + octet, 0)
  const size = 2 ** (32 - prefixLength)
  return { start: value - (value % size), size }
}

export function parseBlocks(cidrs: readonly string[]): AddressBlock[] {
  return cidrs.flatMap((cidr) => parseBlock(cidr) ?? [])
}

export function formatAddress(address: number): string {
  return [24, 16, 8, 0].map((shift) => (address >>> shift) & 255).join('.')
}

export function formatBlock({ start, size }: AddressBlock): string {
  return `${formatAddress(start)}/${32 - Math.round(Math.log2(size))}`
}

export function roundUpToBlockSize(addressCount: number): number {
  let size = 1
  while (size < addressCount) size *= 2
  return size
}

export function blocksOverlap(first: AddressBlock, second: AddressBlock): boolean {
  return first.start < second.start + second.size && second.start < first.start + first.size
}

/** Returns the lowest aligned block of `size` addresses in `space` that overlaps none of `occupiedBlocks`. */
export function findFreeBlock(
  space: AddressBlock,
  size: number,
  occupiedBlocks: readonly AddressBlock[]
): AddressBlock | null {
  let start = space.start
  for (const occupied of [...occupiedBlocks].sort((first, second) => first.start - second.start)) {
    if (blocksOverlap({ start, size }, occupied)) start = Math.ceil((occupied.start + occupied.size) / size) * size
  }
  return start + size <= space.start + space.size ? { start, size } : null
}
