import { readFile } from 'node:fs/promises'
import Papa from 'papaparse'
import { expect, test } from '../support/test'

test('a user audits 200 vaults and exports every item', async ({ app, page }) => {
  await app.signIn('/', 'Account with 200 vaults')
  await app.press('Expiry', 'tab')
  await expect(app.getText('200 of 200 vaults read')).toBeVisible()
  await expect(page.getByRole('button', { name: '400 No expiry' })).toBeVisible()

  await app.press(/^Show: /)
  await app.press(/^All items/, 'radio')
  const download = page.waitForEvent('download')
  await app.press('Export this list as CSV')

  const csv = await readFile(await (await download).path(), 'utf8')
  const { data: rows } = Papa.parse(csv, { header: true, skipEmptyLines: true })
  expect(rows).toHaveLength(2000)
  expect(new Set(rows.map((row) => row.Vault)).size).toBe(200)
  expect(rows.filter((row) => row.Status === 'No expiry')).toHaveLength(400)
})
