import { DAY_MS, getExpirySeverity, summarizeExpiry } from './expiryStatus'

test.each([
  [-0.001, [30, 7, 1], 'expired'],
  [0.5, [30, 7, 1], 'critical'],
  [5, [30, 7, 1], 'critical'],
  [7, [30, 7], 'critical'],
  [7.001, [30, 7], 'warning'],
  [30, [30, 7], 'warning'],
  [30.001, [30, 7], null],
  [20, [90, 30], 'critical'],
  [5, [30, 1], 'warning'],
  [5, [], null],
])('%d days before expiry with thresholds %j is %s', (dayCount, thresholds, expected) => {
  expect(getExpirySeverity(dayCount * DAY_MS, 0, thresholds)).toBe(expected)
})

test('a summary counts the items within a threshold and takes the worst severity', () => {
  const items = [20, 5, 200].map((dayCount) => ({ expires: dayCount * DAY_MS }))
  expect(summarizeExpiry([...items, { expires: null }], 0, [30, 7])).toEqual({
    itemCount: 2,
    worstSeverity: 'critical',
  })
})
