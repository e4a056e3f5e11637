import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useRef } from 'react'
import { type Request, useRequest } from './useRequest'

/** As `useRequest`, and reloads when the user returns from a screen that may have changed the data. */
export function useReloadingRequest<Data>(key: string, load: (signal: AbortSignal) => Promise<Data>): Request<Data> {
  const request = useRequest(key, load)
  const isFocused = useIsFocused()
  const wasFocusedRef = useRef(isFocused)
  const reload = useEffectEvent(request.reload)

  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) void reload()
    wasFocusedRef.current = isFocused
  }, [isFocused])

  return request
}
