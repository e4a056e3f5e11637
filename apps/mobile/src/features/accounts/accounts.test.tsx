import { isWriteRequest, MFA_CLAIMS } from '@keystow/fake-cloud'
import { screen } from '@testing-library/react-native'
import { advanceTime, press, pressRow, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp, storeAccount } from '../../../tests/support/renderApp'

async function renderWithTwoAccounts(url) {
  const environment = createTestEnvironment()
  await storeAccount(environment, 'usGov')
  return renderApp({ environment, url })
}

describe('sign-in', () => {
  test.each([
    ['Tenant (optional)', 'not a tenant', /Enter a tenant ID or a domain/],
    ['Client ID', '1234', /Enter the Application \(client\) ID/],
  ])('an invalid %s is refused at its field', async (label, text, message) => {
    const { authorizationRequests } = await renderApp({ login: null, url: '/sign-in' })
    await press('Use my own app registration', 'switch')
    await typeText(label, text)
    await press('Continue')

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(authorizationRequests).toEqual([])
  })

  test("the chosen cloud, tenant and client ID reach that cloud's sign-in page", async () => {
    const { environment, authorizationRequests } = await renderApp({ login: null, url: '/sign-in' })
    environment.nextLogin = 'cancel'
    await press(/China/, 'radio')
    await typeText('Tenant (optional)', ' example.cn ')
    await typeText('Client ID', '22222222-2222-4222-8222-000000000002')
    await press('Continue')

    expect(authorizationRequests).toMatchObject([
      {
        authorizationEndpoint: 'https://login.partner.microsoftonline.cn/example.cn/oauth2/v2.0/authorize',
        clientId: '22222222-2222-4222-8222-000000000002',
        scopes: ['https://management.chinacloudapi.cn/.default', 'openid', 'profile', 'offline_access'],
      },
    ])
  })

  test('a cancelled sign-in returns to the form and says so', async () => {
    const { environment } = await renderApp({ login: null, url: '/sign-in' })
    environment.nextLogin = 'cancel'
    await press('Continue')

    expect(await screen.findByText('Sign-in was cancelled')).toBeOnTheScreen()
  })

  test('missing admin consent says whom to ask', async () => {
    const { environment } = await renderApp({ login: null, url: '/sign-in' })
    environment.nextLogin = 'consentRequired'
    await press('Continue')

    expect(await screen.findByText('An administrator must approve Keystow')).toBeOnTheScreen()
  })

  test('a failure is no longer shown once another cloud is chosen', async () => {
    const { environment } = await renderApp({ login: null, url: '/sign-in' })
    environment.nextLogin = 'consentRequired'
    await press('Continue')
    await screen.findByText('An administrator must approve Keystow')

    await press(/China/, 'radio')

    expect(screen.queryByText('An administrator must approve Keystow')).not.toBeOnTheScreen()
  })

  test("a guest tenant's vaults appear after its own sign-in", async () => {
    await renderApp({ login: 'guest' })
    expect(await screen.findByText('Partner Inc needs its own sign-in')).toBeOnTheScreen()
    expect(await screen.findByText('kv-payments-dev')).toBeOnTheScreen()

    await press('Sign in')

    expect(await screen.findByText('kv-partner-prod')).toBeOnTheScreen()
  })

  test('a claims challenge signs in with the claims and then saves the draft', async () => {
    const { cloud, authorizationRequests } = await renderApp({ url: '/vaults/kv-sandbox-dev/new-secret' })
    cloud.faults.add({ type: 'claimsChallenge', matches: isWriteRequest, count: 1 })
    await typeText('Name', 'pager-token')
    await typeText('Value', 'hunter2')
    await press('Save')

    await press('Sign in')

    expect(await screen.findByText('Created pager-token')).toBeOnTheScreen()
    expect(authorizationRequests.at(-1).extraParameters).toEqual({
      claims: MFA_CLAIMS,
      login_hint: 'oncall@example.com',
    })
  })

  test("another user's sign-in does not replace a revoked one", async () => {
    const environment = createTestEnvironment()
    await storeAccount(environment, 'full')
    environment.logins.full.user.grantGeneration += 1
    environment.nextLogin = environment.logins.readOnly
    await renderApp({ environment, login: null })

    await press('Sign in')

    expect(await screen.findByText('That was a different account')).toBeOnTheScreen()
  })
})

describe('accounts', () => {
  test('a response that arrives after a switch does not appear under the other account', async () => {
    const environment = createTestEnvironment()
    await storeAccount(environment, 'usGov')
    environment.cloud.faults.add({ type: 'slow', delayMs: 5000 })
    await renderApp({ environment, url: '/settings/accounts' })

    await pressRow('admin@agency.example')
    await screen.findByText('kv-agency-prod')
    await advanceTime(30_000)

    expect(screen.queryByText('kv-payments-prod')).not.toBeOnTheScreen()
  })

  test('a switch that cannot be stored is reported', async () => {
    const { services } = await renderWithTwoAccounts('/settings/accounts')
    await screen.findByText('admin@agency.example')
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'))

    await pressRow('admin@agency.example')

    expect(await screen.findByText("Couldn't switch accounts. Try again.")).toBeOnTheScreen()
  })

  test("removal erases the account's tokens and stored data, and keeps the other account's", async () => {
    const { services, getScope } = await renderWithTwoAccounts('/settings/accounts')
    await screen.findByText('oncall@example.com')
    await getScope().storage.setItem('entry', 'data')

    await press('Remove oncall@example.com')
    await press('Remove')
    await advanceTime(10_000)

    const keys = [...(await services.storage.getAllKeys()), ...(await services.secureStorage.getAllKeys())]
    expect(new Set(keys.filter((key) => key.startsWith('account.')).map((key) => key.split('.')[1]))).toEqual(
      new Set(['usgov'])
    )
  })

  test('removing the last account returns to the welcome screen', async () => {
    await renderApp({ url: '/settings/accounts' })
    await press('Remove oncall@example.com')
    await press('Remove')

    expect(await screen.findByRole('heading', { name: 'Keystow' })).toBeOnTheScreen()
  })

  test('demo mode stores nothing and sends no request', async () => {
    const { services, cloud } = await renderApp({ login: null })
    const requests = cloud.recordRequests()
    await press('Demo mode')
    await pressRow('kv-payments-prod')
    await press('Add to favourites')
    await advanceTime(10_000)

    const keys = [...(await services.storage.getAllKeys()), ...(await services.secureStorage.getAllKeys())]
    expect(keys.filter((key) => key.startsWith('account'))).toEqual([])
    expect(requests).toEqual([])
  })
})
