import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useRef } from 'react'
import { type Request, useRequest } from '../../components/hooks/useRequest'

/** `useRequest` that loads again when the user comes back, because a screen on top may have changed the data. */
export function useFocusedRequest<Data>(key: string, load: (signal: AbortSignal) => Promise<Data>): Request<Data> {
  const request = useRequest(key, load)
  const isFocused = useIsFocused()
  const wasCoveredRef = useRef(false)
  const reload = useEffectEvent(request.reload)

  useEffect(() => {
    if (isFocused && wasCoveredRef.current) void reload()
    wasCoveredRef.current = !isFocused
  }, [isFocused])
  return request
}
