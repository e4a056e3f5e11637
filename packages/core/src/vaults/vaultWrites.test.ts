import { findItem, getVault, isWriteRequest } from '@keystow/fake-cloud'
import { getDeletedVaults } from '@keystow/fake-cloud/vaults/deletedVaults'
import { settle } from '../../tests/sampleCloud'
import { createLifecycleCloud } from '../../tests/vaultLifecycle'
import { saveVaultTags } from '.'

const getSecretStatus = (state, name) => findItem(getVault(state, 'kv-payments-dev'), 'secret', name).status

async function prepareItemAction({ tracker, getAddress }, action) {
  return () =>
    tracker.runAction(action, { kind: 'secret', name: 'load-test-token', vault: getAddress('kv-payments-dev') })
}

async function prepareVaultAction({ tracker, readDeletedVault }, action) {
  const vault = await readDeletedVault('kv-prototype-dev')
  return () => tracker.runAction(action, vault)
}

async function prepareVaultChange({ readVault }, change) {
  const vault = await readVault('kv-sandbox-dev')
  return () => change(vault)
}

/** `prepare` resolves to the function that a button and its retry call. */
const WRITES = [
  {
    name: 'create a vault',
    prepare: async ({ createSetup }) => createSetup().run,
    isApplied: (state) => state.vaults.has('kv-new'),
  },
  {
    name: 'save tags',
    prepare: (context) =>
      prepareVaultChange(context, (vault) =>
        saveVaultTags(context.api, vault, { original: {}, edited: { team: 'a' } })
      ),
    isApplied: (state) => getVault(state, 'kv-sandbox-dev').tags.team === 'a',
  },
  {
    name: 'turn on purge protection',
    prepare: (context) => prepareVaultChange(context, context.api.vaults.enablePurgeProtection),
    isApplied: (state) => getVault(state, 'kv-sandbox-dev').properties.enablePurgeProtection === true,
  },
  {
    name: 'delete a vault',
    prepare: (context) => prepareVaultChange(context, context.tracker.deleteVault),
    isApplied: (state) => !state.vaults.has('kv-sandbox-dev'),
  },
  {
    name: 'recover a vault',
    prepare: (context) => prepareVaultAction(context, 'recover'),
    isApplied: (state) => state.vaults.has('kv-prototype-dev'),
  },
  {
    name: 'purge a vault',
    prepare: (context) => prepareVaultAction(context, 'purge'),
    isApplied: (state) => !getDeletedVaults(state).has('kv-prototype-dev'),
  },
  {
    name: 'delete an item',
    prepare:
      async ({ tracker, getAddress }) =>
      () =>
        tracker.deleteItem(getAddress('kv-payments-dev'), { kind: 'secret', name: 'feature-flags' }),
    isApplied: (state) => getSecretStatus(state, 'feature-flags') === 'deleted',
  },
  {
    name: 'recover an item',
    prepare: (context) => prepareItemAction(context, 'recover'),
    isApplied: (state) => getSecretStatus(state, 'load-test-token') === 'live',
  },
  {
    name: 'purge an item',
    prepare: (context) => prepareItemAction(context, 'purge'),
    isApplied: (state) => getSecretStatus(state, 'load-test-token') === 'purged',
  },
]

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe.each(WRITES)('$name', ({ prepare, isApplied }) => {
  test.each(['lostResponse', 'unauthorized', 'throttled'])('succeeds despite one %s', async (type) => {
    const context = createLifecycleCloud()
    const write = await prepare(context)
    context.cloud.faults.add({ type, count: 1, matches: isWriteRequest })

    expect((await settle(write())).error).toBeUndefined()
    expect(isApplied(context.state)).toBe(true)
  })

  test.each([
    ['timeout', 'timeout'],
    ['unreachable', 'unreachable'],
    ['serverError', 'server'],
    ['forbidden', 'forbidden'],
    ['claimsChallenge', 'signInRequired'],
  ])('fails under %s as %s, and succeeds on a retry', async (type, expectedKind) => {
    const context = createLifecycleCloud()
    const write = await prepare(context)
    context.cloud.faults.add({ type, count: 1, matches: isWriteRequest })

    expect([(await settle(write())).error.kind, isApplied(context.state)]).toEqual([expectedKind, false])
    expect([(await settle(write())).error, isApplied(context.state)]).toEqual([undefined, true])
  })

  test('has an unknown outcome when the connection drops after the write, and a retry confirms it', async () => {
    const context = createLifecycleCloud()
    const write = await prepare(context)
    context.disconnectAfterWrite()

    expect((await settle(write())).error.details.isOutcomeUnknown).toBe(true)
    context.cloud.faults.clear()
    expect([(await settle(write())).error, isApplied(context.state)]).toEqual([undefined, true])
  })
})

test.each(WRITES.filter(({ name }) => /(create|recover) a vault/.test(name)))(
  'the retry to $name sends no PUT to the vault that now exists',
  async ({ prepare }) => {
    const context = createLifecycleCloud()
    const write = await prepare(context)
    context.disconnectAfterWrite()
    await settle(write())
    context.cloud.faults.clear()

    await settle(write())
    expect(context.getWrites()).toHaveLength(1)
  }
)

test("saving tags keeps someone else's changes to other tags", async () => {
  const { api, state, readVault } = createLifecycleCloud()
  const vault = await readVault('kv-sandbox-dev')
  getVault(state, 'kv-sandbox-dev').tags = { env: 'test', old: '1', added: '2' }

  const edit = { original: { env: 'dev', old: '1' }, edited: { env: 'dev', team: 'a' } }
  expect((await settle(saveVaultTags(api, vault, edit))).value.tags).toEqual({ env: 'test', added: '2', team: 'a' })
})
