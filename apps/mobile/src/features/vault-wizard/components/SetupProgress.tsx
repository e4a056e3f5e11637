import { isVaultError } from '@keystow/core'
import type { VaultSetup } from '@keystow/core/vaults'
import { Button, Page, StageList, StateView, useAnnouncement } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import type { ActionStatus } from '../../../components/hooks/useAction'
import { getVaultHref, goBack } from '../../../components/navigation/navigation'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useScope } from '../../../stores/useScope'
import { getSetupStages, getSetupSummary } from '../setupTexts'

interface SetupProgressProps {
  setup: VaultSetup
  status: ActionStatus
  onChangeAnswers(): void
}

export function SetupProgress({
  setup,
  status: { error, isPending, retry },
  onChangeAnswers,
}: SetupProgressProps): ReactNode {
  const { t } = useLingui()
  const { inventory } = useScope()
  const state = useStore(setup.store)
  const { name } = setup.input
  const hasFailed = error !== null
  const canChangeAnswers = hasFailed && !state.isCommitted
  const needsOtherAnswers = canChangeAnswers && isVaultError(error, 'policyDenied', 'alreadyExists', 'badRequest')
  const summary = getSetupSummary(name, state, hasFailed)
  useDiscardGuard(canChangeAnswers)
  useAnnouncement(summary.title)

  function openVault(): void {
    if (isPending) void inventory.syncVault(name)
    router.replace(getVaultHref(name))
  }

  function renderButton(): ReactNode {
    if (state.vault)
      return <Button variant={isPending ? 'secondary' : 'primary'} label={t`Open vault`} onPress={openVault} />
    if (canChangeAnswers) return <Button label={t`Change your answers`} onPress={onChangeAnswers} />
    return <Button variant="secondary" label={isPending ? t`Continue in the background` : t`Close`} onPress={goBack} />
  }

  return (
    <Page footer={renderButton()}>
      <StateView {...summary} />
      {error && <ErrorNotice error={error} onRetry={needsOtherAnswers ? undefined : retry} />}
      <StageList stages={getSetupStages(state, hasFailed)} />
    </Page>
  )
}
