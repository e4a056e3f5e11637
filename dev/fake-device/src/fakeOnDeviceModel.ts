import type { OnDeviceModel } from '@keystow/mobile/src/services/OnDeviceModel'

export type FakeOnDeviceModel = OnDeviceModel

export function createFakeOnDeviceModel(): FakeOnDeviceModel {
  return { isAvailable: async () => false }
}
