import * as fc from 'fast-check'
import { NETWORKS } from '../tests/sampleSources'
import { planSubnets } from './planSubnets'

const toRequests = (...hostCounts) => hostCounts.map((hostCount) => ({ name: null, hostCount }))
const getCidrs = ({ plan }) => plan.subnets.map(({ cidr }) => cidr)

/** Independent of the planner's own arithmetic. */
function toRange(cidr) {
  const [a, b, c, d, prefixLength] = cidr.split(/[./]/).map(Number)
  const start = ((a * 256 + b) * 256 + c) * 256 + d
  return { start, end: start + 2 ** (32 - prefixLength) }
}

test.each([
  [1, '10.9.0.0/29'],
  [3, '10.9.0.0/29'],
  [4, '10.9.0.0/28'],
  [251, '10.9.0.0/24'],
  [252, '10.9.0.0/23'],
])('%i hosts and the five reserved addresses need %s', (hostCount, expectedCidr) => {
  expect(getCidrs(planSubnets('10.9.0.0/16', toRequests(hostCount), []))).toEqual([expectedCidr])
})

test('the usable range leaves out the first four addresses and the last', () => {
  expect(planSubnets('10.9.0.0/24', toRequests(200), []).plan.subnets[0]).toMatchObject({
    usableCount: 251,
    firstAddress: '10.9.0.4',
    lastAddress: '10.9.0.254',
  })
})

test('inside an existing network, the plan avoids its subnets', () => {
  const outcome = planSubnets('10.0.0.0/22', toRequests(200, 200), NETWORKS)
  expect([getCidrs(outcome), outcome.parentNetworkNames]).toEqual([['10.0.1.0/24', '10.0.3.0/24'], ['vnet-hub']])
})

test('around an existing network, the plan avoids its whole address space', () => {
  const outcome = planSubnets('10.0.0.0/8', toRequests(10), NETWORKS)
  expect([getCidrs(outcome), outcome.avoidedNetworkNames]).toEqual([['10.1.0.0/28'], ['vnet-hub']])
})

test.each([
  ['10.9.0.0/24', { status: 'noRoom', requiredCount: 512 }],
  ['10.9.1.0/16', { status: 'misalignedAddressSpace', alignedAddressSpace: '10.9.0.0/16' }],
  ['10.9.0.0/33', { status: 'invalidAddressSpace' }],
  ['10.300.0.0/16', { status: 'invalidAddressSpace' }],
  ['fd00::/48', { status: 'invalidAddressSpace' }],
  ['224.0.0.0/8', { status: 'invalidAddressSpace' }],
])('two subnets of 200 hosts cannot be planned in %s', (addressSpace, expectedOutcome) => {
  expect(planSubnets(addressSpace, toRequests(200, 200), [])).toMatchObject(expectedOutcome)
})

const hostCounts = fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 1, maxLength: 12 })

test('planned subnets fit their hosts and the address space, and overlap nothing', async () => {
  const existingCidrs = fc.array(fc.tuple(fc.nat(31), fc.integer({ min: 24, max: 28 })), { maxLength: 8 })
  let plannedCount = 0
  const property = fc.property(
    fc.integer({ min: 17, max: 21 }),
    hostCounts,
    existingCidrs,
    (length, counts, existing) => {
      const networks = existing.map(([octet, size]) => ({
        name: 'vnet',
        addressPrefixes: [`10.4.${octet}.0/${size}`],
        subnets: [],
      }))
      const outcome = planSubnets(`10.4.0.0/${length}`, toRequests(...counts), networks)
      if (outcome.status !== 'planned') return
      plannedCount += 1
      const space = toRange(`10.4.0.0/${length}`)
      const ranges = getCidrs(outcome).map(toRange)
      const existingRanges = networks.map(({ addressPrefixes }) => toRange(addressPrefixes[0]))
      ranges.forEach(({ start, end }, index) => {
        expect(start >= space.start && end <= space.end && start % (end - start) === 0).toBe(true)
        expect(end - start - 5).toBeGreaterThanOrEqual(counts[index])
        const others = [...ranges.slice(index + 1), ...existingRanges]
        expect(others.filter((other) => other.start < end && start < other.end)).toEqual([])
      })
    }
  )
  await fc.assert(property, { seed: 9, numRuns: 300 })
  expect(plannedCount).toBeGreaterThan(150)
})

test('an empty address space is refused only when it has too few addresses', async () => {
  const property = fc.property(hostCounts, (counts) => {
    const outcome = planSubnets('10.4.0.0/20', toRequests(...counts), [])
    return outcome.status === 'planned' || outcome.requiredCount > 4096
  })
  await fc.assert(property, { seed: 9, numRuns: 300 })
})
