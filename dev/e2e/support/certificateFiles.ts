import { readFileSync } from 'node:fs'
import path from 'node:path'
import { createFakeCloud } from '@keystow/fake-cloud'
import { signRequest } from '@keystow/fake-cloud/certificates/authority'

export function getFixturePath(fileName) {
  return path.join(__dirname, '../../fixtures/certificates', fileName)
}

/** Answers the file chooser that `openChooser` opens. */
export async function chooseFile(page, file, openChooser) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()])
  await chooser.setFiles(file)
}

/** Shares the signing request on the screen, and returns an authority's reply to it as a file. */
export async function getSignedReply(page, app) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share')])
  const reply = await signRequest(createFakeCloud({ crypto }).state, readFileSync(await download.path(), 'utf8'))
  return { name: 'signed-reply.pem', mimeType: 'application/x-pem-file', buffer: Buffer.from(reply) }
}
