import { isWriteRequest } from '@keystow/fake-cloud'
import { act, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { advanceTime, press, pressRow, typeText } from '../../../tests/support/interactions'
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

test("the vault list's search text survives a change between the wide and the narrow layout", async () => {
  await renderApp({ window: TABLET_WINDOW })
  await typeText('Search vaults', 'sandbox')

  await act(() => Dimensions.set({ window: PHONE_WINDOW }))

  expect(screen.getByLabelText('Search vaults')).toHaveDisplayValue('sandbox')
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

describe('a deletion', () => {
  async function openDeletePrompt(fault) {
    const { cloud } = await renderApp({ url: '/vaults/kv-sandbox-dev' })
    await pressRow('prototype-api-key')
    if (fault) cloud.faults.add({ ...fault, matches: isWriteRequest })
    await press('Delete')
  }

  test('is not called slow while its confirmation is open', async () => {
    await openDeletePrompt()
    await advanceTime(6000)
    expect(screen.queryByText('Still waiting for Azure…')).not.toBeOnTheScreen()
  })

  test('that ends after the user has left closes no other screen', async () => {
    await openDeletePrompt({ type: 'slow', delayMs: 3000 })
    await press('Delete')
    await press('Back')

    await advanceTime(4000)

    expect(screen.getByRole('heading', { name: 'kv-sandbox-dev' })).toBeOnTheScreen()
  })

  test('that fails after the user has left is reported in a toast', async () => {
    await openDeletePrompt({ type: 'timeout' })
    await press('Delete')
    await press('Back')

    await advanceTime(31_000)

    expect(screen.getByText(/^Your last change may or may not have gone through/)).toBeOnTheScreen()
  })
})
