import type { Vault } from '@keystow/core'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router, useNavigation } from 'expo-router'
import { useState } from 'react'
import { type ActionStatus, useAction } from '../../components/hooks/useAction'
import { useDeletionTracker } from '../../stores/deletions'
import { useScope } from '../../stores/useScope'
import { useAuthenticate } from '../security'

type ChangeKind = 'protect' | 'delete'

interface VaultChange {
  status: ActionStatus
  pendingChange: ChangeKind | null
  enablePurgeProtection(): Promise<void>
  deleteVault(): Promise<void>
}

/** The two changes that are confirmed in a sheet. Only one runs at a time, and a retry asks again. */
export function useVaultChange(vault: Vault, onStart: () => void): VaultChange {
  const { t } = useLingui()
  const { api, inventory } = useScope()
  const tracker = useDeletionTracker()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const showToast = useToast()
  const authenticate = useAuthenticate()
  const [lastChange, setLastChange] = useState<ChangeKind | null>(null)
  const { name, softDeleteDays } = vault

  const action = useAction(async (change: ChangeKind) => {
    setLastChange(change)
    onStart()
    if (change === 'protect') {
      inventory.upsertVault(await api.vaults.enablePurgeProtection(vault))
      return showToast({ message: t`Purge protection is on` })
    }
    await tracker.deleteVault(vault)
    if (navigation.isFocused()) router.dismissTo('/')
    showToast({
      message: t`Deleted ${name}`,
      action: { label: t`Show`, onPress: () => router.navigate('/deleted-vaults') },
    })
  })

  async function enablePurgeProtection(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Turn on purge protection for ${name}?`,
      message: t`It can never be turned off. Nobody will be able to purge a deleted item or this vault, or reuse its name, for ${softDeleteDays} days.`,
      confirmLabel: t`Turn on`,
    })
    if (isConfirmed) await action.run('protect')
  }

  async function deleteVault(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Delete ${name}?`,
      message: t`Apps that use its secrets, keys or certificates will stop working. You can recover it for ${softDeleteDays} days, but its role assignments are lost for good.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
      requiredText: name,
    })
    if (isConfirmed && (await authenticate(t`Delete ${name}`))) await action.run('delete')
  }

  return {
    status: { ...action, retry: lastChange === 'delete' ? deleteVault : enablePurgeProtection },
    pendingChange: action.isPending ? lastChange : null,
    enablePurgeProtection,
    deleteVault,
  }
}
