import type { ScreenProtection } from '@keystow/mobile/src/services/ScreenProtection'

export interface FakeScreenProtection extends ScreenProtection {
  isCaptureBlocked(): boolean
}

export function createFakeScreenProtection(): FakeScreenProtection {
  const keys = new Set<string>()
  return {
    isCaptureBlocked: () => keys.size > 0,
    preventCapture: async (key) => void keys.add(key),
    allowCapture: async (key) => void keys.delete(key),
  }
}
