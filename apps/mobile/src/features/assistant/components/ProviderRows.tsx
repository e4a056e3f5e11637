import { PROVIDER_KINDS, type ProviderKind, type RemoteKind } from '@keystow/core/assistant'
import { ChoiceRow, RowGroup, useToast, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { joinDetails } from '../../../components/format/labels'
import { useRequest } from '../../../components/hooks/useRequest'
import { useServices } from '../../../services/Services'
import { updateAssistantSettings, useAssistantSettings } from '../assistantSettings'
import { getHostName, getProviderLabel, getSourceLabel, PROVIDER_ICONS } from '../wording/providerLabels'

export function openServerSettings(kind: RemoteKind): void {
  router.navigate(`/settings/assistant-${kind}`)
}

/** Choosing a server that has not been set up opens its form. */
export function ProviderRows({ onSelected }: { onSelected?(): void }): ReactNode {
  const { t } = useLingui()
  const services = useServices()
  const settings = useAssistantSettings()
  const showToast = useToast()
  const hasSystemModel = useRequest('systemModel', () => services.onDeviceModel.isAvailable()).data

  function describeProvider(kind: ProviderKind): string {
    if (kind === 'onDevice')
      return joinDetails(getSourceLabel(hasSystemModel ? 'systemModel' : 'queryEngine'), t`works offline`)
    const server = settings[kind]
    if (server) return joinDetails(server.model, getHostName(server.baseUrl))
    return kind === 'hosted' ? t`Set up with your own key` : t`Set up Ollama, llama.cpp or LM Studio`
  }

  async function selectProvider(provider: ProviderKind): Promise<void> {
    onSelected?.()
    if (provider !== 'onDevice' && !settings[provider]) return openServerSettings(provider)
    await updateAssistantSettings(services, () => ({ provider })).catch(() =>
      showToast({ message: t`Couldn't save the setting`, isError: true })
    )
  }

  return (
    <YStack role="radiogroup" aria-label={t`Provider`}>
      <RowGroup>
        {PROVIDER_KINDS.map((kind) => (
          <ChoiceRow
            key={kind}
            role="radio"
            icon={PROVIDER_ICONS[kind]}
            title={getProviderLabel(kind)}
            subtitle={describeProvider(kind)}
            isChecked={settings.provider === kind}
            onPress={() => selectProvider(kind)}
          />
        ))}
      </RowGroup>
    </YStack>
  )
}
