import { addSecret, getLiveItem, getVault, isWriteRequest } from '@keystow/fake-cloud'
import { screen } from '@testing-library/react-native'
import { advanceTime, press, pressRow, setAppState, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp } from '../../../tests/support/renderApp'

const VAULT_URL = '/vaults/kv-payments-prod'

function getVersions(cloud, name) {
  return getLiveItem(getVault(cloud.state, 'kv-payments-prod'), 'secret', name).versions
}

function seedSecret(cloud, seed) {
  addSecret(cloud.state, getVault(cloud.state, 'kv-payments-prod'), seed)
}

async function openNewSecret(name, value) {
  const app = await renderApp({ url: `${VAULT_URL}/new-secret` })
  await typeText('Name', name)
  await typeText('Value', value)
  return app
}

describe('a new secret', () => {
  test.each([
    ['an invalid name', 'two words', 'a', 'Use 1 to 127 letters, digits and hyphens.'],
    ['a value over 25 KB', 'large', 'é'.repeat(12_801), 'A value can have 25 KB at most. This one is 2 bytes over.'],
    ['a name that exists in another case', 'SMTP-Password', 'a', 'This name is already in use'],
  ])('with %s is refused without a write', async (_title, name, value, message) => {
    const { cloud } = await openNewSecret(name, value)
    const requests = cloud.recordRequests()

    await press('Save')

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(requests.filter(isWriteRequest)).toEqual([])
  })

  test('with a deleted name offers a Recover that works', async () => {
    const { cloud } = await openNewSecret('old-gateway-api-key', 'a')
    await press('Save')
    await screen.findByText('A deleted item has this name')

    await press('Recover')

    expect(await screen.findByText('Recovered old-gateway-api-key')).toBeOnTheScreen()
    expect(getVersions(cloud, 'old-gateway-api-key')).toHaveLength(1)
  })

  test('keeps its form after a failed save', async () => {
    const { cloud } = await openNewSecret('pager-token', 'hunter2')
    cloud.faults.add({ type: 'forbidden', matches: isWriteRequest })

    await press('Save')

    expect(await screen.findByText('Your role lacks permission for this action')).toBeOnTheScreen()
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('hunter2')
  })
})

describe('the editor', () => {
  test('renews a past expiry visibly, and keeps the tags and an unlisted content type', async () => {
    const environment = createTestEnvironment()
    const seed = { name: 'token', values: ['a'], contentType: 'x-custom', tags: { env: 'prod' }, expiresInDays: -1 }
    seedSecret(environment.cloud, seed)
    await renderApp({ url: `${VAULT_URL}/secrets/token/edit`, environment })
    await screen.findByText(/^The new version will expire on /)

    await press('Generate a value')
    await press('Save')

    await screen.findByText('Saved a new version of token')
    const [, version] = getVersions(environment.cloud, 'token')
    expect(version).toMatchObject({
      content: { value: expect.stringMatching(/^.{32}$/), contentType: 'x-custom' },
      tags: { env: 'prod' },
    })
    expect(version.attributes.exp * 1000).toBeGreaterThan(Date.now())
  })

  test('warns when someone else has added a version', async () => {
    const { cloud } = await renderApp({ url: `${VAULT_URL}/secrets/webhook-signing-secret/edit` })
    await typeText('Value', 'mine')
    seedSecret(cloud, { name: 'webhook-signing-secret', values: ['theirs'], ageInDays: 0 })

    await press('Save')

    expect(await screen.findByRole('heading', { name: 'A newer version was added' })).toBeOnTheScreen()
    expect(getVersions(cloud, 'webhook-signing-secret')).toHaveLength(2)
  })

  test('masks the stored value after a switch to another app, but not a draft', async () => {
    await renderApp({ url: `${VAULT_URL}/secrets/webhook-signing-secret/edit` })
    await screen.findByDisplayValue('sample-webhook-78q1')
    await setAppState('background')
    await setAppState('active')
    expect(screen.queryByDisplayValue('sample-webhook-78q1')).not.toBeOnTheScreen()

    await press('Clear value')
    await typeText('Value', 'draft')
    await setAppState('background')
    await setAppState('active')
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('draft')
  })

  test('saves a value that Copy returns exactly, although Reveal formats it', async () => {
    const value = '{"a":"%3B 🔑"} \r\n'
    const { device } = await renderApp({ url: `${VAULT_URL}/secrets/checkout-config` })
    await press('Edit')
    await typeText('Value', value)
    await press('Save')
    await advanceTime(1000)

    await press('Reveal')
    await screen.findByText('{ "a": "%3B 🔑" }')
    await press('Copy')

    await screen.findByText('Clipboard clears in 60 s')
    expect(device.clipboard.getText()).toBe(value)
  })
})

describe('the attributes screen', () => {
  const url = `${VAULT_URL}/attributes?kind=secret&name=smtp-password`

  test('removes a date without a new version or a prompt', async () => {
    const { cloud, device } = await renderApp({ url })
    await press('Remove date: Expires')

    await press('Save')

    await screen.findByText('Saved smtp-password')
    expect(getVersions(cloud, 'smtp-password')).toMatchObject([{}, { attributes: { exp: undefined } }])
    expect(device.userAuthentication.prompts).toEqual([])
  })

  test('keeps a tag that a colleague adds during the edit', async () => {
    const { cloud } = await renderApp({ url: `${VAULT_URL}/attributes?kind=secret&name=orders-db-connection` })
    await typeText('Value of tag 1', 'staging')
    const version = getVersions(cloud, 'orders-db-connection').at(-1)
    version.tags = { ...version.tags, owner: 'checkout' }

    await press('Save')

    await screen.findByText('Saved orders-db-connection')
    expect(version.tags).toEqual({ env: 'staging', team: 'orders', owner: 'checkout' })
  })

  test('offers a new version without a date that Azure kept', async () => {
    const environment = createTestEnvironment({
      fetch: (requestUrl, init) =>
        environment.cloud.fetch(requestUrl, { ...init, body: init.body?.replace('"exp":null', '') }),
    })
    await renderApp({ url, environment })
    await press('Remove date: Expires')
    await press('Save')
    await screen.findByText('Azure kept the date')

    await press('Add a version without it')

    expect(await screen.findByRole('button', { name: 'Expires: Never' })).toBeOnTheScreen()
  })
})

test('a version that was disabled in the history explains itself in the comparison', async () => {
  const { cloud } = await renderApp({ url: `${VAULT_URL}/secrets/smtp-password/versions` })
  const versionId = getVersions(cloud, 'smtp-password')[0].id.slice(0, 8)
  await pressRow(versionId)
  await press('Disable version')
  await press('Disable')
  await screen.findByText('Disabled')

  await press('Compare latest two')

  expect(await screen.findByText(`Version ${versionId} is disabled`)).toBeOnTheScreen()
})

test('a rollback that ends after the user has left does not reopen the secret', async () => {
  const { cloud, view } = await renderApp({ url: `${VAULT_URL}/secrets/smtp-password/versions` })
  cloud.faults.add({ type: 'slow', delayMs: 4000, matches: isWriteRequest })
  await pressRow(getVersions(cloud, 'smtp-password')[0].id.slice(0, 8))
  await press('Roll back to this value')
  await press('Roll back')

  await press('Back')
  await advanceTime(5000)

  expect(screen.getByText(/^Rolled back to/)).toBeOnTheScreen()
  expect(view.getPathname()).toBe('/')
})
