import path from 'node:path'
import { createFakeDevice } from '@keystow/fake-device'
import { createTestAuthorization } from '@keystow/preview/src/testAuthorization'
import { createTestClouds } from '@keystow/preview/src/testLogins'
import { renderRouter } from 'expo-router/testing-library'
import { Dimensions } from 'react-native'
import { ServicesContext } from '../../src/services/Services'
import { getAccountManager } from '../../src/stores/accountManager'
import { testCrypto } from './testCrypto'

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app')

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 }

/** A device and the fake clouds. `nextLogin` is what the user does on the next sign-in page. */
export function createTestEnvironment(serviceOverrides = {}) {
  const { clouds, logins, fetch } = createTestClouds({ crypto: testCrypto })
  const environment = { clouds, cloud: clouds.commercial, logins, nextLogin: logins.full, authorizationRequests: [] }
  const authorization = createTestAuthorization(async (request) => {
    environment.authorizationRequests.push(request)
    return environment.nextLogin
  })
  const device = createFakeDevice({ fetch, authorization, crypto: testCrypto, ...serviceOverrides })
  return Object.assign(environment, { device })
}

/** Stores an account, as a sign-in during an earlier launch would have. */
export async function storeAccount(environment, loginName) {
  const { services } = environment.device
  environment.nextLogin = environment.logins[loginName]
  const accountManager = getAccountManager({ ...services })
  await accountManager.addAccount({
    environment: environment.nextLogin.cloud.state.environment,
    clientId: services.builtInClientIds.commercial,
  })
  accountManager.session.getState().scope.dispose()
}

/**
 * Launches the app on its real routes. `login: null` stores no account first.
 * Pass an earlier `environment` with `login: null` to relaunch with what that launch stored.
 */
export async function renderApp({
  url = '/',
  login = 'full',
  environment = createTestEnvironment(),
  window = PHONE_WINDOW,
} = {}) {
  if (login) await storeAccount(environment, login)
  Dimensions.set({ window, screen: window })
  // In-memory stores belong to the services object, so a copy is a new process.
  const services = { ...environment.device.services }
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>
  const view = await renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper })
  const getScope = () => getAccountManager(services).session.getState().scope
  return { ...environment, environment, services, view, getScope }
}
