import { CONTENT_TYPES, SECRET_FORMATS } from '@keystow/core/secrets'
import { type Option, PickerField } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { getFormatLabel } from '../../../components/format/labels'
import { AttributeFields } from '../../../components/forms/AttributeFields'
import type { Form } from '../../../components/forms/formHelpers'
import type { SecretValues } from '../secretForm'

/** A content type that another tool wrote stays selectable. */
function getContentTypeOptions(initialContentType: string): Option<string>[] {
  const options = [
    { value: '', label: t`None` },
    ...SECRET_FORMATS.map((format) => ({ value: CONTENT_TYPES[format], label: getFormatLabel(format) })),
  ]
  const isListed = options.some(({ value }) => value === initialContentType)
  return isListed ? options : [...options, { value: initialContentType, label: initialContentType }]
}

/** Every field of the secret editor except the name and the value. */
export function SecretFields({ form }: { form: Form<SecretValues> }): ReactNode {
  return (
    <>
      <PickerField
        label={t`Content type`}
        options={getContentTypeOptions(form.initialValues.contentType)}
        value={form.values.contentType}
        onChange={(contentType) => form.setFieldValue('contentType', contentType)}
      />
      <AttributeFields form={form} />
    </>
  )
}
