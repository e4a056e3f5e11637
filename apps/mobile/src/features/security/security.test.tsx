import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { advanceTime, press, setAppState, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp, storeAccount } from '../../../tests/support/renderApp'
import { getAccountManager } from '../../stores/accountManager'
import { getSettingsStore } from '../../stores/settings'

const SECRET_URL = '/vaults/kv-payments-prod/secrets/webhook-signing-secret'
const VALUE = 'sample-webhook-78q1'

function isValueRequest({ method, url }) {
  return method === 'GET' && /^\/secrets\/[^/]+(\/(?!versions).*)?$/.test(url.pathname)
}

/** The monotonic clock and timers stand still, as they may on a sleeping device. */
function advanceWallClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs)
}

async function leaveApp(durationMs) {
  await setAppState('background')
  advanceWallClock(durationMs)
  await setAppState('active')
}

test.each([
  ['Reveal', SECRET_URL],
  ['Copy', SECRET_URL],
  ['Edit', SECRET_URL],
  ['Compare latest two', '/vaults/kv-payments-prod/secrets/smtp-password/versions'],
])('%s requests no value until authentication has passed', async (label, url) => {
  const environment = createTestEnvironment()
  const requests = environment.cloud.recordRequests()
  const releasePrompts = environment.device.userAuthentication.holdPrompts()
  await renderApp({ url, environment })

  await press(label)
  await advanceTime(1000)
  expect(requests.filter(isValueRequest)).toEqual([])

  releasePrompts()
  await advanceTime(1000)
  expect(requests.filter(isValueRequest)).not.toEqual([])
})

test('a device without a passcode gets an explanation in place of the value', async () => {
  const { device } = await renderApp({ url: SECRET_URL })
  device.userAuthentication.setResult('unavailable')

  await press('Reveal')

  expect(await screen.findByText('Set up a screen lock first')).toBeOnTheScreen()
  expect(screen.queryByText(VALUE)).not.toBeOnTheScreen()
})

test('the warning about a missing screen lock ends when the user returns with one', async () => {
  const environment = createTestEnvironment()
  environment.device.userAuthentication.setResult('unavailable')
  await renderApp({ url: '/settings/security', environment })
  await screen.findByText('This device has no screen lock')

  environment.device.userAuthentication.setResult('passed')
  await leaveApp(1000)

  expect(screen.queryByText('This device has no screen lock')).not.toBeOnTheScreen()
})

test('a copy is announced once to screen readers', async () => {
  await renderApp({ url: SECRET_URL })
  AccessibilityInfo.announceForAccessibility.mockClear()

  await press('Copy')
  await advanceTime(3000)

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Copied. The clipboard clears in 60 seconds.'],
  ])
})

describe('a revealed value', () => {
  test("survives Android's passcode screen and blocks capture until the user leaves the app", async () => {
    const { device } = await renderApp({ url: SECRET_URL })
    const releasePrompts = device.userAuthentication.holdPrompts()
    await press('Reveal')
    await leaveApp(3000)
    releasePrompts()
    await screen.findByText(VALUE)
    expect(device.screenProtection.isCaptureBlocked()).toBe(true)

    await leaveApp(1000)

    expect(screen.queryByText(VALUE)).not.toBeOnTheScreen()
    expect(device.screenProtection.isCaptureBlocked()).toBe(false)
  })

  test('is not shown when it arrives after the user has left and returned', async () => {
    const { cloud } = await renderApp({ url: SECRET_URL })
    cloud.faults.add({ type: 'slow', delayMs: 4000, matches: isValueRequest })

    await press('Reveal')
    await leaveApp(1000)
    await advanceTime(5000)

    expect(screen.getByText('Hidden')).toBeOnTheScreen()
  })
})

describe('the biometric timeout', () => {
  test.each([
    ['holds within its duration', () => advanceTime(25_000), 1],
    [
      'ends on time although the wall clock was set back',
      () => {
        advanceWallClock(-3_600_000)
        return advanceTime(30_000)
      },
      2,
    ],
    ['ends on backgrounding', () => leaveApp(1000), 2],
    [
      'ends on an account switch',
      ({ services, getScope }) => act(() => getAccountManager(services).switchAccount(getScope().account.id)),
      2,
    ],
  ])('%s', async (_title, interrupt, expectedPromptCount) => {
    const app = await renderApp({ url: SECRET_URL })
    await act(() => getSettingsStore(app.services).update((settings) => ({ ...settings, biometricTimeoutSec: 30 })))
    await press('Reveal')
    await screen.findByText(VALUE)

    await interrupt(app)
    await press('Copy')

    await screen.findByText('Clipboard clears in 60 s')
    expect(app.device.userAuthentication.prompts).toHaveLength(expectedPromptCount)
  })

  test('is not raised without authentication', async () => {
    const { device, services } = await renderApp({ url: '/settings/security' })
    device.userAuthentication.setResult('cancelled')

    await fireEvent.press(
      within(await screen.findByLabelText('Biometric timeout')).getByRole('radio', { name: '5 min' })
    )

    expect(device.userAuthentication.prompts).toEqual(['Change security settings'])
    expect(getSettingsStore(services).store.getState().biometricTimeoutSec).toBe(0)
  })
})

describe('the app lock', () => {
  test('hides a draft from screen readers after five minutes, and keeps it for the unlock', async () => {
    const { device } = await renderApp({ url: '/vaults/kv-payments-prod/new-secret' })
    await typeText('Value', 'draft')
    device.userAuthentication.setResult('cancelled')

    await leaveApp(300_000)
    expect(screen.queryByLabelText('Value')).not.toBeOnTheScreen()

    device.userAuthentication.setResult('passed')
    await press('Unlock')
    expect(await screen.findByLabelText('Value')).toHaveDisplayValue('draft')
  })

  test('is skipped on a device without a passcode', async () => {
    const { device } = await renderApp({ url: SECRET_URL })
    device.userAuthentication.setResult('unavailable')

    await leaveApp(300_000)

    expect(await screen.findByRole('button', { name: 'Reveal' })).toBeOnTheScreen()
  })

  test('covers a deep link that starts a new process', async () => {
    const { environment, device } = await renderApp()
    await screen.findByText('kv-payments-prod')
    await setAppState('background')
    await screen.unmount()
    advanceWallClock(300_000)
    await setAppState('active')
    device.userAuthentication.setResult('cancelled')

    await renderApp({ url: `${SECRET_URL}/edit`, login: null, environment })
    await advanceTime(1000)

    expect(screen.getByText('Keystow is locked')).toBeOnTheScreen()
    expect(device.userAuthentication.prompts).toEqual(['Unlock Keystow'])
  })

  test('counts the time before a launch in the background', async () => {
    const { environment, device } = await renderApp()
    await screen.findByText('kv-payments-prod')
    await setAppState('background')
    await screen.unmount()
    advanceWallClock(200_000)
    device.userAuthentication.setResult('cancelled')

    await renderApp({ login: null, environment })
    await leaveApp(100_000)

    expect(await screen.findByText('Keystow is locked')).toBeOnTheScreen()
  })
})

test('the app switcher shows a cover', async () => {
  await renderApp({ url: SECRET_URL })
  await screen.findByText('Hidden')

  await setAppState('inactive')

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen()
})

test('the first run after a reinstall erases what the keychain kept', async () => {
  const previousInstall = createTestEnvironment()
  await storeAccount(previousInstall, 'full')
  const { secureStorage } = previousInstall.device.services

  await renderApp({ login: null, environment: createTestEnvironment({ secureStorage }) })

  await screen.findByRole('button', { name: 'Demo mode' })
  expect(await secureStorage.getAllKeys()).toEqual([])
})
