import type { ManualExpiry, SystemClipboard } from '@keystow/core/clipboard'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface Clip {
  text: string
  isSensitive: boolean
}

/** The operating system's side only. `setText` also stands for a copy in another app. */
export interface FakeClipboard extends SystemClipboard {
  store: StoreApi<Clip>
  getText(): string
}

const EMPTY_CLIP: Clip = { text: '', isSensitive: false }

/** Android ignores a clip's expiry, and hides the clip and its changes from an app without the input focus. */
function createAndroidExpiry(store: StoreApi<Clip>, hasFocus: () => boolean): ManualExpiry {
  let alarm: ReturnType<typeof setTimeout> | undefined
  return {
    scheduleAlarm(delayMs) {
      clearTimeout(alarm)
      alarm = setTimeout(() => store.setState(EMPTY_CLIP), delayMs)
    },
    cancelAlarm: () => clearTimeout(alarm),
    getText: async () => (hasFocus() ? store.getState().text : ''),
    subscribe: (listener) => store.subscribe(() => hasFocus() && listener()),
  }
}

export function createFakeClipboard(platform: 'ios' | 'android', hasFocus: () => boolean): FakeClipboard {
  const store = createStore<Clip>(() => EMPTY_CLIP)
  return {
    store,
    manualExpiry: platform === 'android' ? createAndroidExpiry(store, hasFocus) : null,
    getText: () => store.getState().text,
    setText: async (text) => store.setState({ text, isSensitive: false }),
    clear: async () => store.setState(EMPTY_CLIP),
    async setSensitiveText(text, expiresAt) {
      const clip = { text, isSensitive: true }
      store.setState(clip, true)
      if (platform === 'ios') {
        setTimeout(() => store.getState() === clip && store.setState(EMPTY_CLIP), expiresAt - Date.now())
      }
    },
  }
}
