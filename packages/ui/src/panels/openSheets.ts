import { useEffect, useSyncExternalStore } from 'react'

// Module state, because the toasts of an outer provider must also avoid the sheets of an inner one.
let openSheetCount = 0
const listeners = new Set<() => void>()

function changeOpenSheetCount(difference: number): void {
  openSheetCount += difference
  for (const listener of listeners) listener()
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function useRegisterSheet(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return
    changeOpenSheetCount(1)
    return () => changeOpenSheetCount(-1)
  }, [isOpen])
}

export function useIsAnySheetOpen(): boolean {
  return useSyncExternalStore(subscribe, () => openSheetCount > 0)
}
