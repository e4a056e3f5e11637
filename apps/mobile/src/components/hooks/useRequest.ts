import { toVaultError, type VaultError } from '@keystow/core'
import { useEffect, useRef, useState } from 'react'

export interface RequestState<Data> {
  /** The last result for the current key. It stays during a reload and after a failed one. */
  data: Data | undefined
  error: VaultError | null
  isLoading: boolean
}

export interface Request<Data> extends RequestState<Data> {
  /** Never rejects. */
  reload(): Promise<void>
  /** Shows the result of the user's own write, and cancels a load that could undo it. */
  setData(data: Data): void
}

type Load<Data> = (signal: AbortSignal, reportPartial: (data: Data) => void) => Promise<Data>

/** Loads data that is not part of the inventory, on mount and whenever `key` changes. Unmounting cancels the load. */
export function useRequest<Data>(key: string, load: Load<Data>): Request<Data> {
  const initialState = { key, data: undefined, error: null, isLoading: true }
  const [state, setState] = useState<RequestState<Data> & { key: string }>(initialState)
  const controllerRef = useRef<AbortController | null>(null)

  async function reload(): Promise<void> {
    controllerRef.current?.abort()
    const controller = new AbortController()
    controllerRef.current = controller
    const applyChanges = (changes: Partial<RequestState<Data>>): void => {
      if (!controller.signal.aborted)
        setState((current) => ({ ...(current.key === key ? current : initialState), ...changes }))
    }

    applyChanges({ isLoading: true, error: null })
    await load(controller.signal, (data) => applyChanges({ data })).then(
      (data) => applyChanges({ data, isLoading: false }),
      (error: unknown) => applyChanges({ error: toVaultError(error), isLoading: false })
    )
  }

  function setData(data: Data): void {
    controllerRef.current?.abort()
    setState({ key, data, error: null, isLoading: false })
  }

  // biome-ignore lint/correctness/useExhaustiveDependencies: `key` identifies what `load` reads.
  useEffect(() => {
    void reload()
    return () => controllerRef.current?.abort()
  }, [key])

  const { data, error, isLoading } = state.key === key ? state : initialState
  return { data, error, isLoading, reload, setData }
}
