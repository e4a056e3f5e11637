import { act } from '@testing-library/react-native'
import { renderApp } from './renderApp'

/** Launches the app, fills its cache and quits. Returns the environment for the next launch. */
export async function fillCache() {
  const { environment, getScope, view } = await renderApp()
  await act(() => getScope().inventory.syncAll())
  getScope().dispose()
  await view.unmount()
  return environment
}

export async function relaunchOffline({ url }) {
  const environment = await fillCache()
  environment.device.connectivity.setOffline(true)
  const app = await renderApp({ url, environment, login: null })
  await act(() => app.getScope().inventory.ready)
  return app
}
