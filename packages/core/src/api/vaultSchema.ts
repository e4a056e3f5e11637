import { z } from 'zod'
import { type Cloud, getVaultUri } from '../model/cloud'
import { getNetworkAccess, type PublicAccessSettings } from '../model/networkAccess'
import { getResourceIdSegment, type Vault } from '../model/vault'

const DEFAULT_SOFT_DELETE_DAYS = 90

/** A vault as Azure Resource Manager and Resource Graph return it. */
export const vaultBodySchema = z.object({
  id: z.string(),
  name: z.string(),
  location: z.string(),
  tags: z.record(z.string(), z.string()).nullish(),
  properties: z.object({
    tenantId: z.string(),
    sku: z.object({ name: z.string() }),
    softDeleteRetentionInDays: z.number().nullish(),
    enablePurgeProtection: z.boolean().nullish(),
    enableRbacAuthorization: z.boolean().nullish(),
    provisioningState: z.string().nullish(),
    publicNetworkAccess: z.string().nullish(),
    networkAcls: z.object({ defaultAction: z.string().nullish() }).nullish(),
  }),
})

export type VaultBody = z.infer<typeof vaultBodySchema>

/** Azure can omit both properties on a vault that is open to all networks. */
export function toPublicAccessSettings({
  publicNetworkAccess,
  networkAcls,
}: Pick<VaultBody['properties'], 'publicNetworkAccess' | 'networkAcls'>): PublicAccessSettings {
  return {
    isPublicAccessEnabled: publicNetworkAccess?.toLowerCase() !== 'disabled',
    defaultAction: networkAcls?.defaultAction?.toLowerCase() === 'deny' ? 'Deny' : 'Allow',
  }
}

export function toVault(cloud: Cloud, { id, name, location, tags, properties }: VaultBody): Vault {
  return {
    id,
    name: name.toLowerCase(),
    vaultUri: getVaultUri(cloud, name),
    tenantId: properties.tenantId,
    subscriptionId: getResourceIdSegment(id, 'subscriptions'),
    resourceGroup: getResourceIdSegment(id, 'resourceGroups'),
    location,
    sku: properties.sku.name.toLowerCase() === 'premium' ? 'premium' : 'standard',
    softDeleteDays: properties.softDeleteRetentionInDays ?? DEFAULT_SOFT_DELETE_DAYS,
    purgeProtection: properties.enablePurgeProtection ?? false,
    permissionModel: properties.enableRbacAuthorization ? 'rbac' : 'accessPolicy',
    networkAccess: getNetworkAccess(toPublicAccessSettings(properties)),
    tags: tags ?? {},
  }
}
