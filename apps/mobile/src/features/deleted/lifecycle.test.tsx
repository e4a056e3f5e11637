import { findItem, getVault, isWriteRequest, ROLE_IDS } from '@keystow/fake-cloud'
import { screen } from '@testing-library/react-native'
import { advanceTime, press, pressRow, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp } from '../../../tests/support/renderApp'

function createEnvironmentWithoutDataRoles() {
  const environment = createTestEnvironment()
  const { state } = environment.cloud
  state.roleAssignments = state.roleAssignments.filter(({ roleId }) => roleId !== ROLE_IDS.vaultAdministrator)
  return environment
}

describe('Deleted', () => {
  test('a recovered secret shows progress and then moves to the Secrets tab', async () => {
    await renderApp({ url: '/vaults/kv-payments-dev?tab=deleted' })

    await press('Recover load-test-token')

    expect(screen.getByText('Recovering…')).toBeOnTheScreen()
    await screen.findByText('Recovered load-test-token')
    expect(screen.queryByText('load-test-token')).not.toBeOnTheScreen()
    await press('Secrets', 'tab')
    await typeText('Filter secrets', 'load')
    expect(await screen.findByText('load-test-token')).toBeOnTheScreen()
  })

  test('Purge acts only after the name is typed', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-payments-dev?tab=deleted' })
    const secret = findItem(getVault(cloud.state, 'kv-payments-dev'), 'secret', 'load-test-token')
    await press('Purge load-test-token')
    await press('Purge')
    expect(secret.status).toBe('deleted')

    await typeText('Type the name to confirm', 'load-test-token')
    await press('Purge')

    expect(await screen.findByText('Purged load-test-token')).toBeOnTheScreen()
    expect(secret.status).toBe('purged')
  })

  test('Undo brings a deleted secret back', async () => {
    await renderApp({ url: '/vaults/kv-sandbox-dev' })
    await pressRow('prototype-api-key')
    await press('Delete')
    await press('Delete')
    await screen.findByText('No secrets')

    await press('Undo')

    expect(await screen.findByText('Recovered prototype-api-key')).toBeOnTheScreen()
    expect(screen.getByText('prototype-api-key')).toBeOnTheScreen()
  })

  test('a vault is recovered after a warning about its role assignments', async () => {
    await renderApp({ url: '/deleted-vaults' })

    await press('Recover kv-prototype-dev')
    expect(screen.getByText(/but not its role assignments/)).toBeOnTheScreen()
    await press('Recover')

    await press('Open')
    expect(await screen.findByText('maps-api-key')).toBeOnTheScreen()
  })
})

describe('Vault settings', () => {
  test('a failed save of tags keeps the draft, and the retry shows them in the settings', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-sandbox-dev/settings' })
    cloud.faults.add({ type: 'serverError', count: 1, matches: isWriteRequest })
    await press('Edit tags')
    await typeText('Value of tag 1', 'test')
    await press('Save')

    await press('Try again')

    expect(await screen.findByText('env: test')).toBeOnTheScreen()
  })

  test('purge protection is turned on after a warning that it is permanent', async () => {
    await renderApp({ url: '/vaults/kv-sandbox-dev/settings' })

    await press('Turn on purge protection')
    expect(screen.getByText(/It can never be turned off/)).toBeOnTheScreen()
    await press('Turn on')

    expect(await screen.findByText('On')).toBeOnTheScreen()
  })

  test('a deleted vault leaves the list and appears under Deleted vaults', async () => {
    await renderApp({ url: '/vaults/kv-sandbox-dev/settings' })

    await press('Delete vault')
    await typeText('Type the name to confirm', 'kv-sandbox-dev')
    await press('Delete')

    await screen.findByText('Deleted kv-sandbox-dev')
    expect(screen.queryByText('kv-sandbox-dev')).not.toBeOnTheScreen()
    await press('Show')
    expect(await screen.findByLabelText('kv-sandbox-dev')).toBeOnTheScreen()
  })

  test('Give me access shows the role, assigns it and opens the secrets', async () => {
    await renderApp({ url: '/vaults/kv-sandbox-dev', environment: createEnvironmentWithoutDataRoles() })

    await press('Give me access')
    expect(await screen.findByText('Key Vault Administrator')).toBeOnTheScreen()
    await press('Assign the role')
    await press('Done')

    expect(await screen.findByText('prototype-api-key')).toBeOnTheScreen()
  })

  test('a contributor is told which role to ask for and is not offered access', async () => {
    await renderApp({ url: '/vaults/kv-sandbox-dev', login: 'guest', environment: createEnvironmentWithoutDataRoles() })

    await screen.findByText('Ask an owner of the vault for a role such as Key Vault Administrator.')
    await advanceTime(1000)
    expect(screen.queryByText('Give me access')).not.toBeOnTheScreen()
  })
})
