import { VaultError } from '@keystow/core'
import { addSecret, getVault, isTokenRequest } from '@keystow/fake-cloud'
import { act, screen } from '@testing-library/react-native'
import { createItem, createState } from '../../../../../packages/core/tests/inventoryBuilders'
import { advanceTime, press, setAppState, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp, storeAccount } from '../../../tests/support/renderApp'
import { getAccountManager } from '../../stores/accountManager'
import { createExpiryExport } from './expiryExport'
import { refreshReminders } from './reminders/backgroundRefresh'

/** The US Gov account gets one secret that is yet to cross the thresholds of 7 days and 1 day. */
function createEnvironment(permission = 'granted') {
  const environment = createTestEnvironment()
  const { state } = environment.clouds.usgov
  addSecret(state, getVault(state, 'kv-agency-prod'), { name: 'db-password', values: ['sample'], expiresInDays: 20 })
  environment.device.notifications.setPermission(permission)
  return environment
}

const renderAgency = (url, permission) => renderApp({ environment: createEnvironment(permission), login: 'usGov', url })
const getBodies = (device) => device.notifications.getScheduled().map(({ body }) => body)
const getClouds = (device) =>
  new Set(device.notifications.getScheduled().map(({ accountId }) => accountId.split('.')[0]))
const AGENCY_BODIES = ['1 item expires within 7 days.', '1 item expires within a day.']

/** Opens the US Gov account and then the commercial one. */
async function renderTwoAccounts() {
  const app = await renderAgency('/')
  await advanceTime(3000)
  const agencyId = app.getScope().account.id
  app.environment.nextLogin = app.logins.full
  const accountManager = getAccountManager(app.services)
  await act(() => accountManager.addAccount({ environment: 'commercial', clientId: 'client' }))
  await advanceTime(3000)
  return { ...app, accountManager, agencyId }
}

describe('Expiry tab', () => {
  test('the export holds the listed items and the vaults that were not read', async () => {
    const { device } = await renderApp({ url: '/expiry' })
    await screen.findByText('7 of 8 vaults read · 1 unavailable')
    await press(/^\d+ Expired$/)

    await press('Export this list as CSV')

    const { content } = device.files.sharedFiles[0]
    expect(content).toContain('\r\nkv-data-prod,Production,Vault,,Not read: Blocked by firewall,')
    expect(content).toContain('\r\nkv-payments-prod,Production,Secret,smtp-password,Expired,')
    expect(content).not.toContain('gateway-api-key')
  })

  test('allowing notifications schedules a count for each threshold still to come', async () => {
    const { device } = await renderAgency('/expiry', 'undetermined')

    await press('Turn on')
    await advanceTime(3000)

    expect(getBodies(device)).toEqual(AGENCY_BODIES)
    expect(device.notifications.isBackgroundRefreshEnabled()).toBe(true)
  })

  test('a denied permission is shown', async () => {
    await renderAgency('/expiry', 'denied')

    expect(await screen.findByText('Notifications are blocked')).toBeOnTheScreen()
  })
})

describe('export', () => {
  const createContent = async (state, items) =>
    (await createExpiryExport({ state, items, now: 0, thresholds: [30] })).content

  test('a pending certificate has no expiry date and is not called valid', async () => {
    const items = [createItem('tls', { kind: 'certificate', thumbprint: null, enabled: false, expires: 1e12 })]

    expect(await createContent(createState(items), items)).toContain(
      '\r\nkv-main,,Certificate,tls,Not issued yet,,,,\r\n'
    )
  })

  test('a list of vaults that could not be refreshed has a row', async () => {
    const state = { ...createState([]), discovery: { error: new VaultError('timeout') } }

    expect(await createContent(state, [])).toContain('\r\n,,Vault list,,Not read: ')
  })
})

describe('reminders', () => {
  test('a new threshold is scheduled', async () => {
    const { device } = await renderAgency('/settings/expiry')

    await press('Add a threshold')
    await typeText('Days before expiry', '14')
    await press('Add')
    await advanceTime(3000)

    expect(getBodies(device)).toEqual(['1 item expires within 14 days.', ...AGENCY_BODIES])
  })

  test('deleting the item cancels its reminders', async () => {
    const { device, getScope } = await renderAgency('/')
    await advanceTime(3000)

    await act(() =>
      getScope().inventory.removeItem({ vaultName: 'kv-agency-prod', kind: 'secret', name: 'db-password' })
    )
    await advanceTime(3000)

    expect(getBodies(device)).toEqual([])
  })

  test('an account keeps its reminders after a switch and loses them on removal', async () => {
    const { device, accountManager, agencyId } = await renderTwoAccounts()
    expect(getClouds(device)).toEqual(new Set(['commercial', 'usgov']))

    await act(() => accountManager.removeAccount(agencyId))
    await advanceTime(100)

    expect(getClouds(device)).toEqual(new Set(['commercial']))
  })

  test('a pressed reminder opens the Expiry tab of its account', async () => {
    const { device, agencyId } = await renderTwoAccounts()

    await act(() => device.notifications.pressNotification({ accountId: agencyId }))

    expect(await screen.findByRole('button', { name: '1 In 30 days' })).toBeOnTheScreen()
  })

  test('a reminder that launches the app opens the Expiry tab', async () => {
    const environment = createEnvironment()
    environment.device.notifications.pressNotification({ accountId: 'removed-account' })

    await renderApp({ environment, login: 'usGov' })

    expect(await screen.findByRole('heading', { name: 'Expiry' })).toBeOnTheScreen()
  })

  test('demo mode schedules nothing', async () => {
    const { device } = await renderApp({ environment: createEnvironment(), login: null })

    await press('Demo mode')
    await screen.findByText('kv-payments-prod')
    await advanceTime(3000)

    expect(getBodies(device)).toEqual([])
  })
})

describe('background task', () => {
  beforeEach(() => void jest.useFakeTimers())

  test('it syncs and schedules without any screen', async () => {
    const environment = createEnvironment()
    await storeAccount(environment, 'usGov')
    await setAppState('background')

    const task = refreshReminders(environment.device.services)
    await jest.advanceTimersByTimeAsync(3000)
    await task

    expect(getBodies(environment.device)).toEqual(AGENCY_BODIES)
  })

  test('it uses the tokens of the open account', async () => {
    const { services, clouds } = await renderAgency('/')
    await advanceTime(3000)
    await setAppState('background')
    const requests = clouds.usgov.recordRequests()

    void refreshReminders(services)
    await advanceTime(3000)

    expect(requests).not.toEqual([])
    expect(requests.filter(isTokenRequest)).toEqual([])
  })

  test('an account that opens during the task waits for the token refresh in flight', async () => {
    const { services, clouds, accountManager, agencyId } = await renderTwoAccounts()
    await setAppState('background')
    clouds.usgov.faults.add({ type: 'slow', delayMs: 5000, count: 1, matches: isTokenRequest })
    const requests = clouds.usgov.recordRequests()
    void refreshReminders(services)
    await advanceTime(1000)

    await act(() => accountManager.switchAccount(agencyId))
    await advanceTime(1000)

    expect(requests.filter(isTokenRequest)).toHaveLength(1)
    expect(await screen.findByText('kv-agency-prod')).toBeOnTheScreen()
  })
})
