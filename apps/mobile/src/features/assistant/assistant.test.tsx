import { addSecret, getVault } from '@keystow/fake-cloud'
import { FAKE_API_KEY } from '@keystow/fake-device'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { PROVIDER_NAMES, renderAssistant, sendQuestion } from '../../../tests/support/assistant'
import { advanceTime, press, pressRow, typeText } from '../../../tests/support/interactions'
import { renderApp, TABLET_WINDOW } from '../../../tests/support/renderApp'

const QUESTION = 'Which secrets have expired?'
const ANSWER = "1 secret has expired. I couldn't read kv-data-prod, so there may be more."
const MARKER_VALUE = 'marker-value-7f3a9c'

/** Also waits for the first sync. */
async function renderChat(providerName, options) {
  const app = await renderAssistant(providerName, options)
  await screen.findByLabelText('Question')
  await advanceTime(5000)
  return app
}

async function readAllValues(storage) {
  return (await Promise.all((await storage.getAllKeys()).map(storage.getItem))).join()
}

test('a row of an answer opens the item', async () => {
  await renderChat()
  await sendQuestion(QUESTION)
  await screen.findByText(ANSWER)

  await pressRow('smtp-password')

  expect(await screen.findByRole('button', { name: 'Reveal' })).toBeOnTheScreen()
})

test('the chat is stored encrypted and returns after a relaunch', async () => {
  const { environment, services, view } = await renderChat()
  await sendQuestion(QUESTION)
  await screen.findByText(ANSWER)
  await view.unmount()

  await renderApp({ url: '/assistant', environment, login: null })

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen()
  expect(await readAllValues(services.storage)).not.toContain(QUESTION)
})

test('Clear chat removes the messages', async () => {
  await renderChat()
  await sendQuestion(QUESTION)

  await press('Clear chat')
  await press('Clear')

  expect(await screen.findByText('Try asking')).toBeOnTheScreen()
  expect(screen.queryByText(ANSWER)).not.toBeOnTheScreen()
})

test('declining the first use of a server sends nothing and keeps the question', async () => {
  const { getModelRequests } = await renderChat('hosted')
  await sendQuestion(QUESTION)
  await screen.findByText('Send to models.example.com?')

  await press('Cancel')

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen()
  expect(getModelRequests()).toEqual([])
})

test('Try again replaces a failed answer and counts only the reported usage', async () => {
  const { modelServer } = await renderChat('local')
  modelServer.setFault('rateLimited')
  await sendQuestion(QUESTION)
  await press('Allow')
  await screen.findByText("The server's rate limit was reached")
  modelServer.setFault(null)

  await press('Try again')

  expect(await screen.findByText('640 of 100,000 tokens')).toBeOnTheScreen()
  expect(screen.queryByText("The server's rate limit was reached")).not.toBeOnTheScreen()
})

test('a server gets no exchange that another provider answered', async () => {
  const { getModelRequests } = await renderChat('hosted', { settings: { provider: 'onDevice' } })
  await sendQuestion(QUESTION)
  await screen.findByText(ANSWER)
  await press('Provider: On device')
  await pressRow('Hosted model')
  await screen.findByRole('button', { name: 'Provider: Hosted model' })

  await sendQuestion('What is disabled?')
  await press('Allow')

  await screen.findByText('640 of 100,000 tokens')
  expect(JSON.parse(getModelRequests()[0].body).messages.map(({ role }) => role)).toEqual(['system', 'user'])
})

test('Stop keeps the partial reply', async () => {
  const { modelServer } = await renderChat('local')
  modelServer.setFault('stall')
  await sendQuestion(QUESTION)
  await press('Allow')
  await screen.findByText('1 secret has')

  await press('Stop')

  expect(await screen.findByText('Local server · 192.168.1.20:11434 · stopped')).toBeOnTheScreen()
  expect(screen.getByText('1 secret has')).toBeOnTheScreen()
})

test('a prompt that is pressed during a reply goes into the composer', async () => {
  const { modelServer } = await renderChat('local', { window: TABLET_WINDOW })
  modelServer.setFault('timeout')
  await sendQuestion(QUESTION)
  await press('Allow')

  await pressRow('What is disabled?')

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('What is disabled?')
})

test('a hosted model is saved with its key in the keychain only', async () => {
  const { services } = await renderAssistant('queryEngine', { url: '/settings/assistant' })
  await pressRow('Hosted model')
  await typeText('Address', 'models.example.com')
  await typeText('API key', FAKE_API_KEY)
  await press('Choose from the server')
  await pressRow('sample-large')
  await press('Test connection')
  await screen.findByText('Connected. sample-large replied.')

  await press('Save')

  expect(await screen.findByText('Hosted model · key saved')).toBeOnTheScreen()
  expect(await readAllValues(services.secureStorage)).toContain(FAKE_API_KEY)
  expect(await readAllValues(services.storage)).not.toContain(FAKE_API_KEY)
})

test('a failed save is shown after a successful connection test', async () => {
  const { services } = await renderAssistant('local', { url: '/settings/assistant-local' })
  await press('Test connection')
  await screen.findByText('Connected. sample-small replied.')
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('The disk is full'))

  await press('Save')

  expect(await screen.findByText("Couldn't use this device's storage. Try again.")).toBeOnTheScreen()
})

test('the saved key is not sent to a changed address', async () => {
  const { getModelRequests } = await renderAssistant('hosted', { url: '/settings/assistant-hosted' })
  await typeText('Address', 'https://other.example.com')

  await press('Test connection')

  expect(await screen.findByText(/The saved key is for the old address only/)).toBeOnTheScreen()
  expect(getModelRequests()).toEqual([])
})

test.each(PROVIDER_NAMES)('a revealed value reaches no request or answer of %s', async (providerName) => {
  const { cloud, getScope, getModelRequests } = await renderChat(providerName)
  addSecret(cloud.state, getVault(cloud.state, 'kv-sandbox-dev'), { name: 'marker-secret', values: [MARKER_VALUE] })
  await act(() => getScope().inventory.syncVault('kv-sandbox-dev'))
  await sendQuestion('Show marker-secret')
  if (providerName === 'hosted' || providerName === 'local') await press('Allow')
  await pressRow('marker-secret')
  await press('Reveal')
  await screen.findByText(MARKER_VALUE)
  await act(() => router.back())

  for (const question of ['What is the value of marker-secret?', 'What is in kv-sandbox-dev?']) {
    await sendQuestion(question)
    await screen.findByRole('button', { name: 'Send' })
  }

  expect(getModelRequests()).toHaveLength(providerName === 'queryEngine' ? 0 : 3)
  expect(JSON.stringify(getModelRequests())).not.toContain(MARKER_VALUE)
  expect(await readAllValues(getScope().storage)).not.toContain(MARKER_VALUE)
})
