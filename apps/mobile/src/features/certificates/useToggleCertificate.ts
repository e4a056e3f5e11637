import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type Action, useAction } from '../../components/hooks/useAction'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'

/** Enables the current version, or disables it after a confirmation. */
export function useToggleCertificate({ vault, item: { kind, name } }: ItemScreenProps): Action<[enabled: boolean]> {
  const { t } = useLingui()
  const scope = useScope()
  const confirm = useConfirm()
  const showToast = useToast()

  return useAction(async (enabled: boolean) => {
    const isConfirmed =
      enabled ||
      (await confirm({
        title: t`Disable ${name}?`,
        message: t`Apps can't fetch it or use its key until you enable it again. This doesn't revoke it.`,
        confirmLabel: t`Disable`,
        isDestructive: true,
      }))
    if (!isConfirmed) return
    recordCurrentVersion(scope, await scope.api.items.update(vault, { kind, name }, { enabled }))
    showToast({ message: enabled ? t`Enabled ${name}` : t`Disabled ${name}` })
  })
}
