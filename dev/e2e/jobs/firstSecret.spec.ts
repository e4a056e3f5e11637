import { expect, test } from '../support/test'

test('a user signs in, reveals and copies a secret, creates one and finds it in the list', async ({ app }) => {
  await app.open()
  await app.press('Sign in')
  await app.press('Continue')
  await app.press('Full account')
  await app.pressRow('kv-payments-prod')
  await app.typeText('Filter secrets', 'webhook')
  await app.pressRow('webhook-signing-secret')

  await app.press('Reveal')
  await expect(app.getText('sample-webhook-78q1')).toBeVisible()
  await app.press('Copy')
  await expect.poll(() => app.controlFakes(({ device }) => device.clipboard.getText())).toBe('sample-webhook-78q1')

  await app.press('Back')
  await app.press('New secret')
  await app.typeText('Name', 'pager-token')
  await app.typeText('Value', 'hunter2')
  await app.press('Save')
  await app.typeText('Filter secrets', 'pager')
  await expect(app.getText('pager-token')).toBeVisible()
})
