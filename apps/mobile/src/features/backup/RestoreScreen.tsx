import type { KnownVault } from '@keystow/core'
import {
  type Backup,
  type BackupFile,
  type BackupFileProblem,
  decodeBackupFile,
  MAX_BACKUP_FILE_BYTES,
  parseBackupFile,
} from '@keystow/core/backup'
import { Button, ListRow, MessageBox, PasswordField, RowGroup, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore'
import FileLockIcon from 'lucide-react-native/icons/file-lock'
import { type ReactNode, useState } from 'react'
import { ErrorNotice } from '../../components/errors/ErrorViews'
import { useAction } from '../../components/hooks/useAction'
import { Screen } from '../../components/navigation/Screen'
import { useServices } from '../../services/Services'
import { useCaptureProtection } from '../security'
import { RestorePreview } from './components/RestorePreview'
import { describeFileProblem, toFileProblem } from './describeFileProblem'

/** Picks and opens the file. Nothing is sent to Azure until the whole file has been decrypted and validated. */
export function RestoreScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { t } = useLingui()
  const services = useServices()
  const [encryptedFile, setEncryptedFile] = useState<{ name: string; file: BackupFile } | null>(null)
  const [passphrase, setPassphrase] = useState('')
  const [backup, setBackup] = useState<Backup | null>(null)
  const [problem, setProblem] = useState<BackupFileProblem | null>(null)
  const vaultName = vault.name
  useCaptureProtection(encryptedFile !== null && backup === null)

  const step = useAction(async (perform: () => Promise<void>) => {
    setProblem(null)
    await perform().catch((error: unknown) => setProblem(toFileProblem(error)))
  })

  async function pickFile(): Promise<void> {
    const pickedFile = await services.files.pickFile(MAX_BACKUP_FILE_BYTES)
    if (!pickedFile) return
    const file = parseBackupFile(pickedFile.bytes)
    if (file.header.encryption) setEncryptedFile({ name: pickedFile.name, file })
    else setBackup(await decodeBackupFile(services, file, ''))
  }

  async function decryptFile(): Promise<void> {
    if (encryptedFile) setBackup(await decodeBackupFile(services, encryptedFile.file, passphrase))
  }

  if (backup) return <RestorePreview vault={vault} backup={backup} />
  return (
    <Screen
      title={t`Restore`}
      subtitle={t`Into ${vaultName}`}
      accessory={
        problem ? (
          <MessageBox isAlert tone="danger" {...describeFileProblem(problem)} />
        ) : (
          step.error && <ErrorNotice error={step.error} />
        )
      }
      footer={
        encryptedFile ? (
          <Button label={t`Open backup`} isLoading={step.isPending} onPress={() => step.run(decryptFile)} />
        ) : (
          <Button label={t`Choose file`} isLoading={step.isPending} onPress={() => step.run(pickFile)} />
        )
      }
    >
      {encryptedFile ? (
        <>
          <RowGroup>
            <ListRow
              icon={FileLockIcon}
              title={encryptedFile.name}
              subtitle={t`Encrypted. Tap to choose another file.`}
              onPress={() => step.run(pickFile)}
            />
          </RowGroup>
          <PasswordField
            label={t`Passphrase`}
            value={passphrase}
            returnKeyType="go"
            onChangeText={setPassphrase}
            onSubmitEditing={() => step.run(decryptFile)}
          />
        </>
      ) : (
        <StateView
          icon={ArchiveRestoreIcon}
          title={t`Choose a backup file`}
          message={t`You'll see what it holds before anything is written. A restore never overwrites an item.`}
        />
      )}
    </Screen>
  )
}
