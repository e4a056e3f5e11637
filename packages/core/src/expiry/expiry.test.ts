import Papa from 'papaparse'
import { createItem, createState } from '../../tests/inventoryBuilders'
import { DAY_MS } from '../model/expiryStatus'
import { createExpiryReport, findThresholdProblem, formatCsv, getExpiryGroups } from '.'

const NOW = Date.UTC(2027, 0, 10)
const createExpiring = (name, days, fields) => createItem(name, { expires: NOW + days * DAY_MS, ...fields })

const state = createState([
  createExpiring('day-84', 84),
  createExpiring('day-85', 85),
  createExpiring('day-30', 30),
  createExpiring('day-7', 7, { kind: 'key', enabled: false }),
  createExpiring('now', 0, { vaultName: 'kv-web' }),
  createExpiring('last-year', -365),
  createExpiring('yesterday', -1),
  createItem('undated'),
])

describe('report', () => {
  test('counts each category', () => {
    expect(createExpiryReport(state, NOW, [30, 7]).counts).toEqual({
      due: 5,
      expired: 2,
      expiring: 3,
      noExpiry: 1,
      disabled: 1,
      all: 8,
    })
  })

  test('counts the items of each of 12 weeks', () => {
    const { weeks } = createExpiryReport(state, NOW, [30])

    expect(weeks.map(({ itemCount }) => itemCount)).toEqual([2, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 1])
  })

  test('a week has the earliest expiry of all vaults', () => {
    expect(createExpiryReport(state, NOW, [30]).weeks[0].earliestExpiry).toBe(NOW)
  })
})

test.each([
  ['due', [30], { expired: ['yesterday', 'last-year'], week: ['now', 'day-7'], month: ['day-30'], later: [] }],
  ['expiring', [3], { week: ['now'], month: [], later: [] }],
  ['expiring', [84], { week: ['now', 'day-7'], month: ['day-30'], later: ['day-84'] }],
  ['noExpiry', [30], { noExpiry: ['undated'] }],
  ['disabled', [30], { disabled: ['day-7'] }],
])('groups the %s items with thresholds %j', (category, thresholds, expected) => {
  const groups = getExpiryGroups(state, category, NOW, thresholds)

  expect(Object.fromEntries(groups.map(({ name, items }) => [name, items.map((item) => item.name)]))).toEqual(expected)
})

test.each([
  ['expiring', [7, 14]],
  ['all', [7, 30]],
])('with a threshold of 14 days, the groups of the %s items cover %j days', (category, expectedDayCounts) => {
  const groups = getExpiryGroups(state, category, NOW, [14])

  expect(groups.flatMap(({ dayCount }) => dayCount ?? [])).toEqual(expectedDayCounts)
})

describe('a pending certificate', () => {
  const pendingState = createState([
    createExpiring('tls', 5, { kind: 'certificate', thumbprint: null, enabled: false }),
  ])

  test('counts as neither expiring nor disabled', () => {
    expect(createExpiryReport(pendingState, NOW, [30]).counts).toMatchObject({ due: 0, disabled: 0, all: 1 })
  })

  test('has a group of its own among all items', () => {
    expect(getExpiryGroups(pendingState, 'all', NOW, [30]).filter(({ items }) => items.length > 0)).toMatchObject([
      { name: 'pending', items: [{ name: 'tls' }] },
    ])
  })
})

test('the list of all items has each item once', () => {
  expect(getExpiryGroups(state, 'all', NOW, [7]).flatMap(({ items }) => items)).toHaveLength(8)
})

test.each([
  ['14', null],
  ['365', null],
  ['30', 'duplicate'],
  ['0', 'outOfRange'],
  ['366', 'outOfRange'],
  ['1.5', 'outOfRange'],
  ['', 'outOfRange'],
])('the threshold "%s" has the problem %s', (daysText, expected) => {
  expect(findThresholdProblem(daysText, [30, 7])).toBe(expected)
})

describe('CSV', () => {
  test('quotes delimiters and starts with a byte order mark', async () => {
    expect(await formatCsv([['a,b', 'say "hi"', 'db-key']])).toBe('\uFEFF"a,b","say ""hi""",db-key\r\n')
  })

  test.each([500, 1001])('%i rows, which take several batches, get one line each', async (rowCount) => {
    expect(await formatCsv(new Array(rowCount).fill(['a', 'b']))).toBe(`\uFEFF${'a,b\r\n'.repeat(rowCount)}`)
  })

  test.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-name', "'-name"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['  =1', "'  =1"],
    ['＝1', "'＝1"],
    ['a;=1', "a;'=1"],
    ['a\t=1', "a\t'=1"],
    ['=1\n=2', "'=1\n'=2"],
  ])('%j cannot become a formula', async (cell, expected) => {
    const csv = await formatCsv([['first', cell]])

    expect(Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data[0][1]).toBe(expected)
  })
})
