import { expect, test } from '../support/test'

const PASSPHRASE = 'a long passphrase'

test('backup and restore', async ({ app, page }) => {
  await app.signIn('/vaults/kv-payments-dev')
  await app.press('More actions')
  await app.press('Back up')
  await app.capture('backup')
  await app.press('Selected items', 'radio')
  await app.pressRow('Choose items')
  await app.press(/orders-db-connection/, 'checkbox')
  await app.capture('backup-selection')
  await app.press('Done')
  await app.press(/The whole vault/, 'radio')
  await app.typeText('Passphrase', PASSPHRASE)
  await app.typeText('Repeat passphrase', PASSPHRASE)

  await app.controlFakes(({ clouds: { commercial } }) => {
    commercial.faults.add({ type: 'forbidden', count: 1, matches: ({ url }) => url.pathname.endsWith('/backup') })
    commercial.faults.add({
      type: 'slow',
      delayMs: 3000,
      count: 3,
      matches: ({ url }) => url.pathname.endsWith('/backup'),
    })
  })
  await app.press('Create backup')
  await app.capture('backup-progress')
  await expect(app.getText('Partial backup')).toBeVisible()
  await app.capture('backup-partial')
  await app.press('Try again')
  await expect(app.getText('Backup complete')).toBeVisible()
  await app.capture('backup-complete')
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Save file')])

  await app.open('/vaults/kv-sandbox-dev/restore')
  await expect(app.getText('Choose a backup file')).toBeVisible()
  await app.capture('restore')
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose file')])
  const buffer = Buffer.concat(await (await download.createReadStream()).toArray())
  await fileChooser.setFiles({ name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer })
  await app.typeText('Passphrase', 'wrong')
  await app.press('Open backup')
  await expect(app.getText('Cannot decrypt backup')).toBeVisible()
  await app.capture('restore-wrong-passphrase')
  await app.typeText('Passphrase', PASSPHRASE)
  await app.press('Open backup')
  await expect(app.getText(/Will be restored/)).toBeVisible()
  await app.capture('restore-preview')
  await app.press(/^Restore \d+ items/)
  await expect(app.getText(/^Restored \d+ of/)).toBeVisible()
  await app.capture('restore-result')
})
