import type { Vault } from '@keystow/core'
import { getVaultError, getVaultLists } from '@keystow/core/inventory'
import { getNetworkAccess, type NetworkRules } from '@keystow/core/network'
import { ListRow, MessageBox, RowGroup, Section } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import BrickWallIcon from 'lucide-react-native/icons/brick-wall'
import PlusIcon from 'lucide-react-native/icons/plus'
import SignpostIcon from 'lucide-react-native/icons/signpost'
import type { ReactNode } from 'react'
import { describeError } from '../../components/errors/describeError'
import { ErrorNotice, RequestFallback } from '../../components/errors/ErrorViews'
import { useReloadingRequest } from '../../components/hooks/useReloadingRequest'
import { useInventory } from '../../stores/useInventory'
import { useIsOffline, useScope } from '../../stores/useScope'
import { AllowedAddressReminder } from './allowed-addresses/AllowedAddressReminder'
import { forgetMissingAddresses } from './allowed-addresses/addressRules'
import { useOnAddressForgotten } from './allowed-addresses/allowedAddresses'
import { AccessSummary } from './components/AccessSummary'
import { ScrollPane } from './components/ScrollPane'
import { ConnectionRow } from './endpoints/ConnectionRow'
import { useEndpointDns } from './endpoints/useEndpointDns'
import { getNetworkingHref } from './networkingHrefs'

function BlockedNotice({ vaultName }: { vaultName: string }): ReactNode {
  const error = useInventory((state) => getVaultError(getVaultLists(state, vaultName)))
  if (error?.kind !== 'firewall' && error?.kind !== 'privateOnly') return null
  const allowAction = {
    label: t`Allow my IP`,
    onPress: () => router.navigate(getNetworkingHref(vaultName, '/allow-ip')),
  }
  return (
    <MessageBox tone="warning" {...describeError(error)} action={error.kind === 'firewall' ? allowAction : undefined} />
  )
}

function describeFirewall(rules: NetworkRules): string {
  return {
    all: t`Open to all networks`,
    selected: t`Listed networks only`,
    private: t`Public access is off`,
  }[getNetworkAccess(rules)]
}

export function NetworkingTab({ vault }: { vault: Vault }): ReactNode {
  const scope = useScope()
  const { api, inventory } = scope
  const isOffline = useIsOffline()
  const request = useReloadingRequest(vault.id, async (signal) => {
    const [rules, connections] = await Promise.all([
      api.network.getRules(vault, { signal }),
      api.network.listConnections(vault, { signal }),
    ])
    // A failure to store this must not hide the rules. The next load repeats it.
    forgetMissingAddresses(scope, vault.name, rules).catch(() => undefined)
    return { rules, connections }
  })
  useOnAddressForgotten(request.reload)
  const dnsRequest = useEndpointDns(vault, request.data?.connections ?? [])
  const refreshTab = (): Promise<unknown> =>
    Promise.all([request.reload(), dnsRequest.reload(), inventory.syncVault(vault.name)])
  const openSubpath = (subpath: string) => (): void => router.navigate(getNetworkingHref(vault.name, subpath))

  if (!request.data) {
    return (
      <ScrollPane>
        <RequestFallback request={request} />
      </ScrollPane>
    )
  }

  const { rules } = request.data
  const connections = [...request.data.connections].sort(
    (first, second) => Number(second.status === 'Pending') - Number(first.status === 'Pending')
  )
  return (
    <ScrollPane onRefresh={refreshTab}>
      {request.error && !isOffline && <ErrorNotice tone="warning" error={request.error} onRetry={refreshTab} />}
      <BlockedNotice vaultName={vault.name} />
      <AllowedAddressReminder vaultName={vault.name} />
      <AccessSummary
        rules={rules}
        approvedEndpointCount={connections.filter(({ status }) => status === 'Approved').length}
      />
      <RowGroup>
        <ListRow
          icon={BrickWallIcon}
          title={t`Firewall`}
          subtitle={describeFirewall(rules)}
          onPress={openSubpath('/firewall')}
        />
        <ListRow
          icon={SignpostIcon}
          title={t`Private DNS`}
          subtitle={t`Zones, record sets and links`}
          onPress={openSubpath('/dns')}
        />
      </RowGroup>
      <Section title={t`Private endpoints`} note={dnsRequest.error ? t`Their DNS couldn't be checked.` : undefined}>
        <RowGroup>
          {connections.map((connection) => (
            <ConnectionRow
              key={connection.id}
              connection={connection}
              dns={dnsRequest.data?.get(connection.id)}
              onPress={openSubpath(`/connections/${encodeURIComponent(connection.name)}`)}
            />
          ))}
          <ListRow
            icon={PlusIcon}
            title={t`New private endpoint`}
            subtitle={connections.length === 0 && t`Give this vault an address in your own network`}
            isDisabled={isOffline}
            onPress={openSubpath('/new-endpoint')}
          />
        </RowGroup>
      </Section>
    </ScrollPane>
  )
}
