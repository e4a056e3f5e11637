import { VaultError } from '@keystow/core'
import type { CryptoTask } from '@keystow/core/certificates'
import { useEffect, useRef, useState } from 'react'
import { useServices } from '../../services/Services'

interface CryptoTaskRunner {
  /** From 0 to 1 while a task runs, and null otherwise. */
  progress: number | null
  /** Rejects with `cancelled` after `cancel`, and when the screen closes. */
  run<Result>(perform: (task: CryptoTask) => Promise<Result>): Promise<Result>
  cancel(): void
}

export function useCryptoTask(): CryptoTaskRunner {
  const { crypto } = useServices()
  const [progress, setProgress] = useState<number | null>(null)
  const controllerRef = useRef<AbortController | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  async function run<Result>(perform: (task: CryptoTask) => Promise<Result>): Promise<Result> {
    const controller = new AbortController()
    controllerRef.current = controller
    setProgress(0)
    // Whole percents bound the number of renders.
    const onProgress = (fraction: number): void => setProgress(Math.floor(fraction * 100) / 100)
    const result = await perform({ crypto, signal: controller.signal, onProgress }).finally(() => setProgress(null))
    if (controller.signal.aborted) throw new VaultError('cancelled')
    return result
  }

  return { progress, run, cancel: () => controllerRef.current?.abort() }
}
