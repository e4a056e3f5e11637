import { expect, test } from '../support/test'

test('welcome and sign-in', async ({ app }) => {
  await app.open()
  await expect(app.getText('Demo mode')).toBeVisible()
  await app.capture('welcome')
  await app.press('Sign in')
  await app.capture('sign-in')
  await app.press('Continue')
  await app.press('Fail with missing admin consent')
  await app.capture('sign-in-consent')
  await app.press(/China/, 'radio')
  await app.press('Continue')
  await app.capture('sign-in-own-registration')
})

test('demo mode, settings and accounts', async ({ app }) => {
  await app.signIn('/settings')
  await app.capture('settings')
  await app.pressRow('Accounts')
  await app.capture('accounts')
  await app.press('Remove oncall@example.com')
  await app.capture('accounts-remove')
  await app.press('Cancel')
  await app.pressRow('Demo mode')
  await expect(app.getText('kv-payments-prod')).toBeVisible()
  await app.capture('demo')
})

test('a guest tenant that needs its own sign-in', async ({ app }) => {
  await app.signIn('/', 'Account with a guest tenant')
  await expect(app.getText(/needs its own sign-in/)).toBeVisible()
  await app.capture('vaults-guest-tenant')
})
