import { getResourceIdSegment } from '@keystow/core'
import { type EndpointConnection, type EndpointDns, getRecordAddresses, getResourceName } from '@keystow/core/network'
import { Badge, type BadgeProps, ListRow, Text } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import PlugIcon from 'lucide-react-native/icons/plug'
import type { ReactNode } from 'react'

export function getEndpointName({ endpointId, name }: EndpointConnection): string {
  return endpointId ? getResourceName(endpointId) : name
}

export function describeDnsProblem({ hasLink, hasRecord, vaultZone }: EndpointDns): string | null {
  if (hasRecord) return hasLink ? null : t`DNS link missing`
  if (!hasLink) return t`DNS record and link missing`
  return getRecordAddresses(vaultZone?.recordSet).length > 0 ? t`DNS record points elsewhere` : t`DNS record missing`
}

export function ConnectionStatusBadge({ status }: Pick<EndpointConnection, 'status'>): ReactNode {
  const badges: Record<NonNullable<typeof status>, BadgeProps> = {
    Pending: { label: t`Pending`, tone: 'warning' },
    Approved: { label: t`Approved`, tone: 'success' },
    Rejected: { label: t`Rejected`, tone: 'danger' },
    Disconnected: { label: t`Disconnected` },
  }
  return <Badge {...(status ? badges[status] : { label: t`Unknown` })} />
}

interface ConnectionRowProps {
  connection: EndpointConnection
  dns: EndpointDns | null | undefined
  onPress(): void
}

export function ConnectionRow({ connection, dns, onPress }: ConnectionRowProps): ReactNode {
  const dnsProblem = dns && describeDnsProblem(dns)
  return (
    <ListRow
      icon={PlugIcon}
      tone={dnsProblem ? 'warning' : 'accent'}
      title={getEndpointName(connection)}
      subtitle={!dnsProblem && getResourceIdSegment(connection.endpointId ?? '', 'resourceGroups')}
      status={<ConnectionStatusBadge status={connection.status} />}
      onPress={onPress}
    >
      {dnsProblem ? (
        <Text variant="caption" color="warning">
          {dnsProblem}
        </Text>
      ) : null}
    </ListRow>
  )
}
