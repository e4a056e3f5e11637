import { findItem, getVault, isWriteRequest } from '@keystow/fake-cloud'
import EC_JWK from '../../../../dev/fixtures/keys/ec-private.jwk.json'
import { createSampleCloud, settle } from '../../tests/sampleCloud'
import { createWriteOnce } from '../http/writeOnce'
import { createKeyRotator, prepareKeyRotation, prepareNewKey } from './writeKey'

const NEW_KEY = { name: 'new-key', operations: ['sign'], enabled: true, notBefore: null, expires: null, tags: {} }
const CREATION_INPUT = { ...NEW_KEY, keyType: 'EC', size: 2048, curve: 'P-256' }
const IMPORT_INPUT = { ...NEW_KEY, jwk: EC_JWK, isHsm: true }
const POLICY = { rotateAfterCreate: 'P3M', rotateBeforeExpiry: null, expiryTime: 'P1Y10D', notifyBefore: 'P30D' }

function createSampleVault(vaultName = 'kv-payments-prod') {
  const { cloud, api, getAddress } = createSampleCloud()
  const fakeVault = getVault(cloud.state, vaultName)
  const countVersions = (name) => findItem(fakeVault, 'key', name)?.versions.length ?? 0
  return { cloud, api, vault: getAddress(vaultName), countVersions }
}

/** Resolves to 'saved' or to the error's kind, after running the client's timers. */
async function getOutcome(promise) {
  const { error } = await settle(promise)
  return error ? error.kind : 'saved'
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe.each([
  ['creation', 'new-key', 1, (api, vault) => prepareNewKey(api, vault, CREATION_INPUT)],
  ['import', 'new-key', 1, (api, vault) => prepareNewKey(api, vault, IMPORT_INPUT)],
  ['rotation', 'ledger-signing', 2, (api, vault) => prepareKeyRotation(api, vault, 'ledger-signing')],
])('%s', (_description, name, expectedVersionCount, prepareWrite) => {
  function prepareAttempts() {
    const sample = createSampleVault()
    const writeOnce = createWriteOnce()
    const write = prepareWrite(sample.api, sample.vault)
    return { ...sample, attemptWrite: () => getOutcome(writeOnce(name, write)) }
  }

  test.each(['lostResponse', 'unauthorized', 'throttled'])('succeeds with one version despite %s', async (type) => {
    const { cloud, attemptWrite, countVersions } = prepareAttempts()
    cloud.faults.add({ type, count: 1, matches: isWriteRequest })

    expect(await attemptWrite()).toBe('saved')
    expect(countVersions(name)).toBe(expectedVersionCount)
  })

  test.each([
    ['timeout', 'timeout'],
    ['unreachable', 'unreachable'],
    ['forbidden', 'forbidden'],
    ['serverError', 'server'],
  ])('fails under %s as %s, and a retry adds one version', async (type, kind) => {
    const { cloud, attemptWrite, countVersions } = prepareAttempts()
    cloud.faults.add({ type, count: 1, matches: isWriteRequest })

    expect([await attemptWrite(), await attemptWrite()]).toEqual([kind, 'saved'])
    expect(countVersions(name)).toBe(expectedVersionCount)
  })

  test('is not repeated when the response and the check after it are both lost', async () => {
    const { cloud, attemptWrite, countVersions } = prepareAttempts()
    cloud.faults.add({ type: 'lostResponse', count: 1, matches: isWriteRequest })
    cloud.faults.add({ type: 'unreachable', count: 1, matches: () => countVersions(name) === expectedVersionCount })

    expect([await attemptWrite(), await attemptWrite()]).toEqual(['timeout', 'saved'])
    expect(countVersions(name)).toBe(expectedVersionCount)
  })
})

test.each([
  ['creation', CREATION_INPUT],
  ['import', IMPORT_INPUT],
])('%s refuses an existing name in any letter case', async (_description, input) => {
  const { api, vault, countVersions } = createSampleVault()

  expect(await getOutcome(prepareNewKey(api, vault, { ...input, name: 'Ledger-Signing' }).write())).toBe(
    'alreadyExists'
  )
  expect(countVersions('ledger-signing')).toBe(1)
})

test('an imported key keeps its public half and gains hardware protection', async () => {
  const { api, vault } = createSampleVault()
  expect(await api.keys.import(vault, IMPORT_INPUT)).toMatchObject({
    keyType: 'EC-HSM',
    operations: ['sign'],
    publicKey: { x: 'uAiJXbCif1zkBmjhPZOzuxbEU8HIR3xaEk-yJ6b5D4A' },
  })
})

test('a Standard vault refuses an HSM key', async () => {
  const { api, vault } = createSampleVault('kv-payments-dev')
  expect(await getOutcome(api.keys.create(vault, { ...CREATION_INPUT, keyType: 'EC-HSM' }))).toBe('badRequest')
})

test('a rotation that starts while another is pending adds no second version', async () => {
  const { cloud, api, vault, countVersions } = createSampleVault()
  const rotateKey = createKeyRotator(api, vault, 'ledger-signing')
  cloud.faults.add({ type: 'lostResponse', count: 1, matches: isWriteRequest })

  await settle(Promise.all([rotateKey(), rotateKey()]))

  expect(countVersions('ledger-signing')).toBe(2)
})

test('a rotation that starts after another has ended adds its own version', async () => {
  const { api, vault, countVersions } = createSampleVault()
  const rotateKey = createKeyRotator(api, vault, 'ledger-signing')

  await settle(rotateKey().then(rotateKey))

  expect(countVersions('ledger-signing')).toBe(3)
})

test("a rotated version gets the policy's lifetime", async () => {
  const { api, vault } = createSampleVault('kv-identity-prod')
  const { createdAt, expires } = (await api.keys.rotate(vault, 'token-signing')).metadata
  expect((expires - createdAt) / 86_400_000).toBe(90)
})

test.each([
  ['lostResponse', 'timeout'],
  ['timeout', 'timeout'],
  ['unreachable', 'unreachable'],
  ['unauthorized', 'saved'],
  ['forbidden', 'forbidden'],
  ['throttled', 'saved'],
  ['serverError', 'server'],
])('saving a policy under %s ends as %s, and a retry stores the same policy', async (type, outcome) => {
  const { cloud, api, vault } = createSampleVault()
  const savePolicy = () => getOutcome(api.keys.setRotationPolicy(vault, 'ledger-signing', POLICY))
  cloud.faults.add({ type, count: 1, matches: isWriteRequest })

  expect([await savePolicy(), await savePolicy()]).toEqual([outcome, 'saved'])
  expect(await api.keys.getRotationPolicy(vault, 'ledger-signing')).toEqual(POLICY)
})
