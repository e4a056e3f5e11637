import { addSecret, findItem, getVault, isWriteRequest } from '@keystow/fake-cloud'
import { createSampleCloud, settle } from '../../tests/sampleCloud'
import { collectBackup, WHOLE_VAULT_TARGETS } from './collectBackup'
import { planRestore, restoreItems } from './restoreBackup'
import { getGeography } from './restoreTarget'

const OPTIONS = { signal: new AbortController().signal }
const TARGETS = [{ kind: 'secret', name: 'feature-flags' }]

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function setUpRestore() {
  const context = createSampleCloud()
  const { api, getAddress } = context
  const { entries } = (await settle(collectBackup(api, getAddress('kv-payments-dev'), TARGETS, OPTIONS))).value
  const vault = getAddress('kv-sandbox-dev')
  const getPlan = async (target = vault) => (await settle(planRestore(api, target, entries))).value
  const runRestore = async (plan, target = vault) => (await settle(restoreItems(api, target, plan, OPTIONS))).value
  return { ...context, vault, getPlan, runRestore }
}

describe('backup', () => {
  test('a certificate is backed up once, without its managed secret and key', async () => {
    const { api, getAddress } = createSampleCloud()
    const { value } = await settle(collectBackup(api, getAddress('kv-payments-prod'), WHOLE_VAULT_TARGETS, OPTIONS))
    expect(value.entries.filter(({ name }) => name === 'api-example-com').map(({ kind }) => kind)).toEqual([
      'certificate',
    ])
  })

  test('an item that Azure refuses is listed as a failure', async () => {
    const { api, cloud, getAddress } = createSampleCloud()
    addSecret(cloud.state, getVault(cloud.state, 'kv-sandbox-dev'), {
      name: 'too-many-versions',
      values: Array(501).fill('a'),
    })

    const { value } = await settle(collectBackup(api, getAddress('kv-sandbox-dev'), WHOLE_VAULT_TARGETS, OPTIONS))
    expect(value.failures).toMatchObject([{ name: 'too-many-versions', error: { kind: 'badRequest' } }])
  })

  test('a kind that cannot be listed is a failure', async () => {
    const { api, cloud, getAddress } = createSampleCloud()
    cloud.faults.add({ type: 'forbidden', matches: ({ url }) => url.pathname === '/keys' })

    const { value } = await settle(collectBackup(api, getAddress('kv-sandbox-dev'), WHOLE_VAULT_TARGETS, OPTIONS))
    expect(value.failures).toMatchObject([{ kind: 'key', name: null }])
  })

  function setUpTwoPageVault() {
    const context = createSampleCloud({ latencyMs: 80 })
    const { state } = context.cloud
    for (let index = 0; index < 30; index += 1) {
      addSecret(state, getVault(state, 'kv-sandbox-dev'), { name: `secret-${index}`, values: ['a'] })
    }
    return { ...context, vault: context.getAddress('kv-sandbox-dev') }
  }

  const isLaterPage = ({ url }) => url.pathname === '/secrets' && url.searchParams.has('$skiptoken')

  test('the first page is backed up while the next one is pending', async () => {
    const { api, cloud, vault } = setUpTwoPageVault()
    cloud.faults.add({ type: 'timeout', matches: isLaterPage })
    const onProgress = jest.fn()

    collectBackup(api, vault, WHOLE_VAULT_TARGETS, { ...OPTIONS, onProgress })
    await jest.advanceTimersByTimeAsync(1000)

    expect(onProgress).toHaveBeenLastCalledWith({ doneCount: 25, totalCount: 25 })
  })

  test('a retry after a failed page and a failed item holds each item once', async () => {
    const { api, cloud, vault } = setUpTwoPageVault()
    cloud.faults.add({ type: 'forbidden', count: 1, matches: isLaterPage })
    cloud.faults.add({ type: 'forbidden', count: 1, matches: ({ url }) => url.pathname.endsWith('/backup') })
    const { entries, failures } = (await settle(collectBackup(api, vault, WHOLE_VAULT_TARGETS, OPTIONS))).value

    const { value } = await settle(collectBackup(api, vault, failures, OPTIONS, entries))

    expect([entries.length, value.entries.length]).toEqual([24, 31])
  })

  test('a cancelled backup has no result', async () => {
    const { api, getAddress } = createSampleCloud({ latencyMs: 80 })
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: ({ doneCount }) => doneCount === 1 && controller.abort() }

    const { error } = await settle(collectBackup(api, getAddress('kv-payments-prod'), WHOLE_VAULT_TARGETS, options))
    expect(error.kind).toBe('cancelled')
  })
})

describe('restore', () => {
  test('a restored secret has its value', async () => {
    const { api, vault, getPlan, runRestore } = await setUpRestore()
    await runRestore(await getPlan())
    expect((await settle(api.secrets.getValue(vault, TARGETS[0]))).value.value).toBe(
      '{"newCheckout":true,"instantRefunds":false}'
    )
  })

  test('a second run skips what the first one restored', async () => {
    const { getPlan, runRestore } = await setUpRestore()
    await runRestore(await getPlan())
    expect(await getPlan()).toMatchObject([{ status: 'nameInUse' }])
  })

  test('a deleted name is a conflict', async () => {
    const { api, getAddress, getPlan } = await setUpRestore()
    await settle(api.items.delete(getAddress('kv-payments-dev'), TARGETS[0]))
    expect(await getPlan(getAddress('kv-payments-dev'))).toMatchObject([{ status: 'nameDeleted' }])
  })

  test('a name that is taken after the preview is skipped', async () => {
    const { getPlan, runRestore } = await setUpRestore()
    const stalePlan = await getPlan()
    await runRestore(await getPlan())

    expect(await runRestore(stalePlan)).toMatchObject([{ status: 'nameInUse' }])
  })

  test('an unconfirmed restore is reported as restored after two failed checks', async () => {
    const { cloud, getPlan, runRestore } = await setUpRestore()
    const plan = await getPlan()
    cloud.faults.add({ type: 'lostResponse', count: 1, matches: isWriteRequest })
    cloud.faults.add({ type: 'unreachable' })
    const unconfirmedPlan = await runRestore(await runRestore(plan))
    cloud.faults.clear()

    expect(await runRestore(unconfirmedPlan)).toMatchObject([{ status: 'restored' }])
  })

  test('an item fails in another subscription', async () => {
    const { getAddress, getPlan, runRestore } = await setUpRestore()
    const target = getAddress('kv-payments-prod')
    expect(await runRestore(await getPlan(target), target)).toMatchObject([
      { status: 'failed', error: { kind: 'badRequest' } },
    ])
  })

  test.each([
    ['lostResponse', 'restored'],
    ['unauthorized', 'restored'],
    ['throttled', 'restored'],
    ['timeout', 'failed'],
    ['unreachable', 'failed'],
    ['forbidden', 'failed'],
    ['serverError', 'failed'],
  ])('after one %s the reported status, %s, matches the vault', async (type, status) => {
    const { cloud, getPlan, runRestore } = await setUpRestore()
    const plan = await getPlan()
    cloud.faults.add({ type, matches: isWriteRequest, count: 1 })

    expect(await runRestore(plan)).toMatchObject([{ status }])
    expect(findItem(getVault(cloud.state, 'kv-sandbox-dev'), 'secret', 'feature-flags') !== undefined).toBe(
      status === 'restored'
    )
  })
})

test.each([
  ['westus2', 'us'],
  ['northcentralus', 'us'],
  ['northeurope', 'europe'],
  ['germanywestcentral', 'germany'],
  ['southeastasia', 'asia'],
  ['usgovvirginia', 'usgov'],
])('%s is in the geography %s', (location, expected) => {
  expect(getGeography(location)).toBe(expected)
})
