import { toVaultError } from '@keystow/core'
import type { DeletedEntry, DeletionAction } from '@keystow/core/vaults'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import { getItemHref, getVaultHref } from '../../components/navigation/navigation'
import { useDeletionTracker } from '../../stores/deletions'
import { useAuthenticate } from '../security'

export type DeletionActions = Record<DeletionAction, (entry: DeletedEntry) => Promise<void>>

/** The result also shows in a toast, because the user may have left the list by then. */
export function useDeletionActions(): DeletionActions {
  const { t } = useLingui()
  const tracker = useDeletionTracker()
  const confirm = useConfirm()
  const showToast = useToast()
  const authenticate = useAuthenticate()

  function runAction(action: DeletionAction, entry: DeletedEntry): Promise<void> {
    const { name } = entry
    const href = entry.kind === 'vault' ? getVaultHref(name) : getItemHref(entry)
    const openAction = { label: t`Open`, onPress: () => router.navigate(href) }
    const successToast =
      action === 'purge' ? { message: t`Purged ${name}` } : { message: t`Recovered ${name}`, action: openAction }
    const failureMessage = action === 'purge' ? t`Couldn't purge ${name}` : t`Couldn't recover ${name}`

    return tracker.runAction(action, entry).then(
      () => showToast(successToast),
      (cause: unknown) => {
        const { kind, details } = toVaultError(cause)
        const message = details.isOutcomeUnknown ? t`Azure didn't confirm the change to ${name}` : failureMessage
        if (kind !== 'cancelled') showToast({ message, isError: true })
      }
    )
  }

  function confirmVaultRecovery(name: string): Promise<boolean> {
    return confirm({
      title: t`Recover ${name}?`,
      message: t`It returns with its secrets, keys and certificates, but not its role assignments: people and apps need those again. If its resource group is gone, that is created again too.`,
      confirmLabel: t`Recover`,
    })
  }

  return {
    async recover(entry) {
      if (entry.kind !== 'vault' || (await confirmVaultRecovery(entry.name))) await runAction('recover', entry)
    },

    async purge(entry) {
      const { name } = entry
      const isConfirmed = await confirm({
        title: t`Purge ${name}?`,
        message:
          entry.kind === 'vault'
            ? t`This erases the vault with all its secrets, keys and certificates. Nobody can recover it afterwards.`
            : t`This erases it with all its versions. Nobody can recover it afterwards.`,
        confirmLabel: t`Purge`,
        isDestructive: true,
        requiredText: name,
      })
      if (isConfirmed && (await authenticate(t`Purge ${name}`))) await runAction('purge', entry)
    },
  }
}
