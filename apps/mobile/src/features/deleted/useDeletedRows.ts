import { buildDeletedRows, type DeletedListing, type DeletedRow } from '@keystow/core/vaults'
import { useStore } from 'zustand'
import { type Request, useRequest } from '../../components/hooks/useRequest'
import { useDeletionTracker } from '../../stores/deletions'
import { useScope } from '../../stores/useScope'

interface DeletedRows<Source> {
  request: Request<DeletedListing<Source> & { requestedAt: number }>
  rows: DeletedRow[]
}

/** Loads deleted entries, with the progress of the user's actions on them. Pass `vaultName` for a vault's items. */
export function useDeletedRows<Source>(
  key: string,
  load: (signal: AbortSignal) => Promise<DeletedListing<Source>>,
  vaultName?: string
): DeletedRows<Source> {
  const { clock } = useScope().services
  const records = useStore(useDeletionTracker().store, (state) => state.records)
  const request = useRequest(key, async (signal) => {
    const requestedAt = clock.getMonotonicTime()
    return { ...(await load(signal)), requestedAt }
  })
  return { request, rows: request.data ? buildDeletedRows({ ...request.data, vaultName }, records) : [] }
}
