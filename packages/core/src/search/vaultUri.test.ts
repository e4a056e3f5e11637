import { addUser, assignRole, createFakeVaultApi, getVault, getVaultId, joinTenant } from '@keystow/fake-cloud'
import { createSampleCloud, settle } from '../../tests/sampleCloud'
import { createInventory, getVaultLists } from '../inventory'
import { systemClock } from '../platform'
import { addVaultByName, parseVaultUri } from '.'

describe('parseVaultUri', () => {
  const secret = { kind: 'secret', name: 'Db-Password' }

  test.each([
    ['https://KV-Main.vault.azure.net/', null],
    [' kv-main.vault.azure.net ', null],
    ['https://kv-main.vault.azure.net:443/secrets', null],
    ['https://kv-main.vault.azure.net/secrets/Db-Password/0a1b?api-version=7.5', secret],
    ['@Microsoft.KeyVault(SecretUri=https://kv-main.vault.azure.net/secrets/Db-Password/)', secret],
    ['https://kv-main.vault.azure.net/certificates/tls', { kind: 'certificate', name: 'tls' }],
  ])('reads %s', (text, item) => {
    expect(parseVaultUri(text, 'commercial')).toEqual({ status: 'valid', target: { vaultName: 'kv-main', item } })
  })

  test.each([
    ['https://kv-main.vault.azure.cn', { status: 'otherCloud', environment: 'china' }],
    ['https://kv-main.vault.azure.net.example.com', { status: 'unknownHost' }],
    ['https://kv-main.vault.azure.net@example.com', { status: 'unknownHost' }],
    ['http://kv-main.vault.azure.net', { status: 'unknownHost' }],
    ['https://management.azure.com', { status: 'unknownHost' }],
    ['https://[', { status: 'unknownHost' }],
    ['https://kv-main.vault.azure.net/storage/account', { status: 'invalidPath' }],
    ['https://kv-main.vault.azure.net/secrets/a_b', { status: 'invalidPath' }],
    ['orders db', null],
  ])('refuses %s', (text, expected) => {
    expect(parseVaultUri(text, 'commercial')).toEqual(expected)
  })
})

describe('addVaultByName', () => {
  beforeEach(() => void jest.useFakeTimers())

  /** The user has `role` on one vault and no role on its subscription. */
  function createContext(role) {
    const { cloud, company } = createSampleCloud()
    const { state } = cloud
    const tenantId = company.tenant.id
    const user = addUser(state, company.tenant, 'contractor', 'Contractor')
    assignRole(state, joinTenant(state, user, tenantId), role, getVaultId(getVault(state, 'kv-payments-prod')))
    const api = createFakeVaultApi(cloud, user)
    const inventory = createInventory({ api, homeTenantId: tenantId, clock: systemClock })
    return { account: { environment: 'commercial', tenantId }, api, inventory }
  }

  test.each([
    ['secretsUser', 'secret'],
    ['cryptoOfficer', 'key'],
  ])('adds and reads a vault in which the user is %s', async (role, kind) => {
    const context = createContext(role)

    await settle(addVaultByName(context, 'kv-payments-prod'))
    await jest.advanceTimersByTimeAsync(2000)

    expect(getVaultLists(context.inventory.store.getState(), 'kv-payments-prod')[kind].items).not.toEqual([])
  })

  test.each([
    ['kv-paymnts-prod', 'unreachable'],
    ['kv-identity-prod', 'forbidden'],
    ['kv-data-prod', 'firewall'],
  ])('rejects %s as %s and does not add it', async (vaultName, expectedKind) => {
    const context = createContext('secretsUser')

    const { error } = await settle(addVaultByName(context, vaultName))

    expect(error.kind).toBe(expectedKind)
    expect(context.inventory.store.getState().vaults.size).toBe(0)
  })
})
