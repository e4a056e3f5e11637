import { ITEM_KINDS, type ItemReference, type KnownVault } from '@keystow/core'
import { isPassphraseLongEnough, MIN_PASSPHRASE_LENGTH, WHOLE_VAULT_TARGETS } from '@keystow/core/backup'
import { Field, ListRow, MessageBox, PasswordField, RadioRows, RowGroup, Section, SwitchRow } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import { useLocalSearchParams } from 'expo-router'
import ArchiveIcon from 'lucide-react-native/icons/archive'
import ListChecksIcon from 'lucide-react-native/icons/list-checks'
import { type ReactNode, useState } from 'react'
import { bindTextField, type Form, type FormErrors, getFieldError } from '../../components/forms/formHelpers'
import { useForm } from '../../components/forms/useForm'
import { FormScreen } from '../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useCaptureProtection } from '../security'
import { BackupResult } from './components/BackupResult'
import { BatchProgressScreen } from './components/BatchProgressScreen'
import { ItemSelection } from './components/ItemSelection'
import { describeFileProblem } from './describeFileProblem'
import { useBackup } from './useBackup'

interface BackupValues {
  isWholeVault: boolean
  items: ItemReference[]
  isEncrypted: boolean
  passphrase: string
  repeatedPassphrase: string
}

function validateBackup({
  isWholeVault,
  items,
  isEncrypted,
  passphrase,
  repeatedPassphrase,
}: BackupValues): FormErrors<BackupValues> {
  const isRepeated = passphrase.normalize('NFKC') === repeatedPassphrase.normalize('NFKC')
  return {
    items: !isWholeVault && items.length === 0 ? t`Choose at least one item.` : undefined,
    passphrase:
      isEncrypted && !isPassphraseLongEnough(passphrase)
        ? t`Use at least ${MIN_PASSPHRASE_LENGTH} characters.`
        : undefined,
    repeatedPassphrase: isEncrypted && !isRepeated ? t`The two passphrases differ.` : undefined,
  }
}

function getPassphrase({ isEncrypted, passphrase }: BackupValues): string | null {
  return isEncrypted ? passphrase : null
}

function ContentFields({ form, onChooseItems }: { form: Form<BackupValues>; onChooseItems(): void }): ReactNode {
  const { isWholeVault, items } = form.values
  const options = [
    { value: true, label: t`The whole vault`, description: t`Every secret, key and certificate` },
    { value: false, label: t`Selected items` },
  ]
  return (
    <Field label={t`What to back up`} error={getFieldError(form, 'items')}>
      <RadioRows
        label={t`What to back up`}
        options={options}
        value={isWholeVault}
        onChange={(value) => form.setFieldValue('isWholeVault', value)}
      />
      {!isWholeVault && (
        <RowGroup>
          <ListRow
            icon={ListChecksIcon}
            title={t`Choose items`}
            subtitle={
              items.length === 1 ? items[0]?.name : plural(items.length, { 0: 'None selected', other: '# selected' })
            }
            onPress={onChooseItems}
          />
        </RowGroup>
      )}
    </Field>
  )
}

function EncryptionFields({ form }: { form: Form<BackupValues> }): ReactNode {
  const { isEncrypted } = form.values
  useCaptureProtection(isEncrypted)
  return (
    <>
      <Section title={t`Protection`}>
        <RowGroup>
          <SwitchRow
            label={t`Encrypt with a passphrase`}
            value={isEncrypted}
            onChange={(value) => form.setFieldValue('isEncrypted', value)}
          />
        </RowGroup>
      </Section>
      {isEncrypted ? (
        <>
          <PasswordField
            label={t`Passphrase`}
            hint={t`At least ${MIN_PASSPHRASE_LENGTH} characters. Without it, nobody can restore the file.`}
            {...bindTextField(form, 'passphrase')}
          />
          <PasswordField label={t`Repeat passphrase`} {...bindTextField(form, 'repeatedPassphrase')} />
        </>
      ) : (
        <MessageBox
          tone="warning"
          title={t`Item names will be readable`}
          message={t`Azure still encrypts the values, but anyone who can restore into this subscription can read them.`}
        />
      )}
    </>
  )
}

/** The route's `kind` and `name` parameters preselect one item. */
export function BackupScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { kind, name } = useLocalSearchParams<{ kind?: string; name?: string }>()
  const [isChoosingItems, setIsChoosingItems] = useState(false)
  const { batch, create, share, result, hasUnsavedFile, problem } = useBackup(vault)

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
  useDiscardGuard(result ? hasUnsavedFile : form.dirty)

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
  if (result)
    return (
      <BackupResult
        vaultName={vault.name}
        result={result}
        share={share}
        onRetry={() => create.run(result.failures, getPassphrase(form.values))}
      />
    )
  if (isChoosingItems) {
    return (
      <ItemSelection
        vaultName={vault.name}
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
