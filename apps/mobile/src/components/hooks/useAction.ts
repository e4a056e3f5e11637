import { toVaultError, type VaultError } from '@keystow/core'
import { ToastContext } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { use, useRef, useState } from 'react'
import { describeError } from '../errors/describeError'
import { useMountedRef } from './useMountedRef'

export interface ActionStatus {
  isPending: boolean
  error: VaultError | null
  /** Runs the action again with the last arguments. */
  retry(): Promise<void>
}

export interface Action<Arguments extends unknown[]> extends ActionStatus {
  /** Never rejects. A call during a pending run is ignored, so a double tap writes once. */
  run(...args: Arguments): Promise<void>
  clearError(): void
}

/** Returns a function that shows an error in a toast when the caller has unmounted and so cannot show it itself. */
function useReportAfterUnmount(): (error: VaultError) => void {
  // Null on the lock screen, which lies above the toasts.
  const showToast = use(ToastContext)
  const isMountedRef = useMountedRef()

  return (error) => {
    if (isMountedRef.current) return
    const { title } = describeError(error)
    const message = error.details.isOutcomeUnknown
      ? t`Your last change may or may not have gone through. ${title}.`
      : t`Your last action didn't finish. ${title}.`
    showToast?.({ message, isError: true })
  }
}

/** Tracks an asynchronous operation that the user starts. A cancellation is not an error. */
export function useAction<Arguments extends unknown[] = []>(
  perform: (...args: Arguments) => Promise<unknown>
): Action<Arguments> {
  const [state, setState] = useState<Pick<ActionStatus, 'isPending' | 'error'>>({ isPending: false, error: null })
  const reportAfterUnmount = useReportAfterUnmount()
  const isRunningRef = useRef(false)
  const lastArgumentsRef = useRef<Arguments | null>(null)

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    lastArgumentsRef.current = args
    setState({ isPending: true, error: null })
    const failure = await perform(...args).then(() => null, toVaultError)
    const error = failure?.kind === 'cancelled' ? null : failure
    isRunningRef.current = false
    setState({ isPending: false, error })
    if (error) reportAfterUnmount(error)
  }

  async function retry(): Promise<void> {
    if (lastArgumentsRef.current) await run(...lastArgumentsRef.current)
  }

  return { ...state, run, retry, clearError: () => setState((current) => ({ ...current, error: null })) }
}
