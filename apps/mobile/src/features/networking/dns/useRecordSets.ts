import { memoizeByOwner } from '@keystow/core'
import {
  getRecordSetKey,
  indexRecordSets,
  mergeRecordSetChanges,
  type RecordSet,
  type RecordSetEntry,
  type RecordSetKey,
} from '@keystow/core/dns'
import type { ResourceReference } from '@keystow/core/network'
import { createStore, useStore } from 'zustand'
import { type Request, useRequest } from '../../../components/hooks/useRequest'
import type { AccountScope } from '../../../stores/accountScope'
import { useScope } from '../../../stores/useScope'

type RecordSetChanges = ReadonlyMap<string, RecordSet | null>

const NO_CHANGES: RecordSetChanges = new Map()

/** The writes since each zone's list was loaded, by zone id. Reloading a large zone after each edit takes many pages. */
const getChangeStore = memoizeByOwner((_scope: AccountScope) =>
  createStore<Record<string, RecordSetChanges>>(() => ({}))
)

/** Shows `current`, or the deletion for null, in the zone's list. */
export function publishRecordSet(
  scope: AccountScope,
  zone: ResourceReference,
  key: RecordSetKey,
  current: RecordSet | null
): void {
  getChangeStore(scope).setState((state) => ({ [zone.id]: new Map(state[zone.id]).set(getRecordSetKey(key), current) }))
}

/** The data grows as the pages arrive. */
export function useRecordSets(zone: ResourceReference): Request<readonly RecordSetEntry[]> {
  const scope = useScope()
  const changeStore = getChangeStore(scope)
  const changes = useStore(changeStore, (state) => state[zone.id] ?? NO_CHANGES)

  const request = useRequest<readonly RecordSetEntry[]>(zone.id, async (signal, reportPartial) => {
    let entries: RecordSetEntry[] = []
    for await (const page of scope.api.dns.listRecordSets(zone, { signal })) {
      // Kept until the first page, because a failed reload leaves the earlier list on the screen.
      if (entries.length === 0) changeStore.setState({ [zone.id]: NO_CHANGES })
      entries = entries.concat(indexRecordSets(page))
      reportPartial(entries)
    }
    return entries
  })
  return { ...request, data: request.data && mergeRecordSetChanges(request.data, changes) }
}
