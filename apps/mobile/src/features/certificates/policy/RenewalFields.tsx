import { MANUAL_ISSUER } from '@keystow/core/certificates'
import { Field, type Option, RadioRows, TextField } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { bindTextField } from '../../../components/forms/formHelpers'
import { ChipsField } from '../components/ChipsField'
import type { PolicyFieldsProps, PolicyValues } from './policyForm'

const DEFAULT_TRIGGER_AMOUNTS = { days: '21', percent: '80' }

export function RenewalFields({ form }: PolicyFieldsProps): ReactNode {
  const { t } = useLingui()
  const { issuerName, renewalAction, triggerUnit } = form.values
  const isManual = issuerName === MANUAL_ISSUER
  const actionOptions: Option<PolicyValues['renewalAction']>[] = [
    {
      value: 'autoRenew',
      label: t`Renew automatically`,
      description: isManual ? t`Azure can't renew through another authority` : t`Azure requests a new version`,
      isDisabled: isManual,
    },
    { value: 'email', label: t`Send an e-mail notice`, description: t`To this vault's certificate contacts` },
  ]
  const unitOptions = [
    { value: 'percent', label: t`By lifetime` },
    { value: 'days', label: t`By days left` },
  ] as const

  function selectUnit(unit: PolicyValues['triggerUnit']): void {
    if (unit !== triggerUnit)
      void form.setValues({ ...form.values, triggerUnit: unit, triggerAmount: DEFAULT_TRIGGER_AMOUNTS[unit] })
  }

  return (
    <>
      <Field label={t`Before it expires`}>
        <RadioRows
          label={t`Before it expires`}
          options={actionOptions}
          value={renewalAction}
          onChange={(action) => form.setFieldValue('renewalAction', action)}
        />
      </Field>
      {renewalAction && (
        <>
          <ChipsField label={t`When`} options={unitOptions} value={triggerUnit} onChange={selectUnit} />
          <TextField
            label={triggerUnit === 'days' ? t`Days before expiry` : t`Percent of its lifetime`}
            keyboardType="number-pad"
            {...bindTextField(form, 'triggerAmount')}
          />
        </>
      )}
    </>
  )
}
