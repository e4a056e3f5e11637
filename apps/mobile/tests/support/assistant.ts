import { createFakeModelServer, FAKE_API_KEY, FAKE_HOSTED_ORIGIN, FAKE_LOCAL_ORIGIN } from '@keystow/fake-device'
import { saveServer, updateAssistantSettings } from '../../src/features/assistant/assistantSettings'
import { press, typeText } from './interactions'
import { createTestEnvironment, renderApp } from './renderApp'

export const PROVIDER_NAMES = ['queryEngine', 'systemModel', 'hosted', 'local']

const SERVERS = {
  hosted: { baseUrl: `${FAKE_HOSTED_ORIGIN}/v1`, model: 'sample-large', apiKey: FAKE_API_KEY },
  local: { baseUrl: `${FAKE_LOCAL_ORIGIN}/v1`, model: 'sample-small', apiKey: null },
}

/** Launches the app with `providerName` set up. `getModelRequests` returns what any model has received. */
export async function renderAssistant(providerName = 'queryEngine', { settings = {}, ...renderOptions } = {}) {
  const environment = createTestEnvironment()
  const { services, onDeviceModel } = environment.device
  const modelServer = createFakeModelServer({ fallbackFetch: services.fetch })
  services.fetch = modelServer.fetch
  if (providerName === 'systemModel') onDeviceModel.setBehavior('reply')
  if (SERVERS[providerName]) await saveServer(services, providerName, SERVERS[providerName])
  await updateAssistantSettings(services, () => settings)

  const app = await renderApp({ url: '/assistant', environment, ...renderOptions })
  return { ...app, modelServer, getModelRequests: () => [...modelServer.requests, ...onDeviceModel.prompts] }
}

export async function sendQuestion(question) {
  await typeText('Question', question)
  await press('Send')
}
