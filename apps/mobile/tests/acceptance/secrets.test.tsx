import { screen } from '@testing-library/react-native'
import { press, selectOption, typeText } from '../support/interactions'
import { renderApp } from '../support/renderApp'

test('3. Reveal prompts for biometrics, and the value stays masked after a cancel', async () => {
  const { device } = await renderApp({ url: '/vaults/kv-payments-prod/secrets/smtp-password' })
  device.userAuthentication.setResult('cancelled')

  await press('Reveal')

  expect(device.userAuthentication.prompts).toEqual(['Reveal smtp-password'])
  expect(screen.getByText('Hidden')).toBeOnTheScreen()
  expect(screen.queryByText(/sample-smtp/)).not.toBeOnTheScreen()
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
