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
  await app.press('Add account')
  await app.press(/US Gov/, 'radio')
  await app.press('Continue')
  await app.press('US Gov account')
  await expect(app.getText('kv-agency-prod')).toBeVisible()
  await app.press('Settings', 'tab')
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

test('security settings, appearance, about and the lock', async ({ app, page }) => {
  await app.signIn('/vaults/kv-payments-prod/secrets/smtp-password')
  await app.press('Add to favourites')
  await page.getByRole('button', { name: 'Remove from favourites' }).waitFor()
  for (const title of ['Security', 'Appearance', 'About']) {
    await app.open(`/settings/${title.toLowerCase()}`)
    await page.getByRole('heading', { name: title, exact: true }).waitFor()
    await app.capture(`settings-${title.toLowerCase()}`)
  }
  await app.open()
  await app.getText('kv-payments-prod').waitFor()

  const setVisibility = (value) =>
    page.evaluate((visibilityState) => {
      Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, value)
  await app.controlFakes(({ device }) => device.userAuthentication.setResult('cancelled'))
  await setVisibility('hidden')
  await app.capture('security-cover')
  await page.clock.setSystemTime(Date.now() + 600_000)
  await setVisibility('visible')
  await app.getText('Keystow is locked').waitFor()
  await app.capture('security-lock')
  await app.controlFakes(({ device }) => device.userAuthentication.setResult('passed'))
  await app.press('Unlock')
  await app.getText('Copy a favourite').waitFor()
  await app.capture('security-quick-copy')
})

test('a device without a screen lock', async ({ app }) => {
  await app.signIn('/settings')
  await app.controlFakes(({ device }) => device.userAuthentication.setResult('unavailable'))
  await app.pressRow('Security')
  await app.getText('This device has no screen lock').waitFor()
  await app.capture('settings-security-no-lock')
  await app.press('Never', 'radio')
  await app.getText('Set up a screen lock first').waitFor()
  await app.capture('security-no-lock')
})
