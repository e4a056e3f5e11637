import { expect, test } from '../support/test'

const FIELD = 'Search all vaults'
const LONG_NAME = 'payments-reconciliation-nightly-export-'.repeat(4).slice(0, 127)

test('search results and filters', async ({ app }) => {
  await app.signIn('/search')
  await expect(app.getText('Find anything in any vault')).toBeVisible()
  await app.capture('search-empty')
  await app.typeText(FIELD, 'pay')
  await expect(app.getText('payouts-client-secret')).toBeVisible()
  await app.capture('search-results')
  await app.typeText(FIELD, 'conection orders')
  await expect(app.getText('Showing results for “connection orders”.')).toBeVisible()
  await app.capture('search-near-matches')
  await app.typeText(FIELD, 'team=platform')
  await app.capture('search-tags')
  await app.press('Status: Any status')
  await app.capture('search-filter')
  await app.press('Expired', 'radio')
  await app.typeText(FIELD, 'zebra')
  await expect(app.getText('Nothing matches')).toBeVisible()
  await app.capture('search-no-match')

  await app.press('Clear filters')
  await app.controlFakes(({ device }) => device.connectivity.setOffline(true))
  await app.typeText(FIELD, 'smtp')
  await expect(app.getText('smtp-password')).toBeVisible()
  await app.capture('search-offline')
  await app.pressRow('smtp-password')
  await expect(app.getText('Secret in kv-payments-prod')).toBeVisible()
  await app.capture('search-item')
})

test('favourites, recent items and URIs', async ({ app }) => {
  await app.signIn('/vaults/kv-payments-prod/secrets/orders-db-connection')
  await app.press('Add to favourites')
  await expect(app.getText('Details')).toBeVisible()
  await app.open('/search')
  await app.typeText(FIELD, 'https://kv-payments-prod.vault.azure.net/secrets/smtp-password')
  await expect(app.getText('Details')).toBeVisible()
  await app.open('/search')
  await expect(app.getText('smtp-password')).toBeVisible()
  await app.capture('search-shortcuts')

  await app.typeText(FIELD, 'https://kv-paymnts-prod.vault.azure.net/secrets/smtp-password')
  await expect(app.getText('No vault answers at this address')).toBeVisible()
  await app.capture('search-uri-unreachable')
  await app.typeText(FIELD, 'https://kv-agency-prod.vault.usgovcloudapi.net')
  await app.capture('search-uri-other-cloud')
  await app.controlFakes(({ clouds }) => clouds.commercial.faults.add({ type: 'timeout' }))
  await app.typeText(FIELD, `https://kv-partner-prod.vault.azure.net/secrets/${LONG_NAME}`)
  await expect(app.getText('Still waiting for Azure…')).toBeVisible()
  await app.capture('search-uri-slow')
})

test('another query starts at the top of the results', async ({ app, page }) => {
  await app.signIn('/', 'Account with 200 vaults')
  await app.press('Search', 'tab')
  await expect(app.getText('200 of 200 vaults read')).toBeVisible()
  await app.typeText(FIELD, 'cat')
  await app.press('Show more')
  await app.capture('search-more')

  await app.typeText(FIELD, 'catalog')

  await expect(page.getByRole('heading', { name: 'Vaults', exact: true })).toBeInViewport()
})
