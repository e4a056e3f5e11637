import { findItem, getVault } from '@keystow/fake-cloud'
import { screen } from '@testing-library/react-native'
import { createBackupFile, pickBackupFile } from '../../../tests/support/backupFiles'
import { press, pressRow, typeText } from '../../../tests/support/interactions'
import { renderApp } from '../../../tests/support/renderApp'

const PASSPHRASE = 'a long passphrase'
const ONE_ITEM_URL = '/vaults/kv-payments-dev/backup?kind=secret&name=feature-flags'

async function openBackup(app, vaultName, file) {
  await pickBackupFile(app, vaultName, file)
  await typeText('Passphrase', PASSPHRASE)
  await press('Open backup')
}

test('one item is backed up and restored into another vault', async () => {
  const app = await renderApp({ url: ONE_ITEM_URL })
  await screen.findByText('feature-flags')
  await openBackup(app, 'kv-sandbox-dev', await createBackupFile(app, PASSPHRASE))

  await press('Restore 1 item')

  expect(await screen.findByText('Restored 1 of 1 item')).toBeOnTheScreen()
  expect(findItem(getVault(app.cloud.state, 'kv-sandbox-dev'), 'secret', 'feature-flags').status).toBe('live')
})

test('the preview warns about another subscription', async () => {
  const app = await renderApp({ url: ONE_ITEM_URL })
  await openBackup(app, 'kv-payments-prod', await createBackupFile(app, PASSPHRASE))

  expect(await screen.findByText('This backup is from another subscription')).toBeOnTheScreen()
})

test('a backup with a failed item is reported and named as partial', async () => {
  const app = await renderApp({ url: '/vaults/kv-payments-dev/backup' })
  app.cloud.faults.add({ type: 'forbidden', matches: ({ url }) => url.pathname === '/secrets/feature-flags/backup' })

  const file = await createBackupFile(app, PASSPHRASE)

  expect(screen.getByRole('heading', { name: 'Partial backup' })).toBeOnTheScreen()
  expect(screen.getByText('feature-flags')).toBeOnTheScreen()
  expect(file.name).toMatch(/-partial\.keystow$/)
})

test('the selection of a vault that cannot be read names the cause', async () => {
  await renderApp({ url: '/vaults/kv-data-prod/backup' })
  await press('Selected items', 'radio')

  await pressRow('Choose items')

  expect(await screen.findByText('The firewall blocks this device')).toBeOnTheScreen()
})

test('a short passphrase is refused at its field', async () => {
  await renderApp({ url: ONE_ITEM_URL })
  await typeText('Passphrase', 'elevenchars')
  await press('Create backup')

  expect(await screen.findByText('Use at least 12 characters.')).toBeOnTheScreen()
})

test('another kind of file is refused with the cause', async () => {
  const app = await renderApp()
  await pickBackupFile(app, 'kv-sandbox-dev', { name: 'notes.txt', content: new TextEncoder().encode('notes') })

  expect(await screen.findByText("This isn't a Keystow backup")).toBeOnTheScreen()
})
