import { CONTENT_TYPES, SECRET_FORMATS } from '@keystow/core/secrets'
import { type Option, PickerField, TextButton, ValueField, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import DicesIcon from 'lucide-react-native/icons/dices'
import { type ReactNode, useState } from 'react'
import { getFormatLabel } from '../../../components/format/labels'
import { AttributeFields } from '../../../components/forms/AttributeFields'
import { bindTextField, type Form } from '../../../components/forms/formHelpers'
import { useCaptureProtection } from '../../security'
import { getFormatWarning, type SecretValues } from '../secretForm'
import { ValueGenerator } from './ValueGenerator'

/** A content type that another tool wrote stays selectable. */
function getContentTypeOptions(initialContentType: string): Option<string>[] {
  const options = [
    { value: '', label: t`None` },
    ...SECRET_FORMATS.map((format) => ({ value: CONTENT_TYPES[format], label: getFormatLabel(format) })),
  ]
  const isListed = options.some(({ value }) => value === initialContentType)
  return isListed ? options : [...options, { value: initialContentType, label: initialContentType }]
}

/** Every field of the secret editor except the name. */
export function SecretFields({ form }: { form: Form<SecretValues> }): ReactNode {
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false)
  useCaptureProtection(true)

  return (
    <>
      <YStack>
        <ValueField
          label={t`Value`}
          hint={form.touched.value ? getFormatWarning(form.values) : undefined}
          hintColor="warning"
          {...bindTextField(form, 'value')}
        />
        <TextButton
          icon={DicesIcon}
          label={isGeneratorOpen ? t`Hide generator` : t`Generate a value`}
          onPress={() => setIsGeneratorOpen(!isGeneratorOpen)}
        />
        {isGeneratorOpen && <ValueGenerator onGenerate={(value) => form.setFieldValue('value', value)} />}
      </YStack>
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
