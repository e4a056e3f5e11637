import { getItemKey } from '@keystow/core'
import { type PolicySettings, readPolicySettings, savePolicySettings } from '@keystow/core/certificates'
import { MessageBox, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { RequestFallback } from '../../components/errors/ErrorViews'
import type { FormErrors } from '../../components/forms/formHelpers'
import { useForm } from '../../components/forms/useForm'
import { useAction } from '../../components/hooks/useAction'
import { useRequest } from '../../components/hooks/useRequest'
import { FormScreen } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { Screen } from '../../components/navigation/Screen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useScope } from '../../stores/useScope'
import { IssuerField } from './policy/IssuerField'
import { KeyFields } from './policy/KeyFields'
import {
  type PolicyValues,
  toPolicySettings,
  toPolicyValues,
  validateRenewal,
  validateSubject,
} from './policy/policyForm'
import { RenewalFields } from './policy/RenewalFields'
import { SubjectFields } from './policy/SubjectFields'

/** An imported certificate's policy can hold what the form would refuse, such as 1,200 months. It may stay. */
function validateEdit(values: PolicyValues, initialValues: PolicyValues): FormErrors<PolicyValues> {
  const isEdited = ([name]: [string, unknown]): boolean =>
    values[name as keyof PolicyValues] !== initialValues[name as keyof PolicyValues]
  return { ...Object.fromEntries(Object.entries(validateSubject(values)).filter(isEdited)), ...validateRenewal(values) }
}

function PolicyForm({ vault, item: { name }, settings }: ItemScreenProps & { settings: PolicySettings }): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const showToast = useToast()
  const initialValues = toPolicyValues(settings)
  const form = useForm({
    initialValues,
    validate: (values) => validateEdit(values, initialValues),
    onSubmit: (values) => save.run(values),
  })
  const leaveScreen = useDiscardGuard(form.dirty)

  const save = useAction(async (values: PolicyValues): Promise<void> => {
    await savePolicySettings(api, vault, name, {
      original: toPolicySettings(initialValues),
      edited: toPolicySettings(values),
    })
    showToast({ message: t`Saved the policy` })
    leaveScreen()
  })

  return (
    <FormScreen title={t`Policy`} subtitle={name} submitLabel={t`Save`} save={save} onSubmit={form.submitForm}>
      <MessageBox tone="neutral" title={t`Applies from the next version`} />
      <IssuerField vault={vault} form={form} />
      <SubjectFields form={form} />
      <KeyFields vault={vault} form={form} />
      <RenewalFields form={form} />
    </FormScreen>
  )
}

export function CertificatePolicyScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const request = useRequest(getItemKey(item), (signal) =>
    api.certificates.getPolicy(vault, item.name, { signal }).then(readPolicySettings)
  )

  if (request.data) return <PolicyForm vault={vault} item={item} settings={request.data} />
  return (
    <Screen title={t`Policy`} subtitle={item.name}>
      <RequestFallback request={request} />
    </Screen>
  )
}
