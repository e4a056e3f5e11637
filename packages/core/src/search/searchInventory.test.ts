import * as fc from 'fast-check'
import { createItem, createState } from '../../tests/inventoryBuilders'
import { DAY_MS } from '../model/expiryStatus'
import {
  buildVocabulary,
  createStatusFilter,
  groupItems,
  parseQuery,
  searchInventory,
  splitByMatches,
  suggestTerms,
} from '.'

const search = (state, queryText, options = {}) =>
  searchInventory(state, { terms: parseQuery(queryText), limit: 50, ...options })
const findNames = (items, queryText, options) =>
  search(createState(items), queryText, options).items.map(({ name }) => name)

describe('matching', () => {
  const items = [
    createItem('Orders-DB-Password', { tags: { env: 'Staging' } }),
    createItem('feature-flags', { contentType: 'application/json', vaultName: 'kv-web' }),
  ]

  test.each([
    ['ignores case', 'oRDERS', ['Orders-DB-Password']],
    ['finds an infix', 'sswo', ['Orders-DB-Password']],
    ['takes words in any order', 'password orders', ['Orders-DB-Password']],
    ['needs every word', 'orders flags', []],
    ['finds a tag', 'env=staging', ['Orders-DB-Password']],
    ['finds a content type', 'json', ['feature-flags']],
    ['lets a word name the vault', 'web flags', ['feature-flags']],
    ['lists no item for the name of its vault alone', 'kv-web', []],
    ['treats pattern characters as text', '.*', []],
  ])('%s', (_title, queryText, expectedNames) => {
    expect(findNames(items, queryText)).toEqual(expectedNames)
  })

  test('finds a vault by name', () => {
    expect(search(createState(items), 'web').vaults).toEqual([{ name: 'kv-web' }])
  })
})

describe('ranking', () => {
  test('orders exact, prefix, word start, infix and tag matches', () => {
    const items = [
      createItem('other', { tags: { use: 'key' } }),
      ...['monkey', 'api-key', 'keystore', 'key'].map((name) => createItem(name)),
    ]

    expect(findNames(items, 'key')).toEqual(['key', 'keystore', 'api-key', 'monkey', 'other'])
  })

  test('a small limit returns the first results of a large one', async () => {
    const word = fc.string({ unit: fc.constantFrom('a', 'b', '-'), minLength: 1, maxLength: 5 })
    const item = fc.record({ name: word, tag: word, vaultName: fc.constantFrom('kv-a', 'kv-x') })
    const property = fc.property(
      fc.array(item, { minLength: 20, maxLength: 40 }),
      fc.array(word, { maxLength: 2 }),
      fc.integer({ min: 1, max: 8 }),
      (seeds, terms, limit) => {
        const state = createState(
          seeds.map(({ name, tag, vaultName }) => createItem(name, { vaultName, tags: { tag } }))
        )
        const allItems = searchInventory(state, { terms, limit: 100 }).items
        expect(searchInventory(state, { terms, limit }).items).toEqual(allItems.slice(0, limit))
      }
    )
    await fc.assert(property, { seed: 1, numRuns: 300 })
  })

  test.each([
    [1, true],
    [2, false],
  ])('with two matches and a limit of %i, hasMore is %s', (limit, expected) => {
    const state = createState([createItem('token-a'), createItem('token-b')])

    expect(search(state, 'token', { limit }).hasMore).toBe(expected)
  })
})

describe('filters', () => {
  const items = [
    createItem('past', { expires: -1 }),
    createItem('soon', { expires: 30 * DAY_MS, kind: 'key' }),
    createItem('later', { expires: 30 * DAY_MS + 1, enabled: false }),
    createItem('never'),
  ]

  test.each([
    ['expired', ['past']],
    ['expiring', ['soon']],
    ['noExpiry', ['never']],
    ['enabled', ['past', 'never', 'soon']],
    ['disabled', ['later']],
  ])('status %s', (status, expectedNames) => {
    expect(findNames(items, '', { hasStatus: createStatusFilter(status, 0, [30, 7]) })).toEqual(expectedNames)
  })

  test.each(['expired', 'disabled'])('status %s leaves out a pending certificate', (status) => {
    const certificate = createItem('pending', { kind: 'certificate', thumbprint: null, enabled: false, expires: -1 })

    expect(findNames([certificate], '', { hasStatus: createStatusFilter(status, 0, [30]) })).toEqual([])
  })

  test('a type leaves out vaults and the other kinds', () => {
    expect(search(createState(items), '', { type: 'key' })).toMatchObject({ vaults: [], items: [{ name: 'soon' }] })
  })
})

test('a change to one list does not index another again', () => {
  const readTags = jest.fn(() => ({}))
  const state = createState([createItem('token-a'), createItem('token-b', { vaultName: 'kv-web' })])
  Object.defineProperty(state.lists.get('kv-main').secret.items[0], 'tags', { get: readTags })
  const newLists = createState([createItem('token-c', { vaultName: 'kv-web' })]).lists
  search(state, 'token')

  const { items } = search({ ...state, lists: new Map([...state.lists, ...newLists]) }, 'token')

  expect(items.map(({ name }) => name)).toEqual(['token-a', 'token-c'])
  expect(readTags).toHaveBeenCalledTimes(1)
})

describe('near matches', () => {
  const state = createState([createItem('orders-connection'), createItem('smtp-password')])

  test.each([
    ['a missing letter', 'pasword', ['password']],
    ['swapped letters', 'odrers', ['orders']],
    ['a wrong first letter', 'irders', ['orders']],
    ['two mistakes in a long word', 'conectoin', ['connection']],
    ['an unfinished word', 'pasw', ['password']],
    ['one part of a name', 'smtp-pasword', ['smtp-password']],
    ['a word that matches nothing', 'zebra orders', ['orders']],
    ['nothing similar', 'zebra', null],
  ])('%s', async (_title, queryText, expectedTerms) => {
    const vocabulary = await buildVocabulary(state, { getTime: () => 0 })

    expect(suggestTerms(state, { terms: parseQuery(queryText), limit: 50 }, vocabulary)).toEqual(expectedTerms)
  })

  test('two swaps in a long word are corrected at any position', async () => {
    const swapLetters = (text, index) => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2)
    const property = fc.property(fc.nat(2), fc.integer({ min: 4, max: 8 }), (firstIndex, secondIndex) => {
      const terms = [swapLetters(swapLetters('connection', firstIndex), secondIndex)]
      expect(suggestTerms(state, { terms, limit: 50 }, ['connection'])).toEqual(['connection'])
    })
    await fc.assert(property, { seed: 1, numRuns: 60 })
  })
})

describe('vocabulary', () => {
  const state = createState([
    createItem('db-password', { tags: { team: 'Orders' } }),
    createItem('smtp-password', { vaultName: 'kv-web' }),
  ])

  /** Each reading is a second later, so every list ends a time slice. */
  function createFastClock() {
    let time = 0
    return { getTime: () => (time += 1000) }
  }

  test('has each word of four or more letters once', async () => {
    expect(await buildVocabulary(state, createFastClock())).toEqual(['main', 'password', 'team', 'orders', 'smtp'])
  })

  test('yields after a time slice, so that a timer can cancel the build', async () => {
    const controller = new AbortController()
    setTimeout(() => controller.abort(), 0)

    await expect(buildVocabulary(state, createFastClock(), controller.signal)).rejects.toMatchObject({
      kind: 'cancelled',
    })
  })
})

test('the groups of one vault are adjacent', () => {
  const items = [createItem('a'), createItem('b', { vaultName: 'kv-web' }), createItem('c', { kind: 'key' })]

  expect(groupItems(items).map(({ vaultName, kind }) => `${vaultName}/${kind}`)).toEqual([
    'kv-main/secret',
    'kv-main/key',
    'kv-web/secret',
  ])
})

test('overlapping matches form one highlighted segment', () => {
  expect(splitByMatches('İ-Orders-db', ['ord', 'ders'])).toEqual([
    { start: 0, text: 'İ-', isMatch: false },
    { start: 2, text: 'Orders', isMatch: true },
    { start: 8, text: '-db', isMatch: false },
  ])
})
