import type { Vault } from '@keystow/core'
import { type EndpointConnection, getResourceGroupAddress } from '@keystow/core/network'
import { InfoRow, RowGroup } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { useTenantSubscriptions } from '../useTenantSubscriptions'
import { ConnectionStatusBadge } from './ConnectionRow'

export function ConnectionDetails({ vault, connection }: { vault: Vault; connection: EndpointConnection }): ReactNode {
  const { getSubscriptionName } = useTenantSubscriptions(vault)
  const { endpointId, tenantId, status, description } = connection
  const group = endpointId ? getResourceGroupAddress({ id: endpointId, tenantId }) : null
  const subscriptionName = group && getSubscriptionName(group.subscriptionId)
  return (
    <RowGroup>
      <InfoRow label={t`Status`}>
        <ConnectionStatusBadge status={status} />
      </InfoRow>
      {description !== '' && (
        <InfoRow label={status === 'Pending' ? t`Request` : t`Reason given`}>{description}</InfoRow>
      )}
      {group && (
        <InfoRow
          label={subscriptionName ? t`Subscription` : t`Subscription (not one of yours)`}
          isMonospace={!subscriptionName}
        >
          {subscriptionName ?? group.subscriptionId}
        </InfoRow>
      )}
      {group && <InfoRow label={t`Resource group`}>{group.resourceGroup}</InfoRow>}
    </RowGroup>
  )
}
