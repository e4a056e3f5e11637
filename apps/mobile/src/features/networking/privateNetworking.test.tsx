import { isWriteRequest } from '@keystow/fake-cloud'
import { getNetworkState } from '@keystow/fake-cloud/network/networkState'
import { storeRecordSet } from '@keystow/fake-cloud/network/privateDns'
import { screen } from '@testing-library/react-native'
import { press, pressRow, typeText } from '../../../tests/support/interactions'
import { renderApp } from '../../../tests/support/renderApp'

const findResource = (cloud, table, idSuffix) =>
  getNetworkState(cloud.state)
    [table].list('')
    .find(({ id }) => id.endsWith(idSuffix))

describe('private endpoints', () => {
  async function openPendingConnection() {
    const { cloud } = await renderApp({ url: '/vaults/kv-data-prod?tab=networking' })
    await pressRow('pep-analytics-prod')
    await typeText('Reason', 'Change 4711')
    return cloud
  }

  const getConnectionState = (cloud) =>
    findResource(cloud, 'connections', 'pep-analytics-prod').properties.privateLinkServiceConnectionState

  test('an approval is saved with its reason', async () => {
    const cloud = await openPendingConnection()

    await press('Approve')

    await screen.findByText('Approved pep-analytics-prod')
    expect(getConnectionState(cloud)).toEqual({ status: 'Approved', description: 'Change 4711' })
  })

  test('a rejection is saved with its reason after a warning that it is final', async () => {
    const cloud = await openPendingConnection()

    await press('Reject')
    await screen.findByText("A rejected connection can't be approved later.")
    await press('Reject')

    await screen.findByText('Rejected pep-analytics-prod')
    expect(getConnectionState(cloud)).toEqual({ status: 'Rejected', description: 'Change 4711' })
  })

  test('creation with DNS continues after a failed stage', async () => {
    const { cloud } = await renderApp({ url: '/vaults/kv-payments-dev?tab=networking' })
    await pressRow('New private endpoint')
    await typeText('Name', 'pep-test')
    await press('Subnet: Choose')
    await press(/snet-test/, 'radio')
    cloud.faults.add({
      type: 'serverError',
      count: 1,
      matches: (request) => isWriteRequest(request) && request.url.pathname.includes('virtualNetworkLinks'),
    })
    await press('Create')

    await press('Continue')

    await screen.findByText('Created pep-test')
    await pressRow('pep-test')
    expect(await screen.findByText('The DNS record and link are in place')).toBeOnTheScreen()
  })

  test('an endpoint without DNS is flagged and can be repaired', async () => {
    await renderApp({ url: '/vaults/kv-payments-prod?tab=networking' })
    await pressRow('DNS record and link missing')

    await press('Set up DNS')
    await press('Set up')

    expect(await screen.findByText('10.10.1.4')).toBeOnTheScreen()
  })
})

describe('private DNS', () => {
  const ZONES_URL = '/vaults/kv-data-prod/networking/dns'

  async function openInternalZone() {
    const app = await renderApp({ url: ZONES_URL })
    await pressRow('internal.example.com')
    return app
  }

  test.each([
    ['A', { 'IPv4 address': '10.0.0.9' }, '10.0.0.9'],
    ['AAAA', { 'IPv6 address': 'fd00::9' }, 'fd00::9'],
    ['CNAME', { 'Alias for': 'web.example.com' }, 'web.example.com'],
    ['MX', { Preference: '20', 'Mail server': 'mx.example.com' }, '20 mx.example.com'],
    ['PTR', { 'Domain name': 'host.example.com' }, 'host.example.com'],
    ['SRV', { Priority: '1', Weight: '2', Port: '443', Target: 'sip.example.com' }, '1 2 443 sip.example.com'],
    ['TXT', { Text: 'owner=payments' }, 'owner=payments'],
  ])('a new %s record set appears in the list', async (type, textsByLabel, expectedText) => {
    await openInternalZone()
    await press('New record set')
    await press(type, 'radio')
    await typeText('Name', 'new')
    for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text)

    await press('Save')

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  test('the SOA record set can be edited but not deleted', async () => {
    await openInternalZone()
    await pressRow(/^azureprivatedns-host/)
    await typeText('Contact', 'ops.example.com')
    expect(screen.queryByRole('button', { name: 'Delete record set' })).not.toBeOnTheScreen()

    await press('Save')

    expect(await screen.findByText('ops.example.com 3600 300 2419200 10')).toBeOnTheScreen()
  })

  test("a stale edit shows the colleague's change and keeps the user's", async () => {
    const { cloud } = await openInternalZone()
    await pressRow('10.0.1.25')
    await typeText('IPv4 address', '10.0.1.26')
    const zone = findResource(cloud, 'zones', 'internal.example.com')
    storeRecordSet(cloud.state, zone, 'A', 'mail', { ttl: 60, aRecords: [{ ipv4Address: '10.0.1.25' }] })

    await press('Save')
    expect(await screen.findByText('From 3600 to 60 seconds')).toBeOnTheScreen()
    await press('Replace it')

    expect(await screen.findByText('10.0.1.26')).toBeOnTheScreen()
  })

  test("a stale deletion shows the colleague's version in the form", async () => {
    const { cloud } = await openInternalZone()
    await pressRow('10.0.1.25')
    await press('Delete record set')
    const zone = findResource(cloud, 'zones', 'internal.example.com')
    storeRecordSet(cloud.state, zone, 'A', 'mail', { ttl: 3600, aRecords: [{ ipv4Address: '10.0.1.99' }] })

    await press('Delete')

    await screen.findByText(/^Nothing was deleted/)
    expect(screen.getByLabelText('IPv4 address')).toHaveDisplayValue('10.0.1.99')
  })

  test('a new zone is linked with auto-registration', async () => {
    await renderApp({ url: ZONES_URL })
    await press('New zone')
    await typeText('Name', 'new.example.com')
    await press('Create')
    await press('Network links', 'tab')
    await press('New link')
    await press('Virtual network: Choose')
    await press(/^vnet-data-prod/, 'radio')
    await press(/^Auto-registration/, 'switch')

    await press('Create')

    expect(await screen.findByRole('switch', { name: /machine in vnet-data-prod/ })).toBeChecked()
  })

  test('a zone can be deleted once its link is removed', async () => {
    const { cloud } = await openInternalZone()
    await press('Network links', 'tab')
    await press('Remove vnet-hub-shared')
    await press('Remove')
    await screen.findByText('No network links')

    await press('Delete zone')
    await typeText('Type the name to confirm', 'internal.example.com')
    await press('Delete')

    await screen.findByText('Deleted internal.example.com')
    expect(findResource(cloud, 'zones', 'internal.example.com')).toBeUndefined()
  })
})
