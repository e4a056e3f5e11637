import { test } from '../support/test'

test('secret detail', async ({ app }) => {
  await app.signIn('/vaults/kv-payments-prod')
  await app.pressRow('orders-db-connection')
  await app.capture('secret')
  await app.press('Reveal')
  await app.capture('secret-revealed')
  await app.press('Edit')
  await app.capture('secret-edit')
  await app.press('Active from: Immediately')
  await app.typeText('Date and time', '2026-01-01 09:00')
  await app.press('Done')
  await app.press(/^Enabled/, 'switch')
  await app.capture('secret-edit-attributes')
})

test('new secret', async ({ app }) => {
  await app.signIn('/vaults/kv-payments-prod/new-secret')
  await app.press('Generate a value')
  await app.press('Generate')
  await app.typeText('Name', 'not valid')
  await app.getField('Name').blur()
  await app.capture('secret-new')
  await app.press('Back')
  await app.capture('secret-discard')
})
