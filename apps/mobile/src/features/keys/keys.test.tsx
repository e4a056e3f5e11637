import { findItem, getVault, isWriteRequest } from '@keystow/fake-cloud'
import { screen } from '@testing-library/react-native'
import EC_JWK from '../../../../../dev/fixtures/keys/ec-private.jwk.json'
import RSA_JWK from '../../../../../dev/fixtures/keys/rsa-private.jwk.json'
import { advanceTime, press, pressRow, selectOption, setAppState, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp } from '../../../tests/support/renderApp'

const getVersions = (cloud, vaultName, name) => findItem(getVault(cloud.state, vaultName), 'key', name).versions

describe('new key', () => {
  test('a Standard vault disables the HSM types and says why', async () => {
    await renderApp({ url: '/vaults/kv-payments-dev/new-key' })

    expect(await screen.findByRole('radio', { name: /^RSA-HSM/ })).toBeDisabled()
    expect(screen.getByText('HSM keys need a Premium vault. This one is Standard.')).toBeOnTheScreen()
  })

  test('an EC key is created with its curve and only the operations that fit it', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-payments-prod/new-key' })
    await typeText('Name', 'orders-signing')
    await press(/^EC-HSM/, 'radio')
    await press('P-384', 'radio')

    await press('Create key')

    await screen.findByText('Created orders-signing')
    expect(getVersions(cloud, 'kv-payments-prod', 'orders-signing')).toMatchObject([
      { content: { kty: 'EC-HSM', curve: 'P-384', operations: ['sign', 'verify'] } },
    ])
  })

  test('a pasted private key is replaced by its summary, with screen capture blocked', async () => {
    const { device } = await renderApp({ url: '/vaults/kv-payments-dev/new-key' })
    await press('Import a JWK', 'radio')

    await typeText('Private key', JSON.stringify(EC_JWK))

    expect(screen.getByText('EC · P-256')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Private key')).not.toBeOnTheScreen()
    expect(device.screenProtection.isCaptureBlocked()).toBe(true)
  })

  test('a JWK file is imported', async () => {
    const { cloud, device } = await renderApp({ url: '/vaults/kv-payments-dev/new-key' })
    device.files.filesToPick.push({ name: 'key.json', bytes: Buffer.from(JSON.stringify(RSA_JWK)) })
    await press('Import a JWK', 'radio')
    await typeText('Name', 'partner')
    await press('Choose a file')
    await screen.findByText('RSA · 2048 bits')

    await press('Import key')

    await screen.findByText('Imported partner')
    expect(getVersions(cloud, 'kv-payments-dev', 'partner')[0].content.material).toEqual(RSA_JWK)
  })
})

describe('detail', () => {
  test('the public key of a P-256K key is shared as PEM', async () => {
    const { device } = await renderApp({ url: '/vaults/kv-payments-prod/keys/ledger-signing' })
    await press('Public key')

    await press(/^Share as PEM/)

    expect(device.files.sharedFiles).toMatchObject([
      { name: 'ledger-signing.pem', content: expect.stringMatching(/^-----BEGIN PUBLIC KEY-----\n/) },
    ])
  })

  test('a rotation whose response is lost adds one version and reports success', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-identity-prod/keys/token-signing' })
    cloud.faults.add({ type: 'lostResponse', count: 1, matches: isWriteRequest })

    await press('Rotate now')
    await press('Rotate')
    await advanceTime(30_500)

    expect(await screen.findByText(/^Rotated to version/)).toBeOnTheScreen()
    expect(getVersions(cloud, 'kv-identity-prod', 'token-signing')).toHaveLength(3)
  })

  test('a rotation long after an unconfirmed one adds a version of its own', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-identity-prod/keys/token-signing' })
    const countVersions = () => getVersions(cloud, 'kv-identity-prod', 'token-signing').length
    cloud.faults.add({ type: 'lostResponse', count: 1, matches: isWriteRequest })
    cloud.faults.add({ type: 'serverError', count: 1, matches: () => countVersions() === 3 })
    await press('Rotate now')
    await press('Rotate')
    await advanceTime(16 * 60_000)
    await screen.findByText(/may or may not have gone through/)

    await press('Rotate now')
    await press('Rotate')

    expect(await screen.findByText(/^Rotated to version/)).toBeOnTheScreen()
    expect(countVersions()).toBe(4)
  })

  test("a rotation's failure replaces an earlier deletion's", async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-identity-prod/keys/token-signing' })
    cloud.faults.add({ type: 'forbidden', matches: ({ method }) => method === 'DELETE' })
    cloud.faults.add({ type: 'serverError', matches: isWriteRequest })
    await press('Delete')
    await press('Delete')
    await screen.findByText('Your role lacks permission for this action')

    await press('Rotate now')
    await press('Rotate')

    expect(await screen.findByText('Azure has a problem')).toBeOnTheScreen()
  })

  test('a removed operation disappears from the detail', async () => {
    await renderApp({ url: '/vaults/kv-identity-prod/keys/token-signing' })
    await screen.findByText('Sign')
    await press('More actions')
    await press('Change permitted operations')
    await press('Sign', 'checkbox')

    await press('Save')
    await advanceTime(1000)

    expect(screen.getByText('Verify')).toBeOnTheScreen()
    expect(screen.queryByText('Sign')).not.toBeOnTheScreen()
  })
})

describe('rotation policy', () => {
  test('durations in months and years survive an edit of another field', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-payments-prod/keys/receipt-signing' })
    await pressRow('Rotation policy')
    await typeText('Lifetime', '3')

    await press('Save')

    await screen.findByText('Saved the rotation policy')
    expect(getVersions(cloud, 'kv-payments-prod', 'receipt-signing')[0].content.rotationPolicy).toMatchObject({
      lifetimeActions: [{ trigger: { timeAfterCreate: 'P1Y' } }, { trigger: { timeBeforeExpiry: 'P2M' } }],
      attributes: { expiryTime: 'P3Y' },
    })
  })

  test("an interval below Azure's minimum is marked at its field", async () => {
    await renderApp({ url: '/vaults/kv-payments-prod/keys/card-data-encryption/rotation' })
    await typeText('Rotate every', '6')
    expect(screen.getByRole('alert', { name: 'The minimum is 7 days.' })).toBeOnTheScreen()
  })
})

describe('playground', () => {
  /** The key gets fixed material, which saves generating it. */
  async function openPlayground() {
    const environment = createTestEnvironment()
    getVersions(environment.cloud, 'kv-payments-dev', 'test-encryption')[1].content.material = RSA_JWK
    return renderApp({ environment, url: '/vaults/kv-payments-dev/keys/test-encryption/playground' })
  }

  async function prepareDecryption(plaintext) {
    await typeText('Plaintext', plaintext)
    await press('Run')
    await press('Decrypt this')
  }

  test('input that is too long states the limit for the key and algorithm', async () => {
    await openPlayground()
    await typeText('Plaintext', 'a'.repeat(215))
    await selectOption('Algorithm', 'RSA-OAEP')

    await press('Run')

    expect(await screen.findByText('With RSA-OAEP, this key takes 214 bytes at most. This is 215.')).toBeOnTheScreen()
  })

  test('nothing is decrypted when the user cancels the authentication', async () => {
    const { cloud, device } = await openPlayground()
    await prepareDecryption('hi')
    device.userAuthentication.setResult('cancelled')
    const requests = cloud.recordRequests()

    await press('Run')
    await advanceTime(1000)

    expect(device.userAuthentication.prompts).toEqual(['Decrypt with test-encryption'])
    expect(requests.filter(isWriteRequest)).toEqual([])
  })

  test('plaintext that is not UTF-8 is copied in base64 as a sensitive clip', async () => {
    const { device } = await openPlayground()
    await press('Base64', 'radio')
    await prepareDecryption('//4=')
    await press('Run')

    await press('Copy')
    await advanceTime(100)

    expect(device.clipboard.store.getState()).toEqual({ text: '//4=', isSensitive: true })
  })

  test('plaintext disappears when the user leaves the app', async () => {
    await openPlayground()
    await prepareDecryption('hi')
    await press('Run')
    await screen.findByText('hi')

    await setAppState('background')
    await setAppState('active')

    expect(screen.queryByText('hi', { includeHiddenElements: true })).not.toBeOnTheScreen()
  })

  test('plaintext that was carried into the input is cleared when the user leaves the app', async () => {
    await openPlayground()
    await prepareDecryption('hi')
    await press('Run')
    await press('Encrypt this')
    expect(screen.getByLabelText('Plaintext')).toHaveDisplayValue('hi')

    await setAppState('background')
    await setAppState('active')

    expect(screen.getByLabelText('Plaintext')).toHaveDisplayValue('')
  })
})
