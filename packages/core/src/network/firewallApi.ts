import PQueue from 'p-queue'
import { z } from 'zod'
import { toPublicAccessSettings } from '../api/vaultSchema'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { API_VERSIONS } from '../http/requests'
import {
  applyFirewallChange,
  type FirewallChange,
  isFirewallChangeApplied,
  type NetworkRules,
  toCidr,
} from './networkRules'
import { createResourceClient } from './resourceClient'
import type { ResourceReference } from './resourceId'

export interface FirewallApi {
  getRules(vault: ResourceReference, options?: RequestOptions): Promise<NetworkRules>
  /** Reads the rules and writes them back with `change` applied. Writes nothing when they already hold it. */
  changeRules(vault: ResourceReference, change: FirewallChange): Promise<NetworkRules>
}

const firewallSchema = z
  .object({
    properties: z.object({
      publicNetworkAccess: z.string().nullish(),
      networkAcls: z
        .object({
          bypass: z.string().nullish(),
          defaultAction: z.string().nullish(),
          ipRules: z.array(z.object({ value: z.string() })).nullish(),
          virtualNetworkRules: z.array(z.looseObject({ id: z.string() })).nullish(),
        })
        .nullish(),
    }),
  })
  .transform(({ properties }) => properties)

type FirewallBody = z.infer<typeof firewallSchema>

function toNetworkRules({ publicNetworkAccess, networkAcls }: FirewallBody): NetworkRules {
  return {
    ...toPublicAccessSettings({ publicNetworkAccess, networkAcls }),
    allowsTrustedServices: networkAcls?.bypass?.toLowerCase() !== 'none',
    ipRules: [...new Set(networkAcls?.ipRules?.map(({ value }) => toCidr(value)))],
    vnetRuleIds: networkAcls?.virtualNetworkRules?.map(({ id }) => id) ?? [],
  }
}

function toChangedBody(currentBody: FirewallBody, change: FirewallChange): FirewallBody {
  const rules = applyFirewallChange(toNetworkRules(currentBody), change)
  // An existing rule keeps its `ignoreMissingVnetServiceEndpoint`, without which Azure could refuse it.
  const subnetRulesById = new Map(currentBody.networkAcls?.virtualNetworkRules?.map((rule) => [rule.id, rule]))
  const publicNetworkAccess = rules.isPublicAccessEnabled ? 'Enabled' : 'Disabled'
  return {
    // Sent only when changed, because Azure has a third value, `SecuredByPerimeter`.
    ...(change.settings.isPublicAccessEnabled !== undefined && { publicNetworkAccess }),
    networkAcls: {
      bypass: rules.allowsTrustedServices ? 'AzureServices' : 'None',
      defaultAction: rules.defaultAction,
      ipRules: rules.ipRules.map((value) => ({ value })),
      virtualNetworkRules: rules.vnetRuleIds.map((id) => subnetRulesById.get(id) ?? { id }),
    },
  }
}

export function createFirewallApi(client: AzureClient): FirewallApi {
  const resources = createResourceClient(client, API_VERSIONS.vaultManagement)
  // Two changes that read the same rules would each undo the other.
  const changeQueue = new PQueue({ concurrency: 1 })

  async function writeChange(vault: ResourceReference, change: FirewallChange): Promise<NetworkRules> {
    const currentBody = await resources.get(vault, firewallSchema)
    const currentRules = toNetworkRules(currentBody)
    if (isFirewallChangeApplied(currentRules, change)) return currentRules
    const body = { properties: toChangedBody(currentBody, change) }
    return toNetworkRules(await client.fetchJson(resources.buildRequest('PATCH', vault, { body }), firewallSchema))
  }

  return {
    getRules: (vault, options) => resources.get(vault, firewallSchema.transform(toNetworkRules), options),
    changeRules: (vault, change) => changeQueue.add(() => writeChange(vault, change)),
  }
}
