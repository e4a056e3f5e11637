import { inspect } from 'node:util'
import { isWriteRequest } from '@keystow/fake-cloud'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { createdStores } from 'zustand/vanilla'
import { advanceTime, press, pressRow, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp } from '../../../tests/support/renderApp'

// Records every store of the app, so that one added later is covered too.
jest.mock('zustand/vanilla', () => {
  const { createStore } = jest.requireActual('zustand/vanilla')
  const stores = []
  return {
    createdStores: stores,
    createStore(initializer) {
      const store = createStore(initializer)
      const states = [store.getState()]
      store.subscribe((state) => states.push(state))
      stores.push({ store, states })
      return store
    },
  }
})

const MARKER = 'marker-7f3a9c51'

function spyOnMethods(target, names = Object.keys(target)) {
  return names.filter((name) => typeof target[name] === 'function').map((name) => jest.spyOn(target, name).mock)
}

function hasMarker(data) {
  return inspect(data, { depth: null, maxArrayLength: null, maxStringLength: null }).includes(MARKER)
}

async function readEntries(storage) {
  return Promise.all((await storage.getAllKeys()).map((key) => storage.getItem(key)))
}

async function runValueFlows(cloud, recordNavigation) {
  await typeText('Name', 'leak-probe')
  await typeText('Value', `${MARKER}-1`)
  await press('Save')
  await screen.findByText('Created leak-probe')
  await act(() => router.navigate('/vaults/kv-payments-dev/secrets/leak-probe'))
  await press('Reveal')
  await screen.findByText(`${MARKER}-1`)
  await press('Copy')
  await advanceTime(10_000)

  await press('Edit')
  await typeText('Value', `${MARKER}-2`)
  recordNavigation()
  cloud.faults.add({ type: 'serverError', matches: isWriteRequest, count: 1 })
  await press('Save')
  await screen.findByText('Azure has a problem')
  await press('Try again')

  await pressRow('Versions')
  await press('Compare latest two')
  await screen.findByLabelText(`Added: ${MARKER}-2`)
  recordNavigation()
  // Lets delayed cache writes and notification updates run.
  await advanceTime(30_000)
}

test('a value reaches no storage, store, log, error, navigation state or notification', async () => {
  const environment = createTestEnvironment()
  const { device, cloud } = environment
  const logCalls = spyOnMethods(console, ['log', 'info', 'warn', 'error', 'debug'])
  const notificationCalls = spyOnMethods(device.services.notifications)
  const storageCalls = [device.services.storage, device.services.secureStorage].flatMap((storage) =>
    spyOnMethods(storage, ['setItem'])
  )
  const { view, getScope } = await renderApp({ url: '/vaults/kv-payments-dev/new-secret', environment })
  await screen.findByLabelText('Name')
  const [writeCalls] = spyOnMethods(getScope().api.secrets, ['set'])
  // A later write can replace an entry, so the plaintext of each write is searched as well.
  const plaintextCalls = spyOnMethods(getScope().storage, ['setItem'])
  const navigationStates = []

  await runValueFlows(cloud, () => navigationStates.push(view.getRouterState()))

  const writeResults = await Promise.allSettled(writeCalls.results.map(({ value }) => value))
  const sinks = {
    clipboard: device.clipboard.getText(),
    storage: storageCalls,
    decryptedStorage: [plaintextCalls, await readEntries(getScope().storage)],
    stores: createdStores.filter(({ store }) => store !== device.clipboard.store).map(({ states }) => states),
    logs: logCalls,
    errors: writeResults.filter(({ status }) => status === 'rejected'),
    navigation: navigationStates,
    notifications: notificationCalls,
  }
  expect(Object.keys(sinks).filter((name) => hasMarker(sinks[name]))).toEqual(['clipboard'])
  expect(sinks.errors).toHaveLength(1)
})
