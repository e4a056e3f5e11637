import { generateValue } from '@keystow/core/secrets'
import { Field, MessageBox, TextButton, ValueField, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import DicesIcon from 'lucide-react-native/icons/dices'
import EraserIcon from 'lucide-react-native/icons/eraser'
import LockIcon from 'lucide-react-native/icons/lock'
import { type ReactNode, useState } from 'react'
import { bindTextField, type Form } from '../../../components/forms/formHelpers'
import { useServices } from '../../../services/Services'
import { useCaptureProtection } from '../../security'
import { getFormatWarning, type SecretValues } from '../secretForm'
import { DEFAULT_LENGTH, DEFAULT_SET_NAMES, ValueGenerator } from './ValueGenerator'

interface SecretValueFieldProps {
  form: Form<SecretValues>
  /** While set, the field is masked and this function asks to show it again. */
  onReveal?(): unknown
}

export function SecretValueField({ form, onReveal }: SecretValueFieldProps): ReactNode {
  const { t } = useLingui()
  const { crypto } = useServices()
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false)
  useCaptureProtection(true)

  /** Opening also generates a value, unless that would overwrite what the user has typed. */
  function toggleGenerator(): void {
    const hasDraft = form.values.value !== '' && form.values.value !== form.initialValues.value
    if (!isGeneratorOpen && !hasDraft)
      void form.setFieldValue('value', generateValue(crypto, DEFAULT_LENGTH, DEFAULT_SET_NAMES))
    setIsGeneratorOpen(!isGeneratorOpen)
  }

  return (
    <YStack>
      {onReveal ? (
        <Field label={t`Value`}>
          <MessageBox
            tone="neutral"
            icon={LockIcon}
            title={t`Hidden while you were away`}
            action={{ label: t`Reveal`, onPress: onReveal }}
          />
        </Field>
      ) : (
        <ValueField
          label={t`Value`}
          hint={form.touched.value ? getFormatWarning(form.values) : undefined}
          hintColor="warning"
          {...bindTextField(form, 'value')}
        />
      )}
      <XStack justify="space-between" flexWrap="wrap" columnGap="4">
        <TextButton
          icon={DicesIcon}
          label={isGeneratorOpen ? t`Hide generator` : t`Generate a value`}
          onPress={toggleGenerator}
        />
        {form.values.value !== '' && (
          <TextButton icon={EraserIcon} label={t`Clear value`} onPress={() => form.setFieldValue('value', '')} />
        )}
      </XStack>
      {isGeneratorOpen && <ValueGenerator onGenerate={(value) => form.setFieldValue('value', value)} />}
    </YStack>
  )
}
