import type { BatchOptions, BatchProgress } from '@keystow/core/backup'
import { useEffect, useRef, useState } from 'react'

/** Progress is published in about this many steps, so that 10,000 items do not cause 10,000 renders. */
const PROGRESS_STEP_COUNT = 200

export interface Batch {
  /** Null until the items have been counted. */
  progress: BatchProgress | null
  /** Returns the options for one run. Leaving the screen cancels it. */
  start(): BatchOptions
  cancel(): void
}

export function useBatch(): Batch {
  const [progress, setProgress] = useState<BatchProgress | null>(null)
  const controllerRef = useRef<AbortController | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  function reportProgress({ doneCount, totalCount }: BatchProgress): void {
    const stepSize = Math.ceil(totalCount / PROGRESS_STEP_COUNT)
    if (doneCount === totalCount || doneCount % stepSize === 0) setProgress({ doneCount, totalCount })
  }

  return {
    progress,
    start() {
      setProgress(null)
      controllerRef.current = new AbortController()
      return { signal: controllerRef.current.signal, onProgress: reportProgress }
    },
    cancel: () => controllerRef.current?.abort(),
  }
}
