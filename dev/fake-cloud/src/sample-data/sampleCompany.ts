import type { CloudState, FakeSubscription, FakeTenant, FakeUser } from '../state/cloudState'
import { addSubscription, addTenant, addUser, addVault, grantRoles, joinTenant } from './builders'
import { seedSampleCertificates } from './sampleCertificates'
import { seedSampleKeys } from './sampleKeys'
import { seedSampleNetworks } from './sampleNetworks'
import { seedSampleSecrets } from './sampleSecrets'
import { seedSampleVaultResources } from './sampleVaultResources'

export interface SampleCompany {
  tenant: FakeTenant
  /** Owner and Key Vault Administrator of every subscription. */
  administrator: FakeUser
  subscriptions: Record<'production' | 'development' | 'shared', FakeSubscription>
}

const PREMIUM_SKU = { family: 'A', name: 'premium' } as const

function seedSampleVaults(state: CloudState, { tenant, administrator, subscriptions }: SampleCompany): void {
  const { production, development, shared } = subscriptions
  const productionDefaults = { enablePurgeProtection: true, tags: { env: 'prod' } } as const
  addVault(state, production, {
    ...productionDefaults,
    name: 'kv-payments-prod',
    resourceGroup: 'rg-payments-prod',
    sku: PREMIUM_SKU,
  })
  addVault(state, production, {
    ...productionDefaults,
    name: 'kv-identity-prod',
    resourceGroup: 'rg-identity-prod',
    location: 'eastus',
    sku: PREMIUM_SKU,
  })
  addVault(state, production, {
    ...productionDefaults,
    name: 'kv-data-prod',
    resourceGroup: 'rg-data-prod',
    location: 'eastus',
    networkAcls: {
      bypass: 'AzureServices',
      defaultAction: 'Deny',
      ipRules: [{ value: '198.51.100.0/26' }, { value: '192.0.2.17/32' }],
      virtualNetworkRules: [],
    },
  })

  const developmentDefaults = { softDeleteRetentionInDays: 30, tags: { env: 'dev' } }
  addVault(state, development, { ...developmentDefaults, name: 'kv-payments-dev', resourceGroup: 'rg-payments-dev' })
  addVault(state, development, {
    ...developmentDefaults,
    name: 'kv-identity-dev',
    resourceGroup: 'rg-identity-dev',
    location: 'eastus',
  })
  addVault(state, development, {
    ...developmentDefaults,
    name: 'kv-sandbox-dev',
    resourceGroup: 'rg-sandbox-dev',
    location: 'northeurope',
  })

  addVault(state, shared, {
    name: 'kv-platform-shared',
    resourceGroup: 'rg-platform-shared',
    enablePurgeProtection: true,
  })
  const permissions = { secrets: ['all', 'purge'], keys: ['all', 'purge'], certificates: ['all', 'purge'] }
  addVault(state, shared, {
    name: 'kv-build-shared',
    resourceGroup: 'rg-platform-shared',
    location: 'uksouth',
    enableRbacAuthorization: false,
    accessPolicies: [{ tenantId: tenant.id, objectId: joinTenant(state, administrator, tenant.id), permissions }],
  })
}

/** Adds the company that demo mode shows. Dates are relative to now. */
export function seedSampleCompany(state: CloudState): SampleCompany {
  const tenant = addTenant(state, 'Example Ltd', 'example.com')
  const administrator = addUser(state, tenant, 'oncall', 'On-call engineer')
  const subscriptions = {
    production: addSubscription(state, tenant, 'Production'),
    development: addSubscription(state, tenant, 'Development'),
    shared: addSubscription(state, tenant, 'Shared services'),
  }
  for (const subscription of Object.values(subscriptions))
    grantRoles(state, administrator, subscription, ['owner', 'vaultAdministrator'])

  const company = { tenant, administrator, subscriptions }
  seedSampleVaults(state, company)
  seedSampleSecrets(state)
  seedSampleKeys(state)
  seedSampleCertificates(state)
  seedSampleVaultResources(state)
  seedSampleNetworks(state)
  return company
}
