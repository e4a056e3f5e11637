import { Field, type Option, RadioChips, RowGroup, SwitchRow } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import type { Form, FormErrors } from '../../../components/forms/formHelpers'
import type { PolicyValues, RotationTrigger } from '../policyForm'
import { DurationField } from './DurationField'

/** Shows `errors` at once, because changing one duration can invalidate another. */
export function PolicyFields({
  form,
  errors,
}: {
  form: Form<PolicyValues>
  errors: FormErrors<PolicyValues>
}): ReactNode {
  const { t } = useLingui()
  const { trigger, hasExpiry, hasNotice } = form.values
  const triggerOptions: Option<RotationTrigger>[] = [
    { value: 'never', label: t`Never` },
    { value: 'afterCreate', label: t`Regularly` },
    { value: 'beforeExpiry', label: t`Before expiry` },
  ]

  const renderDuration = (name: 'rotation' | 'expiry' | 'notice', label: string): ReactNode => (
    <DurationField
      label={label}
      error={errors[name]}
      value={form.values[name]}
      onChange={(value) => form.setFieldValue(name, value)}
    />
  )

  return (
    <>
      <Field label={t`Rotate automatically`}>
        <RadioChips
          label={t`Rotate automatically`}
          options={triggerOptions}
          value={trigger}
          onChange={(value) => form.setFieldValue('trigger', value)}
        />
      </Field>
      {trigger !== 'never' &&
        renderDuration('rotation', trigger === 'afterCreate' ? t`Rotate every` : t`Time before expiry`)}
      <RowGroup>
        <SwitchRow
          label={t`New versions expire`}
          description={t`The current version keeps its date.`}
          value={hasExpiry}
          onChange={(value) => form.setFieldValue('hasExpiry', value)}
        />
      </RowGroup>
      {hasExpiry && renderDuration('expiry', t`Lifetime`)}
      <RowGroup>
        <SwitchRow
          label={t`Send a notice before expiry`}
          description={t`Azure sends it to Event Grid, not to this device.`}
          value={hasNotice}
          onChange={(value) => form.setFieldValue('hasNotice', value)}
        />
      </RowGroup>
      {hasNotice && renderDuration('notice', t`Notice period`)}
    </>
  )
}
