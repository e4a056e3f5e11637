import { MAX_VALIDITY_MONTHS, normalizeSubject } from '@keystow/core/certificates'
import { TextField } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { bindTextField } from '../../../components/forms/formHelpers'
import type { PolicyFieldsProps } from './policyForm'

export function SubjectFields({ form }: PolicyFieldsProps): ReactNode {
  const { t } = useLingui()
  const typedSubject = form.values.subject.trim()
  const subject = normalizeSubject(typedSubject)
  const isBareName = typedSubject !== '' && subject !== typedSubject

  return (
    <>
      <TextField
        label={t`Subject`}
        placeholder="api.example.com"
        hint={isBareName ? t`Becomes ${subject}` : t`A host name, or a full name that starts with CN=`}
        {...bindTextField(form, 'subject')}
      />
      <TextField
        multiline
        label={t`Alternative names`}
        placeholder={'www.example.com\n*.example.com'}
        hint={t`Host names or e-mail addresses, one per line`}
        {...bindTextField(form, 'alternativeNames')}
      />
      <TextField
        label={t`Validity in months`}
        keyboardType="number-pad"
        hint={t`1 to ${MAX_VALIDITY_MONTHS}. An authority may set its own.`}
        {...bindTextField(form, 'validityMonths')}
      />
    </>
  )
}
