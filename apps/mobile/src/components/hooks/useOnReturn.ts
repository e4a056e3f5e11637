import { useIsFocused } from 'expo-router'
import { useEffect, useRef } from 'react'

/** Calls `onReturn` when the user comes back to the screen from one above it. */
export function useOnReturn(onReturn: () => unknown): void {
  const isFocused = useIsFocused()
  const wasFocusedRef = useRef(isFocused)
  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) onReturn()
    wasFocusedRef.current = isFocused
  })
}
