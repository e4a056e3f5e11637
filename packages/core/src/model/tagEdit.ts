import type { Tags } from './vault'

export interface TagEdit {
  /** The tags that the user started from. */
  original: Tags
  edited: Tags
}

/** Returns `current` with only the user's own additions, changes and removals. */
export function applyTagEdit(current: Tags, { original, edited }: TagEdit): Tags {
  const isRemoved = (name: string): boolean => Object.hasOwn(original, name) && !Object.hasOwn(edited, name)
  return Object.fromEntries([
    ...Object.entries(current).filter(([name]) => !isRemoved(name)),
    ...Object.entries(edited).filter(([name, value]) => original[name] !== value),
  ])
}
