import { expect, test } from '../support/test'

const FIELD = 'Search all vaults'

test('search results and filters', async ({ app }) => {
  await app.signIn('/search')
  await expect(app.getText('Find anything in any vault')).toBeVisible()
  await app.capture('search-empty')
  await app.typeText(FIELD, 'pay')
  await app.capture('search-results')
  await app.typeText(FIELD, 'conection orders')
  await app.capture('search-near-matches')
  await app.typeText(FIELD, 'team=platform')
  await app.capture('search-tags')
  await app.press('Status: Any status')
  await app.capture('search-filter')
  await app.press('Expired', 'radio')
  await app.typeText(FIELD, 'zebra')
  await app.capture('search-no-match')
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
})
