import { isVaultError } from '@keystow/core'
import type { VaultSetup } from '@keystow/core/vaults'
import {
  Button,
  IconButton,
  PAGE_MARGIN,
  Page,
  StageList,
  StateView,
  useAnnouncement,
  useIsWide,
  XStack,
  YStack,
} from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import XIcon from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import type { ActionStatus } from '../../../components/hooks/useAction'
import { getVaultHref, goBack } from '../../../components/navigation/navigation'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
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
  const isWide = useIsWide()
  const state = useStore(setup.store)
  const { name } = setup.input
  const hasFailed = error !== null
  const canChangeAnswers = hasFailed && !state.isCommitted
  const needsOtherAnswers = canChangeAnswers && isVaultError(error, 'policyDenied', 'alreadyExists', 'badRequest')
  const summary = getSetupSummary(name, state, hasFailed)
  useDiscardGuard(canChangeAnswers)
  useAnnouncement(summary.title)

  const header = (
    <XStack px={PAGE_MARGIN} pt={isWide ? '5' : '3'} justify="flex-end">
      <IconButton icon={XIcon} label={t`Close`} onPress={goBack} />
    </XStack>
  )
  const footer = canChangeAnswers ? (
    <Button label={t`Change your answers`} onPress={onChangeAnswers} />
  ) : (
    <Button
      variant={isPending ? 'secondary' : 'primary'}
      label={t`Open vault`}
      isDisabled={!state.vault}
      onPress={() => router.replace(getVaultHref(name))}
    />
  )

  return (
    <Page header={header} footer={footer}>
      <YStack grow={1} justify="center" gap="4">
        {/* Without its wrapper the summary grows, which pushes the stages to the bottom of a tablet. */}
        <YStack>
          <StateView {...summary} />
        </YStack>
        {error && <ErrorNotice error={error} onRetry={needsOtherAnswers ? undefined : retry} />}
        <StageList stages={getSetupStages(state, hasFailed)} />
      </YStack>
    </Page>
  )
}
