import { type RefObject, useEffect, useRef } from 'react'

/** For asynchronous work that outlives its component. `current` is true while the caller is mounted. */
export function useMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false)
  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])
  return isMountedRef
}
