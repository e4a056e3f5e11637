import { getResourceIdSegment, type Vault } from '@keystow/core'
import {
  chooseVaultZone,
  getNetworkResourceReference,
  getRecordAddresses,
  isNetworkLinked,
  isSameResourceId,
  type VaultZone,
} from '@keystow/core/network'
import { MessageBox, type Option, RowGroup, SwitchRow, TextField } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { joinDetails } from '../../../components/format/labels'
import { formatRegion } from '../../../components/format/regions'
import { bindTextField, type Form, getFieldError } from '../../../components/forms/formHelpers'
import { SearchableSelectField } from '../../../components/forms/SearchableSelectField'
import { useScope } from '../../../stores/useScope'
import { useTenantSubscriptions } from '../useTenantSubscriptions'
import type { LabeledSubnet } from '../useVirtualNetworks'
import { type EndpointValues, getEndpointGroup } from './endpointForm'

interface EndpointFieldsProps {
  vault: Vault
  form: Form<EndpointValues>
  subnets: readonly LabeledSubnet[]
  vaultZones: readonly VaultZone[]
}

function toSubnetOption({ id, label, addressPrefixes, network, isDelegated }: LabeledSubnet): Option<string> {
  const description = isDelegated
    ? t`Delegated to a service, so it can't hold an endpoint`
    : joinDetails(...addressPrefixes, formatRegion(network.location))
  return { value: id, label, description, isDisabled: isDelegated }
}

function describeEndpointLocation(vault: Vault, subnet: LabeledSubnet): string {
  const { resourceGroup } = getEndpointGroup(vault, subnet)
  const region = formatRegion(subnet.network.location)
  return t`The endpoint is created in ${resourceGroup}, ${region}.`
}

export function EndpointFields({ vault, form, subnets, vaultZones }: EndpointFieldsProps): ReactNode {
  const zoneName = useScope().cloud.privateDnsZoneName
  const { getSubscriptionName } = useTenantSubscriptions(vault)
  const { subnetId, zoneId, isDnsEnabled } = form.values
  const subnet = subnets.find(({ id }) => id === subnetId)
  const selectedZone = vaultZones.find(({ zone }) => zone.id === zoneId)
  const replacedAddresses = getRecordAddresses(selectedZone?.recordSet).join(', ')

  const getNewZoneId = (target: LabeledSubnet): string =>
    getNetworkResourceReference(getEndpointGroup(vault, target), 'privateDnsZones', zoneName).id

  function selectSubnet(nextSubnetId: string): void {
    const target = subnets.find(({ id }) => id === nextSubnetId)
    if (!target) return
    const nextZoneId = chooseVaultZone(vaultZones, target.network.id)?.zone.id ?? getNewZoneId(target)
    void form.setValues({ ...form.values, subnetId: nextSubnetId, zoneId: nextZoneId })
  }

  function listZoneOptions(target: LabeledSubnet): Option<string>[] {
    const toOption = ({ zone }: VaultZone): Option<string> => ({
      value: zone.id,
      label: joinDetails(
        getResourceIdSegment(zone.id, 'resourceGroups'),
        getSubscriptionName(getResourceIdSegment(zone.id, 'subscriptions'))
      ),
    })
    // A network can be linked to only one zone of a name.
    const linkedZone = vaultZones.find(({ links }) => isNetworkLinked(links, target.network.id))
    if (linkedZone) return [toOption(linkedZone)]

    const newZoneId = getNewZoneId(target)
    const { resourceGroup } = getEndpointGroup(vault, target)
    const canCreateZone = !vaultZones.some(({ zone }) => isSameResourceId(zone.id, newZoneId))
    return [
      ...vaultZones.map(toOption),
      ...(canCreateZone ? [{ value: newZoneId, label: t`New zone in ${resourceGroup}` }] : []),
    ]
  }

  return (
    <>
      <TextField label={t`Name`} {...bindTextField(form, 'name')} />
      <SearchableSelectField
        label={t`Subnet`}
        hint={subnet && describeEndpointLocation(vault, subnet)}
        error={getFieldError(form, 'subnetId')}
        emptyMessage={t`You can't see any subnet in this organisation.`}
        options={subnets.map(toSubnetOption)}
        value={subnetId}
        onChange={selectSubnet}
      />
      <RowGroup>
        <SwitchRow
          label={t`Set up private DNS`}
          description={t`Lets apps in the network find the endpoint by the vault's usual address.`}
          value={isDnsEnabled}
          onChange={(value) => form.setFieldValue('isDnsEnabled', value)}
        />
      </RowGroup>
      {isDnsEnabled && subnet && (
        <SearchableSelectField
          label={t`DNS zone`}
          hint={zoneName}
          options={listZoneOptions(subnet)}
          value={zoneId}
          onChange={(value) => form.setFieldValue('zoneId', value)}
        />
      )}
      {isDnsEnabled && replacedAddresses !== '' && (
        <MessageBox
          tone="warning"
          title={t`This zone already has a record for the vault`}
          message={t`It will change from ${replacedAddresses} to the new endpoint, for every network linked to the zone.`}
        />
      )}
    </>
  )
}
