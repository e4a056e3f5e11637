import {
  findRecordSetNameProblem,
  hasDuplicateRecords,
  isValidFieldText,
  toRecordSetDraft,
  toRecordSetInput,
} from './recordSetDraft'

test.each([
  ['A', 'api.eu', null],
  ['A', '@', null],
  ['A', '*', null],
  ['A', '*.apps', null],
  ['SRV', '_sip._tcp', null],
  ['A', 'apps.*', 'malformed'],
  ['A', '', 'malformed'],
  ['A', 'two words', 'malformed'],
  ['A', 'a'.repeat(64), 'malformed'],
  ['A', 'api.Example.com.', 'includesZone'],
  ['CNAME', '@', 'cnameAtApex'],
])('the %s record set name "%s" has the problem %s', (type, name, problem) => {
  expect(findRecordSetNameProblem({ type, name }, 'example.com')).toBe(problem)
})

test.each([
  ['ipv4', ' 10.0.0.4 ', true],
  ['ipv4', '10.4', false],
  ['ipv6', 'fd00::4', true],
  ['ipv6', 'fe80::1%eth0', false],
  ['hostName', 'mail.example.com.', true],
  ['hostName', 'https://example.com', false],
  ['uint16', '65535', true],
  ['uint16', '65536', false],
  ['seconds', '1e3', false],
  ['text', ' ', false],
])('for the format %s, "%s" is valid: %s', (format, text, isValid) => {
  expect(isValidFieldText(format, text)).toBe(isValid)
})

test('long TXT text is divided into strings of 255 characters', () => {
  const { records } = toRecordSetInput(
    { type: 'TXT', name: 'a', ttl: '1', records: [{ value: 'x'.repeat(600) }] },
    null
  )
  expect(records[0].value.map(({ length }) => length)).toEqual([255, 255, 90])
})

test('an edit of the TTL keeps TXT strings and metadata', () => {
  const base = { type: 'TXT', name: 'a', ttl: 1, records: [{ value: ['a=1', 'b=2'] }], metadata: { owner: 'ops' } }
  expect(toRecordSetInput({ ...toRecordSetDraft(base), ttl: '60' }, base)).toEqual({ ...base, ttl: 60 })
})

test('records that differ only in surrounding spaces are duplicates', () => {
  const records = [{ ipv4Address: '10.0.0.4' }, { ipv4Address: '10.0.0.4 ' }]
  expect(hasDuplicateRecords({ type: 'A', name: 'a', ttl: '1', records })).toBe(true)
})
