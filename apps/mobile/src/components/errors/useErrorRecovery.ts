import type { VaultError } from '@keystow/core'
import type { LabeledAction } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useScope } from '../../stores/useScope'
import { useAction } from '../hooks/useAction'
import { describeError, type ErrorDescription } from './describeError'

export interface ErrorProps {
  error: VaultError
  onRetry?(): unknown
}

/** Describes `error` and returns the action that resolves it. A sign-in leaves the screen mounted, so drafts survive it. */
export function useErrorRecovery({
  error,
  onRetry,
}: ErrorProps): ErrorDescription & { action: LabeledAction | undefined } {
  const { t } = useLingui()
  const scope = useScope()
  const { challenge } = error.details
  const signIn = useAction(async () => {
    if (challenge) await scope.reauthenticate(challenge)
    await onRetry?.()
  })

  const retryAction = onRetry && { label: t`Try again`, onPress: () => onRetry() }
  const action = challenge ? { label: t`Sign in`, onPress: () => signIn.run() } : retryAction
  return { ...describeError(signIn.error ?? error), action }
}
