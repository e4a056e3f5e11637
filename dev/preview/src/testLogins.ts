import type { CloudEnvironment, FetchFunction } from '@keystow/core'
import {
  addSecret,
  addSubscription,
  addTenant,
  addUser,
  addVault,
  type CloudState,
  createFakeCloud,
  type FakeCloud,
  type FakeCloudOptions,
  type FakeUser,
  grantRoles,
  seedLargeEstate,
  seedSampleCompany,
} from '@keystow/fake-cloud'
import { addPolicy } from '@keystow/fake-cloud/vaults/policies'

export type TestLoginName = 'full' | 'empty' | 'readOnly' | 'guest' | 'usGov' | 'auditor'

export interface TestLogin {
  label: string
  cloud: FakeCloud
  user: FakeUser
}

export interface TestClouds {
  clouds: Record<CloudEnvironment, FakeCloud>
  logins: Record<TestLoginName, TestLogin>
  /** Sends each request to the cloud that owns its host. */
  fetch: FetchFunction
}

function addOwner(state: CloudState, companyName: string, domain: string, displayName: string): FakeUser {
  const tenant = addTenant(state, companyName, domain)
  const user = addUser(state, tenant, 'admin', displayName)
  grantRoles(state, user, addSubscription(state, tenant, 'Pay-as-you-go'), ['owner'])
  return user
}

/** Adds a tenant with one vault that `user` administers. Without `user`, the tenant gets its own. */
function addSingleVaultTenant(
  state: CloudState,
  name: string,
  domain: string,
  vaultName: string,
  location: string,
  guest?: FakeUser
): FakeUser {
  const tenant = addTenant(state, name, domain)
  tenant.requiresOwnSignIn = guest !== undefined
  const user = guest ?? addUser(state, tenant, 'admin', `${name} admin`)
  const subscription = addSubscription(state, tenant, `${name} workloads`)
  grantRoles(state, user, subscription, ['owner', 'vaultAdministrator'])
  addSecret(state, addVault(state, subscription, { name: vaultName, location }), {
    name: 'portal-api-key',
    values: ['sample-portal'],
  })
  return user
}

export function createTestClouds(options: Omit<FakeCloudOptions, 'environment'>): TestClouds {
  const commercial = createFakeCloud(options)
  const usgov = createFakeCloud({ ...options, environment: 'usgov' })
  const china = createFakeCloud({ ...options, environment: 'china' })
  const { state } = commercial
  const { tenant, administrator, subscriptions } = seedSampleCompany(state)
  addPolicy(state, {
    subscriptionId: subscriptions.production.id,
    displayName: 'Key vaults must have purge protection',
    isCompliant: ({ properties }) => properties.enablePurgeProtection === true,
  })

  const reader = addUser(state, tenant, 'reader', 'Read-only user')
  for (const subscription of Object.values(subscriptions)) grantRoles(state, reader, subscription, ['vaultReader'])
  const guest = addUser(state, tenant, 'consultant', 'Consultant')
  grantRoles(state, guest, subscriptions.development, ['contributor', 'vaultAdministrator'])
  addSingleVaultTenant(state, 'Partner Inc', 'partner.example', 'kv-partner-prod', 'westus2', guest)

  let auditor: FakeUser | undefined
  const logins: TestClouds['logins'] = {
    full: { label: 'Full account', cloud: commercial, user: administrator },
    empty: {
      label: 'Empty account',
      cloud: commercial,
      user: addOwner(state, 'Startup Ltd', 'startup.example', 'Startup admin'),
    },
    readOnly: { label: 'Read-only account', cloud: commercial, user: reader },
    guest: { label: 'Account with a guest tenant', cloud: commercial, user: guest },
    usGov: {
      label: 'US Gov account',
      cloud: usgov,
      user: addSingleVaultTenant(usgov.state, 'Agency', 'agency.example', 'kv-agency-prod', 'usgovvirginia'),
    },
    auditor: {
      label: 'Account with 200 vaults',
      cloud: commercial,
      // Seeded on first use, so that other logins do not pay for it.
      get user(): FakeUser {
        auditor ??= seedLargeEstate(state, {
          subscriptionCount: 10,
          secretCounts: Array.from({ length: 200 }, () => 10),
        })
        return auditor
      },
    },
  }

  const fetch: FetchFunction = (url, init) => {
    const { hostname } = new URL(url)
    if (/\.(us|usgovcloudapi\.net)$/.test(hostname)) return usgov.fetch(url, init)
    return (hostname.endsWith('.cn') ? china : commercial).fetch(url, init)
  }
  return { clouds: { commercial, usgov, china }, logins, fetch }
}
