import { addUser, createFakeVaultApi, getVault, getVaultId, grantRoles, isWriteRequest } from '@keystow/fake-cloud'
import { systemClock } from '../src'
import { createDeletionTracker, createVaultSetup } from '../src/vaults'
import { createSampleCloud, settle } from './sampleCloud'

/** The sample company's Development subscription with Azure's delays, as a user who has `roles` there. */
export function createLifecycleCloud(roles = ['owner', 'vaultAdministrator']) {
  const { cloud, company, requests, getAddress, controller } = createSampleCloud({ transitionMs: 2000 })
  const { state } = cloud
  const subscription = company.subscriptions.development
  const user = addUser(state, company.tenant, 'creator', 'Creator')
  grantRoles(state, user, subscription, roles)
  const api = createFakeVaultApi(cloud, user)
  const inventory = Object.fromEntries(
    ['upsertItem', 'removeItem', 'upsertVault', 'removeVault', 'syncVault'].map((name) => [name, jest.fn()])
  )
  const input = {
    name: 'kv-new',
    tenantId: subscription.tenantId,
    subscriptionId: subscription.id,
    resourceGroup: 'rg-billing-dev',
    location: 'westeurope',
    sku: 'standard',
    softDeleteDays: 90,
    purgeProtection: false,
    permissionModel: 'rbac',
    tags: {},
  }

  return {
    cloud,
    state,
    api,
    requests,
    subscription,
    inventory,
    input,
    getAddress,
    signal: controller.signal,
    tracker: createDeletionTracker({ api, inventory, clock: systemClock }),
    createSetup: (changes) =>
      createVaultSetup({ api, inventory, crypto, signal: controller.signal }, { ...input, ...changes }),
    readVault: async (name) =>
      (await settle(api.vaults.get({ id: getVaultId(getVault(state, name)), tenantId: subscription.tenantId }))).value,
    readDeletedVault: async (name) =>
      (await settle(api.vaults.listDeleted(subscription))).value.find((vault) => vault.name === name),
    /** The method and last path segment of each write so far. */
    getWrites: () =>
      requests.filter(isWriteRequest).map(({ method, url }) => `${method} ${url.pathname.split('/').at(-1)}`),
    /** Azure applies the next write, and the device is offline from then until `cloud.faults.clear()`. */
    disconnectAfterWrite() {
      const requestCount = requests.length
      cloud.faults.add({ type: 'lostResponse', count: 1, matches: isWriteRequest })
      cloud.faults.add({ type: 'unreachable', matches: () => requests.slice(requestCount).some(isWriteRequest) })
    },
  }
}
