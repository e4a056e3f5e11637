import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { useStore } from 'zustand'
import { getAuthenticationGuard } from '../../stores/authenticationGuard'
import { useScope } from '../../stores/useScope'
import { useCaptureProtection } from './useCaptureProtection'

/**
 * State for a value on display. It returns to null when the user leaves the screen or the app, and blocks screen capture.
 * A setter from before the user left has no effect, so a late response is not shown.
 */
export function useRevealedValue<Value>(): [Value | null, (value: Value | null) => void] {
  const exitCount = useStore(getAuthenticationGuard(useScope()).store, (guardState) => guardState.exitCount)
  const isFocused = useIsFocused()
  const [state, setState] = useState({ exitCount, isFocused, generation: 0, value: null as Value | null })
  const { generation, value } = state
  if (state.exitCount !== exitCount || state.isFocused !== isFocused) {
    setState({ exitCount, isFocused, generation: generation + 1, value: null })
  }
  useCaptureProtection(value !== null)

  function setValue(nextValue: Value | null): void {
    setState((current) =>
      current.generation === generation && current.isFocused ? { ...current, value: nextValue } : current
    )
  }

  return [value, setValue]
}
