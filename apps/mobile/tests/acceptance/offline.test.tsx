import { screen } from '@testing-library/react-native'
import { press, typeText } from '../support/interactions'
import { relaunchOffline } from '../support/relaunch'

test('11. in airplane mode, search finds cached item names and Create is disabled', async () => {
  await relaunchOffline({ url: '/search' })

  await typeText('Search all vaults', 'smtp')
  expect(await screen.findByRole('button', { name: /smtp-password/ })).toBeOnTheScreen()

  await press('Vaults', 'tab')
  await press(/kv-payments-prod/)
  expect(await screen.findByRole('button', { name: 'New secret' })).toBeDisabled()
  expect(screen.getByText("You're offline. Saved data is read-only.")).toBeOnTheScreen()
})
