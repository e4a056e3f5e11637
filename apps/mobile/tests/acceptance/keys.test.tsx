import { screen } from '@testing-library/react-native'
import { press, typeText } from '../support/interactions'
import { renderApp } from '../support/renderApp'

const KEY_GENERATION_TIMEOUT_MS = 20_000

test('8. encrypting "hi" with an RSA 2048 key and then decrypting gives "hi"', async () => {
  await renderApp({ url: '/vaults/kv-payments-dev/keys/test-encryption' })
  await screen.findByText('RSA · 2048 bits', {}, { timeout: KEY_GENERATION_TIMEOUT_MS })
  await press('Playground')
  await typeText('Plaintext', 'hi')
  await press('Run')

  await press('Decrypt this')
  await press('Run')

  expect(await screen.findByRole('button', { name: 'Encrypt this' })).toBeOnTheScreen()
  expect(screen.getByText('hi')).toBeOnTheScreen()
})
