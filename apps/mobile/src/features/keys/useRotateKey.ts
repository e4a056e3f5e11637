import { getItemKey, type ItemVersion, memoizeByOwner } from '@keystow/core'
import { createKeyRotator, type RotateKey } from '@keystow/core/keys'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type Action, useAction } from '../../components/hooks/useAction'
import { formatVersionId } from '../../components/items/VersionRow'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import type { AccountScope } from '../../stores/accountScope'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'

/** After this long, Rotate means a new rotation and not a repeat of an unconfirmed one. */
const REPEAT_PERIOD_MS = 15 * 60_000

/** By item key. They outlive the screen, so that reopening it during or after a timeout cannot rotate a second time. */
const getRotators = memoizeByOwner((_scope: AccountScope) => new Map<string, { rotate: RotateKey; usedAt: number }>())

function rotateKey(scope: AccountScope, { vault, item }: ItemScreenProps): Promise<ItemVersion> {
  const now = scope.services.clock.getMonotonicTime()
  const previous = getRotators(scope).get(getItemKey(item))
  const isRepeat = previous !== undefined && now - previous.usedAt < REPEAT_PERIOD_MS
  const rotate = isRepeat ? previous.rotate : createKeyRotator(scope.api, vault, item.name)
  getRotators(scope).set(getItemKey(item), { rotate, usedAt: now })
  return rotate()
}

/** `run` asks for a confirmation first. The action is pending only once it has been given. */
export function useRotateKey({ vault, item }: ItemScreenProps): Action<[]> {
  const { t } = useLingui()
  const scope = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const { name } = item

  const rotation = useAction(async () => {
    const version = await rotateKey(scope, { vault, item })
    const versionId = formatVersionId(version.version)
    recordCurrentVersion(scope, version)
    showToast({ message: t`Rotated to version ${versionId}` })
  })

  async function confirmAndRotate(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Rotate ${name}?`,
      message: t`Azure adds a version with new key material and makes it current. Older versions stay, so they can still decrypt and verify.`,
      confirmLabel: t`Rotate`,
    })
    if (isConfirmed) await rotation.run()
  }

  return { ...rotation, run: confirmAndRotate }
}
