import { screen } from '@testing-library/react-native'
import { advanceTime, press, pressRow, typeText } from '../../../tests/support/interactions'
import { renderApp, TABLET_WINDOW } from '../../../tests/support/renderApp'

async function renderSearch(options = {}) {
  const app = await renderApp({ url: '/search', ...options })
  await screen.findByText('7 of 8 vaults read')
  return app
}

const search = (text) => typeText('Search all vaults', text)

test('results are grouped by vault and type', async () => {
  await renderSearch()

  await search('DB orders')

  expect(await screen.findByRole('heading', { name: 'kv-payments-prod · Secrets' })).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'kv-payments-dev · Secrets' })).toBeOnTheScreen()
  expect(screen.getAllByText('orders-db-connection')).toHaveLength(2)
})

test('a status filter narrows the results', async () => {
  await renderSearch()
  await search('password')

  await press('Status: Any status')
  await press('Expired', 'radio')

  expect(await screen.findByText('smtp-password')).toBeOnTheScreen()
  expect(screen.queryByText('registry-password')).not.toBeOnTheScreen()
})

test('a misspelt query shows near matches', async () => {
  await renderSearch()

  await search('webhok')

  expect(await screen.findByText('Showing results for “webhook”.')).toBeOnTheScreen()
  expect(screen.getByText('webhook-signing-secret')).toBeOnTheScreen()
})

test('a favourite is listed after a relaunch', async () => {
  const { environment } = await renderApp({ url: '/vaults/kv-payments-prod/secrets/smtp-password' })
  await press('Add to favourites')
  await screen.findByRole('button', { name: 'Remove from favourites' })
  await screen.unmount()

  await renderSearch({ environment, login: null })

  expect(await screen.findByRole('heading', { name: 'Favourites' })).toBeOnTheScreen()
  expect(screen.getByText('smtp-password')).toBeOnTheScreen()
})

test('on a tablet a result opens beside the list', async () => {
  await renderSearch({ window: TABLET_WINDOW })
  await search('smtp')

  await pressRow('smtp-password')

  expect(await screen.findByText('Secret in kv-payments-prod')).toBeOnTheScreen()
  expect(screen.getByLabelText('Search all vaults')).toHaveDisplayValue('smtp')
})

test('a pasted item URI opens the item', async () => {
  await renderSearch()

  await search('https://kv-payments-prod.vault.azure.net/secrets/smtp-password/0123abcd')

  expect(await screen.findByRole('heading', { name: 'smtp-password' })).toBeOnTheScreen()
})

test('a pasted URI with a mistyped vault name says that no vault answers', async () => {
  await renderSearch()

  await search('https://kv-paymnts-prod.vault.azure.net')

  expect(await screen.findByText('No vault answers at this address')).toBeOnTheScreen()
})

test('a URI that is pasted while a slow one is being checked opens at once', async () => {
  const { cloud } = await renderSearch()
  cloud.faults.add({ type: 'timeout', matches: ({ url }) => url.hostname.startsWith('kv-slow') })
  await search('https://kv-slow.vault.azure.net')

  await search('https://kv-payments-prod.vault.azure.net/secrets/smtp-password')

  expect(await screen.findByRole('heading', { name: 'smtp-password' })).toBeOnTheScreen()
})

test('a pasted URI of another cloud gets a message and no request', async () => {
  const { clouds } = await renderSearch()
  const requests = clouds.usgov.recordRequests()

  await search('https://kv-agency-prod.vault.usgovcloudapi.net')
  await advanceTime(1000)

  expect(screen.getByText('This vault is in another cloud')).toBeOnTheScreen()
  expect(requests).toEqual([])
})
