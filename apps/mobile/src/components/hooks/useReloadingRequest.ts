import { useOnReturn } from './useOnReturn'
import { type Request, useRequest } from './useRequest'

/** As `useRequest`, and reloads when the user returns from a screen that may have changed the data. */
export function useReloadingRequest<Data>(key: string, load: (signal: AbortSignal) => Promise<Data>): Request<Data> {
  const request = useRequest(key, load)
  useOnReturn(request.reload)
  return request
}
