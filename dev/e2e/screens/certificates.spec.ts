import { chooseFile, getFixturePath, getSignedReply } from '../support/certificateFiles'
import { test } from '../support/test'

const VAULT_URL = '/vaults/kv-payments-prod'

test('certificate detail, export and policy', async ({ app }) => {
  await app.signIn(`${VAULT_URL}/certificates/api-example-com`)
  await app.getText('Export public').waitFor()
  await app.capture('certificate')
  await app.getText('Contacts').scrollIntoViewIfNeeded()
  await app.capture('certificate-actions')
  await app.pressRow('Export private')
  await app.capture('certificate-export-private')
  await app.press('Back')
  await app.pressRow('Policy')
  await app.capture('certificate-policy')
  await app.press('Back')
  await app.pressRow('Versions')
  await app.pressRow('Current')
  await app.capture('certificate-version')
})

test('certificate requests', async ({ app, page }) => {
  await app.signIn(`${VAULT_URL}/certificates/partners-example-com`)
  await app.getText('Policy').waitFor()
  await app.capture('certificate-pending')
  await app.press('View request')
  const reply = await getSignedReply(page, app)
  await app.capture('certificate-signing-request')
  await app.press('Merge reply')
  await chooseFile(page, getFixturePath('certificate-only.pem'), () => app.press(/^Choose file/))
  await app.capture('certificate-merge-refused')
  await chooseFile(page, reply, () => app.pressRow('Choose another file'))
  await app.capture('certificate-merge')
  await app.open('/vaults/kv-payments-dev/certificates/staging-example-com/request')
  await app.getText('Request failed').waitFor()
  await app.capture('certificate-request-failed')
})

test('new certificate', async ({ app }) => {
  await app.signIn(`${VAULT_URL}/new-certificate`)
  await app.getText('digicert-prod').waitFor()
  await app.capture('certificate-new-1-issuer')
  await app.press('Continue')
  await app.typeText('Name', 'status-example-com')
  await app.typeText('Subject', 'status.example.com')
  for (const name of ['2-subject', '3-key', '4-renewal']) {
    await app.capture(`certificate-new-${name}`)
    await app.press('Continue')
  }
  await app.capture('certificate-new-5-review')
  await app.press('Request')
  await app.getText('Certificate request').waitFor()
  await app.capture('certificate-issuing')
  await app.getText('Certificate issued').waitFor()
  await app.capture('certificate-issued')
})

test('certificate import', async ({ app, page }) => {
  await app.signIn(`${VAULT_URL}/import-certificate`)
  await app.getText('Choose file').waitFor()
  await app.capture('certificate-import')
  await chooseFile(page, getFixturePath('rsa-chain.pfx'), () => app.press('Choose file'))
  await app.typeText('File password', 'incorrect')
  await app.press('Open file')
  await app.capture('certificate-import-wrong-password')
  await app.typeText('File password', 'Test-Passw0rd')
  await app.press('Open file')
  await app.capture('certificate-import-summary')
})

test('certificate issuers and contacts', async ({ app }) => {
  await app.signIn('/vaults/kv-identity-prod/issuers')
  await app.getText('globalsign-prod').waitFor()
  await app.capture('certificate-issuers')
  await app.pressRow('globalsign-prod')
  await app.capture('certificate-issuer')
  await app.open('/vaults/kv-identity-prod/contacts')
  await app.getText('No contacts').waitFor()
  await app.capture('certificate-contacts-empty')
  await app.press('Add contact')
  await app.typeText('E-mail', 'pki@example.com')
  await app.capture('certificate-contact')
})
