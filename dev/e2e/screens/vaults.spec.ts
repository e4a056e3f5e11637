import { expect, test } from '../support/test'

test('vault list and detail', async ({ app }) => {
  await app.signIn()
  await expect(app.getText(/7 of 8 vaults read/)).toBeVisible()
  await app.capture('vaults')
  await app.pressRow('kv-payments-prod')
  await app.capture('vault-secrets')
  await app.press('More actions')
  await app.capture('vault-menu')
  await app.open('/vaults/kv-data-prod')
  await expect(app.getText('The firewall blocks this phone')).toBeVisible()
  await app.capture('vault-blocked')
})

test('an account without vaults', async ({ app }) => {
  await app.signIn('/', 'Empty account')
  await expect(app.getText('No vaults')).toBeVisible()
  await app.capture('vaults-empty')
})
