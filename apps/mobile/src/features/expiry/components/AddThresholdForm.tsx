import { findThresholdProblem, MAX_THRESHOLD_DAYS } from '@keystow/core/expiry'
import { Button, TextField } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { bindTextField } from '../../../components/forms/formHelpers'
import { useForm } from '../../../components/forms/useForm'

interface AddThresholdFormProps {
  thresholds: readonly number[]
  onAdd(days: number): unknown
}

export function AddThresholdForm({ thresholds, onAdd }: AddThresholdFormProps): ReactNode {
  const { t } = useLingui()
  const problemTexts = {
    outOfRange: t`Enter a whole number from 1 to ${MAX_THRESHOLD_DAYS}.`,
    duplicate: t`You already have this threshold.`,
  }
  const form = useForm({
    initialValues: { days: '' },
    validate({ days }) {
      const problem = findThresholdProblem(days, thresholds)
      return problem ? { days: problemTexts[problem] } : {}
    },
    onSubmit: ({ days }) => onAdd(Number(days)),
  })

  return (
    <>
      <TextField
        label={t`Days before expiry`}
        inputMode="numeric"
        maxLength={String(MAX_THRESHOLD_DAYS).length}
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'days')}
      />
      <Button label={t`Add`} onPress={form.submitForm} />
    </>
  )
}
