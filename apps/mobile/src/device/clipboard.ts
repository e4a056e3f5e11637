import type { ManualExpiry, SystemClipboard } from '@keystow/core/clipboard'
import { addClipboardListener, getStringAsync, setStringAsync } from 'expo-clipboard'
import { AppState } from 'react-native'
import { type AndroidSecurityModule, androidSecurityModule } from './androidSecurityModule'

function createManualExpiry(nativeModule: AndroidSecurityModule): ManualExpiry {
  return {
    scheduleAlarm: (delayMs) => nativeModule.scheduleClipboardAlarm(delayMs),
    cancelAlarm: () => nativeModule.cancelClipboardAlarm(),
    getText: () => getStringAsync(),
    subscribe(listener) {
      // The clip becomes readable on `focus`, which follows the `active` state.
      const subscriptions = [addClipboardListener(listener), AppState.addEventListener('focus', listener)]
      return () => {
        for (const subscription of subscriptions) subscription.remove()
      }
    },
  }
}

export const deviceClipboard: SystemClipboard = {
  manualExpiry: androidSecurityModule && createManualExpiry(androidSecurityModule),
  async setText(text) {
    await setStringAsync(text)
  },
  async setSensitiveText(text, expiresAt) {
    const ios = { localOnly: true, expiresAt: new Date(expiresAt) }
    await setStringAsync(text, { ios, android: { isSensitive: true } })
  },
  async clear() {
    await (androidSecurityModule?.clearClipboard() ?? setStringAsync(''))
  },
}
