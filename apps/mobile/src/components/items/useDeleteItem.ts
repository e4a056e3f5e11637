import { toVaultError } from '@keystow/core'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from 'expo-router'
import { useDeletionTracker } from '../../stores/deletions'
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
  const tracker = useDeletionTracker()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const showToast = useToast()
  const { kind, name, vaultName } = item

  function undoDeletion(): Promise<void> {
    showToast({ message: t`Recovering ${name}…` })
    return tracker.runAction('recover', { kind, name, vault }).then(
      () => showToast({ message: t`Recovered ${name}` }),
      (cause: unknown) => {
        const error = toVaultError(cause)
        if (error.kind === 'cancelled') return
        const { title } = describeError(error)
        showToast({
          message: error.details.isOutcomeUnknown
            ? t`${name} may or may not be recovered. ${title}.`
            : t`Couldn't recover ${name}. ${title}.`,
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

    await tracker.deleteItem(vault, item)
    // The user may have left during a slow deletion, and going back would then close another screen.
    if (navigation.isFocused()) goBack()
    showToast({ message: t`Deleted ${name}`, action: { label: t`Undo`, onPress: undoDeletion } })
  })
}
