import { expect, test } from '../support/test'

test('links that lead to nothing', async ({ app }) => {
  await app.signIn('/vaults/kv-payments-prod/secrets/missing-secret')
  await expect(app.getText('Not in this vault')).toBeVisible()
  await app.capture('link-missing-item')
  await app.open('/vaults/kv-of-another-account')
  await expect(app.getText('Vault not found')).toBeVisible()
  await app.capture('link-missing-vault')
  await app.open('/nothing/here')
  await expect(app.getText('This link leads nowhere')).toBeVisible()
  await app.capture('link-unknown')
})
