import type { VaultError } from '@keystow/core'
import type { EndpointStage } from '@keystow/core/network'
import type { Stage, StageStatus } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { useAction } from '../../../components/hooks/useAction'

export interface EndpointStages {
  /** Empty before the start. */
  rows: Stage[]
  completedCount: number
  isPending: boolean
  error: VaultError | null
  start(stages: readonly EndpointStage[]): Promise<void>
  /** Continues with the stage that failed. */
  resume(): Promise<void>
  reset(): void
}

const NOT_STARTED = { stages: [] as readonly EndpointStage[], completedCount: 0 }

export function useEndpointStages(onCompleted: () => unknown): EndpointStages {
  const { t } = useLingui()
  const [progress, setProgress] = useState(NOT_STARTED)
  const { completedCount } = progress

  const { run, isPending, error, clearError } = useAction(
    async (stages: readonly EndpointStage[], startIndex: number) => {
      setProgress({ stages, completedCount: startIndex })
      for (const stage of stages.slice(startIndex)) {
        await stage.run()
        setProgress({ stages, completedCount: stages.indexOf(stage) + 1 })
      }
      await onCompleted()
    }
  )

  function getStatus(index: number): StageStatus {
    if (index !== completedCount) return index < completedCount ? 'done' : 'waiting'
    return error ? 'failed' : 'running'
  }

  const titles = {
    endpoint: t`Create the endpoint`,
    zone: t`Find or create the DNS zone`,
    record: t`Add the vault's DNS record`,
    link: t`Link the zone to the network`,
  }
  return {
    rows: progress.stages.map(({ name }, index) => ({ title: titles[name], status: getStatus(index) })),
    completedCount,
    isPending,
    error,
    start: (stages) => run(stages, 0),
    resume: () => run(progress.stages, completedCount),
    reset() {
      setProgress(NOT_STARTED)
      clearError()
    },
  }
}
