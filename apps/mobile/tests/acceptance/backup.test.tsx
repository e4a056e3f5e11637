import { isWriteRequest } from '@keystow/fake-cloud'
import { screen } from '@testing-library/react-native'
import { createBackupFile, pickBackupFile } from '../support/backupFiles'
import { press, typeText } from '../support/interactions'
import { renderApp } from '../support/renderApp'

test('9. restoring an encrypted backup with a wrong passphrase shows "Cannot decrypt backup" and changes nothing', async () => {
  const app = await renderApp({ url: '/vaults/kv-payments-dev/backup' })
  const file = await createBackupFile(app, 'a long passphrase')
  const requests = app.cloud.recordRequests()

  await pickBackupFile(app, 'kv-sandbox-dev', file)
  await typeText('Passphrase', 'another passphrase')
  await press('Open backup')

  expect(await screen.findByText('Cannot decrypt backup')).toBeOnTheScreen()
  expect(requests.filter(isWriteRequest)).toEqual([])
})
