import type { Clipboard } from '@keystow/mobile/src/services/Clipboard'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface FakeClipboard extends Clipboard {
  store: StoreApi<{ text: string }>
  getText(): string
}

export function createFakeClipboard(): FakeClipboard {
  const store = createStore(() => ({ text: '' }))
  const getText = (): string => store.getState().text
  return {
    store,
    getText,
    setText: async (text) => store.setState({ text }),
    async setSensitiveText(text, lifetimeMs) {
      store.setState({ text })
      setTimeout(() => getText() === text && store.setState({ text: '' }), lifetimeMs)
    },
  }
}
