import * as fc from 'fast-check'
import { getSecretFormat, getUtf8ByteCount, indentValue, matchesFormat, parseConnectionString } from '.'

test.each([
  ['application/json; charset=utf-8', 'json'],
  ['text/xml', 'xml'],
  ['ConnectionString', 'connectionString'],
  ['text/plain', null],
])('the content type %s has the format %s', (contentType, format) => {
  expect(getSecretFormat(contentType)).toBe(format)
})

test.each([
  ['Server=a;Database=b;', ['a', 'b']],
  ['AccountKey=c2FtcGxl==', ['c2FtcGxl==']],
  ['Password="a;b";User=c', ['"a;b"', 'c']],
  ['Pwd={a;b};Uid=', ['{a;b}', '']],
  ['Pwd={a;Driver={b}', ['{a', '{b}']],
])('the connection string %s has the values %j', (text, values) => {
  expect(parseConnectionString(text).map(({ value }) => value)).toEqual(values)
})

test.each([
  ['{a:', 'json'],
  ['<a><b></a>', 'xml'],
  ['Server=a;oops', 'connectionString'],
  ['=a', 'connectionString'],
])('%s does not match the format %s', (value, format) => {
  expect(matchesFormat(value, format)).toBe(false)
})

test('the size of a value is counted in UTF-8 bytes', () => {
  expect(getUtf8ByteCount('aé🔑')).toBe(7)
})

describe('indentValue', () => {
  test('keeps long numbers and escapes in JSON', () => {
    expect(indentValue('{"id":12345678901234567890,"a":["\\u00e9,{",{}]}', 'json')).toBe(
      '{\n  "id": 12345678901234567890,\n  "a": [\n    "\\u00e9,{",\n    {}\n  ]\n}'
    )
  })

  test('formats any JSON as JSON.stringify does', async () => {
    const property = fc.property(fc.jsonValue({ maxDepth: 4 }), (value) => {
      expect(indentValue(JSON.stringify(value), 'json')).toBe(JSON.stringify(value, null, 2))
    })
    await fc.assert(property, { seed: 1 })
  })

  test('puts XML elements on their own lines and leaves text in place', () => {
    expect(indentValue('<?xml version="1.0"?><a x="1>2"><b> t </b><c/><d><![CDATA[<e>]]></d></a>', 'xml')).toBe(
      '<?xml version="1.0"?>\n<a x="1>2">\n  <b> t </b>\n  <c/>\n  <d><![CDATA[<e>]]></d>\n</a>'
    )
  })

  test('returns a value that does not match its format unchanged', () => {
    expect(indentValue('{a:', 'json')).toBe('{a:')
  })

  test('limits the indentation of deeply nested input', () => {
    expect(indentValue('['.repeat(1000) + ']'.repeat(1000), 'json').length).toBeLessThan(60_000)
  })
})
