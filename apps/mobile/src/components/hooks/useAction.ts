import { toVaultError, type VaultError } from '@keystow/core'
import { useRef, useState } from 'react'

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

/** Tracks an asynchronous operation that the user starts. A cancellation is not an error. */
export function useAction<Arguments extends unknown[] = []>(
  perform: (...args: Arguments) => Promise<unknown>
): Action<Arguments> {
  const [state, setState] = useState<Pick<ActionStatus, 'isPending' | 'error'>>({ isPending: false, error: null })
  const isRunningRef = useRef(false)
  const lastArgumentsRef = useRef<Arguments | null>(null)

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    lastArgumentsRef.current = args
    setState({ isPending: true, error: null })
    const error = await perform(...args).then(() => null, toVaultError)
    isRunningRef.current = false
    setState({ isPending: false, error: error?.kind === 'cancelled' ? null : error })
  }

  async function retry(): Promise<void> {
    if (lastArgumentsRef.current) await run(...lastArgumentsRef.current)
  }

  return { ...state, run, retry, clearError: () => setState((current) => ({ ...current, error: null })) }
}
