import { expect, test } from '../support/test'

test('a user gets into a firewalled vault, reads a secret and removes the rule again', async ({ app }) => {
  await app.signIn()
  await app.pressRow('kv-data-prod')
  await expect(app.getText('The firewall blocks this device')).toBeVisible()

  await app.press('Allow my IP')
  await app.press('Allow 203.0.113.24')
  await app.pressRow('warehouse-db-connection')
  await app.press('Reveal')
  await expect(app.getText(/sample-warehouse/)).toBeVisible()

  await app.press('Back')
  await app.press('Networking', 'tab')
  await app.press('Remove rule')
  await expect(app.getText('The firewall blocks this device')).toBeVisible()
})
