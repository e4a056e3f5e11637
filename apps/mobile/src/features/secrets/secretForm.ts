import type { SecretInput } from '@keystow/core'
import { getSecretFormat, getUtf8ByteCount, isExpired, MAX_SECRET_BYTES, matchesFormat } from '@keystow/core/secrets'
import { type ConfirmationOptions, useConfirm } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { type AttributeValues, fromAttributeValues, validateAttributes } from '../../components/forms/AttributeFields'
import { type FormErrors, validateItemName } from '../../components/forms/formHelpers'
import { useNow } from '../../components/hooks/useNow'

export interface SecretValues extends AttributeValues {
  name: string
  value: string
  /** Empty for none. */
  contentType: string
}

export function validateSecret(values: SecretValues): FormErrors<SecretValues> {
  const excessBytes = getUtf8ByteCount(values.value) - MAX_SECRET_BYTES
  return {
    ...validateAttributes(values),
    name: validateItemName(values.name),
    value: excessBytes > 0 ? t`A value can have 25 KB at most. This one is ${excessBytes} bytes over.` : undefined,
  }
}

export function toSecretInput(values: SecretValues): SecretInput {
  return {
    ...fromAttributeValues(values),
    name: values.name,
    value: values.value,
    contentType: values.contentType || null,
  }
}

/** A value that does not match its content type gets a warning and can still be saved. */
export function getFormatWarning({ value, contentType }: SecretValues): string | undefined {
  const format = getSecretFormat(contentType)
  if (!format || matchesFormat(value, format)) return undefined
  return {
    json: t`The value isn't valid JSON`,
    xml: t`The value isn't well-formed XML`,
    connectionString: t`The value isn't key=value pairs separated by semicolons`,
    apiKey: undefined,
  }[format]
}

function getWarnings(values: SecretValues, now: number): Pick<ConfirmationOptions, 'title' | 'message'>[] {
  const valueWarning = values.value === '' ? t`The value is empty` : getFormatWarning(values)
  return [
    { title: valueWarning, message: t`Apps that read this secret may not be able to use it.` },
    {
      title: isExpired(values, now) && t`The expiry date has passed`,
      message: t`This version will be expired from the start.`,
    },
  ].flatMap(({ title, message }) => (title ? [{ title, message }] : []))
}

/** Returns a function that resolves to false when the user wants to correct the form first. */
export function useConfirmWarnings(): (values: SecretValues) => Promise<boolean> {
  const confirm = useConfirm()
  const now = useNow()
  return async (values) => {
    for (const warning of getWarnings(values, now)) {
      if (!(await confirm({ ...warning, confirmLabel: t`Save anyway`, cancelLabel: t`Keep editing` }))) return false
    }
    return true
  }
}
