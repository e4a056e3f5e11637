import { createContext, type ReactNode, use, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useServices } from '../../services/Services'

const TICK_INTERVAL_MS = 60_000

const NowContext = createContext(0)

/** The time that expiry and relative dates are computed from. It advances once a minute. */
export function useNow(): number {
  return use(NowContext)
}

export function NowProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices()
  const [now, setNow] = useState(clock.getTime)

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getTime())
    const timer = setInterval(updateNow, TICK_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', updateNow)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [clock])

  return <NowContext value={now}>{children}</NowContext>
}
