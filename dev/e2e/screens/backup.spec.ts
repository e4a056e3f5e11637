import { expect, test } from '../support/test'

const PASSPHRASE = 'a long passphrase'

async function chooseFile(app, page, { name, buffer }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Choose file')])
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer })
}

async function saveFile(app, page) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Save file')])
  return {
    name: download.suggestedFilename(),
    buffer: Buffer.concat(await (await download.createReadStream()).toArray()),
  }
}

test('backup and restore', async ({ app, page }) => {
  await app.signIn('/vaults/kv-payments-dev')
  await app.press('More actions')
  await app.press('Back up')
  await app.capture('backup')
  await app.press('Selected items', 'radio')
  await app.pressRow('Choose items')
  await app.press(/orders-db-connection/, 'checkbox')
  await app.capture('backup-selection')
  await app.typeText('Filter items', 'zebra')
  await app.capture('backup-selection-no-match')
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
  await app.press('Back')
  await expect(app.getText('Leave without saving the backup?')).toBeVisible()
  await app.capture('backup-unsaved')
  await app.press('Stay')
  const file = await saveFile(app, page)

  await app.open('/vaults/kv-sandbox-dev/restore')
  await expect(app.getText('Choose a backup file')).toBeVisible()
  await app.capture('restore')
  await chooseFile(app, page, file)
  await app.typeText('Passphrase', 'wrong')
  await app.press('Open backup')
  await expect(app.getText('Cannot decrypt backup')).toBeVisible()
  await app.capture('restore-wrong-passphrase')
  await app.typeText('Passphrase', PASSPHRASE)
  await app.press('Open backup')
  await expect(app.getText(/Will be restored/)).toBeVisible()
  await app.capture('restore-preview')
  await app.controlFakes(({ clouds: { commercial } }) => {
    const matches = ({ url }) => url.pathname.endsWith('/restore')
    commercial.faults.add({ type: 'forbidden', count: 1, matches })
    commercial.faults.add({ type: 'slow', delayMs: 8000, count: 1, matches })
  })
  await app.press(/^Restore \d+ items/)
  await app.press('Back')
  await expect(app.getText('Stop the restore?')).toBeVisible()
  await app.capture('restore-stop')
  await app.press('Keep going')
  await expect(app.getText('Restored 12 of 13 items')).toBeVisible()
  await app.capture('restore-partial')
  await app.press('Restore 1 item')
  await expect(app.getText('Restored 13 of 13 items')).toBeVisible()
  await app.capture('restore-result')
})

test('a backup without a passphrase, restored into its own vault', async ({ app, page }) => {
  await app.signIn('/vaults/kv-sandbox-dev/backup')
  await app.press(/^Encrypt with a passphrase/, 'switch')
  await app.capture('backup-plain')
  await app.press('Create backup')
  const file = await saveFile(app, page)
  await app.capture('backup-saved')

  await app.open('/vaults/kv-sandbox-dev/restore')
  await chooseFile(app, page, file)
  await expect(app.getText('Nothing to restore')).toBeVisible()
  await app.capture('restore-nothing')
})
