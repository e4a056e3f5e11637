import { isWriteRequest, ROLE_IDS } from '@keystow/fake-cloud'
import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { advanceTime, press, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp } from '../../../tests/support/renderApp'

async function goToStep(stepNumber) {
  await press('Continue')
  await screen.findByText(`Step ${stepNumber} of 4`)
}

async function openNameStep({ subscription = 'Development', ...options } = {}) {
  const app = await renderApp({ url: '/new-vault', ...options })
  if (subscription) {
    await press('Subscription: Choose')
    await press(subscription, 'radio')
  }
  await press('Resource group: Choose')
  await press(/^rg-billing/, 'radio')
  await goToStep(2)
  return app
}

async function openReviewStep(options) {
  const app = await openNameStep(options)
  await typeText('Name', 'kv-billing')
  await screen.findByText('Available')
  await goToStep(3)
  await goToStep(4)
  return app
}

afterEach(() => jest.restoreAllMocks())

test("a deleted vault's name stops the wizard and says what to do", async () => {
  await openNameStep()

  await typeText('Name', 'kv-prototype-dev')

  expect(await screen.findByText(/^A deleted vault has this name. Recover or purge it/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
})

test('going back keeps the answers', async () => {
  await openNameStep()
  await press(/^kv-billing-dev-001/)

  await press('Previous step')
  expect(screen.getByRole('button', { name: 'Region: West Europe' })).toBeOnTheScreen()
  await goToStep(2)
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('kv-billing-dev-001')
})

test("Android's back button goes one step back", async () => {
  await openNameStep()
  await press('Previous step')
  jest.replaceProperty(Platform, 'OS', 'android')
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await goToStep(2)

  await act(async () => addListener.mock.lastCall[1]())

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen()
})

test('a retention outside 7 to 90 days is refused', async () => {
  await openReviewStep()
  await press('Back')

  await typeText('Retention in days', '6')
  await press('Continue')

  expect(await screen.findByText('Enter a whole number from 7 to 90.')).toBeOnTheScreen()
})

test('a denial names the policy and leads back to the answers', async () => {
  await openReviewStep({ subscription: 'Production' })

  await press('Create vault')

  expect(await screen.findByText(/The policy is "Key vaults must have purge protection"/)).toBeOnTheScreen()
  await press('Change your answers')
  expect(screen.getByText('kv-billing')).toBeOnTheScreen()
})

test('a contributor gets the vault and is told which role to ask for', async () => {
  const environment = createTestEnvironment()
  const { state } = environment.cloud
  state.roleAssignments = state.roleAssignments.filter(({ roleId }) => roleId !== ROLE_IDS.vaultAdministrator)
  await openReviewStep({ environment, login: 'guest', subscription: null })

  await press('Create vault')

  expect(await screen.findByText(/ask an owner .* for the Key Vault Administrator role/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Open vault' })).toBeEnabled()
})

test('after a lost response, Try again finds the vault without a second PUT', async () => {
  const { cloud } = await openReviewStep()
  const requests = cloud.recordRequests()
  cloud.faults.add({ type: 'lostResponse', matches: isWriteRequest })
  cloud.faults.add({ type: 'unreachable', matches: () => requests.some(isWriteRequest) })
  await press('Create vault')
  await advanceTime(31_000)
  await screen.findByRole('heading', { name: "kv-billing isn't confirmed yet" })
  cloud.faults.clear()

  await press('Try again')

  expect(await screen.findByRole('heading', { name: 'kv-billing is ready' })).toBeOnTheScreen()
  expect(requests.filter(isWriteRequest)).toHaveLength(1)
})

test('a creation that fails after the user has left names the vault in a toast', async () => {
  const { cloud } = await openReviewStep()
  cloud.faults.add({ type: 'timeout', matches: isWriteRequest })
  await press('Create vault')
  await press('Close')

  await advanceTime(31_000)

  expect(screen.getByText('kv-billing may or may not have been created')).toBeOnTheScreen()
})
