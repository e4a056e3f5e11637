import * as fc from 'fast-check'
import { collapseUnchangedRows, compareValues, findPartSeparator, getLineSegments, numberRows } from '.'

describe('compareValues', () => {
  test('puts a replaced line beside its replacement and an added line beside nothing', () => {
    expect(compareValues('a\nb\nc\n', 'a\nB\nc\nd\n')).toEqual({
      rows: [
        { before: 'a\n', after: 'a\n' },
        { before: 'b\n', after: 'B\n' },
        { before: 'c\n', after: 'c\n' },
        { before: null, after: 'd\n' },
      ],
      changedRowCount: 2,
      isPairedByIndex: false,
    })
  })

  test('splits at the given separator, which each row keeps', () => {
    expect(compareValues('a=1;b=2', 'a=1;b=3', ';').rows).toEqual([
      { before: 'a=1;', after: 'a=1;' },
      { before: 'b=2', after: 'b=3' },
    ])
  })

  test('loses no character of either value', async () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\r', '\n', '\n', '🔑'), maxLength: 40 })
    const property = fc.property(text, text, (before, after) => {
      const { rows, changedRowCount } = compareValues(before, after)
      expect([rows.map((row) => row.before).join(''), rows.map((row) => row.after).join('')]).toEqual([before, after])
      expect(changedRowCount === 0).toBe(before === after)
    })
    await fc.assert(property, { seed: 1, examples: [['', '']] })
  })

  test('pairs lines by index when the diff times out', () => {
    let time = 0
    const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000))
    const { rows, isPairedByIndex } = compareValues('a\nb\n', 'b\na\n')
    clockSpy.mockRestore()

    expect(isPairedByIndex).toBe(true)
    expect(rows).toEqual([
      { before: 'a\n', after: 'b\n' },
      { before: 'b\n', after: 'a\n' },
    ])
  })
})

test.each([
  ['a connection string', 'text/x-connection-string', 'a=1;b=2', ';'],
  ['minified JSON', 'application/json', '[1,2]', ','],
  ['indented JSON', 'application/json', '[1,\n2]', undefined],
  ['a value without a content type', null, 'a=1;b=2', undefined],
])('findPartSeparator chooses the separator of %s', (_title, contentType, value, expected) => {
  const secret = { metadata: { contentType }, value }
  expect(findPartSeparator({ older: secret, newer: secret })).toBe(expected)
})

test('numberRows counts the lines of each side separately', () => {
  expect(numberRows(compareValues('a\nc', 'a\nb\nc').rows).at(-1).lineNumbers).toEqual({ before: 2, after: 3 })
})

describe('collapseUnchangedRows', () => {
  const collapseRows = (before, after) =>
    collapseUnchangedRows(compareValues([...before].join('\n'), [...after].join('\n')).rows).map(
      (entry) => entry.hiddenRowCount ?? entry.after.trim()
    )

  test('keeps three rows on each side of a change', () => {
    expect(collapseRows('abcdefg-hijklmno', 'abcdefg+hijklmno')).toEqual([4, 'e', 'f', 'g', '+', 'h', 'i', 'j', 5])
  })

  test('keeps a short run whole', () => {
    expect(collapseRows('abcde-', 'abcde+')).toEqual(['a', 'b', 'c', 'd', 'e', '+'])
  })
})

describe('getLineSegments', () => {
  test.each([
    ['a whole word', 'Pwd=abc1;Db=x\n', 'Pwd=abc2;Db=x\n', ['Pwd=', 'abc1', ';Db=x']],
    ['a trailing space', 'a \n', 'a\n', ['a', '·', '']],
    ['a tab', '\ta', ' a', ['', '→', 'a']],
    ['a CRLF line ending', 'a\r\n', 'a\n', ['a', '[CR]', '']],
    ['a final line break', 'a\n', 'a', ['a', '[LF]', '']],
    ['a no-break space', 'a\u00A0b', 'a b', ['a', '[U+00A0]', 'b']],
    ['a zero-width space', 'a\u200B', 'a', ['a', '[U+200B]', '']],
    ['a whole emoji', '=🔑', '=🔒', ['=', '🔑', '']],
  ])('marks %s', (_title, line, otherLine, [prefix, change, suffix]) => {
    expect(getLineSegments(line, otherLine)).toEqual({ prefix, change, suffix })
  })

  test.each([
    ['character', 'a', 'b', 'c'],
    ['emoji', '🔐', '🔑', '🔒'],
  ])('marks only the differing %s of a long word', (_title, filler, character, otherCharacter) => {
    const padding = filler.repeat(100)
    expect(getLineSegments(padding + character + padding, padding + otherCharacter + padding)).toEqual({
      prefix: padding,
      change: character,
      suffix: padding,
    })
  })
})
