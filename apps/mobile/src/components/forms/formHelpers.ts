import { isValidItemName, MAX_ITEM_NAME_LENGTH } from '@keystow/core'
import { t } from '@lingui/core/macro'
import type { useFormik } from 'formik'

export type Form<Values extends object> = ReturnType<typeof useFormik<Values>>

export type FormErrors<Values> = { [Name in keyof Values]?: string }

/** Formik treats every key as an error, also one whose value is undefined. */
export function omitValidFields<Values>(errors: FormErrors<Values>): Record<string, string> {
  return Object.fromEntries(Object.entries(errors).filter((entry): entry is [string, string] => entry[1] !== undefined))
}

/** Returns the field's error once the user has left the field or tried to submit. */
export function getFieldError<Values extends object>(
  form: Form<Values>,
  name: keyof Values & string
): string | undefined {
  const error = form.errors[name]
  return (form.submitCount > 0 || form.touched[name]) && typeof error === 'string' ? error : undefined
}

interface TextFieldBinding {
  value: string
  error: string | undefined
  onChangeText(text: string): void
  onBlur(): void
}

/** Returns the props that connect a `TextField` to the string field `name`. */
export function bindTextField<Values extends object>(
  form: Form<Values>,
  name: keyof Values & string
): TextFieldBinding {
  return {
    value: String(form.values[name]),
    error: getFieldError(form, name),
    onChangeText: (text) => void form.setFieldValue(name, text),
    onBlur: () => void form.setFieldTouched(name),
  }
}

export function validateItemName(name: string): string | undefined {
  return isValidItemName(name) ? undefined : t`Use 1 to ${MAX_ITEM_NAME_LENGTH} letters, digits and hyphens.`
}
