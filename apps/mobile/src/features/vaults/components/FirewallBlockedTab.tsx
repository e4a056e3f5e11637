import type { Vault } from '@keystow/core'
import { Button, PAGE_MARGIN, PageFooter, StateView, Text } from '@keystow/ui'
import { Trans, useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { getVaultHref } from '../../../components/navigation/navigation'
import { useScope } from '../../../stores/useScope'

export function FirewallBlockedTab({ vault, clientAddress }: { vault: Vault; clientAddress: string }): ReactNode {
  const { t } = useLingui()
  const { inventory } = useScope()
  const message = (
    <Trans>
      This vault accepts listed networks only.{'\n'}Your address is <Text variant="mono">{clientAddress}</Text>.
    </Trans>
  )
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={{ padding: PAGE_MARGIN }}>
        <StateView icon={ShieldAlertIcon} tone="warning" title={t`The firewall blocks this device`} message={message} />
      </ScrollView>
      <PageFooter>
        <Button variant="secondary" label={t`Try again`} onPress={() => inventory.syncVault(vault.name)} />
        <Button
          label={t`Allow my IP`}
          onPress={() => router.navigate(getVaultHref(vault.name, '/networking/allow-ip'))}
        />
      </PageFooter>
    </>
  )
}
