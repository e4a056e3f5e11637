import { act, screen } from '@testing-library/react-native'
import { advanceTime, press, pressRow, selectOption, setAppState, typeText } from '../support/interactions'
import { renderApp } from '../support/renderApp'

test('3. Reveal prompts for biometrics, and the value stays masked after a cancel', async () => {
  const { device } = await renderApp({ url: '/vaults/kv-payments-prod/secrets/smtp-password' })
  device.userAuthentication.setResult('cancelled')

  await press('Reveal')

  expect(device.userAuthentication.prompts).toEqual(['Reveal smtp-password'])
  expect(screen.getByText('Hidden')).toBeOnTheScreen()
  expect(screen.queryByText(/sample-smtp/)).not.toBeOnTheScreen()
})

test('4. a copied value is gone from the clipboard after 60 s, with the app in the background', async () => {
  const { device } = await renderApp({ url: '/vaults/kv-payments-prod/secrets/webhook-signing-secret' })
  await press('Copy')
  await screen.findByText('Clipboard clears in 60 s')
  await setAppState('background')

  await advanceTime(59_000)
  expect(device.clipboard.store.getState()).toEqual({ text: 'sample-webhook-78q1', isSensitive: true })
  await advanceTime(1000)
  expect(device.clipboard.getText()).toBe('')
})

test('4. a clip copied later from elsewhere survives the 60 s', async () => {
  const { device } = await renderApp({ url: '/vaults/kv-payments-prod/secrets/webhook-signing-secret' })
  await press('Copy')
  await screen.findByText('Clipboard clears in 60 s')

  await act(() => device.clipboard.setText('shopping list'))
  await advanceTime(61_000)

  expect(device.clipboard.getText()).toBe('shopping list')
})

test('5. saving `{a:` as JSON shows an invalid-JSON warning', async () => {
  await renderApp({ url: '/vaults/kv-payments-prod/new-secret' })
  await typeText('Name', 'broken-config')
  await typeText('Value', '{a:')
  await selectOption('Content type', 'JSON')

  await press('Save')

  expect(await screen.findByRole('heading', { name: "The value isn't valid JSON" })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save anyway' })).toBeEnabled()
})

test('6. two edits give three versions, and Compare highlights the differing lines', async () => {
  await renderApp({ url: '/vaults/kv-payments-prod/secrets/webhook-signing-secret' })
  for (const value of ['host=a\nport=1\n', 'host=a\nport=2\n']) {
    await press('Edit')
    await typeText('Value', value)
    await press('Save')
    await advanceTime(2000)
  }

  await pressRow('Versions')
  expect(await screen.findByText('webhook-signing-secret · 3 versions')).toBeOnTheScreen()
  await press('Compare latest two')

  expect(await screen.findByLabelText('Removed: port=1')).toBeOnTheScreen()
  expect(screen.getByLabelText('Added: port=2')).toBeOnTheScreen()
  expect(screen.getAllByLabelText(/^(Removed|Added): /)).toHaveLength(2)
  expect(screen.getAllByText('host=a')).toHaveLength(2)
})
