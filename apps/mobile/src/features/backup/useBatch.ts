import type { BatchOptions, BatchProgress } from '@keystow/core/backup'
import { useEffect, useRef, useState } from 'react'

/** Progress is published in about this many steps, so that 10,000 items do not cause 10,000 renders. */
const PROGRESS_STEP_COUNT = 200

export interface Batch {
  progress: BatchProgress
  /** True from `cancel` until the next run. Writes that have started still finish. */
  isCancelled: boolean
  /** Returns the options for one run of about `expectedCount` items. Leaving the screen cancels it. */
  start(expectedCount: number): BatchOptions
  cancel(): void
}

export function useBatch(): Batch {
  const [progress, setProgress] = useState<BatchProgress>({ doneCount: 0, totalCount: 0 })
  const [isCancelled, setIsCancelled] = useState(false)
  const controllerRef = useRef<AbortController | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  function reportProgress(doneCount: number, totalCount: number): void {
    const stepSize = Math.ceil(totalCount / PROGRESS_STEP_COUNT)
    if (doneCount === totalCount || doneCount % stepSize === 0) setProgress({ doneCount, totalCount })
  }

  return {
    progress,
    isCancelled,
    start(expectedCount) {
      setProgress({ doneCount: 0, totalCount: expectedCount })
      setIsCancelled(false)
      controllerRef.current = new AbortController()
      return {
        signal: controllerRef.current.signal,
        onProgress: ({ doneCount, totalCount }) => reportProgress(doneCount, Math.max(totalCount, expectedCount)),
      }
    },
    cancel() {
      controllerRef.current?.abort()
      setIsCancelled(true)
    },
  }
}
