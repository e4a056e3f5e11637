import type { KnownVault } from '@keystow/core'
import { prepareSecretCreation } from '@keystow/core/secrets'
import { TextField, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { DEFAULT_ATTRIBUTE_VALUES } from '../../components/forms/AttributeFields'
import { bindTextField } from '../../components/forms/formHelpers'
import { useForm } from '../../components/forms/useForm'
import { useNameConflict } from '../../components/forms/useNameConflict'
import { useAction } from '../../components/hooks/useAction'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { FormScreen } from '../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useScope } from '../../stores/useScope'
import { SecretFields } from './components/SecretFields'
import { SecretValueField } from './components/SecretValueField'
import { type SecretValues, toSecretInput, useConfirmWarnings, validateSecret } from './secretForm'

const INITIAL_VALUES: SecretValues = { ...DEFAULT_ATTRIBUTE_VALUES, name: '', value: '', contentType: '' }

export function NewSecretScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { t } = useLingui()
  const { api, inventory } = useScope()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const confirmWarnings = useConfirmWarnings()
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validate: validateSecret,
    onSubmit: (values) => save.run(values),
  })
  const leaveScreen = useDiscardGuard(form.dirty)

  const save = useAction(async (values: SecretValues): Promise<void> => {
    if (!(await confirmWarnings(values))) return
    const secret = await writeOnce(values, prepareSecretCreation(api, vault, toSecretInput(values)))
    const { name } = secret
    inventory.upsertItem(secret)
    showToast({ message: t`Created ${name}` })
    leaveScreen()
  })
  const nameConflict = useNameConflict(vault, 'secret', form.values.name, save)
  const vaultName = vault.name

  return (
    <FormScreen
      title={t`New secret`}
      subtitle={t`In ${vaultName}`}
      submitLabel={t`Save`}
      save={save}
      notice={nameConflict.notice}
      onSubmit={form.submitForm}
    >
      <TextField
        label={t`Name`}
        placeholder="orders-db-password"
        hint={nameConflict.hint}
        hintColor="warning"
        {...bindTextField(form, 'name')}
      />
      <SecretValueField form={form} />
      <SecretFields form={form} />
    </FormScreen>
  )
}
