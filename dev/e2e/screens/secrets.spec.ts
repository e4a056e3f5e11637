import { test } from '../support/test'

const VAULT_URL = '/vaults/kv-payments-prod'
const VERSION_ROW_PATTERN = /^\d+ \w+ \d{4}, /

async function openVersion(page, index) {
  await page.getByRole('button', { name: VERSION_ROW_PATTERN }).nth(index).click()
}

test('secret detail and editor', async ({ app }) => {
  await app.signIn(`${VAULT_URL}/secrets/orders-db-connection`)
  await app.getText(/3 versions/).waitFor()
  await app.capture('secret')
  await app.press('Reveal')
  await app.getText('Visible').waitFor()
  await app.press('Copy')
  await app.capture('secret-revealed')
  await app.press('Clear now')
  await app.press('Change date')
  await app.capture('secret-attributes')

  await app.open(`${VAULT_URL}/secrets/smtp-password/edit`)
  await app.getField('Value').waitFor()
  await app.capture('secret-edit-expired')
  await app.open(`${VAULT_URL}/secrets/legacy-saml-metadata`)
  await app.getText('Enable it').waitFor()
  await app.capture('secret-disabled')
  await app.press('Edit')
  await app.getField('Value').waitFor()
  await app.capture('secret-edit-disabled')
})

test('new secret', async ({ app }) => {
  await app.signIn(`${VAULT_URL}/new-secret`)
  await app.press('Generate a value')
  await app.typeText('Name', 'not valid')
  await app.getField('Name').blur()
  await app.capture('secret-new')
  await app.press('Back')
  await app.capture('secret-discard')
})

test('a save that is doubtful, slow and then refused', async ({ app }) => {
  await app.signIn(`${VAULT_URL}/new-secret`)
  await app.typeText('Name', 'feature-flags')
  await app.typeText('Value', '{a:')
  await app.selectOption('Content type', 'JSON')
  await app.controlFakes(({ clouds: { commercial } }) => {
    commercial.faults.add({
      type: 'slow',
      delayMs: 9000,
      matches: ({ url }) => url.pathname.includes('/feature-flags'),
      count: 1,
    })
    commercial.faults.add({ type: 'forbidden', matches: ({ method }) => method === 'PUT' })
  })
  await app.press('Save')
  await app.capture('secret-invalid-json')
  await app.press('Save anyway')
  await app.getText('Still waiting for Azure…').waitFor()
  await app.capture('secret-saving')
  await app.getText('Your role lacks permission for this action').waitFor()
  await app.capture('secret-save-failed')
})

test('a value that cannot be read', async ({ app }) => {
  await app.signIn(`${VAULT_URL}/secrets/checkout-config`, 'Read-only account')
  await app.press('Reveal')
  await app.getText('Your role lacks permission for this action').waitFor()
  await app.capture('secret-forbidden')
  await app.pressRow('Versions')
  await app.press('Compare latest two')
  await app.getText('Compare versions').waitFor()
  await app.capture('secret-compare-error')
  await app.press('Back')
  await app.press('Back')
  await app.controlFakes(({ device }) => device.userAuthentication.setResult('cancelled'))
  await app.press('Edit')
  await app.getText("Confirm that it's you").waitFor()
  await app.capture('secret-edit-locked')
})

test('versions and comparison', async ({ app, page }) => {
  await app.signIn(`${VAULT_URL}/secrets/checkout-config/versions`)
  await app.getText('Current').waitFor()
  await app.capture('secret-versions')
  await openVersion(page, 1)
  await app.press('Reveal')
  await app.capture('secret-version')
  await app.press('Compare with another…')
  await app.capture('secret-versions-choose')
  await openVersion(page, 0)
  await app.getText(/lines differ/).waitFor()
  await app.capture('secret-compare')
  await app.press(/^Roll back to/)
  await app.capture('secret-roll-back')
  await app.press('Cancel')
  await app.press('Hide values')
  await app.capture('secret-compare-hidden')
})

test('comparison of one long line and of a disabled version', async ({ app, page }) => {
  await app.signIn(`${VAULT_URL}/secrets/orders-db-connection/versions`)
  await app.press('Compare latest two')
  await app.getText(/part differs/).waitFor()
  await app.capture('secret-compare-connection')
  await app.press('Back')
  await openVersion(page, 1)
  await app.press('Disable version')
  await app.press('Disable')
  await app.getText('Disabled').waitFor()
  await app.press('Compare latest two')
  await app.getText(/is disabled/).waitFor()
  await app.capture('secret-compare-disabled')
})

test('comparison of a long value with whitespace and attribute changes', async ({ app }) => {
  const lines = Array.from({ length: 30 }, (_, index) => `worker${index}=on`)
  await app.signIn(`${VAULT_URL}/secrets/webhook-signing-secret`)
  await app.press('Edit')
  await app.typeText('Value', lines.join('\n'))
  await app.press('Save')
  await app.getText(/^2 versions/).waitFor()
  await app.press('Edit')
  await app.typeText('Value', lines.join('\n').replace('worker20=on', 'worker20=on \nretries=3'))
  await app.press('In 90 days')
  await app.press('Add tag')
  await app.typeText('Name of tag 1', 'owner')
  await app.typeText('Value of tag 1', 'checkout')
  await app.press('Save')
  await app.pressRow('Versions')
  await app.press('Compare latest two')
  await app.getText(/lines differ/).waitFor()
  await app.getText(/^Saved a new version/).waitFor({ state: 'hidden' })
  await app.capture('secret-compare-long')
})

test('a long history while it loads and after a stop', async ({ app }) => {
  await app.signIn(`${VAULT_URL}/secrets/gateway-api-key`)
  await app.getText(/Over 25 versions/).waitFor()
  await app.controlFakes(({ clouds }) =>
    clouds.commercial.faults.add({ type: 'timeout', matches: ({ url }) => url.search.includes('skiptoken') })
  )
  await app.pressRow('Versions')
  await app.capture('secret-versions-loading')
  await app.press('Stop')
  await app.capture('secret-versions-stopped')
})

test('a name of 127 characters', async ({ app }) => {
  const name = 'payments-reconciliation-nightly-export-'.repeat(2).padEnd(127, 'x')
  await app.signIn('/vaults/kv-sandbox-dev')
  await app.press('New secret')
  await app.typeText('Name', name)
  await app.typeText('Value', 'sample')
  await app.press('In 30 days')
  await app.press('Save')
  await app.getText('prototype-api-key').waitFor()
  await app.capture('long-name-list')
  await app.pressRow(name)
  await app.getText(/^Created /).waitFor({ state: 'hidden' })
  await app.capture('long-name-detail')
  await app.press('Delete')
  await app.capture('long-name-delete')
  await app.press('Cancel')
  await app.press('Edit')
  await app.getField('Value').waitFor()
  await app.capture('long-name-edit')
})
