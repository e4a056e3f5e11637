import './src/polyfills'
import { defineBackgroundTask } from './src/device/backgroundTask'
import { createDeviceServices } from './src/device/createDeviceServices'
import { refreshReminders } from './src/features/expiry/reminders/backgroundRefresh'
import { registerApp } from './src/registerApp'
import type { Services } from './src/services/Services'

// Stores belong to this object, so the app and the background task must share it.
const services: Services = {
  ...createDeviceServices(),
  loadDemoCloud: async () => (await import('@keystow/fake-cloud')).createDemoCloud(services.crypto),
}

defineBackgroundTask(() => refreshReminders(services))
registerApp(services)
