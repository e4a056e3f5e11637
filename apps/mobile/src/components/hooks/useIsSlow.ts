import { useIsConfirming } from '@keystow/ui'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { getAuthenticationGuard } from '../../stores/authenticationGuard'
import { useScope } from '../../stores/useScope'

const SLOW_THRESHOLD_MS = 5000

/** True once `isPending` has been true for five seconds in which no prompt waited for the user. */
export function useIsSlow(isPending: boolean): boolean {
  const isConfirming = useIsConfirming()
  const isAuthenticating = useStore(getAuthenticationGuard(useScope()).store, ({ isPrompting }) => isPrompting)
  const isWaiting = isPending && !isConfirming && !isAuthenticating
  const [isSlow, setIsSlow] = useState(false)
  useEffect(() => {
    if (!isWaiting) return
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS)
    return () => {
      clearTimeout(timer)
      setIsSlow(false)
    }
  }, [isWaiting])
  return isSlow
}
