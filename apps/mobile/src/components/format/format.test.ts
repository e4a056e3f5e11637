import '../../locales/i18n'
import { formatDuration } from './dates'
import { formatRegion } from './regions'

test.each([
  ['westeurope', 'West Europe'],
  ['eastus2', 'East US 2'],
  ['southeastasia', 'Southeast Asia'],
  ['australiaeast', 'Australia East'],
  ['uksouth', 'UK South'],
  ['usgovvirginia', 'US Gov Virginia'],
  ['chinanorth3', 'China North 3'],
  ['atlantiscentral', 'atlantiscentral'],
])('the location %s reads "%s"', (location, expected) => {
  expect(formatRegion(location)).toBe(expected)
})

test.each([
  [10_000, '1 minute'],
  [3_590_000, '1 hour'],
  [86_000_000, '1 day'],
  [5 * 86_400_000 - 1000, '5 days'],
])('%d ms reads "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})
