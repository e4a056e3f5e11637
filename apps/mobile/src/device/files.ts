import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { type Files, FileTooLargeError } from '../services/Files'

const EXPORT_DIRECTORY_NAME = 'exports'
/** Where expo-document-picker copies a picked file on Android. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker'
/** On Android, `shareAsync` resolves when the chooser closes, and the receiving app may read the file later. */
const ANDROID_READ_PERIOD_MS = 5 * 60_000

/** A deletion that fails is repeated on the next launch, so it must not replace the result of a pick or a share. */
function runCleanup(deleteFiles: () => void): void {
  try {
    deleteFiles()
  } catch {}
}

/** The iOS picker copies a picked file to `tmp/{bundle identifier}-Inbox`. */
function deletePickerInbox(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp')
  for (const entry of temporaryDirectory.list()) if (entry.name.endsWith('-Inbox')) entry.delete()
}

/** Removes what an earlier process left when it crashed or was stopped. */
function deleteLeftoverFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name)
    runCleanup(() => directory.exists && directory.delete())
  }
  if (Platform.OS === 'ios') runCleanup(deletePickerInbox)
}

export function createDeviceFiles(): Files {
  const isAndroid = Platform.OS === 'android'
  deleteLeftoverFiles()

  return {
    async pickFile(maxBytes) {
      // Either way the URI names the app's own copy. On iOS the option would make a second one and keep the first.
      const [asset] = (await getDocumentAsync({ copyToCacheDirectory: isAndroid })).assets ?? []
      if (!asset) return null
      const copy = new File(asset.uri)
      try {
        if (copy.size > maxBytes) throw new FileTooLargeError(maxBytes)
        return { name: asset.name, bytes: await copy.bytes() }
      } finally {
        runCleanup(() => copy.delete())
      }
    },

    async shareFile({ name, mimeType, content }) {
      // A directory per share keeps a delayed deletion away from a later file of the same name.
      const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID())
      const deleteDirectory = (): void => runCleanup(() => directory.delete())
      try {
        directory.create({ intermediates: true })
        const file = new File(directory, name)
        await file.write(content)
        // Given a type on iOS, expo-sharing may share a renamed copy and keep it. The extension names the type there.
        await shareAsync(file.uri, isAndroid ? { mimeType } : {})
      } catch (error) {
        deleteDirectory()
        throw error
      }
      if (isAndroid) setTimeout(deleteDirectory, ANDROID_READ_PERIOD_MS)
      else deleteDirectory()
    },
  }
}
