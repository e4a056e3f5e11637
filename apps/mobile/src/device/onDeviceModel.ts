import { Platform } from 'react-native'
import type { OnDeviceModel } from '../services/OnDeviceModel'

export function createOnDeviceModel(): OnDeviceModel {
  return {
    // The module throws on import outside iOS.
    isAvailable: async () =>
      Platform.OS === 'ios' && (await import('@react-native-ai/apple')).AppleFoundationModels.isAvailable(),
  }
}
