import { getSupportedOperations, type KeyVersion } from '@keystow/core/keys'
import { ChoiceRow, Field, RowGroup, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { RequestFallback } from '../../components/errors/ErrorViews'
import { getFieldError } from '../../components/forms/formHelpers'
import { useForm } from '../../components/forms/useForm'
import { useAction } from '../../components/hooks/useAction'
import { FormScreen } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { Screen } from '../../components/navigation/Screen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useScope } from '../../stores/useScope'
import { validateOperations } from './components/OperationsField'
import { getOperationLabel } from './keyLabels'
import { useKeyVersion } from './keyRequests'

function OperationsForm({ vault, item, keyVersion }: ItemScreenProps & { keyVersion: KeyVersion }): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const showToast = useToast()
  const form = useForm({
    initialValues: { operations: keyVersion.operations },
    validate: ({ operations }) => ({ operations: validateOperations(operations) }),
    onSubmit: ({ operations }) => save.run(operations),
  })
  const leaveScreen = useDiscardGuard(form.dirty)
  const save = useAction(async (operations: readonly string[]): Promise<void> => {
    await api.keys.setOperations(vault, keyVersion.metadata, operations)
    showToast({ message: t`Saved the permitted operations` })
    leaveScreen()
  })

  const { operations } = form.values
  const choices = [...new Set([...getSupportedOperations(keyVersion.keyType), ...keyVersion.operations])]
  const toggleOperation = (operation: string): unknown =>
    form.setFieldValue(
      'operations',
      operations.includes(operation) ? operations.filter((other) => other !== operation) : [...operations, operation]
    )

  return (
    <FormScreen
      title={t`Permitted operations`}
      subtitle={item.name}
      submitLabel={t`Save`}
      save={save}
      onSubmit={form.submitForm}
    >
      <Field
        label={t`Current version`}
        hint={t`Apps that use an operation stop working as soon as you remove it.`}
        error={getFieldError(form, 'operations')}
      >
        <RowGroup>
          {choices.map((operation) => (
            <ChoiceRow
              key={operation}
              role="checkbox"
              title={getOperationLabel(operation)}
              isChecked={operations.includes(operation)}
              onPress={() => toggleOperation(operation)}
            />
          ))}
        </RowGroup>
      </Field>
    </FormScreen>
  )
}

export function KeyOperationsScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const request = useKeyVersion({ vault, item })
  if (request.data) return <OperationsForm vault={vault} item={item} keyVersion={request.data} />
  return (
    <Screen title={t`Permitted operations`} subtitle={item.name}>
      <RequestFallback request={request} />
    </Screen>
  )
}
