import {
  createRemoteProvider,
  isProviderFailure,
  listModels,
  type ModelEndpoint,
  type RemoteKind,
  testProvider,
} from '@keystow/core/assistant'
import type { MessageBoxProps } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useEffect, useRef, useState } from 'react'
import { useServices } from '../../services/Services'
import { addTokenUsage, readAssistantSettings } from './assistantSettings'
import { type ServerValues, toEndpoint } from './serverForm'
import { describeFailure, describeRefusal } from './wording/providerLabels'

type CheckName = 'connection' | 'models'

interface CheckResult {
  notice?: MessageBoxProps
  models?: string[]
}

export interface ServerChecks extends CheckResult {
  runningCheck: CheckName | null
  runCheck(name: CheckName): Promise<void>
  clearResult(): void
}

/** Asks the server that `values` describe. A result is shown only while `values` stay as they were. */
export function useServerChecks(kind: RemoteKind, values: ServerValues): ServerChecks {
  const { t } = useLingui()
  const services = useServices()
  const [runningCheck, setRunningCheck] = useState<CheckName | null>(null)
  const [result, setResult] = useState<(CheckResult & { values: ServerValues }) | null>(null)
  const controllerRef = useRef<AbortController | null>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  async function testConnection(endpoint: ModelEndpoint, signal: AbortSignal): Promise<CheckResult> {
    const model = values.model.trim()
    const budget = await readAssistantSettings(services)
    const test = await testProvider(createRemoteProvider(endpoint, model), budget, signal)
    if (test.status === 'overBudget') return { notice: { tone: 'warning', ...describeRefusal(test) } }
    const { outcome, tokenCount } = test.reply
    await addTokenUsage(services, tokenCount)
    if (isProviderFailure(outcome)) return { notice: { tone: 'danger', ...describeFailure(outcome) } }
    return { notice: { tone: 'success', title: t`Connected. ${model} replied.` } }
  }

  async function loadModels(endpoint: ModelEndpoint, signal: AbortSignal): Promise<CheckResult> {
    const list = await listModels(endpoint, signal)
    if (list.failure) return { notice: { tone: 'danger', ...describeFailure(list.failure) } }
    if (list.models.length > 0) return { models: list.models }
    return { notice: { tone: 'warning', title: t`The server lists no models`, message: t`Load one there first.` } }
  }

  async function runCheck(name: CheckName): Promise<void> {
    controllerRef.current?.abort()
    const controller = new AbortController()
    controllerRef.current = controller
    setResult(null)
    setRunningCheck(name)
    const check = name === 'connection' ? testConnection : loadModels
    const checkResult = await toEndpoint(services, kind, values)
      .then((endpoint) => check(endpoint, controller.signal))
      .catch(
        (): CheckResult => ({ notice: { tone: 'danger', title: t`Couldn't use this device's storage. Try again.` } })
      )
    if (controller.signal.aborted) return
    setResult({ ...checkResult, values })
    setRunningCheck(null)
  }

  return { ...(result?.values === values && result), runningCheck, runCheck, clearResult: () => setResult(null) }
}
