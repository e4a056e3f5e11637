import { Button, ListSkeleton, MessageBox, StateView, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ClockIcon from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import type { ActionStatus } from '../hooks/useAction'
import { useIsSlow } from '../hooks/useIsSlow'
import type { Request } from '../hooks/useRequest'
import { type ErrorProps, useErrorRecovery } from './useErrorRecovery'

/** A failure beside content that is still usable. */
export function ErrorNotice({ tone = 'danger', ...props }: ErrorProps & { tone?: 'danger' | 'warning' }): ReactNode {
  return <MessageBox isAlert tone={tone} {...useErrorRecovery(props)} />
}

/** A failure in place of the content. `children` are further buttons, shown first. */
export function ErrorState({ children, ...props }: ErrorProps & { children?: ReactNode }): ReactNode {
  const { action, ...description } = useErrorRecovery(props)
  return (
    <StateView tone="warning" {...description}>
      {children}
      {action && <Button variant={children ? 'secondary' : 'primary'} {...action} />}
    </StateView>
  )
}

function SlowNotice({ isPending }: { isPending: boolean }): ReactNode {
  const { t } = useLingui()
  return (
    useIsSlow(isPending) && <MessageBox isAlert tone="neutral" icon={ClockIcon} title={t`Still waiting for Azure…`} />
  )
}

/** Says that an action is slow, or why it failed. */
export function ActionNotice({ action }: { action: ActionStatus }): ReactNode {
  return action.error ? (
    <ErrorNotice error={action.error} onRetry={action.retry} />
  ) : (
    <SlowNotice isPending={action.isPending} />
  )
}

export function LoadingState({ rowCount }: { rowCount?: number }): ReactNode {
  return (
    <YStack gap="3">
      <SlowNotice isPending />
      <ListSkeleton rowCount={rowCount} />
    </YStack>
  )
}

/** Stands in for the content of a request that has no data yet. */
export function RequestFallback({ request, rowCount }: { request: Request<unknown>; rowCount?: number }): ReactNode {
  return request.error ? (
    <ErrorState error={request.error} onRetry={request.reload} />
  ) : (
    <LoadingState rowCount={rowCount} />
  )
}
