import { getResourceIdSegment, type Vault } from '@keystow/core'
import type { DnsZone } from '@keystow/core/dns'
import { listInSubscriptions } from '@keystow/core/network'
import { GroupedList, ListRow, MessageBox, PAGE_MARGIN, SearchField, StateView, Text, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import { router } from 'expo-router'
import PlusIcon from 'lucide-react-native/icons/plus'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import SignpostIcon from 'lucide-react-native/icons/signpost'
import { type ReactNode, useState } from 'react'
import { ErrorNotice, RequestFallback } from '../../../components/errors/ErrorViews'
import { allowBreaksAfterDots, joinDetails } from '../../../components/format/labels'
import { useReloadingRequest } from '../../../components/hooks/useReloadingRequest'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { Screen } from '../../../components/navigation/Screen'
import { useScope } from '../../../stores/useScope'
import { getNetworkingHref, getZoneHref } from '../networkingHrefs'
import { useTenantSubscriptions } from '../useTenantSubscriptions'

/** A longer name may not fit one line of a small phone. */
const MAX_UNBROKEN_LENGTH = 24

function ZoneRow({ vault, zone }: { vault: Vault; zone: DnsZone }): ReactNode {
  return (
    <ListRow
      icon={SignpostIcon}
      title={zone.name.length > MAX_UNBROKEN_LENGTH ? allowBreaksAfterDots(zone.name) : zone.name}
      subtitle={getResourceIdSegment(zone.id, 'resourceGroups')}
      onPress={() => router.navigate(getZoneHref(vault.name, zone.id, 'zone'))}
    >
      <Text variant="caption">
        {joinDetails(
          plural(zone.recordSetCount, { one: '# record set', other: '# record sets' }),
          plural(zone.linkCount, { one: '# link', other: '# links' })
        )}
      </Text>
    </ListRow>
  )
}

export function ZoneListScreen({ vault }: { vault: Vault }): ReactNode {
  const { api } = useScope()
  const { subscriptions, subscriptionsKey } = useTenantSubscriptions(vault)
  const [queryText, setQueryText] = useState('')
  const request = useReloadingRequest(subscriptionsKey, (signal) =>
    listInSubscriptions(subscriptions, (subscription) => api.dns.listZones(subscription, { signal }))
  )
  const zones = request.data?.entries ?? []
  const forbiddenNames = request.data?.forbiddenSubscriptions.map(({ name }) => name).join(', ')
  const matches = zones.filter(({ name }) => name.toLowerCase().includes(queryText.trim().toLowerCase()))
  const groups = subscriptions.map(({ id, name }) => ({
    key: id,
    title: name,
    rows: matches.filter((zone) => getResourceIdSegment(zone.id, 'subscriptions') === id),
  }))

  function renderEmptyState(): ReactNode {
    if (!request.data) return <RequestFallback request={request} rowCount={3} />
    if (zones.length > 0)
      return <StateView icon={SearchXIcon} title={t`Nothing matches`} message={t`Try another name.`} />
    return (
      <StateView
        icon={SignpostIcon}
        title={t`No private DNS zones`}
        message={t`A zone gives names to the private addresses in your networks.`}
      />
    )
  }

  const header = request.data && (
    <YStack px={PAGE_MARGIN} gap="3" pb="1.5">
      {request.error && <ErrorNotice tone="warning" error={request.error} onRetry={request.reload} />}
      {forbiddenNames ? (
        <MessageBox tone="neutral" title={t`Your role can't list the zones in ${forbiddenNames}`} />
      ) : null}
      {zones.length > 0 && <SearchField label={t`Filter zones`} value={queryText} onChangeText={setQueryText} />}
    </YStack>
  )

  return (
    <Screen
      title={t`Private DNS`}
      subtitle={t`Zones in all your subscriptions`}
      isScrollable={false}
      footer={
        <WriteButton
          icon={PlusIcon}
          label={t`New zone`}
          onPress={() => router.navigate(getNetworkingHref(vault.name, '/dns/new-zone'))}
        />
      }
    >
      <GroupedList
        header={header}
        groups={groups}
        getRowKey={(zone) => zone.id}
        renderRow={(zone) => <ZoneRow vault={vault} zone={zone} />}
        emptyState={renderEmptyState()}
        onRefresh={request.reload}
      />
    </Screen>
  )
}
