import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useFormik } from 'formik'
import { type Form, type FormErrors, omitValidFields } from './formHelpers'

interface FormOptions<Values> {
  initialValues: Values
  validate(values: Values): FormErrors<Values>
  onSubmit(values: Values): unknown
}

/** Formik, plus a toast for a refused submit, because the invalid field may be scrolled out of view. */
export function useForm<Values extends object>({
  initialValues,
  validate,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const { t } = useLingui()
  const showToast = useToast()
  const form = useFormik({
    initialValues,
    validate: (values) => omitValidFields(validate(values)),
    onSubmit: async (values) => onSubmit(values),
  })

  function submitForm(): Promise<unknown> {
    const hasErrors = Object.keys(omitValidFields(validate(form.values))).length > 0
    if (hasErrors) showToast({ message: t`Check the marked fields`, isError: true })
    return form.submitForm()
  }

  return { ...form, submitForm }
}
