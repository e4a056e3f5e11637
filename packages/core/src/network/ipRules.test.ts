import * as fc from 'fast-check'
import { filterIpRules, findIpRuleProblem, parseIpList } from './ipRules'

describe('an entry', () => {
  test.each(['203.0.113.24', '198.51.100.0/26', '172.32.0.0/12', '8.0.0.0/7'])('%s is accepted', (entry) => {
    expect(findIpRuleProblem(entry)).toBeNull()
  })

  test.each([
    ['10.1.2.3', 'private'],
    ['172.31.0.0/16', 'private'],
    ['8.0.0.0/6', 'private'],
    ['127.0.0.1', 'reserved'],
    ['100.64.0.1', 'reserved'],
    ['255.255.255.0', 'reserved'],
    ['0.0.0.0/0', 'allAddresses'],
    ['2001:db8::1', 'ipv6'],
    ['2001:db8::/32', 'ipv6'],
    ['203.0.113.24/24', 'hostBitsSet'],
    ['203.0.113.1-203.0.113.9', 'addressSpan'],
    ['203.0.113', 'malformed'],
    ['203.0.113.256', 'malformed'],
    ['203.0.113.010', 'malformed'],
    ['0xcb.0.113.1', 'malformed'],
    ['203.0.113.0/33', 'malformed'],
    ['203.0.113.0/024', 'malformed'],
    ['203.0.113.1:443', 'malformed'],
  ])('%s is refused as %s', (entry, problem) => {
    expect(findIpRuleProblem(entry)).toBe(problem)
  })
})

describe('a list', () => {
  test.each([
    ['commas', '203.0.113.7,198.51.100.0/24'],
    ['semicolons', '203.0.113.7; 198.51.100.0/24;'],
    ['Windows line endings', '\ufeff203.0.113.7\r\n\r\n198.51.100.0/24\r\n'],
    ['tabs and no-break spaces', '203.0.113.7\t\u00a0198.51.100.0/24'],
    ['JSON', '["203.0.113.7", "198.51.100.0/24"]'],
    ['YAML with comments', '# 192.0.2.1\n- 203.0.113.7 # office\n- 198.51.100.0/24'],
    ['a code fence and // comments', '```text\n// 192.0.2.1\n203.0.113.7 // office\n198.51.100.0/24\n```'],
    ['curly quotes', '“203.0.113.7” “198.51.100.0/24”'],
    ['direction marks', '\u202a203.0.113.7\u202c 198.51.100.0/24\u200b'],
    ['full-width characters', '２０３．０．１１３．７，198.51.100.0／24'],
    ['spaces around the slash', '203.0.113.7 198.51.100.0 / 24'],
  ])('with %s is read', (_description, text) => {
    expect(parseIpList(text, [])).toEqual({ ipRules: ['203.0.113.7/32', '198.51.100.0/24'], refusedEntries: [] })
  })

  test('a bare address duplicates its /32', () => {
    expect(parseIpList('192.0.2.17 192.0.2.18/32 192.0.2.18', ['192.0.2.17/32']).refusedEntries).toEqual([
      { text: '192.0.2.17', problem: 'duplicate' },
      { text: '192.0.2.18', problem: 'duplicate' },
    ])
  })

  test('the ends of a span are not added as two addresses', () => {
    expect(parseIpList('203.0.113.1 - 203.0.113.9', []).ipRules).toEqual([])
  })

  test('the entry after rule 1,000 is refused', () => {
    const existingRules = Array.from({ length: 999 }, (_, index) => `20.0.${index >> 8}.${index & 255}/32`)
    expect(parseIpList('203.0.113.1 203.0.113.2', existingRules)).toEqual({
      ipRules: ['203.0.113.1/32'],
      refusedEntries: [{ text: '203.0.113.2', problem: 'tooMany' }],
    })
  })

  test('accepted rules are read back unchanged', async () => {
    const entry = fc.oneof(fc.ipV4(), fc.ipV4Extended(), fc.ipV6(), fc.string())
    await fc.assert(
      fc.property(fc.array(entry), (entries) => {
        const { ipRules } = parseIpList(entries.join('\n'), [])
        expect(parseIpList(ipRules.join(), [])).toEqual({ ipRules, refusedEntries: [] })
      }),
      { seed: 8 }
    )
  })
})

test('the filter finds the range that covers an address', () => {
  expect(filterIpRules(['198.51.100.0/26', '198.51.100.64/26', '192.0.2.17/32'], '198.51.100.70')).toEqual([
    '198.51.100.64/26',
  ])
})
