import type { Services } from '../services/Services'
import { getAccountManager } from './accountManager'
import { getSettingsStore } from './settings'

/** Loads what the first screen needs. */
export async function startApp(services: Services): Promise<void> {
  await Promise.all([getSettingsStore(services).ready, getAccountManager(services).openActiveAccount()])
}
