import { act } from '@testing-library/react-native'
import { router } from 'expo-router'
import { press, typeText } from './interactions'

/** Completes the open backup form and returns the file that the app shared. */
export async function createBackupFile({ device }, passphrase) {
  await typeText('Passphrase', passphrase)
  await typeText('Repeat passphrase', passphrase)
  await press('Create backup')
  await press('Save file')
  return device.files.sharedFiles.at(-1)
}

export async function pickBackupFile({ device }, vaultName, { name, content }) {
  device.files.filesToPick.push({ name, bytes: content })
  await act(() => router.navigate(`/vaults/${vaultName}/restore`))
  await press('Choose file')
}
