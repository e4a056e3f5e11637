import { getItemKey } from '@keystow/core'
import type { KeyVersion, RotationPolicy } from '@keystow/core/keys'
import { type Request, useRequest } from '../../components/hooks/useRequest'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { findRecordedVersionId } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'

/** Loads the version `versionId`, or the current one when it is empty. Lists omit a key's type and operations. */
export function useKeyVersion({ vault, item }: ItemScreenProps, versionId = ''): Request<KeyVersion> {
  const scope = useScope()
  const currentVersionKey = `${item.createdAt}/${item.enabled}/${findRecordedVersionId(scope, item)}`
  return useRequest(`${getItemKey(item)}/${versionId || currentVersionKey}`, (signal) =>
    scope.api.keys.get(vault, { name: item.name, version: versionId }, { signal })
  )
}

export function useRotationPolicy({ vault, item }: ItemScreenProps): Request<RotationPolicy> {
  const { api } = useScope()
  return useRequest(getItemKey(item), (signal) => api.keys.getRotationPolicy(vault, item.name, { signal }))
}
