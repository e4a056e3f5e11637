import { expect, test } from '../support/test'

test('expiry lists', async ({ app }) => {
  await app.signIn('/expiry')
  await expect(app.getText(/7 of 8 vaults read · /)).toBeVisible()
  await expect(app.getText('smtp-password')).toBeAttached()
  await app.capture('expiry')
  await app.press('Turn on')
  await app.controlFakes(({ device }) => device.connectivity.setOffline(true))
  await app.capture('expiry-offline')
  await app.press(/^Show: /)
  await app.capture('expiry-lists')
  await app.press('Disabled · 3', 'radio')
  await app.capture('expiry-disabled')
  await app.pressRow('legacy-saml-metadata')
  await app.capture('expiry-item')
})

test('nothing expiring', async ({ app }) => {
  await app.signIn('/expiry', 'Account with a guest tenant')
  await app.press('0 Expired')
  await expect(app.getText('Nothing has expired')).toBeVisible()
  await app.capture('expiry-empty')
})

test('an account without vaults', async ({ app }) => {
  await app.signIn('/expiry', 'Empty account')
  await expect(app.getText('No items yet')).toBeVisible()
  await app.capture('expiry-no-items')
})

for (const [state, faultType, expectedText] of [
  ['loading', 'timeout', 'Still waiting for Azure…'],
  ['error', 'serverError', 'Try again'],
]) {
  test(`the Expiry and Search tabs in the ${state} state of a first sync`, async ({ app }) => {
    await app.open('/sign-in')
    await app.press('Continue')
    await app.controlFakes(({ clouds }, type) => clouds.commercial.faults.add({ type }), faultType)
    await app.press('Full account')
    for (const tabName of ['Expiry', 'Search']) {
      await app.press(tabName, 'tab')
      await expect(app.getText(expectedText)).toBeVisible()
      await app.capture(`${tabName.toLowerCase()}-${state}`)
    }
  })
}

test('many vaults with notifications denied', async ({ app }) => {
  await app.signIn('/', 'Account with 200 vaults')
  await app.controlFakes(({ device }) => device.notifications.setPermission('denied'))
  await app.press('Expiry', 'tab')
  await expect(app.getText('200 of 200 vaults read')).toBeVisible()
  await app.capture('expiry-large-denied')
})

test('thresholds and notifications', async ({ app }) => {
  await app.signIn('/settings/expiry')
  await app.press(/Notify me/, 'switch')
  await app.capture('expiry-settings')
  await app.press('Add a threshold')
  await app.typeText('Days before expiry', '400')
  await app.press('Add')
  await app.capture('expiry-settings-add')
})
