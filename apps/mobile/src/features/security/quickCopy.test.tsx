import { screen } from '@testing-library/react-native'
import { advanceTime, press, setAppState } from '../../../tests/support/interactions'
import { renderApp } from '../../../tests/support/renderApp'

async function unlockWithFavorite() {
  const { environment, view } = await renderApp({ url: '/vaults/kv-payments-prod/secrets/smtp-password' })
  await press('Add to favourites')
  await screen.findByRole('button', { name: 'Remove from favourites' })
  await setAppState('background')
  await view.unmount()
  jest.setSystemTime(Date.now() + 3_600_000)
  await setAppState('active')

  const app = await renderApp({ environment, login: null })
  await screen.findByRole('heading', { name: 'Copy a favourite' })
  return app
}

test('from a locked launch, copying a favourite takes one tap and one authentication', async () => {
  const { device } = await unlockWithFavorite()

  await press(/smtp-password/)

  await screen.findByText(/^Clipboard clears in/)
  expect(device.clipboard.getText()).toBe('sample-smtp-568b')
  expect(device.userAuthentication.prompts).toHaveLength(1)
})

test.each([
  ['after 20 seconds', () => advanceTime(20_000)],
  ['when the user leaves the app', () => setAppState('background').then(() => setAppState('active'))],
])('the offer to copy without another prompt ends %s', async (_description, endOffer) => {
  await unlockWithFavorite()

  await endOffer()

  expect(screen.queryByRole('heading', { name: 'Copy a favourite' })).not.toBeOnTheScreen()
})
