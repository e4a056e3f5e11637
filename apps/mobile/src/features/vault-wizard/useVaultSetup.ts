import { createVaultSetup, type VaultInput, type VaultSetup } from '@keystow/core/vaults'
import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { type ActionStatus, useAction } from '../../components/hooks/useAction'
import { useMountedRef } from '../../components/hooks/useMountedRef'
import { useScope } from '../../stores/useScope'

interface VaultSetupControls {
  /** Null while the user is answering. */
  setup: VaultSetup | null
  status: ActionStatus
  start(input: VaultInput): Promise<void>
  discard(): void
}

/** The setup continues when the user leaves the screen, and then reports its end in a toast. */
export function useVaultSetup(): VaultSetupControls {
  const { t } = useLingui()
  const { api, inventory, services, signal } = useScope()
  const showToast = useToast()
  const [setup, setSetup] = useState<VaultSetup | null>(null)
  const isMountedRef = useMountedRef()

  function reportInToast({ input: { name }, store }: VaultSetup): void {
    if (isMountedRef.current || signal.aborted) return
    const { vault, accessStatus, isCommitted } = store.getState()
    if (accessStatus === 'ready') showToast({ message: t`${name} is ready` })
    else if (vault) showToast({ message: t`Created ${name}, but you can't use it yet`, isError: true })
    else if (isCommitted) showToast({ message: t`${name} may or may not have been created`, isError: true })
    else showToast({ message: t`Couldn't create ${name}`, isError: true })
  }

  const action = useAction(async (startedSetup: VaultSetup) => {
    setSetup(startedSetup)
    await startedSetup.run().catch((error: unknown) => {
      // Otherwise the action's general toast would replace the one below, which says how far the setup got.
      if (isMountedRef.current) throw error
    })
    reportInToast(startedSetup)
  })

  return {
    setup,
    status: action,
    start: (input) => action.run(createVaultSetup({ api, inventory, crypto: services.crypto, signal }, input)),
    discard: () => setSetup(null),
  }
}
