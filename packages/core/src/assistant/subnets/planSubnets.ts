import { z } from 'zod'
import {
  type AddressBlock,
  blocksOverlap,
  findFreeBlock,
  formatAddress,
  formatBlock,
  parseBlock,
  parseBlocks,
  roundUpToBlockSize,
} from './addressBlock'

export const MAX_SUBNET_COUNT = 50
/** Azure keeps the first four addresses and the last one of each subnet. */
const RESERVED_ADDRESS_COUNT = 5
const FIRST_USABLE_OFFSET = 4
/** A /29, Azure's smallest subnet. */
const MIN_SUBNET_SIZE = 8
const MAX_SEGMENT_COUNT = 200
const PRIVATE_RANGES = parseBlocks(['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'])
/** "This network", loopback, link-local, and multicast up to the broadcast address. */
const UNUSABLE_RANGES = parseBlocks(['0.0.0.0/8', '127.0.0.0/8', '169.254.0.0/16', '224.0.0.0/3'])

export interface SubnetRequest {
  name: string | null
  hostCount: number
}

export interface ExistingNetwork {
  name: string
  addressPrefixes: readonly string[]
  subnets: readonly { addressPrefixes: readonly string[] }[]
}

/** Fractions of the address space. */
const segmentSchema = z.object({ offset: z.number(), length: z.number() })

export const subnetPlanSchema = z.object({
  addressSpace: z.string(),
  /** In the order of the requests. */
  subnets: z.array(
    z.object({
      name: z.string().nullable(),
      hostCount: z.int(),
      cidr: z.string(),
      usableCount: z.int(),
      firstAddress: z.string(),
      lastAddress: z.string(),
      segment: segmentSchema,
    })
  ),
  /** The largest ranges that were in use already. */
  occupiedSegments: z.array(segmentSchema),
})

export type SubnetPlan = z.infer<typeof subnetPlanSchema>

export type SubnetOutcome =
  | {
      status: 'planned'
      plan: SubnetPlan
      /** Networks that contain the address space. The plan avoids their subnets. */
      parentNetworkNames: string[]
      /** Other networks that overlap the address space. The plan avoids all of their addresses. */
      avoidedNetworkNames: string[]
    }
  | { status: 'noRoom'; addressSpace: string | null; requiredCount: number; overlappingNetworkNames: string[] }
  | { status: 'invalidAddressSpace'; addressSpace: string }
  | { status: 'misalignedAddressSpace'; addressSpace: string; alignedAddressSpace: string }

function getSubnetSize({ hostCount }: SubnetRequest): number {
  return Math.max(MIN_SUBNET_SIZE, roundUpToBlockSize(hostCount + RESERVED_ADDRESS_COUNT))
}

/** Largest first: with aligned powers of two, this finds a layout whenever one exists. */
function allocateSubnets(
  space: AddressBlock,
  requests: readonly SubnetRequest[],
  occupiedBlocks: readonly AddressBlock[]
): SubnetPlan | null {
  const toSegment = ({ start, size }: AddressBlock): z.infer<typeof segmentSchema> => ({
    offset: (start - space.start) / space.size,
    length: size / space.size,
  })
  const subnets: SubnetPlan['subnets'] = []
  const usedBlocks = [...occupiedBlocks]

  for (const [index, request] of [...requests.entries()].sort(([, a], [, b]) => getSubnetSize(b) - getSubnetSize(a))) {
    const block = findFreeBlock(space, getSubnetSize(request), usedBlocks)
    if (!block) return null
    usedBlocks.push(block)
    subnets[index] = {
      ...request,
      cidr: formatBlock(block),
      usableCount: block.size - RESERVED_ADDRESS_COUNT,
      firstAddress: formatAddress(block.start + FIRST_USABLE_OFFSET),
      lastAddress: formatAddress(block.start + block.size - 2),
      segment: toSegment(block),
    }
  }
  const largestBlocks = [...occupiedBlocks].sort((first, second) => second.size - first.size)
  return {
    addressSpace: formatBlock(space),
    subnets,
    occupiedSegments: largestBlocks.slice(0, MAX_SEGMENT_COUNT).map(toSegment),
  }
}

function findFreeSpace(addressCount: number, networks: readonly ExistingNetwork[]): AddressBlock | null {
  const occupiedBlocks = networks.flatMap(({ addressPrefixes }) => parseBlocks(addressPrefixes))
  const size = roundUpToBlockSize(addressCount)
  return PRIVATE_RANGES.flatMap((range) => findFreeBlock(range, size, occupiedBlocks) ?? [])[0] ?? null
}

/** Without `addressSpace`, takes the smallest private range that fits and that none of `networks` uses. */
export function planSubnets(
  addressSpace: string | null,
  requests: readonly SubnetRequest[],
  networks: readonly ExistingNetwork[]
): SubnetOutcome {
  const requiredCount = requests.reduce((sum, request) => sum + getSubnetSize(request), 0)
  const space = addressSpace === null ? findFreeSpace(requiredCount, networks) : parseBlock(addressSpace)
  if (addressSpace !== null) {
    if (!space || UNUSABLE_RANGES.some((range) => blocksOverlap(range, space)))
      return { status: 'invalidAddressSpace', addressSpace }
    if (formatBlock(space) !== addressSpace)
      return { status: 'misalignedAddressSpace', addressSpace, alignedAddressSpace: formatBlock(space) }
  }
  if (!space) return { status: 'noRoom', addressSpace, requiredCount, overlappingNetworkNames: [] }

  const getOverlaps = ({ addressPrefixes }: Pick<ExistingNetwork, 'addressPrefixes'>): AddressBlock[] =>
    parseBlocks(addressPrefixes).filter((block) => blocksOverlap(block, space))
  const getNames = (entries: readonly ExistingNetwork[]): string[] => entries.map(({ name }) => name)
  const isParent = (network: ExistingNetwork): boolean => getOverlaps(network).some(({ size }) => size >= space.size)
  const overlapping = networks.filter((network) => getOverlaps(network).length > 0)
  const parents = overlapping.filter(isParent)
  const avoided = overlapping.filter((network) => !isParent(network))

  const occupiedBlocks = [...parents.flatMap(({ subnets }) => subnets), ...avoided].flatMap(getOverlaps)
  const plan = allocateSubnets(space, requests, occupiedBlocks)
  if (!plan) return { status: 'noRoom', addressSpace, requiredCount, overlappingNetworkNames: getNames(overlapping) }
  return { status: 'planned', plan, parentNetworkNames: getNames(parents), avoidedNetworkNames: getNames(avoided) }
}
