import { catchNotFound, toVaultError } from '@keystow/core'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useScope } from '../../stores/useScope'
import { describeError } from '../errors/describeError'
import { type Action, useAction } from '../hooks/useAction'
import type { ItemScreenProps } from '../navigation/ItemRoute'
import { goBack } from '../navigation/navigation'

/** Confirms, authenticates, deletes, leaves the screen and offers Undo. */
export function useDeleteItem(
  { vault, item }: ItemScreenProps,
  authenticate: (reason: string) => Promise<boolean>
): Action<[]> {
  const { t } = useLingui()
  const { api, inventory } = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const { name, vaultName } = item

  function undoDeletion(): Promise<void> {
    showToast({ message: t`Recovering ${name}…` })
    return api.items.recover(vault, item).then(
      (recoveredItem) => {
        inventory.upsertItem(recoveredItem)
        showToast({ message: t`Recovered ${name}` })
      },
      (error: unknown) => {
        const { title } = describeError(toVaultError(error))
        showToast({
          message: t`Couldn't recover ${name}. ${title}.`,
          isError: true,
          action: { label: t`Try again`, onPress: undoDeletion },
        })
      }
    )
  }

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Delete ${name}?`,
      message: t`Apps that use it will stop working. You can recover it, with all its versions, from the Deleted tab of ${vaultName} until it is purged.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    })
    if (!isConfirmed || !(await authenticate(t`Delete ${name}`))) return

    // A 404 means that an earlier attempt, or someone else, has deleted it.
    await catchNotFound(api.items.delete(vault, item))
    inventory.removeItem(item)
    goBack()
    showToast({ message: t`Deleted ${name}`, action: { label: t`Undo`, onPress: undoDeletion } })
  })
}
