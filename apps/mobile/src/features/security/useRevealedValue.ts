import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useScope } from '../../stores/useScope'
import { getAuthenticationGuard } from './authenticationGuard'
import { useCaptureProtection } from './useCaptureProtection'

/** State for a value on display. It returns to null when the user leaves the screen or the app, and blocks screen capture. */
export function useRevealedValue<Value>(): [Value | null, (value: Value | null) => void] {
  const guard = getAuthenticationGuard(useScope())
  const isFocused = useIsFocused()
  const [value, setValue] = useState<Value | null>(null)
  if (!isFocused && value !== null) setValue(null)
  useCaptureProtection(value !== null)

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background' && !guard.isPrompting()) setValue(null)
    })
    return () => subscription.remove()
  }, [guard])

  return [value, setValue]
}
