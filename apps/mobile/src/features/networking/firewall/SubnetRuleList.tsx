import type { Vault } from '@keystow/core'
import {
  getResourceName,
  getSubnetNetworkId,
  isSameResourceId,
  type ListChange,
  MAX_SUBNET_RULE_COUNT,
  type NetworkRules,
} from '@keystow/core/network'
import { GroupedList, type Option, PAGE_MARGIN, StateView, Text, TextButton, useConfirm, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import NetworkIcon from 'lucide-react-native/icons/network'
import type { ReactNode } from 'react'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import { joinDetails } from '../../../components/format/labels'
import { SearchableSelectField } from '../../../components/forms/SearchableSelectField'
import { type LabeledSubnet, useVirtualNetworks } from '../useVirtualNetworks'
import { InactiveRulesNotice, RuleRow } from './RuleRow'

interface SubnetRuleListProps {
  vault: Vault
  rules: NetworkRules
  change: ListChange
  savedSubnetIds: readonly string[]
  /** The subnets that get the Key Vault service endpoint with the save. */
  serviceEndpointSubnetIds: readonly string[]
  onServiceEndpointsChange(subnetIds: readonly string[]): void
  onChange(subnetIds: readonly string[]): void
}

export function SubnetRuleList({
  vault,
  rules,
  change,
  savedSubnetIds,
  serviceEndpointSubnetIds,
  onServiceEndpointsChange,
  onChange,
}: SubnetRuleListProps): ReactNode {
  const confirm = useConfirm()
  const request = useVirtualNetworks(vault)
  const subnets = request.data?.subnets ?? []
  const { vnetRuleIds } = rules
  const listedIds = [...change.added, ...savedSubnetIds]
  const listedKeys = new Set(listedIds.map((id) => id.toLowerCase()))

  async function offerServiceEndpoint({ id, name }: LabeledSubnet): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t`Add the service endpoint to ${name}?`,
      message: t`A subnet rule needs the Key Vault service endpoint. Keystow adds it when you save, and keeps the subnet's other settings. The subnet then reaches every vault from its private addresses, so IP rules no longer let it in.`,
      confirmLabel: t`Add endpoint`,
    })
    if (isConfirmed) onServiceEndpointsChange([...serviceEndpointSubnetIds, id])
    return isConfirmed
  }

  async function addRule(subnet: LabeledSubnet | null): Promise<void> {
    if (!subnet) return
    if (subnet.hasVaultServiceEndpoint || (await offerServiceEndpoint(subnet))) onChange([...vnetRuleIds, subnet.id])
  }

  function removeRule(subnetId: string): void {
    onChange(vnetRuleIds.filter((id) => id !== subnetId))
    onServiceEndpointsChange(serviceEndpointSubnetIds.filter((id) => !isSameResourceId(id, subnetId)))
  }

  function renderServiceEndpointStatus(subnet: LabeledSubnet | undefined): ReactNode {
    if (!subnet || subnet.hasVaultServiceEndpoint) return null
    if (serviceEndpointSubnetIds.includes(subnet.id)) {
      return <Text variant="caption">{t`Gets the service endpoint when you save`}</Text>
    }
    return (
      <TextButton
        color="warning"
        label={t`Add the missing service endpoint`}
        onPress={() => offerServiceEndpoint(subnet)}
      />
    )
  }

  function renderRule(subnetId: string): ReactNode {
    const subnet = subnets.find(({ id }) => isSameResourceId(id, subnetId))
    return (
      <RuleRow
        rule={subnetId}
        title={subnet?.name ?? getResourceName(subnetId)}
        subtitle={joinDetails(getResourceName(getSubnetNetworkId(subnetId)), ...(subnet?.addressPrefixes ?? []))}
        change={change}
        onRemove={() => removeRule(subnetId)}
        onRestore={() => onChange([...vnetRuleIds, subnetId])}
      >
        {renderServiceEndpointStatus(subnet)}
      </RuleRow>
    )
  }

  const options = subnets
    .filter(({ id }) => !listedKeys.has(id.toLowerCase()))
    .map(
      (subnet): Option<LabeledSubnet | null> => ({
        value: subnet,
        label: subnet.label,
        description: joinDetails(
          ...subnet.addressPrefixes,
          !subnet.hasVaultServiceEndpoint && t`Needs the service endpoint`
        ),
      })
    )

  const header = (
    <YStack px={PAGE_MARGIN} gap="3" pb="3">
      <InactiveRulesNotice rules={rules} />
      {request.error && <ErrorNotice tone="warning" error={request.error} onRetry={request.reload} />}
      {vnetRuleIds.length < MAX_SUBNET_RULE_COUNT ? (
        <SearchableSelectField
          label={t`Add a subnet`}
          emptyMessage={t`You can't see any other subnet in this organisation.`}
          isLoading={request.isLoading}
          options={options}
          value={null}
          onChange={addRule}
        />
      ) : (
        <Text variant="caption">{t`Azure allows ${MAX_SUBNET_RULE_COUNT} subnet rules. Remove one to add another.`}</Text>
      )}
    </YStack>
  )

  return (
    <GroupedList
      header={header}
      groups={[{ key: 'subnets', rows: listedIds }]}
      getRowKey={(subnetId) => subnetId}
      renderRow={renderRule}
      emptyState={
        <StateView icon={NetworkIcon} title={t`No subnet rules`} message={t`Add the subnets that your apps run in.`} />
      }
    />
  )
}
