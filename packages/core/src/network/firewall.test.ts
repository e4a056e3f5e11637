import { isWriteRequest } from '@keystow/fake-cloud'
import { getNetworkState } from '@keystow/fake-cloud/network/networkState'
import { settle } from '../../tests/sampleCloud'
import { createSampleNetwork } from '../../tests/sampleNetwork'
import { createWriteOnce } from '../http/writeOnce'
import { probeDataAccess, waitForDataAccess } from './dataAccess'
import { findFirewallWarning, prepareFirewallChange, previewFirewallChange } from './firewallChange'
import { EMPTY_FIREWALL_CHANGE } from './networkRules'

const ADD_RULE = { ...EMPTY_FIREWALL_CHANGE, ipRules: { added: ['203.0.113.24/32'], removed: [] } }
const getIpRules = (fakeVault) => fakeVault.properties.networkAcls.ipRules.map(({ value }) => value)

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('a change', () => {
  test("keeps a colleague's new rule", async () => {
    const { api, vault, fakeVault } = createSampleNetwork()
    fakeVault.properties.networkAcls.ipRules.push({ value: '192.0.2.99' })

    await settle(
      api.network.changeRules(vault, {
        ...ADD_RULE,
        ipRules: { added: ['203.0.113.24/32'], removed: ['192.0.2.17/32'] },
      })
    )

    expect(getIpRules(fakeVault)).toEqual(['198.51.100.0/26', '192.0.2.99/32', '203.0.113.24/32'])
  })

  test('keeps another change that starts at the same time', async () => {
    const { api, vault, fakeVault } = createSampleNetwork()
    const removeRule = (rule) =>
      api.network.changeRules(vault, { ...EMPTY_FIREWALL_CHANGE, ipRules: { added: [], removed: [rule] } })

    await settle(Promise.all([removeRule('198.51.100.0/26'), removeRule('192.0.2.17/32')]))

    expect(getIpRules(fakeVault)).toEqual([])
  })

  test('keeps the options of a subnet rule', async () => {
    const { api, vault, fakeVault } = createSampleNetwork()
    fakeVault.properties.networkAcls.virtualNetworkRules[0].ignoreMissingVnetServiceEndpoint = true

    await settle(api.network.changeRules(vault, ADD_RULE))

    expect(fakeVault.properties.networkAcls.virtualNetworkRules).toMatchObject([
      { ignoreMissingVnetServiceEndpoint: true },
    ])
  })

  test('leaves a network security perimeter in place', async () => {
    const { api, vault, fakeVault } = createSampleNetwork()
    fakeVault.properties.publicNetworkAccess = 'SecuredByPerimeter'

    await settle(api.network.changeRules(vault, ADD_RULE))

    expect(fakeVault.properties.publicNetworkAccess).toBe('SecuredByPerimeter')
  })

  test('does not add a subnet that Azure lists in another letter case', async () => {
    const { api, vault, networkId, countWrites } = createSampleNetwork()
    const vnetRuleIds = { added: [`${networkId}/subnets/snet-etl`], removed: [] }

    await settle(api.network.changeRules(vault, { ...EMPTY_FIREWALL_CHANGE, vnetRuleIds }))

    expect(countWrites()).toBe(0)
  })

  test("adds the service endpoint and keeps the subnet's other settings", async () => {
    const { api, cloud, vault, networkId } = createSampleNetwork()
    const subnetId = `${networkId}/subnets/snet-warehouse`

    await settle(prepareFirewallChange(api, vault, EMPTY_FIREWALL_CHANGE, [subnetId]).write())

    expect(getNetworkState(cloud.state).subnets.get(subnetId).properties).toMatchObject({
      addressPrefix: '10.20.1.0/24',
      networkSecurityGroup: { id: expect.stringMatching(/nsg-warehouse$/) },
      serviceEndpoints: [{ service: 'Microsoft.Storage' }, { service: 'Microsoft.KeyVault' }],
    })
  })

  test.each([
    ['timeout', 'timeout'],
    ['lostResponse', undefined],
    ['unauthorized', undefined],
    ['claimsChallenge', 'signInRequired'],
    ['forbidden', 'forbidden'],
    ['throttled', undefined],
    ['serverError', 'server'],
    ['unreachable', 'unreachable'],
  ])('under the fault %s ends in the error %s, and a retry adds the rule once', async (type, errorKind) => {
    const { api, cloud, vault, fakeVault } = createSampleNetwork()
    const writeOnce = createWriteOnce()
    const saveChange = () => settle(writeOnce(ADD_RULE, prepareFirewallChange(api, vault, ADD_RULE)))
    cloud.faults.add({ type, count: 1, matches: isWriteRequest })

    expect((await saveChange()).error?.kind).toBe(errorKind)
    await saveChange()

    expect(getIpRules(fakeVault)).toEqual(['198.51.100.0/26', '192.0.2.17/32', '203.0.113.24/32'])
  })
})

describe('the warning', () => {
  const OPEN = {
    isPublicAccessEnabled: true,
    defaultAction: 'Allow',
    allowsTrustedServices: true,
    ipRules: [],
    vnetRuleIds: [],
  }
  const EMPTY = { ...OPEN, defaultAction: 'Deny' }
  const LISTED = { ...EMPTY, ipRules: ['203.0.113.0/24'] }
  const PRIVATE = { ...OPEN, isPublicAccessEnabled: false }
  const KNOWN = { isBlocked: false, address: '203.0.113.24' }
  const UNKNOWN = { isBlocked: false, address: undefined }

  test.each([
    ['allowing by default', 'opensToAllNetworks', LISTED, OPEN, KNOWN],
    ['turning public access on without a firewall', 'opensToAllNetworks', PRIVATE, OPEN, KNOWN],
    ['turning public access off', 'disablesPublicAccess', LISTED, PRIVATE, KNOWN],
    ['denying a known address', 'blocksClient', OPEN, EMPTY, KNOWN],
    ["removing the address's rule", 'blocksClient', LISTED, EMPTY, KNOWN],
    ['denying with an unknown address', 'mayBlockClient', OPEN, LISTED, UNKNOWN],
    ['denying with a rule for the address', null, OPEN, LISTED, KNOWN],
    ['adding a rule', null, EMPTY, LISTED, UNKNOWN],
    ['removing a rule while blocked', null, LISTED, EMPTY, { ...UNKNOWN, isBlocked: true }],
  ])('for %s is %s', (_description, warning, before, after, client) => {
    expect(findFirewallWarning(before, after, client)).toBe(warning)
  })

  test("uses the address in another vault's refusal", async () => {
    const { api, vault, getVaultResource } = createSampleNetwork()
    const change = { ...EMPTY_FIREWALL_CHANGE, settings: { defaultAction: 'Deny' } }

    const { value } = await settle(previewFirewallChange(api, getVaultResource('kv-payments-dev'), change, vault))

    expect(value).toMatchObject({ warning: 'blocksClient', clientAddress: '203.0.113.24' })
  })
})

describe('data access', () => {
  test('a missing role is not a network block', async () => {
    const { api, cloud, vault } = createSampleNetwork()
    cloud.faults.add({ type: 'forbidden' })
    expect((await settle(probeDataAccess(api, vault))).value).toEqual({ status: 'allowed' })
  })

  test('a user with no role for secrets still learns of the block', async () => {
    const { api, cloud, vault } = createSampleNetwork()
    cloud.faults.add({ type: 'forbidden', matches: ({ url }) => url.pathname === '/secrets' })
    expect((await settle(probeDataAccess(api, vault))).value.clientAddress).toBe('203.0.113.24')
  })

  test('the wait ends when the rule takes effect', async () => {
    const { api, vault, fakeVault } = createSampleNetwork()
    setTimeout(() => fakeVault.properties.networkAcls.ipRules.push({ value: '203.0.113.24/32' }), 40_000)
    expect((await settle(waitForDataAccess(api, vault, '203.0.113.24'))).value).toEqual({ status: 'allowed' })
  })

  test('the wait ends with the new address when the address changes', async () => {
    const { api, cloud, vault } = createSampleNetwork()
    setTimeout(() => Object.assign(cloud.state, { clientAddress: '203.0.113.80' }), 5000)
    expect((await settle(waitForDataAccess(api, vault, '203.0.113.24'))).value.clientAddress).toBe('203.0.113.80')
  })

  test('the wait ends as blocked when the rule never takes effect', async () => {
    const { api, vault } = createSampleNetwork()
    expect((await settle(waitForDataAccess(api, vault, '203.0.113.24'))).value.status).toBe('blocked')
  })
})
