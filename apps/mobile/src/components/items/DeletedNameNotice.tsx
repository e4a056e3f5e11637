import { type ItemTarget, type KnownVault, VaultError } from '@keystow/core'
import { MessageBox, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { useDeletionTracker } from '../../stores/deletions'
import { describeError } from '../errors/describeError'
import { ErrorNotice } from '../errors/ErrorViews'
import { useAction } from '../hooks/useAction'

interface DeletedNameNoticeProps {
  vault: KnownVault
  item: ItemTarget
  onRecovered(): void
}

/** The `deletedNameConflict` failure of a create form, with a working Recover. The form keeps its draft. */
export function DeletedNameNotice({ vault, item, onRecovered }: DeletedNameNoticeProps): ReactNode {
  const { t } = useLingui()
  const tracker = useDeletionTracker()
  const showToast = useToast()
  const { name } = item
  const recovery = useAction(async () => {
    await tracker.runAction('recover', { ...item, vault })
    showToast({ message: t`Recovered ${name}` })
    onRecovered()
  })

  if (recovery.error) return <ErrorNotice error={recovery.error} onRetry={recovery.retry} />
  if (recovery.isPending) return <MessageBox isAlert title={t`Recovering ${name}…`} />
  return (
    <MessageBox
      isAlert
      tone="warning"
      {...describeError(new VaultError('deletedNameConflict'))}
      action={{ label: t`Recover`, onPress: recovery.run }}
    />
  )
}
