import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import type { ScreenProtection } from '../services/ScreenProtection'

export function createDeviceScreenProtection(): ScreenProtection {
  return { preventCapture: preventScreenCaptureAsync, allowCapture: allowScreenCaptureAsync }
}
