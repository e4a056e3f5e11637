import type { Vault, VaultApi } from '@keystow/core'
import { isValidResourceName } from '@keystow/core/naming'
import {
  type EndpointStage,
  getNetworkResourceReference,
  getResourceGroupAddress,
  planEndpointCreation,
  planEndpointDns,
  type ResourceGroupAddress,
} from '@keystow/core/network'
import { t } from '@lingui/core/macro'
import type { FormErrors } from '../../../components/forms/formHelpers'
import type { LabeledSubnet } from '../useVirtualNetworks'

export interface EndpointValues {
  name: string
  subnetId: string
  isDnsEnabled: boolean
  zoneId: string
}

/** Also the rule for the name of a virtual network link. */
export function validateEndpointName(name: string): string | undefined {
  if (isValidResourceName('pep', name.trim())) return undefined
  return t`Use 2 to 64 letters, digits, hyphens, underscores and dots. Start and end with a letter or digit.`
}

export function validateEndpoint({ name, subnetId }: EndpointValues): FormErrors<EndpointValues> {
  return { name: validateEndpointName(name), subnetId: subnetId === '' ? t`Choose a subnet.` : undefined }
}

/** An endpoint must be in its network's subscription. Within that, the vault's own resource group is preferred. */
export function getEndpointGroup(vault: Vault, { network }: LabeledSubnet): ResourceGroupAddress {
  const networkGroup = getResourceGroupAddress(network)
  return networkGroup.subscriptionId === vault.subscriptionId ? vault : networkGroup
}

export function planEndpoint(
  api: VaultApi,
  vault: Vault,
  subnet: LabeledSubnet,
  values: EndpointValues
): EndpointStage[] {
  const endpoint = getNetworkResourceReference(getEndpointGroup(vault, subnet), 'privateEndpoints', values.name.trim())
  const subnetId = subnet.id
  const creation = planEndpointCreation(api, endpoint, {
    vaultId: vault.id,
    subnetId,
    location: subnet.network.location,
  })
  if (!values.isDnsEnabled) return [creation]
  const zone = { id: values.zoneId, tenantId: vault.tenantId }
  return [creation, ...planEndpointDns(api, { endpoint, subnetId, vaultName: vault.name, zone })]
}
