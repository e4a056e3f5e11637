import { getVault, isWriteRequest } from '@keystow/fake-cloud'
import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, press, pressRow, typeText } from '../../../tests/support/interactions'
import { createTestEnvironment, renderApp } from '../../../tests/support/renderApp'

const getAcls = (cloud, vaultName = 'kv-data-prod') => getVault(cloud.state, vaultName).properties.networkAcls
const getIpRules = (cloud) => getAcls(cloud).ipRules.map(({ value }) => value)

async function addAddresses(text) {
  await press(/^IP rules/, 'tab')
  await press('Add addresses')
  await typeText('Addresses or ranges', text)
  await press('Add')
}

describe('Allow my IP', () => {
  test('leads from a blocked vault to a readable secret', async () => {
    await renderApp({ url: '/vaults/kv-data-prod' })

    await press('Allow my IP')
    await press('Allow 203.0.113.24')
    await pressRow('warehouse-db-connection')
    await press('Reveal')

    expect(await screen.findByText(/sample-warehouse/)).toBeOnTheScreen()
  })

  test('remembers a rule whose response was lost, and removes it in a tap after a relaunch', async () => {
    const { cloud, environment, view } = await renderApp({ url: '/vaults/kv-data-prod/networking/allow-ip' })
    cloud.faults.add({ type: 'lostResponse', count: 1, matches: isWriteRequest })
    await press('Allow 203.0.113.24')
    await advanceTime(30_000)
    await screen.findByText(/may or may not have gone through/)
    await view.unmount()

    await renderApp({ url: '/vaults/kv-data-prod?tab=networking', environment, login: null })
    await screen.findByText('Firewall')
    await press('Remove rule')

    expect(await screen.findByText('Removed 203.0.113.24 from kv-data-prod')).toBeOnTheScreen()
    expect(getIpRules(cloud)).toEqual(['198.51.100.0/26', '192.0.2.17/32'])
  })

  test('opens the vault when the rule takes effect after the user has gone back', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-data-prod' })
    await press('Allow my IP')
    cloud.faults.add({ type: 'slow', delayMs: 10_000, count: 1, matches: isWriteRequest })
    await press('Allow 203.0.113.24')
    await press('Back')

    await advanceTime(10_000)

    expect(await screen.findByText('warehouse-db-connection')).toBeOnTheScreen()
  })

  test('drops the reminder of a rule that a colleague has removed', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-data-prod' })
    await press('Allow my IP')
    await press('Allow 203.0.113.24')
    await screen.findByText('warehouse-db-connection')
    getAcls(cloud).ipRules.pop()
    jest.setSystemTime(Date.now() + 6 * 60_000)

    await press('Networking', 'tab')

    await screen.findByText(/^Only 2 address ranges/)
    expect(screen.queryByText(/still allows/)).not.toBeOnTheScreen()
  })

  test('says to use the private network for a private-only vault', async () => {
    const environment = createTestEnvironment()
    getVault(environment.cloud.state, 'kv-data-prod').properties.publicNetworkAccess = 'Disabled'

    await renderApp({ url: '/vaults/kv-data-prod/networking/allow-ip', environment })

    expect(await screen.findByText(/Connect to your organisation's private network/)).toBeOnTheScreen()
  })
})

describe('the firewall editor', () => {
  const FIREWALL_URL = '/vaults/kv-data-prod/networking/firewall'

  test('keeps a rule that a colleague adds during the review', async () => {
    const { cloud } = await renderApp({ url: FIREWALL_URL })
    await addAddresses('203.0.113.7')
    await press('Remove 192.0.2.17')
    await press('Review 2 changes')
    await screen.findByText('Add IP rules')

    getAcls(cloud).ipRules.push({ value: '192.0.2.99/32' })
    await press('Save')

    await screen.findByText('Saved the firewall')
    expect(getIpRules(cloud)).toEqual(['198.51.100.0/26', '192.0.2.99/32', '203.0.113.7/32'])
  })

  test('names the cause of each refused entry', async () => {
    await renderApp({ url: FIREWALL_URL })

    await addAddresses('10.0.0.4; 192.0.2.17')

    expect(
      screen.getByText('10.0.0.4 is in a private range. Add its subnet instead. 192.0.2.17 is already in the list.')
    ).toBeOnTheScreen()
  })

  test('warns before it locks the phone out, and the tab then says so', async () => {
    await renderApp({ url: '/vaults/kv-payments-dev?tab=networking' })
    await pressRow('Firewall')
    await press(/^Deny/, 'radio')
    await press('Review 1 change')
    await screen.findByText('This blocks this device')

    await press('Save')

    expect(await screen.findByText('The firewall blocks this device')).toBeOnTheScreen()
    expect(await screen.findByText('Only trusted Microsoft services can reach this vault.')).toBeOnTheScreen()
  })

  test('does not save past an address that was typed and not added', async () => {
    await renderApp({ url: FIREWALL_URL })
    await addAddresses('203.0.113.9')
    await addAddresses('203.0.113.10, not-an-address')

    await fireEvent.press(screen.getByRole('button', { name: 'Review 1 change' }))

    expect(await screen.findByText(/Add or clear them first/)).toBeOnTheScreen()
  })

  test('keeps the draft after a refused save', async () => {
    const { cloud } = await renderApp({ url: FIREWALL_URL })
    cloud.faults.add({ type: 'forbidden', matches: isWriteRequest })
    await press(/^Subnets/, 'tab')
    await press('Add a subnet: Choose')
    await press(/snet-warehouse/, 'radio')
    await press('Add endpoint')
    await press('Review 2 changes')

    await press('Save')

    expect(await screen.findByText('Your role lacks permission for this action')).toBeOnTheScreen()
    expect(screen.getByText('Gets the service endpoint when you save')).toBeOnTheScreen()
  })
})
