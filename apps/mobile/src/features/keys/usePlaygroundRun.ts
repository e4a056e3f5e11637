import type { KnownVault } from '@keystow/core'
import {
  isDecryption,
  type KeyVersion,
  type PlaygroundInput,
  type PlaygroundResult,
  runPlayground,
} from '@keystow/core/keys'
import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { type Action, useAction } from '../../components/hooks/useAction'
import { useServices } from '../../services/Services'
import { useScope } from '../../stores/useScope'
import { useAuthenticate, useRevealedValue } from '../security'

export interface CompletedRun {
  keyVersion: KeyVersion
  input: PlaygroundInput
  result: PlaygroundResult
}

interface PlaygroundRun extends Action<[KeyVersion, PlaygroundInput]> {
  completedRun: CompletedRun | null
  clearResult(): void
}

/** A decryption needs user authentication first, and its result is held like a revealed secret value. */
export function usePlaygroundRun(vault: KnownVault): PlaygroundRun {
  const { t } = useLingui()
  const { api } = useScope()
  const { crypto, base64 } = useServices()
  const authenticate = useAuthenticate()
  const [publicRun, setPublicRun] = useState<CompletedRun | null>(null)
  const [sensitiveRun, setSensitiveRun] = useRevealedValue<CompletedRun>()

  const action = useAction(async (keyVersion: KeyVersion, input: PlaygroundInput) => {
    const { name } = keyVersion.metadata
    const reason = input.operation === 'unwrapKey' ? t`Unwrap with ${name}` : t`Decrypt with ${name}`
    if (isDecryption(input.operation) && !(await authenticate(reason))) return
    const result = await runPlayground({ api, vault, crypto, base64 }, keyVersion, input)
    const setRun = result.type === 'plaintext' ? setSensitiveRun : setPublicRun
    setRun({ keyVersion, input, result })
  })

  return {
    ...action,
    completedRun: sensitiveRun ?? publicRun,
    clearResult() {
      setPublicRun(null)
      setSensitiveRun(null)
    },
  }
}
