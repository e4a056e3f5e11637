import type { RemoteKind } from '@keystow/core/assistant'
import { ListRow, RowGroup, Section } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { joinDetails } from '../../components/format/labels'
import { Screen } from '../../components/navigation/Screen'
import { useAssistantSettings } from './assistantSettings'
import { BudgetSection } from './components/BudgetSection'
import { DisclosureList } from './components/DisclosureList'
import { openServerSettings, ProviderRows } from './components/ProviderRows'
import { StoredStateGate } from './components/StoredStateGate'
import { getHostName, getProviderLabel } from './wording/providerLabels'

const REMOTE_KINDS: readonly RemoteKind[] = ['hosted', 'local']

function ServersSection(): ReactNode {
  const { t } = useLingui()
  const settings = useAssistantSettings()
  const rows = REMOTE_KINDS.flatMap((kind) => {
    const server = settings[kind]
    if (!server) return []
    const subtitle = joinDetails(getProviderLabel(kind), server.hasApiKey ? t`key saved` : t`no key`)
    return (
      <ListRow
        key={kind}
        title={getHostName(server.baseUrl)}
        subtitle={subtitle}
        onPress={() => openServerSettings(kind)}
      />
    )
  })
  return (
    rows.length > 0 && (
      <Section title={t`Servers and keys`}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    )
  )
}

export function AssistantSettingsScreen(): ReactNode {
  const { t } = useLingui()
  return (
    <Screen title={t`Assistant`} subtitle={t`For all accounts on this device`} isBackHiddenWhenWide>
      <StoredStateGate renderFrame={(content) => content}>
        <Section title={t`Provider`}>
          <ProviderRows />
        </Section>
        <ServersSection />
        <BudgetSection />
        <Section title={t`With a hosted model or a local server`}>
          <DisclosureList />
        </Section>
      </StoredStateGate>
    </Screen>
  )
}
