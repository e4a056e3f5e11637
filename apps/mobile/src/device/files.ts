import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { type Files, FileTooLargeError } from '../services/Files'

export function createDeviceFiles(): Files {
  const exportDirectory = new Directory(Paths.cache, 'exports')
  return {
    async pickFile(maxBytes) {
      const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? []
      if (!asset) return null
      const copy = new File(asset.uri)
      try {
        if (copy.size > maxBytes) throw new FileTooLargeError(maxBytes)
        return { name: asset.name, bytes: await copy.bytes() }
      } finally {
        copy.delete()
      }
    },

    async shareFile({ name, mimeType, content }) {
      exportDirectory.create({ idempotent: true })
      const file = new File(exportDirectory, name)
      try {
        await file.write(content)
        await shareAsync(file.uri, { mimeType })
      } finally {
        if (file.exists) file.delete()
      }
    },
  }
}
