import type { RotationPolicy } from '@keystow/core/keys'
import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ReactNode, useState } from 'react'
import { RequestFallback } from '../../components/errors/ErrorViews'
import { useForm } from '../../components/forms/useForm'
import { useAction } from '../../components/hooks/useAction'
import { FormScreen } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { Screen } from '../../components/navigation/Screen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useScope } from '../../stores/useScope'
import { PolicyFields } from './components/PolicyFields'
import { RotationTimeline } from './components/RotationTimeline'
import { useRotationPolicy } from './keyRequests'
import { fromPolicyValues, toPolicyValues, validatePolicy } from './policyForm'

function PolicyForm({ vault, item, savedPolicy }: ItemScreenProps & { savedPolicy: RotationPolicy }): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const showToast = useToast()
  const form = useForm({
    initialValues: toPolicyValues(savedPolicy),
    validate: (values) => validatePolicy(fromPolicyValues(values, savedPolicy)),
    onSubmit: (values) => save.run(fromPolicyValues(values, savedPolicy)),
  })
  const leaveScreen = useDiscardGuard(form.dirty)
  const save = useAction(async (policy: RotationPolicy): Promise<void> => {
    await api.keys.setRotationPolicy(vault, item.name, policy)
    showToast({ message: t`Saved the rotation policy` })
    leaveScreen()
  })

  const errors = validatePolicy(fromPolicyValues(form.values, savedPolicy))
  // The timeline keeps the last valid values, so that the fields below it do not move while the user types.
  const [validValues, setValidValues] = useState(form.values)
  if (validValues !== form.values && !Object.values(errors).some(Boolean)) setValidValues(form.values)

  return (
    <FormScreen
      title={t`Rotation policy`}
      subtitle={item.name}
      submitLabel={t`Save`}
      save={save}
      onSubmit={form.submitForm}
    >
      <RotationTimeline policy={fromPolicyValues(validValues, savedPolicy)} item={item} />
      <PolicyFields form={form} errors={errors} />
    </FormScreen>
  )
}

export function RotationPolicyScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const request = useRotationPolicy({ vault, item })
  if (request.data) return <PolicyForm vault={vault} item={item} savedPolicy={request.data} />
  return (
    <Screen title={t`Rotation policy`} subtitle={item.name}>
      <RequestFallback request={request} />
    </Screen>
  )
}
