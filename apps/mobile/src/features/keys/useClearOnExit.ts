import { useEffect, useState } from 'react'
import { useRevealedValue } from '../security'

/** Returns a function after whose call `clear` runs once, when the user next leaves the screen or the app. */
export function useClearOnExit(clear: () => void): () => void {
  const [isScheduled, setIsScheduled] = useState(false)
  const [isStillPresent, setIsStillPresent] = useRevealedValue<true>()

  useEffect(() => {
    if (!isScheduled || isStillPresent) return
    setIsScheduled(false)
    clear()
  })

  return () => {
    setIsStillPresent(true)
    setIsScheduled(true)
  }
}
