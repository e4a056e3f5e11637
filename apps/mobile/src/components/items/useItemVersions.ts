import { findCurrentVersion, getItemKey, type ItemVersion } from '@keystow/core'
import { collectVersions } from '@keystow/core/versions'
import { useState } from 'react'
import { findRecordedVersionId } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { type Request, useRequest } from '../hooks/useRequest'
import type { ItemScreenProps } from '../navigation/ItemRoute'

export interface ItemVersionsRequest extends Request<ItemVersion[]> {
  /** Unless a read or a write has named it, null until every page is in, and when the newest two versions tie. */
  currentVersion: ItemVersion | null
  /** False while pages are loading, and after a failure or a cancellation. */
  isComplete: boolean
  /** Stops loading and keeps the versions that have arrived. */
  cancel(): void
  /** Shows the result of the user's own change to one version, without interrupting the load. */
  replaceVersion(version: ItemVersion): void
}

/** Loads all of the item's versions, newest first, and shows pages as they arrive. A detail screen uses `VersionsRow`. */
export function useItemVersions({ vault, item }: ItemScreenProps): ItemVersionsRequest {
  const scope = useScope()
  const [cancelledData, setCancelledData] = useState<ItemVersion[] | null>(null)
  const [replacements, setReplacements] = useState<Record<string, ItemVersion>>({})
  const recordedVersionId = findRecordedVersionId(scope, item)
  const key = `${getItemKey(item)}/${item.createdAt}/${recordedVersionId}`
  const request = useRequest<ItemVersion[]>(key, (signal, reportPartial) => {
    setReplacements({})
    return collectVersions(scope.api.items.listVersions(vault, item, { signal }), reportPartial)
  })

  const versions = request.data?.map((version) => replacements[version.version] ?? version) ?? []
  const isComplete = !request.isLoading && !request.error && request.data !== cancelledData
  const recordedVersion = versions.find(
    ({ version, createdAt }) => version === recordedVersionId && createdAt === versions[0]?.createdAt
  )
  const currentVersion = recordedVersion ?? (isComplete ? findCurrentVersion(versions) : null)

  return {
    ...request,
    // Versions created in the same second have no order, so the current one is moved to the front.
    data: request.data && moveToFront(versions, currentVersion),
    currentVersion,
    isComplete,
    cancel() {
      const partialData = request.data ?? []
      setCancelledData(partialData)
      request.setData(partialData)
    },
    replaceVersion: (version) => setReplacements((current) => ({ ...current, [version.version]: version })),
  }
}

function moveToFront(versions: ItemVersion[], version: ItemVersion | null): ItemVersion[] {
  return version ? [version, ...versions.filter((other) => other !== version)] : versions
}
