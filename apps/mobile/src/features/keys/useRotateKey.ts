import { prepareKeyRotation } from '@keystow/core/keys'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { type Action, useAction } from '../../components/hooks/useAction'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { formatVersionId } from '../../components/items/VersionRow'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'

/** Confirms and rotates. After a timeout, another run first checks whether the earlier one added a version. */
export function useRotateKey({ vault, item }: ItemScreenProps): Action<[]> {
  const { t } = useLingui()
  const scope = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const { name } = item
  const [rotation] = useState(() => prepareKeyRotation(scope.api, vault, name))

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Rotate ${name}?`,
      message: t`Azure adds a version with new key material and makes it current. Older versions stay, so they can still decrypt and verify.`,
      confirmLabel: t`Rotate`,
    })
    if (!isConfirmed) return

    const version = await writeOnce(name, rotation)
    const versionId = formatVersionId(version.version)
    recordCurrentVersion(scope, version)
    showToast({ message: t`Rotated to version ${versionId}` })
  })
}
