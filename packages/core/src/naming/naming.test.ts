import * as fc from 'fast-check'
import { abbreviateLocation, isValidResourceName, parseNameParts, RESOURCE_PREFIXES, suggestNames } from '.'

const BILLING = { workload: 'Billing', environment: 'Production', location: 'westeurope' }

const getNames = (...parameters) => suggestNames(...parameters).map(({ name }) => name)

describe('suggestNames', () => {
  test('joins the type, workload, environment, region and number', () => {
    expect(getNames('kv', BILLING)).toEqual(['kv-billing-prod-weu', 'kv-billing-prod-001', 'kv-billing-prod-weu-001'])
  })

  test('lists only the components that a name has', () => {
    expect(suggestNames('snet', { workload: 'web' })).toEqual([
      { name: 'snet-web', components: ['type', 'workload'] },
      { name: 'snet-web-001', components: ['type', 'workload', 'number'] },
    ])
  })

  test('skips used names and takes the next free number', () => {
    expect(getNames('kv', BILLING, ['KV-billing-prod-weu', 'kv-billing-prod-001'])).toEqual([
      'kv-billing-prod-002',
      'kv-billing-prod-weu-001',
    ])
  })

  test("shortens the workload to the resource type's own limit", () => {
    const parts = { ...BILLING, workload: 'customer api gateway' }
    expect([getNames('kv', parts)[0], getNames('rg', parts)[0]]).toEqual([
      'kv-customer-api-prod-weu',
      'rg-customer-api-gateway-prod-weu',
    ])
  })

  test('returns only valid names for any text', async () => {
    const text = fc.oneof(fc.string({ maxLength: 120, size: 'max' }), fc.string({ unit: 'grapheme' }))
    const parts = fc.record({ workload: text, environment: text, location: text })
    const property = fc.property(fc.constantFrom(...RESOURCE_PREFIXES), parts, (prefix, input) =>
      getNames(prefix, input).every((name) => isValidResourceName(prefix, name))
    )
    await fc.assert(property, { seed: 1, numRuns: 500 })
  })
})

test.each([
  ['rg-billing-prod-weu-001', { workload: 'billing', environment: 'prod' }],
  ['Café Orders staging', { workload: 'cafe-orders', environment: 'stage' }],
  ['kv-', { workload: '', environment: undefined }],
])('parseNameParts reads %s', (text, expectedParts) => {
  expect(parseNameParts(text, 'westeurope')).toMatchObject(expectedParts)
})

test.each([
  ['eastus2', 'eus2'],
  ['uksouth', 'uks'],
  ['southafricanorth', 'zan'],
  ['germanywestcentral', 'dewc'],
  ['usgovvirginia', 'usgva'],
])('abbreviateLocation turns %s into %s', (location, expectedCode) => {
  expect(abbreviateLocation(location)).toBe(expectedCode)
})

test.each([
  ['kv', 'kv--a', false],
  ['rg', 'Équipe_(1).a', true],
  ['rg', 'rg.', false],
  ['rg', 'my group', false],
  ['rg', 'a'.repeat(91), false],
  ['vnet', 'a', false],
  ['snet', 'a', true],
  ['pep', 'pep-a-', false],
])('isValidResourceName(%s, %s) is %s', (prefix, name, isValid) => {
  expect(isValidResourceName(prefix, name)).toBe(isValid)
})
