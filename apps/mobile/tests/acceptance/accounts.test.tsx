import { screen } from '@testing-library/react-native'
import { press } from '../support/interactions'
import { renderApp } from '../support/renderApp'

test('1. demo mode shows sample vaults under a banner, and a later sign-in shows only real data', async () => {
  const { environment, logins } = await renderApp({ login: null })

  await press('Demo mode')
  expect(await screen.findByText('kv-payments-prod')).toBeOnTheScreen()
  expect(screen.getByText('Demo mode with sample data')).toBeOnTheScreen()

  environment.nextLogin = logins.usGov
  await press('Exit demo')
  await press('Sign in')
  await press(/US Gov/, 'radio')
  await press('Continue')

  expect(await screen.findByText('kv-agency-prod')).toBeOnTheScreen()
  expect(screen.queryByText('kv-payments-prod')).not.toBeOnTheScreen()
  expect(screen.queryByText('Demo mode with sample data')).not.toBeOnTheScreen()
})
