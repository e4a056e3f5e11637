import { hasVaultResource, type KnownVault } from '@keystow/core'
import { prepareNewKey } from '@keystow/core/keys'
import { RadioChips, TextField, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { AttributeFields } from '../../components/forms/AttributeFields'
import { bindTextField } from '../../components/forms/formHelpers'
import { useForm } from '../../components/forms/useForm'
import { useNameConflict } from '../../components/forms/useNameConflict'
import { useAction } from '../../components/hooks/useAction'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { FormScreen } from '../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { GenerationFields } from './components/GenerationFields'
import { ImportFields } from './components/ImportFields'
import { INITIAL_KEY_VALUES, type NewKeyValues, toNewKeyInput, validateNewKey } from './newKeyForm'

export function NewKeyScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const form = useForm({
    initialValues: INITIAL_KEY_VALUES,
    validate: validateNewKey,
    onSubmit: (values) => save.run(values),
  })
  const { source } = form.values
  const leaveScreen = useDiscardGuard(JSON.stringify(form.values) !== JSON.stringify({ ...INITIAL_KEY_VALUES, source }))

  const save = useAction(async (values: NewKeyValues): Promise<void> => {
    const input = toNewKeyInput(values)
    const version = await writeOnce(input, prepareNewKey(scope.api, vault, input))
    const { name } = version
    recordCurrentVersion(scope, version)
    showToast({ message: values.source === 'import' ? t`Imported ${name}` : t`Created ${name}` })
    leaveScreen()
  })
  const nameConflict = useNameConflict(vault, 'key', form.values.name, save)
  // The tier of a vault that was opened by its address is unknown, so Azure decides.
  const isHsmAvailable = !hasVaultResource(vault) || vault.sku === 'premium'
  const SourceFields = source === 'import' ? ImportFields : GenerationFields
  const vaultName = vault.name

  return (
    <FormScreen
      title={t`New key`}
      subtitle={t`In ${vaultName}`}
      submitLabel={source === 'import' ? t`Import key` : t`Create key`}
      save={save}
      notice={nameConflict.notice}
      onSubmit={form.submitForm}
    >
      <RadioChips
        label={t`Source`}
        options={[
          { value: 'generate', label: t`Generate` },
          { value: 'import', label: t`Import a JWK` },
        ]}
        value={source}
        onChange={(value) => form.setFieldValue('source', value)}
      />
      <TextField
        label={t`Name`}
        placeholder="orders-encryption"
        hint={nameConflict.hint}
        hintColor="warning"
        {...bindTextField(form, 'name')}
      />
      <SourceFields form={form} isHsmAvailable={isHsmAvailable} />
      <AttributeFields form={form} />
    </FormScreen>
  )
}
