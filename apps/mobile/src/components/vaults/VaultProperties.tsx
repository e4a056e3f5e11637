import type { VaultInput } from '@keystow/core/vaults'
import { InfoRow, RowGroup } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { useInventory } from '../../stores/useInventory'
import { getSkuLabel } from '../format/labels'
import { formatRegion } from '../format/regions'
import { TagBadges } from '../items/ItemDetailsSection'
import { getPermissionModelLabel } from './vaultLabels'

/** `children` are the first rows. */
export function VaultLocationRows({ vault, children }: { vault: VaultInput; children: ReactNode }): ReactNode {
  const { subscriptionId } = vault
  const subscriptionName = useInventory((state) => state.subscriptions.find(({ id }) => id === subscriptionId)?.name)
  return (
    <RowGroup>
      {children}
      <InfoRow label={t`Subscription`}>{subscriptionName ?? subscriptionId}</InfoRow>
      <InfoRow label={t`Resource group`}>{vault.resourceGroup}</InfoRow>
      <InfoRow label={t`Region`}>{formatRegion(vault.location)}</InfoRow>
    </RowGroup>
  )
}

export function VaultOptionRows({ vault }: { vault: VaultInput }): ReactNode {
  return (
    <RowGroup>
      <InfoRow label={t`SKU`}>{getSkuLabel(vault.sku)}</InfoRow>
      <InfoRow label={t`Permission model`}>{getPermissionModelLabel(vault.permissionModel)}</InfoRow>
      <InfoRow label={t`Retention`}>{plural(vault.softDeleteDays, { one: '# day', other: '# days' })}</InfoRow>
      <InfoRow label={t`Purge protection`}>{vault.purgeProtection ? t`On` : t`Off`}</InfoRow>
      <InfoRow label={t`Tags`}>
        {Object.keys(vault.tags).length > 0 ? <TagBadges tags={vault.tags} /> : t`None`}
      </InfoRow>
    </RowGroup>
  )
}
