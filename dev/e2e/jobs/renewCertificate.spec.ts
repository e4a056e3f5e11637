import { chooseFile, getSignedReply } from '../support/certificateFiles'
import { expect, test } from '../support/test'

test('a user renews an expiring certificate through a signing request', async ({ app, page }) => {
  await app.signIn('/vaults/kv-payments-prod')
  await app.press('Certificates', 'tab')
  await app.pressRow('api-example-com')
  await expect(app.getText('Expires in 2 days')).toBeVisible()

  await app.press('Renew now')
  await app.press('Renew')
  const reply = await getSignedReply(page, app)
  await app.press('Merge reply')
  await chooseFile(page, reply, () => app.press(/^Choose file/))
  await app.press('Merge')

  await expect(app.getText('Certificate issued')).toBeVisible()
  await expect(app.getText('Valid for another 365 days')).toBeVisible()
  await expect(app.getText('4 versions')).toBeVisible()
  await app.press('Back')
  await expect(page.getByRole('radio', { name: 'Expiring 0' })).toBeVisible()
})
