import { ITEM_KINDS, type KnownVault } from '@keystow/core'
import { WHOLE_VAULT_TARGETS } from '@keystow/core/backup'
import { MessageBox } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { useLocalSearchParams } from 'expo-router'
import ArchiveIcon from 'lucide-react-native/icons/archive'
import { type ReactNode, useState } from 'react'
import { useForm } from '../../components/forms/useForm'
import { FormScreen } from '../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { type BackupValues, getPassphrase, validateBackup } from './backupForm'
import { ContentFields, EncryptionFields } from './components/BackupFields'
import { BackupResult } from './components/BackupResult'
import { BatchProgressScreen } from './components/BatchProgressScreen'
import { ItemSelection } from './components/ItemSelection'
import { describeFileProblem } from './describeFileProblem'
import { useBackup } from './useBackup'

/** The route's `kind` and `name` parameters preselect one item. */
export function BackupScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { kind, name } = useLocalSearchParams<{ kind?: string; name?: string }>()
  const [isChoosingItems, setIsChoosingItems] = useState(false)
  const { batch, create, share, output, problem } = useBackup(vault)

  const itemKind = ITEM_KINDS.find((candidate) => candidate === kind)
  const items = itemKind && name ? [{ kind: itemKind, name, vaultName: vault.name }] : []
  const form = useForm<BackupValues>({
    initialValues: {
      isWholeVault: items.length === 0,
      items,
      isEncrypted: true,
      passphrase: '',
      repeatedPassphrase: '',
    },
    validate: validateBackup,
    onSubmit: (values) => create.run(values.isWholeVault ? WHOLE_VAULT_TARGETS : values.items, getPassphrase(values)),
  })
  const hasUnsavedFile = output !== null && output.entries.length > 0 && !output.isShared
  const unsavedFileTexts = {
    title: t`Leave without saving the backup?`,
    message: t`Keystow keeps no copy, so you would have to make it again.`,
    confirmLabel: t`Leave`,
    cancelLabel: t`Stay`,
  }
  const isBackupAtRisk = create.isPending || hasUnsavedFile
  useDiscardGuard(isBackupAtRisk || (!output && form.dirty), isBackupAtRisk ? unsavedFileTexts : undefined)

  if (create.isPending)
    return (
      <BatchProgressScreen
        title={t`Back up`}
        subtitle={vault.name}
        icon={ArchiveIcon}
        activity={t`Backing up`}
        batch={batch}
      />
    )
  if (output)
    return (
      <BackupResult
        vaultName={vault.name}
        output={output}
        share={share}
        onRetry={() => create.run(output.failures, getPassphrase(form.values))}
      />
    )
  if (isChoosingItems) {
    return (
      <ItemSelection
        vault={vault}
        value={form.values.items}
        onChange={(value) => form.setFieldValue('items', value)}
        onDone={() => setIsChoosingItems(false)}
      />
    )
  }
  return (
    <FormScreen
      title={t`Back up`}
      subtitle={vault.name}
      submitLabel={t`Create backup`}
      save={create}
      notice={problem && <MessageBox isAlert tone="danger" {...describeFileProblem(problem)} />}
      onSubmit={form.submitForm}
    >
      <ContentFields form={form} onChooseItems={() => setIsChoosingItems(true)} />
      <EncryptionFields form={form} />
    </FormScreen>
  )
}
