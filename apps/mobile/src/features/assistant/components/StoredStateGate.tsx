import type { ReactNode } from 'react'
import { RequestFallback } from '../../../components/errors/ErrorViews'
import { useRequest } from '../../../components/hooks/useRequest'
import { useServices } from '../../../services/Services'
import { getAssistantStore } from '../assistantSettings'

interface StoredStateGateProps {
  /** Wraps the loading or error state in the screen's frame. */
  renderFrame(content: ReactNode): ReactNode
  /** The loads of further stored state that `children` read. */
  otherLoads?: readonly Promise<void>[]
  children: ReactNode
}

/** The assistant's settings load on first use, which keeps them off the start-up path. */
export function StoredStateGate({ renderFrame, otherLoads = [], children }: StoredStateGateProps): ReactNode {
  const { ready } = getAssistantStore(useServices())
  const request = useRequest('storedState', () => Promise.all([ready, ...otherLoads]))
  return request.data ? children : renderFrame(<RequestFallback request={request} rowCount={3} />)
}
