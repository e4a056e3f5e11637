import { collectVersions, countVersions, findRetainedDates, getAttributeChanges } from '.'

const ATTRIBUTES = { enabled: true, notBefore: 1000, expires: 2000, tags: { a: '1' } }

async function* createPages(pageCount) {
  for (let page = 0; page < pageCount; page += 1) {
    yield Array.from({ length: 25 }, (_, index) => ({ createdAt: index * pageCount + page }))
  }
}

describe('collectVersions', () => {
  test('returns the versions of all pages, newest first', async () => {
    const versions = await collectVersions(createPages(2), () => undefined)
    expect(versions.slice(0, 3)).toEqual([{ createdAt: 49 }, { createdAt: 48 }, { createdAt: 47 }])
  })

  test('reports partial results whose total size is linear in 20,000 versions', async () => {
    let totalCount = 0
    await collectVersions(createPages(800), (versions) => {
      totalCount += versions.length
    })
    expect(totalCount).toBeLessThan(21 * 20_000)
  })
})

test('countVersions stops at the first page beyond maxCount', async () => {
  expect(await countVersions(createPages(800), 25)).toBe(50)
})

test.each([
  [{ tags: { a: '1' } }, {}],
  [{ enabled: false }, { enabled: false }],
  [{ expires: null }, { expires: null }],
  [{ tags: {} }, { tags: {} }],
])('the edit %j sends %j', (edit, expectedChanges) => {
  expect(getAttributeChanges(ATTRIBUTES, { ...ATTRIBUTES, ...edit })).toEqual(expectedChanges)
})

test('findRetainedDates names a removed date that the response still has', () => {
  expect(findRetainedDates({ expires: null, notBefore: null }, { ...ATTRIBUTES, notBefore: null })).toEqual(['expires'])
})
