import { expect, test } from '../support/test'

test('a new user creates a vault and its first secret', async ({ app }) => {
  await app.signIn('/', 'Empty account')
  await expect(app.getText('No vaults')).toBeVisible()
  await app.press('New vault')

  await app.typeText('New resource group', 'rg-billing-prod')
  await app.press('Region: Choose')
  await app.typeText('Search the list', 'west eu')
  await app.press(/^West Europe/, 'radio')
  await app.press('Continue')
  await app.pressRow('kv-billing-prod-weu')
  await expect(app.getText('Available')).toBeVisible()
  await app.press('Continue')
  await expect(app.getText('Set up protection')).toBeVisible()
  await app.press('Continue')
  await app.press('Create vault')
  await app.getText('kv-billing-prod-weu is ready').waitFor()
  await app.press('Open vault')

  await app.press('New secret')
  await app.typeText('Name', 'db-password')
  await app.typeText('Value', 'hunter2')
  await app.press('Save')
  await expect(app.getText('Created db-password')).toBeVisible()
  await expect(app.getText('db-password')).toBeVisible()
})
