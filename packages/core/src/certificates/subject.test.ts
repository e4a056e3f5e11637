import { isHostName } from './alternativeNames'
import { getDisplayName, normalizeSubject, parseDistinguishedName, suggestItemName, toReadableName } from './subject'

test.each([
  [' api.example.com ', 'CN=api.example.com'],
  ['Example, Inc', 'CN="Example, Inc"'],
  ['CN=a, O=b', 'CN=a, O=b'],
])('the subject %j becomes %j', (text, expected) => {
  expect(normalizeSubject(text)).toBe(expected)
})

test.each([
  ['E=user@example.com, CN=Azure SDK, S=WA, C=US', 'Azure SDK'],
  ['CN="Example, Inc", C=GB', 'Example, Inc'],
  ['O=Example\\, Inc,C=GB', 'Example, Inc'],
  ['C=GB', 'C=GB'],
])('%s is displayed as %s', (subject, expected) => {
  expect(getDisplayName(subject)).toBe(expected)
})

test.each(['', 'Self', 'CN=', 'CN=a,', 'XX=a', 'CN=a, b', 'CN="a'])('%j is not a distinguished name', (text) => {
  expect(parseDistinguishedName(text)).toBeNull()
})

test("a readable name keeps a value's own backslash and comma", () => {
  expect(toReadableName('CN=CORP\\\\app,O=Example\\, Inc')).toBe('CN=CORP\\app, O=Example, Inc')
})

test('a wildcard subject suggests a valid item name', () => {
  expect(suggestItemName('CN=*.Example.com,O=Example')).toBe('wildcard-example-com')
})

test.each([
  ['*.example.com', true],
  ['localhost', true],
  ['10.0.0.1', false],
  ['https://example.com', false],
  ['a.*.example.com', false],
])('isHostName(%j) is %s', (text, expected) => {
  expect(isHostName(text)).toBe(expected)
})
