import { z } from 'zod'
import { createMemoryStorage } from './keyValueStorage'
import { createPersistedStore } from './persistedStore'

function openStore(storage) {
  return createPersistedStore({ storage, key: 'list', version: 1, schema: z.array(z.string()), initialState: [] })
}

test('an update made while the store loads is applied to the stored state', async () => {
  const storage = createMemoryStorage()
  await storage.setItem('list', '{"version":1,"state":["stored"]}')

  await openStore(storage).update((state) => [...state, 'added'])

  expect(await storage.getItem('list')).toBe('{"version":1,"state":["stored","added"]}')
})

test('a failed save rejects and leaves the state unchanged', async () => {
  const { store, update } = openStore({
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  })

  await expect(update(() => ['added'])).rejects.toThrow('Disk full')
  expect(store.getState()).toEqual([])
})

test('a corrupt document reads as the initial state', async () => {
  const storage = createMemoryStorage()
  await storage.setItem('list', '{"version":1,"sta')
  const { store, ready } = openStore(storage)

  await ready
  expect(store.getState()).toEqual([])
})
