import { findTagsProblem, fromTagEntries, isValidItemName, isValidTenant, isValidVaultName } from './validation'

test.each([
  ['a', true],
  ['9-Lives', true],
  ['a'.repeat(127), true],
  ['a'.repeat(128), false],
  ['', false],
  ['a_b', false],
  ['a\n', false],
  ['café', false],
])('item name %j is valid: %s', (name, expected) => {
  expect(isValidItemName(name)).toBe(expected)
})

test.each([
  ['kv1', true],
  ['k'.repeat(24), true],
  ['kv', false],
  ['k'.repeat(25), false],
  ['1kv', false],
  ['kv-', false],
  ['kv--a', false],
])('vault name %j is valid: %s', (name, expected) => {
  expect(isValidVaultName(name)).toBe(expected)
})

test.each([
  ['example.onmicrosoft.com', true],
  ['11111111-1111-4111-8111-000000000001', true],
  ['example', false],
  ['example.com/common', false],
  ['user@example.com', false],
])('tenant %j is valid: %s', (tenant, expected) => {
  expect(isValidTenant(tenant)).toBe(expected)
})

test.each([
  ['missingName', [{ name: ' ', value: 'a' }]],
  [
    'duplicateName',
    [
      { name: 'a', value: '1' },
      { name: 'a ', value: '2' },
    ],
  ],
  ['tooLong', [{ name: 'a', value: 'b'.repeat(257) }]],
  ['tooMany', Array.from({ length: 16 }, (_, index) => ({ name: `tag${index}`, value: '' }))],
])('tags are refused as %s', (expected, entries) => {
  expect(findTagsProblem(entries)).toBe(expected)
})

test('a blank tag row is dropped', () => {
  expect(
    fromTagEntries([
      { name: '', value: '' },
      { name: 'env', value: '' },
    ])
  ).toEqual({ env: '' })
})
