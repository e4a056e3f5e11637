import {
  addSecret,
  addVersion,
  createFakeCloud,
  createFakeVaultApi,
  getLiveItem,
  getVault,
  getVaultAddress,
  isWriteRequest,
  seedSampleCompany,
} from '@keystow/fake-cloud'
import * as fc from 'fast-check'
import { createWriteOnce } from '../http/writeOnce'
import { getNextExpiry, prepareRollback, prepareSecretCreation, prepareSecretUpdate, readCurrentSecret } from '.'

const NOW = Date.UTC(2027, 0, 10)
const SECRET = {
  name: 'token',
  value: 'new',
  contentType: null,
  enabled: true,
  notBefore: null,
  expires: null,
  tags: {},
}

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.useRealTimers())

/** A vault with the secret `token`, whose versions hold `old` and `current`. */
async function createFixture(seed = {}) {
  const cloud = createFakeCloud({ crypto })
  const { administrator } = seedSampleCompany(cloud.state)
  const fakeVault = getVault(cloud.state, 'kv-payments-dev')
  addSecret(cloud.state, fakeVault, { name: 'token', values: ['old', 'current'], ...seed })
  const api = createFakeVaultApi(cloud, administrator)
  const vault = getVaultAddress(cloud.state, fakeVault)
  const { metadata: baseVersion } = await readCurrentSecret(api, vault, 'token')

  return {
    cloud,
    api,
    vault,
    getValues: (name = 'token') => getLiveItem(fakeVault, 'secret', name).versions.map(({ content }) => content.value),
    addOtherVersion: () => addVersion(cloud.state, fakeVault, 'secret', 'token', { content: { value: 'theirs' } }),
    prepareCreation: (name) => prepareSecretCreation(api, vault, { ...SECRET, name }),
    prepareUpdate: (changes = {}, confirmOverwrite = async () => false) =>
      prepareSecretUpdate(api, vault, { secret: { ...SECRET, ...changes }, baseVersion, confirmOverwrite }),
    prepareRollback: () => prepareRollback(api, vault, { name: 'token', value: 'old' }, NOW),
  }
}

async function getOutcome(promise) {
  const outcome = promise.then(
    () => 'saved',
    (error) => error.kind
  )
  await jest.runAllTimersAsync()
  return outcome
}

describe.each([
  ['a creation', (fixture) => fixture.prepareCreation('fresh'), 'fresh', ['new']],
  ['an update', (fixture) => fixture.prepareUpdate(), 'token', ['old', 'current', 'new']],
  ['a disabled update', (fixture) => fixture.prepareUpdate({ enabled: false }), 'token', ['old', 'current', 'new']],
  ['a rollback', (fixture) => fixture.prepareRollback(), 'token', ['old', 'current', 'old']],
])('%s', (_title, prepareWrite, name, expectedValues) => {
  test.each([
    ['timeout', ['timeout', 'saved']],
    ['lostResponse', ['saved']],
    ['unauthorized', ['saved']],
    ['forbidden', ['forbidden', 'saved']],
    ['throttled', ['saved']],
    ['serverError', ['server', 'saved']],
    ['unreachable', ['unreachable', 'saved']],
  ])('is written once under the fault %s', async (type, expectedOutcomes) => {
    const fixture = await createFixture()
    const writeOnce = createWriteOnce()
    fixture.cloud.faults.add({ type, matches: isWriteRequest, count: 1 })

    const outcomes = []
    for (const _attempt of expectedOutcomes) outcomes.push(await getOutcome(writeOnce('input', prepareWrite(fixture))))

    expect(outcomes).toEqual(expectedOutcomes)
    expect(fixture.getValues(name)).toEqual(expectedValues)
  })
})

describe('prepareSecretCreation', () => {
  test('refuses a name that exists in another letter case', async () => {
    const { prepareCreation, getValues } = await createFixture()
    expect(await getOutcome(prepareCreation('TOKEN').write())).toBe('alreadyExists')
    expect(getValues()).toEqual(['old', 'current'])
  })
})

describe('prepareSecretUpdate', () => {
  test.each([
    [false, ['old', 'current', 'theirs']],
    [true, ['old', 'current', 'theirs', 'new']],
  ])("follows the answer %s when someone else's version has become current", async (answer, expectedValues) => {
    const { prepareUpdate, addOtherVersion, getValues } = await createFixture()
    addOtherVersion()
    await getOutcome(prepareUpdate({}, async () => answer).write())
    expect(getValues()).toEqual(expectedValues)
  })

  test("does not report someone else's unreadable version as the result of a write that timed out", async () => {
    const { cloud, prepareUpdate, addOtherVersion } = await createFixture()
    addOtherVersion()
    cloud.faults.add({
      type: 'forbidden',
      matches: ({ method, url }) => method === 'GET' && !url.pathname.endsWith('/versions'),
    })
    cloud.faults.add({ type: 'timeout', matches: isWriteRequest })
    const update = prepareUpdate({}, async () => true)

    expect(await getOutcome(createWriteOnce()('input', update))).toBe('timeout')
  })

  test('replaces a disabled secret', async () => {
    const { prepareUpdate, getValues } = await createFixture({ enabled: false })
    await prepareUpdate().write()
    expect(getValues()).toEqual(['old', 'current', 'new'])
  })
})

describe('prepareRollback', () => {
  test('keeps the current tags and content type', async () => {
    const fixture = await createFixture({ tags: { team: 'pay' }, contentType: 'x-custom' })
    expect(await fixture.prepareRollback().write()).toMatchObject({ tags: { team: 'pay' }, contentType: 'x-custom' })
  })

  test('makes a disabled and expired secret usable', async () => {
    const fixture = await createFixture({ enabled: false, ageInDays: 40, expiresInDays: -10 })
    expect(await fixture.prepareRollback().write()).toMatchObject({ enabled: true, expires: Date.UTC(2027, 1, 9) })
  })

  test('adds no version when the value is current already', async () => {
    const fixture = await createFixture({ values: ['old'] })
    await fixture.prepareRollback().write()
    expect(fixture.getValues()).toEqual(['old'])
  })
})

test.each([
  ['keeps no expiry', { createdAt: 0, expires: null }, null],
  ['keeps a future expiry', { createdAt: 0, expires: Date.UTC(2027, 5, 1) }, Date.UTC(2027, 5, 1)],
  [
    'repeats a lifetime that ended',
    { createdAt: Date.UTC(2027, 0, 1), expires: Date.UTC(2027, 0, 8) },
    Date.UTC(2027, 0, 17),
  ],
  ['uses 90 days when the version had no lifetime', { createdAt: 2, expires: 1 }, Date.UTC(2027, 3, 10)],
])('getNextExpiry %s', (_title, current, expected) => {
  expect(getNextExpiry(current, NOW)).toBe(expected)
})

test('any value is read back exactly as it was written', async () => {
  const { api, vault } = await createFixture()
  const fragment = fc.oneof(
    fc.constantFrom('\n', '\r\n', ' ', '\t', '%3B', '🔑', '"', '\\'),
    fc.string({ unit: 'binary' })
  )
  const values = fc.array(fragment).map((fragments) => fragments.join(''))
  const property = fc.property(values, async (value) => {
    await api.secrets.set(vault, { ...SECRET, value })
    expect((await api.secrets.getValue(vault, SECRET)).value).toBe(value)
  })
  await fc.assert(property, { seed: 1, examples: [[''], ['{"a": 1} '], ['é'.repeat(12_800)]] })
})
