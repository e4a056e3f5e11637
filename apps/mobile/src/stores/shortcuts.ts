import { createPersistedStore, getItemKey, ITEM_KINDS, memoizeByOwner, type PersistedStore } from '@keystow/core'
import { z } from 'zod'
import { useStore } from 'zustand'
import type { AccountScope } from './accountScope'
import { useScope } from './useScope'

const MAX_RECENT_COUNT = 10

const itemShortcutSchema = z.object({ kind: z.enum(ITEM_KINDS), vaultName: z.string(), name: z.string() })
const shortcutSchema = z.union([itemShortcutSchema, z.object({ kind: z.literal('vault'), vaultName: z.string() })])
const shortcutsSchema = z.object({
  favorites: z.array(shortcutSchema),
  /** Newest first. */
  recents: z.array(itemShortcutSchema),
})

export type Shortcut = z.infer<typeof shortcutSchema>
export type Shortcuts = z.infer<typeof shortcutsSchema>

const getShortcutsStore = memoizeByOwner(
  ({ storage }: AccountScope): PersistedStore<Shortcuts> =>
    createPersistedStore({
      storage,
      key: 'shortcuts',
      version: 1,
      schema: shortcutsSchema,
      initialState: { favorites: [], recents: [] },
    })
)

export function getShortcutKey(shortcut: Shortcut): string {
  return shortcut.kind === 'vault' ? shortcut.vaultName : getItemKey(shortcut)
}

function excludeShortcut<Entry extends Shortcut>(entries: readonly Entry[], shortcut: Shortcut): Entry[] {
  return entries.filter((entry) => getShortcutKey(entry) !== getShortcutKey(shortcut))
}

/** The account's favourite vaults and items, and the items that it opened last. */
export function useShortcuts(): Shortcuts {
  return useStore(getShortcutsStore(useScope()).store)
}

export function setFavorite(scope: AccountScope, shortcut: Shortcut, isFavorite: boolean): Promise<void> {
  return getShortcutsStore(scope).update((state) => {
    const others = excludeShortcut(state.favorites, shortcut)
    return { ...state, favorites: isFavorite ? [...others, shortcutSchema.parse(shortcut)] : others }
  })
}

export function addRecentItem(scope: AccountScope, item: z.infer<typeof itemShortcutSchema>): Promise<void> {
  return getShortcutsStore(scope).update((state) => ({
    ...state,
    recents: [itemShortcutSchema.parse(item), ...excludeShortcut(state.recents, item)].slice(0, MAX_RECENT_COUNT),
  }))
}
