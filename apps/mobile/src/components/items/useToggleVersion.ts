import type { ItemVersion } from '@keystow/core'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useScope } from '../../stores/useScope'
import { type Action, useAction } from '../hooks/useAction'
import type { ItemScreenProps } from '../navigation/ItemRoute'
import type { ItemVersionsRequest } from './useItemVersions'
import { formatVersionId } from './VersionRow'

/** Enables a disabled version, or disables an enabled one after a confirmation. */
export function useToggleVersion(
  { vault, item }: ItemScreenProps,
  history: ItemVersionsRequest
): Action<[ItemVersion]> {
  const { t } = useLingui()
  const { api, inventory } = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const { name } = item

  return useAction(async (version: ItemVersion) => {
    const versionId = formatVersionId(version.version)
    const mayBeCurrent = version.createdAt >= item.createdAt
    const isConfirmed =
      !version.enabled ||
      (await confirm({
        title: t`Disable version ${versionId}?`,
        message: mayBeCurrent
          ? t`Apps that use ${name} will stop working. Azure doesn't fall back to an older version.`
          : t`Apps that ask for this version of ${name} will stop working.`,
        confirmLabel: t`Disable`,
        isDestructive: true,
      }))
    if (!isConfirmed) return

    const result = await api.items.update(vault, version, { enabled: !version.enabled })
    history.replaceVersion(result)
    if (result.version === history.currentVersion?.version) inventory.upsertItem(result)
    else if (mayBeCurrent) void inventory.syncVault(vault.name)
    showToast({ message: result.enabled ? t`Enabled version ${versionId}` : t`Disabled version ${versionId}` })
  })
}
