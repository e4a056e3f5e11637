import { addSecret, getVault } from '@keystow/fake-cloud'
import { THEMES } from '@keystow/ui'
import { screen, within } from '@testing-library/react-native'
import { press, pressRow } from '../support/interactions'
import { createTestEnvironment, renderApp } from '../support/renderApp'

test('7. with thresholds 30/7, a secret that expires in 5 days has a red badge, and so has its vault', async () => {
  const environment = createTestEnvironment()
  const { state } = environment.clouds.usgov
  addSecret(state, getVault(state, 'kv-agency-prod'), { name: 'db-password', values: ['sample'], expiresInDays: 5 })
  await renderApp({ environment, login: 'usGov', url: '/settings/expiry' })
  await press('Remove 1 day before')
  await press('Back')

  const vaultBadge = await screen.findByLabelText('1 expiring, urgent')
  expect(within(vaultBadge).getByText('1')).toHaveStyle({ color: THEMES.light.danger })

  await pressRow('kv-agency-prod')
  const itemBadge = await screen.findByLabelText('Expires in 5 days, urgent')
  expect(within(itemBadge).getByText('5 days')).toHaveStyle({ color: THEMES.light.danger })
})
