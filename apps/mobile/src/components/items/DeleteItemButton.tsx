import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import type { Action } from '../hooks/useAction'
import { WriteButton } from '../navigation/FormScreen'

/** The footer button for the action that `useDeleteItem` returns. */
export function DeleteItemButton({ deletion }: { deletion: Action<[]> }): ReactNode {
  const { t } = useLingui()
  return <WriteButton variant="danger" label={t`Delete`} isLoading={deletion.isPending} onPress={deletion.run} />
}
