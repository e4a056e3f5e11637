import {
  decodeText,
  getAlgorithms,
  getAvailableOperations,
  getHashName,
  getInputByteLimit,
  isDecryption,
  isSignatureOperation,
  type KeyOperation,
  type KeyVersion,
  type PlaygroundInput,
} from '@keystow/core/keys'
import { Field, PickerField, RadioChips, ValueField, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { bindTextField, type Form } from '../../../components/forms/formHelpers'
import { useServices } from '../../../services/Services'
import { getOperationLabel } from '../keyLabels'
import { getEncodingOptions, getInputLabel } from '../playgroundForm'

interface PlaygroundFieldsProps {
  form: Form<PlaygroundInput>
  /** The form's values, fitted to `keyVersion`. */
  input: PlaygroundInput
  keyVersion: KeyVersion
}

export function PlaygroundFields({ form, input, keyVersion }: PlaygroundFieldsProps): ReactNode {
  const { t } = useLingui()
  const { base64 } = useServices()
  const { operation, algorithm, text, encoding } = input
  const isSignature = isSignatureOperation(operation)
  const byteCount = decodeText(base64, text, encoding)?.length
  const limit = getInputByteLimit(keyVersion, input)
  const hashName = getHashName(algorithm)

  /** Plaintext is not ciphertext, so the input is cleared when the operation takes the other kind. */
  function changeOperation(nextOperation: KeyOperation): void {
    const isSameKind = isDecryption(nextOperation) === isDecryption(operation)
    const changes = isSameKind ? {} : ({ text: '', encoding: 'text' } as const)
    form.resetForm({ values: { ...form.values, ...changes, operation: nextOperation } })
  }

  return (
    <>
      <Field label={t`Operation`}>
        <RadioChips
          label={t`Operation`}
          options={getAvailableOperations(keyVersion).map((value) => ({ value, label: getOperationLabel(value) }))}
          value={operation}
          onChange={changeOperation}
        />
      </Field>
      <YStack gap="1">
        <ValueField
          label={getInputLabel(operation)}
          // The ASCII keyboard has no emoji or accented letters.
          {...(encoding === 'text' && { keyboardType: 'default' })}
          hint={isSignature ? t`Only its ${hashName} digest goes to Azure.` : undefined}
          counter={isSignature || byteCount === undefined ? undefined : t`${byteCount} / ${limit} bytes`}
          {...bindTextField(form, 'text')}
          onBlur={() => text && form.setFieldTouched('text')}
        />
        <RadioChips
          label={t`Input format`}
          options={getEncodingOptions(!isDecryption(operation))}
          value={encoding}
          onChange={(value) => form.setFieldValue('encoding', value)}
        />
      </YStack>
      {operation === 'verify' && (
        <ValueField label={t`Signature`} hint={t`Base64 or base64url.`} {...bindTextField(form, 'signature')} />
      )}
      <PickerField
        label={t`Algorithm`}
        hint={algorithm === 'RSA1_5' ? t`Use it only for older systems. RSA-OAEP-256 is safer.` : undefined}
        hintColor="warning"
        options={getAlgorithms(keyVersion, operation).map((value) => ({ value, label: value }))}
        value={algorithm}
        onChange={(value) => form.setFieldValue('algorithm', value)}
      />
    </>
  )
}
