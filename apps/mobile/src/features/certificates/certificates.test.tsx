import { findItem, getVault, isWriteRequest } from '@keystow/fake-cloud'
import { screen, waitFor } from '@testing-library/react-native'
import { FIXTURE_PASSWORD, readFixture } from '../../../../../packages/core/tests/certificateFixtures'
import { advanceTime, press, pressRow, typeText } from '../../../tests/support/interactions'
import { renderApp } from '../../../tests/support/renderApp'

const VAULT_URL = '/vaults/kv-payments-prod'
const CHECKOUT_URL = `${VAULT_URL}/certificates/checkout-example-com`
/** Real cryptography runs while the fake clock advances, so a wait needs many steps. */
const CRYPTO_WAIT = { timeout: 25_000, interval: 10 }

function findText(text) {
  return screen.findByText(text, {}, CRYPTO_WAIT)
}

function getVersions(cloud, name) {
  return findItem(getVault(cloud.state, 'kv-payments-prod'), 'certificate', name).versions
}

async function chooseFile(device, name, bytes = readFixture(name)) {
  device.files.filesToPick.push({ name, bytes })
  await press(/Choose (another )?file/)
}

describe('detail', () => {
  test('Export public shares the certificate as PEM', async () => {
    const { device } = await renderApp({ url: CHECKOUT_URL })
    await pressRow('Export public')
    await pressRow('PEM')

    const [{ name, content }] = device.files.sharedFiles
    expect([name, Buffer.from(content).toString().split('\n')[0]]).toEqual([
      'checkout-example-com.pem',
      '-----BEGIN CERTIFICATE-----',
    ])
  })

  test('a non-exportable key disables Export private and says why', async () => {
    await renderApp({ url: `${VAULT_URL}/certificates/settlement-example-com` })
    await findText("Its policy doesn't allow exporting the key.")
    expect(screen.getByRole('button', { name: /Export private/ })).toBeDisabled()
  })

  test('Renew now after a lost response adds one version', async () => {
    const { cloud } = await renderApp({ url: CHECKOUT_URL })
    await findText('Export public')
    cloud.faults.add({ type: 'lostResponse', matches: isWriteRequest, count: 1 })

    await press('Renew now')
    await press('Renew')
    await advanceTime(31_000)

    expect(await findText('Certificate issued')).toBeOnTheScreen()
    expect(getVersions(cloud, 'checkout-example-com')).toHaveLength(2)
  })

  test('a renewal that ends after the user has left opens no screen', async () => {
    const { cloud } = await renderApp({ url: CHECKOUT_URL })
    await findText('Export public')
    cloud.faults.add({ type: 'slow', delayMs: 10_000, matches: isWriteRequest })
    await press('Renew now')
    await press('Renew')

    await pressRow('Issuers')
    await advanceTime(11_000)

    expect(screen.queryByText('Certificate request')).toBeNull()
  })

  test("a failed renewal doesn't hide the failure of a later action", async () => {
    const { cloud } = await renderApp({ url: CHECKOUT_URL })
    await findText('Export public')
    cloud.faults.add({ type: 'serverError', matches: isWriteRequest, count: 1 })
    cloud.faults.add({ type: 'forbidden', matches: isWriteRequest })
    await press('Renew now')
    await press('Renew')
    await screen.findByRole('button', { name: 'Try again' }, CRYPTO_WAIT)

    await press('More actions')
    await pressRow('Disable')
    await press('Disable')

    expect(await findText('Your role lacks permission for this action')).toBeOnTheScreen()
  })

  test('a cancelled request shows its status without a refresh', async () => {
    await renderApp({ url: `${VAULT_URL}/certificates/partners-example-com/request` })
    await findText('Waiting for the signed certificate')

    await press('Cancel request')
    await press('Cancel request')

    expect(await findText('Request cancelled')).toBeOnTheScreen()
  })
})

describe('private export', () => {
  async function fillExportForm() {
    const app = await renderApp({ url: `${CHECKOUT_URL}/export` })
    await typeText('Password', 'a long password')
    await typeText('Repeat password', 'a long password')
    return app
  }

  test('a cancelled authentication requests no key', async () => {
    const { device, cloud } = await fillExportForm()
    const requests = cloud.recordRequests()
    device.userAuthentication.setResult('cancelled')

    await press('Export')

    await waitFor(() => expect(device.userAuthentication.prompts).toHaveLength(1))
    expect(requests.filter(({ url }) => url.pathname.startsWith('/secrets/'))).toEqual([])
  })

  test('a passed authentication shares a PFX file', async () => {
    const { device } = await fillExportForm()
    await press('Export')
    await waitFor(
      () => expect(device.files.sharedFiles).toMatchObject([{ name: 'checkout-example-com.pfx' }]),
      CRYPTO_WAIT
    )
  })
})

describe('import', () => {
  test('a wrong password keeps the file, and the right one imports it', async () => {
    const { device, cloud } = await renderApp({ url: `${VAULT_URL}/import-certificate` })
    await chooseFile(device, 'rsa-3des.pfx')
    await typeText('File password', 'incorrect')
    await press('Open file')
    await findText('Wrong password')

    await typeText('File password', FIXTURE_PASSWORD)
    await press('Open file')
    await press('Import')

    expect(await findText('Imported rsa-example-com')).toBeOnTheScreen()
    expect(getVersions(cloud, 'rsa-example-com')).toHaveLength(1)
  })

  test('another file replaces the name that was suggested for the first', async () => {
    const { device } = await renderApp({ url: `${VAULT_URL}/import-certificate` })
    await chooseFile(device, 'chain.pem')
    await screen.findByDisplayValue('www-example-com')

    await chooseFile(device, 'crlf.pem')

    expect(await screen.findByDisplayValue('rsa-example-com')).toBeOnTheScreen()
  })

  test("a secret's name is refused for a certificate", async () => {
    const { device } = await renderApp({ url: `${VAULT_URL}/import-certificate?name=checkout-config` })
    await chooseFile(device, 'chain.pem')
    await press('Import')
    expect(await findText('A secret in this vault has this name.')).toBeOnTheScreen()
  })

  test('a file over 1 MB gets its own message and keeps the typed name', async () => {
    const { device } = await renderApp({ url: `${VAULT_URL}/import-certificate` })
    await chooseFile(device, 'chain.pem')
    await typeText('Name', 'typed-name')

    await chooseFile(device, 'large.pfx', new Uint8Array(1024 * 1024 + 1))
    await findText('This file is over 1 MB')
    device.files.filesToPick.push({ name: 'crlf.pem', bytes: readFixture('crlf.pem') })
    await press('Choose file')

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('typed-name')
  })
})

describe('wizard', () => {
  async function fillSubjectStep(subject) {
    await press('Continue')
    await typeText('Name', 'status')
    await typeText('Subject', subject)
    await press('Continue')
  }

  test('an invalid subject keeps the user on its step', async () => {
    await renderApp({ url: `${VAULT_URL}/new-certificate` })
    await fillSubjectStep('XX=status')
    expect(await findText(/^Enter a host name, or a name such as/)).toBeOnTheScreen()
  })

  test('a refused request keeps the draft, and a retry sends the host name as subject and alternative name', async () => {
    const { cloud } = await renderApp({ url: `${VAULT_URL}/new-certificate` })
    await fillSubjectStep('status.example.com')
    await press('EC', 'radio')
    await press('Continue')
    await findText('Plan its renewal')
    await press('Continue')
    cloud.faults.add({ type: 'forbidden', matches: isWriteRequest, count: 1 })

    await press('Request')
    await findText('Your role lacks permission for this action')
    await press('Request')

    await findText('Certificate issued')
    expect(getVersions(cloud, 'status')[0].content.policy.x509_props).toMatchObject({
      subject: 'CN=status.example.com',
      sans: { dns_names: ['status.example.com'] },
    })
  })
})

test('a saved policy shows on the detail', async () => {
  await renderApp({ url: CHECKOUT_URL })
  await pressRow('Policy')
  await typeText('Validity in months', '6')
  await press('Save')
  expect(await findText(/digicert-prod · 6 months/)).toBeOnTheScreen()
})

test("changing an issuer's password asks for authentication", async () => {
  const { device } = await renderApp({ url: `${VAULT_URL}/issuers/edit?id=digicert-prod` })
  await typeText('Password or API key', 'new-api-key')
  await press('Save')

  await findText('Saved digicert-prod')
  expect(device.userAuthentication.prompts).toEqual(['Change the password of digicert-prod'])
})

test('an issuer cannot take the name that stands for self-signed', async () => {
  await renderApp({ url: `${VAULT_URL}/issuers/edit` })
  await typeText('Name', 'self')
  await press('Save')
  expect(await findText('Azure reserves this name. Choose another.')).toBeOnTheScreen()
})

test('an added contact shows in the list', async () => {
  await renderApp({ url: `${VAULT_URL}/contacts` })
  await press('Add contact')
  await typeText('E-mail', 'new@example.com')
  await press('Save')
  expect(await findText('new@example.com')).toBeOnTheScreen()
})
