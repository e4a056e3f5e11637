import { createWriteOnce, getItemKey, type ItemVersion, memoizeByOwner } from '@keystow/core'
import { prepareKeyRotation } from '@keystow/core/keys'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type Action, useAction } from '../../components/hooks/useAction'
import { formatVersionId } from '../../components/items/VersionRow'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import type { AccountScope } from '../../stores/accountScope'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'

type RotateKey = () => Promise<ItemVersion>

/** By item key. They outlive the screen, so that reopening it after a timeout cannot rotate a second time. */
const getRotations = memoizeByOwner((_scope: AccountScope) => new Map<string, RotateKey>())

function rotateKey(scope: AccountScope, { vault, item }: ItemScreenProps): Promise<ItemVersion> {
  const writeOnce = createWriteOnce()
  const rotation = prepareKeyRotation(scope.api, vault, item.name)
  const rotate = getRotations(scope).get(getItemKey(item)) ?? (() => writeOnce(item.name, rotation))
  getRotations(scope).set(getItemKey(item), rotate)
  return rotate()
}

/** Confirms and rotates. After a timeout, another run first checks whether the earlier one added a version. */
export function useRotateKey({ vault, item }: ItemScreenProps): Action<[]> {
  const { t } = useLingui()
  const scope = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const { name } = item

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Rotate ${name}?`,
      message: t`Azure adds a version with new key material and makes it current. Older versions stay, so they can still decrypt and verify.`,
      confirmLabel: t`Rotate`,
    })
    if (!isConfirmed) return

    const version = await rotateKey(scope, { vault, item })
    const versionId = formatVersionId(version.version)
    recordCurrentVersion(scope, version)
    showToast({ message: t`Rotated to version ${versionId}` })
  })
}
