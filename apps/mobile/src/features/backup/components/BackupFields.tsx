import { MIN_PASSPHRASE_LENGTH } from '@keystow/core/backup'
import { Field, ListRow, MessageBox, PasswordField, RadioRows, RowGroup, Section, SwitchRow } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import ListChecksIcon from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'
import { bindTextField, type Form, getFieldError } from '../../../components/forms/formHelpers'
import { useCaptureProtection } from '../../security'
import type { BackupValues } from '../backupForm'

export function ContentFields({ form, onChooseItems }: { form: Form<BackupValues>; onChooseItems(): void }): ReactNode {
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

export function EncryptionFields({ form }: { form: Form<BackupValues> }): ReactNode {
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
