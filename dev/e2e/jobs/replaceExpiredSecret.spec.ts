import { expect, test } from '../support/test'

test('a user finds an expired secret through search and replaces it', async ({ app }) => {
  await app.signIn()
  await app.press('Search', 'tab')
  await app.typeText('Search all vaults', 'smtp')
  await expect(app.getText('Expired')).toBeVisible()
  await app.pressRow('smtp-password')

  await app.press('Edit')
  await app.typeText('Value', 'replacement-password')
  await app.press('In 90 days')
  await app.press(/^Save/)

  await app.press('Reveal')
  await expect(app.getText('replacement-password')).toBeVisible()
  await app.press('Back')
  await expect(app.getText('Expires in 90 days')).toBeVisible()
  await expect(app.getText('Expired')).toBeHidden()
})
