import { fireEvent, screen, within } from '@testing-library/react-native'
import { press, typeText } from '../support/interactions'
import { renderApp } from '../support/renderApp'

test('2. an empty subscription shows "No vaults" and New vault, and the wizard makes the vault appear', async () => {
  await renderApp({ login: 'empty' })
  expect(await screen.findByText('No vaults')).toBeOnTheScreen()

  const [newVaultButton] = screen.getAllByRole('button', { name: 'New vault' })
  await fireEvent.press(newVaultButton)
  await typeText('New resource group', 'rg-billing-prod')
  await press('Region: Choose')
  await press(/^West Europe/, 'radio')
  await press('Continue')
  await typeText('Name', 'kv-billing-prod')
  await screen.findByText('Available')
  await press('Continue')
  await screen.findByRole('heading', { name: 'Set up protection' })
  await press('Continue')
  await press('Create vault')
  await screen.findByRole('heading', { name: 'kv-billing-prod is ready' })
  await press('Open vault')
  expect(await screen.findByText('No secrets')).toBeOnTheScreen()

  await press('Back')
  expect(await screen.findByRole('button', { name: /kv-billing-prod/ })).toBeOnTheScreen()
  expect(screen.queryByText('No vaults')).not.toBeOnTheScreen()
})

test('12. the Deleted tab of a purge-protected vault has Purge disabled', async () => {
  await renderApp({ url: '/vaults/kv-payments-prod' })

  await press('Deleted', 'tab')

  const row = within(await screen.findByLabelText('old-gateway-api-key'))
  expect(row.getByRole('button', { name: 'Purge old-gateway-api-key' })).toBeDisabled()
  expect(row.getByText('Purge protection keeps it until that date.')).toBeOnTheScreen()
  expect(row.getByRole('button', { name: 'Recover old-gateway-api-key' })).toBeEnabled()
})
