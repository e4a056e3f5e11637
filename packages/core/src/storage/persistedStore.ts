import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '../platform'

export interface PersistedStore<State> {
  store: StoreApi<State>
  /** Resolves once `store` holds the stored state. */
  ready: Promise<void>
  /** Saves the result of `getNextState` and then publishes it. A failed save rejects and leaves the state unchanged. */
  update(getNextState: (state: State) => State): Promise<void>
}

export interface PersistedStoreOptions<State> {
  storage: KeyValueStorage
  key: string
  /** Stored beside the state. Raise it only together with a migration from each released version. */
  version: number
  schema: z.ZodType<State>
  initialState: State
}

export function createPersistedStore<State>({
  storage,
  key,
  version,
  schema,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const store = createStore<State>(() => initialState)

  function parseDocument(text: string): State {
    try {
      const document = JSON.parse(text) as { version: unknown; state: unknown }
      return document.version === version ? schema.parse(document.state) : initialState
    } catch {
      return initialState
    }
  }

  const ready = storage.getItem(key).then((text) => {
    if (text !== null) store.setState(parseDocument(text), true)
  })
  let lastUpdate: Promise<unknown> = ready.catch(() => undefined)

  function update(getNextState: (state: State) => State): Promise<void> {
    const result = lastUpdate.then(async () => {
      // Rejects when the stored state could not be read, which a write would overwrite.
      await ready
      const state = getNextState(store.getState())
      await storage.setItem(key, JSON.stringify({ version, state }))
      store.setState(state, true)
    })
    lastUpdate = result.catch(() => undefined)
    return result
  }

  return { store, ready, update }
}
