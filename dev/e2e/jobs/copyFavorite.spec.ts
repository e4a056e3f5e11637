import { expect, test } from '../support/test'

test('from launch, copying a favourite secret takes three taps and one authentication', async ({ app, page }) => {
  await app.signIn('/vaults/kv-payments-prod/secrets/webhook-signing-secret')
  await app.press('Add to favourites')
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible()
  await app.open()

  await app.press('Search', 'tab')
  await app.pressRow('webhook-signing-secret')
  await app.press('Copy')

  await expect.poll(() => app.controlFakes(({ device }) => device.clipboard.getText())).toBe('sample-webhook-78q1')
  expect(await app.controlFakes(({ device }) => device.userAuthentication.prompts)).toHaveLength(1)
})
