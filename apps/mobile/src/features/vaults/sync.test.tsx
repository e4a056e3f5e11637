import { addSecret, addUser, addVault, getVault, grantRoles } from '@keystow/fake-cloud'
import { act, screen } from '@testing-library/react-native'
import { advanceTime, press, setAppState } from '../../../tests/support/interactions'
import { fillCache, relaunchOffline } from '../../../tests/support/relaunch'
import { createTestEnvironment, renderApp } from '../../../tests/support/renderApp'

const TWO_DAYS_MS = 2 * 86_400_000
const NEW_SECRET = { name: 'added-elsewhere', values: ['sample'] }

const matchSandbox = ({ url }) => url.hostname.startsWith('kv-sandbox-dev.')

/** Relaunches two days after the last sync, when the sandbox vault has a firewall. */
async function relaunchWithFirewall(url) {
  const environment = await fillCache()
  const networkAcls = { bypass: 'None', defaultAction: 'Deny', ipRules: [], virtualNetworkRules: [] }
  Object.assign(getVault(environment.cloud.state, 'kv-sandbox-dev').properties, { networkAcls })
  const { services } = environment.device
  services.clock = { ...services.clock, getTime: () => Date.now() + TWO_DAYS_MS }
  return renderApp({ url, environment, login: null })
}

describe('a vault that cannot be read', () => {
  test('shows the cause and the age of its data in its row', async () => {
    await relaunchWithFirewall('/')
    expect(await screen.findByText('Blocked by firewall Saved 2 days ago')).toBeOnTheScreen()
  })

  test('offers "Allow my IP" above its cached rows', async () => {
    await relaunchWithFirewall('/vaults/kv-sandbox-dev')
    expect(await screen.findByRole('button', { name: 'Allow my IP' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Filter secrets')).toBeOnTheScreen()
  })

  test('does not make the app offline', async () => {
    const environment = createTestEnvironment()
    environment.cloud.faults.add({ type: 'unreachable', matches: matchSandbox })
    await renderApp({ environment })
    expect(await screen.findByText('Unreachable')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^New\svault/ })).toBeEnabled()
  })
})

test('a role for secrets alone shows the count and the limit', async () => {
  const environment = createTestEnvironment()
  const { state } = environment.cloud
  const user = addUser(state, state.tenants[0], 'secrets', 'Secrets officer')
  grantRoles(state, user, state.subscriptions[1], ['reader', 'secretsOfficer'])
  environment.logins.secretsOfficer = { cloud: environment.cloud, user }

  await renderApp({ environment, login: 'secretsOfficer' })

  expect(await screen.findByText('North Europe · 1 item · secrets only')).toBeOnTheScreen()
})

test('progress is shown until the last vault has answered', async () => {
  const environment = createTestEnvironment()
  environment.cloud.faults.add({ type: 'slow', delayMs: 20_000, matches: matchSandbox })
  await renderApp({ environment })
  expect(await screen.findByText('6 of 8 vaults read · updating…')).toBeOnTheScreen()
  await advanceTime(20_000)
  expect(await screen.findByText('7 of 8 vaults read · updated just now')).toBeOnTheScreen()
})

test('a deep link to an item that is newer than the cache waits for the sync', async () => {
  const environment = await fillCache()
  const { state, faults } = environment.cloud
  addSecret(state, getVault(state, 'kv-sandbox-dev'), NEW_SECRET)
  faults.add({ type: 'slow', delayMs: 1000, matches: matchSandbox })

  const { getScope } = await renderApp({
    url: '/vaults/kv-sandbox-dev/secrets/added-elsewhere',
    environment,
    login: null,
  })
  await act(() => getScope().inventory.ready)

  expect(screen.queryByText('Not in this vault')).not.toBeOnTheScreen()
  expect(await screen.findByRole('button', { name: 'Reveal' })).toBeOnTheScreen()
})

test('offline, a list that was never read says so', async () => {
  await relaunchOffline({ url: '/vaults/kv-data-prod' })
  expect(await screen.findByText('Not saved on this device')).toBeOnTheScreen()
})

test('reconnecting starts a sync', async () => {
  const { cloud, device } = await relaunchOffline({ url: '/vaults/kv-sandbox-dev' })
  addSecret(cloud.state, getVault(cloud.state, 'kv-sandbox-dev'), NEW_SECRET)
  await act(() => device.connectivity.setOffline(false))
  expect(await screen.findByText('added-elsewhere')).toBeOnTheScreen()
})

test('returning from the background after six minutes starts a sync', async () => {
  const { cloud } = await renderApp({ url: '/vaults/kv-sandbox-dev' })
  await screen.findByLabelText('Filter secrets')
  addSecret(cloud.state, getVault(cloud.state, 'kv-sandbox-dev'), NEW_SECRET)

  await setAppState('background')
  jest.setSystemTime(Date.now() + 6 * 60_000)
  await setAppState('active')

  expect(await screen.findByText('added-elsewhere', { includeHiddenElements: true })).toBeOnTheScreen()
})

test('a request that was lost while the app was suspended is repeated', async () => {
  const environment = createTestEnvironment()
  environment.cloud.faults.add({ type: 'timeout', matches: matchSandbox, count: 1 })
  await renderApp({ environment })
  await screen.findByText('6 of 8 vaults read · updating…')

  await setAppState('background')
  await setAppState('active')
  await advanceTime(30_000)

  expect(await screen.findByText('7 of 8 vaults read · updated just now')).toBeOnTheScreen()
})

test('a vault that was opened by its address can be removed from the list', async () => {
  const { getScope } = await renderApp()
  const address = {
    name: 'kv-partner-prod',
    vaultUri: 'https://kv-partner-prod.vault.azure.net',
    tenantId: getScope().account.tenantId,
  }
  await act(() => getScope().inventory.upsertVault(address))

  await press(/kv-partner-prod/)
  await press('More actions')
  await press('Remove from my list')

  expect(await screen.findByText(/7 of 8 vaults read/)).toBeOnTheScreen()
  expect(screen.queryByText('kv-partner-prod')).not.toBeOnTheScreen()
})

test('pulling the vault list down shows a vault that was created elsewhere', async () => {
  const { cloud } = await renderApp()
  await screen.findByText(/7 of 8 vaults read/)
  addVault(cloud.state, cloud.state.subscriptions[0], { name: 'kv-added-prod' })
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl)

  await act(() => list.props.refreshControl.props.onRefresh())

  expect(await screen.findByText('kv-added-prod')).toBeOnTheScreen()
})
