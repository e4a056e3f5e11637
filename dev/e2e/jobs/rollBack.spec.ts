import { expect, test } from '../support/test'

test('a user finds a bad change in the comparison and rolls it back with one authentication', async ({ app }) => {
  await app.signIn()
  await app.pressRow('kv-payments-prod')
  await app.typeText('Filter secrets', 'checkout')
  await app.pressRow('checkout-config')
  await app.pressRow('Versions')

  await app.press('Compare latest two')
  await expect(app.getText('checkout-config · 2 lines differ')).toBeVisible()
  await app.press(/^Roll back to/)
  await app.press('Roll back')

  await expect(app.getText(/^4 versions/)).toBeVisible()
  expect(await app.controlFakes(({ device }) => device.userAuthentication.prompts)).toEqual([
    'Compare versions of checkout-config',
  ])
  await expect(app.getText('owner: checkout')).toBeVisible()
  await app.press('Reveal')
  await expect(app.getText(/"retries": 3,/)).toBeVisible()
})
