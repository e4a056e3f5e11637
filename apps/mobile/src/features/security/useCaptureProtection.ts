import { useEffect, useId } from 'react'
import { useServices } from '../../services/Services'

/** Blocks screenshots and recordings while `isActive` is true. */
export function useCaptureProtection(isActive: boolean): void {
  const { screenProtection } = useServices()
  const key = useId()
  useEffect(() => {
    if (!isActive) return
    void screenProtection.preventCapture(key)
    return () => void screenProtection.allowCapture(key)
  }, [isActive, screenProtection, key])
}
