import { findCurrentVersion, getItemKey, type ItemVersion } from '@keystow/core'
import { useScope } from '../../stores/useScope'
import { type Request, useRequest } from '../hooks/useRequest'
import type { ItemScreenProps } from '../navigation/ItemRoute'

export interface ItemVersionsRequest extends Request<ItemVersion[]> {
  /** Null until every page is in, and when the newest two versions tie. */
  currentVersion: ItemVersion | null
}

/** Loads the item's versions, newest first, and shows pages as they arrive. */
export function useItemVersions({ vault, item }: ItemScreenProps): ItemVersionsRequest {
  const { api } = useScope()
  const request = useRequest<ItemVersion[]>(`${getItemKey(item)}/${item.createdAt}`, async (signal, reportPartial) => {
    let versions: ItemVersion[] = []
    for await (const page of api.items.listVersions(vault, item, { signal })) {
      versions = [...versions, ...page].sort((first, second) => second.createdAt - first.createdAt)
      reportPartial(versions)
    }
    return versions
  })
  const isComplete = !request.isLoading && !request.error
  return { ...request, currentVersion: isComplete ? findCurrentVersion(request.data ?? []) : null }
}
