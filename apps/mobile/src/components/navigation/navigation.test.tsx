import { act, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { press, pressRow, typeText } from '../../../tests/support/interactions'
import { PHONE_WINDOW, renderApp, TABLET_WINDOW } from '../../../tests/support/renderApp'
import { redirectSystemPath } from '../../app/+native-intent'

test.each([
  ['a missing item', '/vaults/kv-payments-prod/secrets/missing', 'full', 'Not in this vault'],
  ["another account's item", '/vaults/kv-payments-prod/secrets/smtp-password', 'usGov', 'Vault not found'],
  ['an item, without an account,', '/vaults/kv-payments-prod/secrets/smtp-password', null, 'Keystow'],
  ['no screen', '/nothing/here', 'full', 'This link leads nowhere'],
])('a deep link to %s ends in a clear screen', async (_description, url, login, heading) => {
  await renderApp({ url, login })
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen()
})

test('the router ignores the sign-in redirect', () => {
  const paths = ['keystow://auth/?code=a', 'keystow-dev://auth?code=a', 'keystow://vaults/auth']
  expect(paths.map((path) => redirectSystemPath({ path }))).toEqual([null, null, 'keystow://vaults/auth'])
})

test('a screen that throws shows the error boundary without the message', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const { getScope } = await renderApp({ url: '/vaults/kv-payments-prod/secrets/smtp-password' })
  await screen.findByText('Hidden')

  const item = {
    kind: 'secret',
    vaultName: 'kv-payments-prod',
    name: 'smtp-password',
    expires: null,
    notBefore: null,
    tags: null,
  }
  await act(() => getScope().inventory.upsertItem(item))

  expect(await screen.findByRole('heading', { name: 'This screen stopped working' })).toBeOnTheScreen()
  consoleError.mockRestore()
})

test('a tablet shows the vault list beside the open vault', async () => {
  await renderApp({ window: TABLET_WINDOW })
  await pressRow('kv-sandbox-dev')

  expect(await screen.findByText('prototype-api-key')).toBeOnTheScreen()
  expect(screen.getByText('kv-payments-prod')).toBeOnTheScreen()
})

test('a draft survives a change between the wide and the narrow layout', async () => {
  await renderApp({ window: TABLET_WINDOW, url: '/vaults/kv-sandbox-dev/new-secret' })
  await typeText('Name', 'pager-token')

  await act(() => Dimensions.set({ window: PHONE_WINDOW }))

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('pager-token')
})

test('on a tablet, discarding a draft opens the selected vault', async () => {
  await renderApp({ window: TABLET_WINDOW, url: '/vaults/kv-sandbox-dev/new-secret' })
  await typeText('Name', 'pager-token')

  await pressRow('kv-payments-dev')
  await press('Discard')

  expect(await screen.findByRole('heading', { name: 'kv-payments-dev' })).toBeOnTheScreen()
  expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).not.toBeOnTheScreen()
})

test('on a tablet, selecting another vault asks before it discards a draft', async () => {
  await renderApp({ window: TABLET_WINDOW, url: '/vaults/kv-sandbox-dev/new-secret' })
  await typeText('Name', 'pager-token')

  await pressRow('kv-payments-dev')
  await press('Keep editing')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('pager-token')
})
