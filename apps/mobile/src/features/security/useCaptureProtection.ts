import { useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { useEffect, useId } from 'react'
import { useServices } from '../../services/Services'

/** Blocks screenshots and recordings while `isActive` is true. */
export function useCaptureProtection(isActive: boolean): void {
  const { screenProtection } = useServices()
  const showToast = useToast()
  const key = useId()
  useEffect(() => {
    if (!isActive) return
    screenProtection
      .preventCapture(key)
      .catch(() => showToast({ message: t`Couldn't block screenshots of this screen`, isError: true }))
    // Android rejects the call once the activity, and its protection with it, is gone.
    return () => void screenProtection.allowCapture(key).catch(() => undefined)
  }, [isActive, screenProtection, key, showToast])
}
