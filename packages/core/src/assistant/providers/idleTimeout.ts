/** Longer than an Azure request's timeout, because a local server may have to load its model first. */
const IDLE_TIMEOUT_MS = 60_000

export interface IdleTimeout {
  /** Aborts with the parent signal, after `IDLE_TIMEOUT_MS` without a `restart`, and on `dispose`. */
  signal: AbortSignal
  restart(): void
  dispose(): void
}

export function startIdleTimeout(parentSignal: AbortSignal): IdleTimeout {
  const controller = new AbortController()
  let timer = setTimeout(dispose, IDLE_TIMEOUT_MS)

  function dispose(): void {
    clearTimeout(timer)
    parentSignal.removeEventListener('abort', dispose)
    controller.abort()
  }

  function restart(): void {
    clearTimeout(timer)
    if (!controller.signal.aborted) timer = setTimeout(dispose, IDLE_TIMEOUT_MS)
  }

  parentSignal.addEventListener('abort', dispose)
  if (parentSignal.aborted) dispose()
  return { signal: controller.signal, restart, dispose }
}
