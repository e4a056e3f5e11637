import { type Files, FileTooLargeError } from '@keystow/mobile/src/services/Files'

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' })
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]))
    input.addEventListener('cancel', () => resolve(undefined))
    input.click()
  })
}

/** The browser's file chooser and downloads stand in for the document picker and the share sheet. */
export const browserFiles: Files = {
  async pickFile(maxBytes) {
    const file = await chooseFile()
    if (!file) return null
    if (file.size > maxBytes) throw new FileTooLargeError(maxBytes)
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
  },

  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
  },
}
