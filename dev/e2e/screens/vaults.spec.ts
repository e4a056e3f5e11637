import { expect, test } from '../support/test'

test('vault list and detail', async ({ app }) => {
  await app.signIn()
  await expect(app.getText(/7 of 8 vaults read/)).toBeVisible()
  await app.capture('vaults')
  await app.typeText('Search vaults', 'billing')
  await expect(app.getText('No vault matches')).toBeVisible()
  await app.capture('vaults-no-match')
  await app.typeText('Search vaults', '')
  await app.pressRow('kv-payments-prod')
  await app.capture('vault-secrets')
  await app.typeText('Filter secrets', 'pager')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await app.capture('vault-no-match')
  await app.press('More actions')
  await app.capture('vault-menu')
  await app.open('/vaults/kv-data-prod')
  await expect(app.getText('The firewall blocks this device')).toBeVisible()
  await app.capture('vault-blocked')
})

test('an account without vaults', async ({ app }) => {
  await app.signIn('/', 'Empty account')
  await expect(app.getText('No vaults')).toBeVisible()
  await app.capture('vaults-empty')
})

test('a vault list that fails and then loads slowly', async ({ app }) => {
  await app.open('/sign-in')
  await app.press('Continue')
  await app.controlFakes(({ clouds }) => clouds.commercial.faults.add({ type: 'forbidden' }))
  await app.press('Full account')
  await expect(app.getText('Your role lacks permission for this action')).toBeVisible()
  await app.capture('vaults-error')
  await app.controlFakes(({ clouds: { commercial } }) => {
    commercial.faults.clear()
    commercial.faults.add({ type: 'timeout' })
  })
  await app.press('Try again')
  await expect(app.getText('Still waiting for Azure…')).toBeVisible()
  await app.capture('vaults-loading')
})

test('a vault without keys', async ({ app }) => {
  await app.signIn('/vaults/kv-sandbox-dev?tab=keys')
  await expect(app.getText('No keys')).toBeVisible()
  await app.capture('vault-empty')
})

test('a first sync in progress', async ({ app }) => {
  await app.open('/sign-in')
  await app.press('Continue')
  await app.controlFakes(({ clouds }) => {
    const matches = ({ url }) => url.searchParams.has('$skiptoken') || url.hostname.startsWith('kv-identity')
    clouds.commercial.faults.add({ type: 'slow', delayMs: 25_000, matches })
  })
  await app.press('Full account')
  await expect(app.getText(/4 of 8 vaults read/)).toBeVisible()
  await app.capture('vaults-syncing')
  await app.pressRow('kv-payments-prod')
  await app.capture('vault-syncing')
})

test('vaults that can no longer be read', async ({ app }) => {
  await app.signIn()
  await expect(app.getText(/7 of 8 vaults read/)).toBeVisible()
  await app.controlFakes(({ clouds }) => {
    const { state, faults } = clouds.commercial
    const { networkAcls } = state.vaults.get('kv-data-prod').properties
    Object.assign(state.vaults.get('kv-payments-prod').properties, { networkAcls })
    faults.add({ type: 'forbidden', matches: ({ url }) => /kv-identity-prod.*\/(keys|certificates)/.test(url.href) })
    faults.add({ type: 'unreachable', matches: ({ url }) => url.hostname.startsWith('kv-identity-dev') })
  })
  await app.press('Vault list actions')
  await app.press('Refresh')
  await expect(app.getText(/4 of 8 vaults read/)).toBeVisible()
  await app.capture('vaults-stale')
  await app.pressRow('kv-payments-prod')
  await expect(app.getText('Allow my IP')).toBeVisible()
  await app.capture('vault-stale')
})

test('offline', async ({ app }) => {
  await app.signIn()
  await expect(app.getText(/7 of 8 vaults read/)).toBeVisible()
  await app.controlFakes(({ device }) => device.connectivity.setOffline(true))
  await app.capture('vaults-offline')
  await app.pressRow('kv-payments-prod')
  await app.capture('vault-offline')
  await app.pressRow('smtp-password')
  await app.capture('secret-offline')
})

test('offline with a vault that was never read', async ({ app }) => {
  await app.signIn('/vaults/kv-data-prod')
  await expect(app.getText('The firewall blocks this device')).toBeVisible()
  await app.controlFakes(({ device }) => device.connectivity.setOffline(true))
  await app.capture('vault-not-saved')
})
