import './src/polyfills'
import { createDeviceServices } from './src/device/createDeviceServices'
import { registerApp } from './src/registerApp'

const deviceServices = createDeviceServices()

registerApp({
  ...deviceServices,
  loadDemoCloud: async () => (await import('@keystow/fake-cloud')).createDemoCloud(deviceServices.crypto),
})
