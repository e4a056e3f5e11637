import { setStringAsync } from 'expo-clipboard'
import type { Clipboard } from '../services/Clipboard'

export function createDeviceClipboard(): Clipboard {
  return {
    async setText(text) {
      await setStringAsync(text)
    },
    async setSensitiveText(text, lifetimeMs) {
      const ios = { localOnly: true, expiresAt: new Date(Date.now() + lifetimeMs) }
      await setStringAsync(text, { ios, android: { isSensitive: true } })
    },
  }
}
