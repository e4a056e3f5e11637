import { catchNotFound, getResourceIdSegment, type Vault } from '@keystow/core'
import { IconButton, TabStrip, useConfirm, useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import PlusIcon from 'lucide-react-native/icons/plus'
import TrashIcon from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { ActionNotice } from '../../../components/errors/ErrorViews'
import { useAction } from '../../../components/hooks/useAction'
import { useReloadingRequest } from '../../../components/hooks/useReloadingRequest'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { Screen } from '../../../components/navigation/Screen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useIsOffline, useScope } from '../../../stores/useScope'
import { getZoneHref } from '../networkingHrefs'
import { LinkList } from './LinkList'
import { RecordSetList } from './RecordSetList'
import { useRecordSets } from './useRecordSets'
import { useRouteZone } from './useRouteZone'

type ZoneTab = 'recordSets' | 'links'

export function ZoneScreen({ vault }: { vault: Vault }): ReactNode {
  const { api } = useScope()
  const isOffline = useIsOffline()
  const confirm = useConfirm()
  const showToast = useToast()
  // Unlike `goBack`, it does nothing once the user has left during the deletion.
  const leaveScreen = useDiscardGuard(false)
  const zone = useRouteZone(vault)
  const [tab, setTab] = useState<ZoneTab>('recordSets')
  const recordSetsRequest = useRecordSets(zone)
  const linksRequest = useReloadingRequest(zone.id, (signal) => api.dns.listLinks(zone, { signal }))
  const { name } = zone

  const deletion = useAction(async () => {
    const current = await catchNotFound(api.dns.getZone(zone))
    if (current) await api.dns.deleteZone(current)
    showToast({ message: t`Deleted ${name}` })
    leaveScreen()
  })

  async function confirmDeletion(): Promise<void> {
    if (linksRequest.data?.length) {
      setTab('links')
      await confirm({
        title: t`Remove the links first`,
        message: t`Azure won't delete ${name} while a network uses it.`,
        confirmLabel: t`OK`,
        cancelLabel: null,
      })
      return
    }
    const isConfirmed = await confirm({
      title: t`Delete ${name}?`,
      message: t`The zone and all its record sets are deleted for good.`,
      confirmLabel: t`Delete`,
      requiredText: name,
      isDestructive: true,
    })
    if (isConfirmed) await deletion.run()
  }

  const tabs = [
    { value: 'recordSets', label: t`Record sets` },
    { value: 'links', label: t`Network links` },
  ] as const
  const isMissing = !linksRequest.data && linksRequest.error?.kind === 'notFound'

  return (
    <Screen
      title={name}
      subtitle={getResourceIdSegment(zone.id, 'resourceGroups')}
      isScrollable={false}
      actions={
        !isMissing && (
          <IconButton
            icon={TrashIcon}
            label={t`Delete zone`}
            isDisabled={isOffline || deletion.isPending}
            onPress={confirmDeletion}
          />
        )
      }
      accessory={
        <>
          <TabStrip<ZoneTab> tabs={tabs} value={tab} onChange={setTab} />
          <ActionNotice action={deletion} />
        </>
      }
      footer={
        !isMissing && (
          <WriteButton
            icon={PlusIcon}
            label={tab === 'links' ? t`New link` : t`New record set`}
            isDisabled={deletion.isPending}
            onPress={() =>
              router.navigate(getZoneHref(vault.name, zone.id, tab === 'links' ? 'new-link' : 'new-record-set'))
            }
          />
        )
      }
    >
      {tab === 'links' ? (
        <LinkList zone={zone} request={linksRequest} />
      ) : (
        <RecordSetList
          request={recordSetsRequest}
          onOpen={({ type, name: recordSetName }) =>
            router.navigate(getZoneHref(vault.name, zone.id, 'record-set', { type, name: recordSetName }))
          }
        />
      )}
    </Screen>
  )
}
