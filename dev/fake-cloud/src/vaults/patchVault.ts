import type { Tags } from '@keystow/core'
import { FakeHttpError, type FakeResponse } from '../http/responses'
import type { RouteContext } from '../http/routing'
import { assertValidNetworkAcls } from '../network/firewall'
import type { FakeNetworkAcls, FakeVaultProperties } from '../state/cloudState'
import { getRoutedVault, toVaultResource } from './vaultResource'

export interface VaultPatchBody {
  tags?: Tags
  properties?: Partial<Omit<FakeVaultProperties, 'enablePurgeProtection' | 'networkAcls'>> & {
    enablePurgeProtection?: boolean
    networkAcls?: Partial<FakeNetworkAcls>
  }
}

/** An omitted member takes its default, not its earlier value. A single address is stored as a `/32` range. */
function toNetworkAcls({
  bypass = 'AzureServices',
  defaultAction = 'Allow',
  ipRules = [],
  virtualNetworkRules = [],
}: Partial<FakeNetworkAcls>): FakeNetworkAcls {
  const ranges = ipRules.map(({ value }) => ({ value: value.includes('/') ? value : `${value}/32` }))
  return { bypass, defaultAction, ipRules: ranges, virtualNetworkRules }
}

/** Returns `current` with `changes` applied. Omitted properties are kept, and `networkAcls` is replaced whole. */
export function mergeVaultProperties(
  current: FakeVaultProperties,
  { enablePurgeProtection, networkAcls, ...changes }: NonNullable<VaultPatchBody['properties']> = {}
): FakeVaultProperties {
  if (enablePurgeProtection === false) {
    throw new FakeHttpError(400, 'BadRequest', 'The property "enablePurgeProtection" cannot be set to false.')
  }
  return {
    ...current,
    ...changes,
    enablePurgeProtection: enablePurgeProtection ?? current.enablePurgeProtection,
    networkAcls: networkAcls ? toNetworkAcls(networkAcls) : current.networkAcls,
  }
}

export function handleVaultPatch(context: RouteContext<VaultPatchBody>): FakeResponse {
  const vault = getRoutedVault(context)
  assertValidNetworkAcls(context.state, context.body.properties?.networkAcls ?? {})
  const properties = mergeVaultProperties(vault.properties, context.body.properties)
  if (properties.softDeleteRetentionInDays !== vault.properties.softDeleteRetentionInDays) {
    throw new FakeHttpError(400, 'BadRequest', 'The property "softDeleteRetentionInDays" cannot be modified.')
  }
  vault.properties = properties
  vault.tags = context.body.tags ?? vault.tags
  return { body: toVaultResource(context.state, vault) }
}
