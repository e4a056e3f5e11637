import { clearStorage } from '@keystow/core'
import type { Services } from '../services/Services'
import { getAccountManager } from './accountManager'
import { getAppLock } from './appLock'
import { getSettingsStore } from './settings'

/** iOS keeps keychain entries when an app is deleted. App storage is empty only until the first sign-in. */
async function eraseOrphanedKeychainEntries({ storage, secureStorage }: Services): Promise<void> {
  if ((await storage.getAllKeys()).length === 0) await clearStorage(secureStorage)
}

/** Loads what the first screen needs. */
export async function startApp(services: Services): Promise<void> {
  await eraseOrphanedKeychainEntries(services)
  await Promise.all([getSettingsStore(services).ready, getAccountManager(services).openActiveAccount()])
  await getAppLock(services).restore()
}
