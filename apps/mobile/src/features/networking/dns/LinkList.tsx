import { getResourceIdSegment } from '@keystow/core'
import { changeLink, type LinkChange, type NetworkLink } from '@keystow/core/dns'
import { getResourceName } from '@keystow/core/network'
import {
  Divider,
  GroupedList,
  IconButton,
  ListRow,
  MessageBox,
  PAGE_MARGIN,
  Spinner,
  StateView,
  SwitchRow,
  useConfirm,
  useToast,
  YStack,
} from '@keystow/ui'
import { t } from '@lingui/core/macro'
import LinkIcon from 'lucide-react-native/icons/link'
import TrashIcon from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { ActionNotice, ErrorNotice, RequestFallback } from '../../../components/errors/ErrorViews'
import { joinDetails } from '../../../components/format/labels'
import { useAction } from '../../../components/hooks/useAction'
import type { Request } from '../../../components/hooks/useRequest'
import { useIsOffline, useScope } from '../../../stores/useScope'
import type { ZoneReference } from './useRouteZone'

function LinkConflictNotice({ link, onRetry }: { link: NetworkLink; onRetry(): void }): ReactNode {
  const { name } = link
  return (
    <MessageBox
      isAlert
      tone="warning"
      title={t`Someone else changed ${name}`}
      message={link.isAutoRegistrationEnabled ? t`Auto-registration is now on.` : t`Auto-registration is now off.`}
      action={{ label: t`Apply my change`, onPress: onRetry }}
    />
  )
}

export function LinkList({ zone, request }: { zone: ZoneReference; request: Request<NetworkLink[]> }): ReactNode {
  const { api } = useScope()
  const isOffline = useIsOffline()
  const confirm = useConfirm()
  const showToast = useToast()
  const [pendingLinkId, setPendingLinkId] = useState<string | null>(null)
  const [conflict, setConflict] = useState<{ link: NetworkLink; change: LinkChange } | null>(null)

  const save = useAction(async (link: NetworkLink, change: LinkChange) => {
    const { name } = link
    setPendingLinkId(link.id)
    setConflict(null)
    const conflictingLink = await changeLink(api, zone, link, change)
    await request.reload()
    if (conflictingLink) setConflict({ link: conflictingLink, change })
    else showToast({ message: change === 'remove' ? t`Removed ${name}` : t`Saved ${name}` })
  })

  async function confirmRemoval(link: NetworkLink): Promise<void> {
    const { name } = link
    const zoneName = zone.name
    const networkName = getResourceName(link.networkId)
    const isConfirmed = await confirm({
      title: t`Remove ${name}?`,
      message: t`${networkName} will stop resolving names in ${zoneName}, and its auto-registered records are deleted.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    })
    if (isConfirmed) await save.run(link, 'remove')
  }

  function renderLink(link: NetworkLink): ReactNode {
    const { name } = link
    const networkName = getResourceName(link.networkId)
    const isDisabled = isOffline || save.isPending
    return (
      <>
        <ListRow
          icon={LinkIcon}
          title={name}
          subtitle={joinDetails(
            networkName !== name && networkName,
            getResourceIdSegment(link.networkId, 'resourceGroups')
          )}
          trailing={save.isPending && pendingLinkId === link.id && <Spinner />}
          action={
            <IconButton
              variant="plain"
              color="secondary"
              icon={TrashIcon}
              label={t`Remove ${name}`}
              isDisabled={isDisabled}
              onPress={() => confirmRemoval(link)}
            />
          }
        />
        <Divider />
        <SwitchRow
          label={t`Auto-registration`}
          description={t`Adds a record for each virtual machine in ${networkName}.`}
          value={link.isAutoRegistrationEnabled}
          isDisabled={isDisabled}
          onChange={(isEnabled) => save.run(link, isEnabled ? 'enableRegistration' : 'disableRegistration')}
        />
      </>
    )
  }

  // Outside the list, so that the result of a change is visible wherever the list is scrolled to.
  const notice = conflict ? (
    <LinkConflictNotice link={conflict.link} onRetry={() => save.run(conflict.link, conflict.change)} />
  ) : (
    <ActionNotice action={save} />
  )

  return (
    <>
      <YStack px={PAGE_MARGIN} gap="2" pb="2">
        {notice}
        {request.data && request.error && <ErrorNotice tone="warning" error={request.error} onRetry={request.reload} />}
      </YStack>
      <GroupedList
        groups={(request.data ?? []).map((link) => ({ key: link.id, rows: [link] }))}
        getRowKey={(link) => link.id}
        renderRow={renderLink}
        emptyState={
          request.data ? (
            <StateView
              icon={LinkIcon}
              title={t`No network links`}
              message={t`A network can look up this zone's names once it is linked.`}
            />
          ) : (
            <RequestFallback request={request} rowCount={2} />
          )
        }
        onRefresh={request.reload}
      />
    </>
  )
}
