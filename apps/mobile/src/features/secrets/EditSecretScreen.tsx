import type { SecretWithValue } from '@keystow/core'
import { prepareSecretUpdate } from '@keystow/core/secrets'
import { Button, StateView, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import LockIcon from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { RequestFallback } from '../../components/errors/ErrorViews'
import { toAttributeValues } from '../../components/forms/AttributeFields'
import { useForm } from '../../components/forms/useForm'
import { useAction } from '../../components/hooks/useAction'
import { useRequest } from '../../components/hooks/useRequest'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { FormScreen } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { Screen } from '../../components/navigation/Screen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useScope } from '../../stores/useScope'
import { SecretFields } from './components/SecretFields'
import { type SecretValues, toSecretInput, useConfirmFormat, validateSecret } from './secretForm'
import { useReadSecret } from './useReadSecret'

function EditSecretForm({
  vault,
  secret: { metadata, value },
}: Pick<ItemScreenProps, 'vault'> & { secret: SecretWithValue }): ReactNode {
  const { t } = useLingui()
  const { api, inventory } = useScope()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const confirmFormat = useConfirmFormat()
  const { name } = metadata
  const initialValues: SecretValues = {
    ...toAttributeValues(metadata),
    name,
    value,
    contentType: metadata.contentType ?? '',
  }
  const form = useForm({ initialValues, validate: validateSecret, onSubmit: (values) => save.run(values) })
  const leaveScreen = useDiscardGuard(form.dirty)

  const save = useAction(async (values: SecretValues): Promise<void> => {
    if (!(await confirmFormat(values))) return
    inventory.upsertItem(await writeOnce(values, prepareSecretUpdate(api, vault, toSecretInput(values), metadata)))
    showToast({ message: t`Saved a new version of ${name}` })
    leaveScreen()
  })

  return (
    <FormScreen
      title={t`Edit secret`}
      subtitle={t`Saving adds a version to ${name}`}
      submitLabel={t`Save`}
      save={save}
      onSubmit={form.submitForm}
    >
      <SecretFields form={form} />
    </FormScreen>
  )
}

/** Authenticates on opening, so that a deep link cannot skip the prompt. */
export function EditSecretScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const readSecret = useReadSecret({ vault, item })
  const { name } = item
  const request = useRequest(name, () => readSecret(t`Edit ${name}`))

  if (request.data) return <EditSecretForm vault={vault} secret={request.data} />
  return (
    <Screen title={t`Edit secret`} subtitle={name}>
      {request.isLoading || request.error ? (
        <RequestFallback request={request} rowCount={3} />
      ) : (
        <StateView icon={LockIcon} title={t`Confirm that it's you`} message={t`The editor shows the current value.`}>
          <Button label={t`Unlock`} onPress={request.reload} />
        </StateView>
      )}
    </Screen>
  )
}
