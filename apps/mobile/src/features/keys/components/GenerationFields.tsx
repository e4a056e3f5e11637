import {
  EC_CURVES,
  getKeyFamily,
  getSupportedOperations,
  isHsmKeyType,
  KEY_TYPES,
  type KeyType,
  RSA_KEY_SIZES,
} from '@keystow/core/keys'
import { Field, type Option, RadioChips, RadioRows } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { type Form, getFieldError } from '../../../components/forms/formHelpers'
import { formatKeySize } from '../keyLabels'
import type { NewKeyValues } from '../newKeyForm'
import { OperationsField } from './OperationsField'

export interface SourceFieldsProps {
  form: Form<NewKeyValues>
  isHsmAvailable: boolean
}

function getTypeOptions(isHsmAvailable: boolean): Option<KeyType>[] {
  const descriptions = {
    RSA: t`Encrypts, wraps and signs`,
    'RSA-HSM': t`RSA in a hardware security module`,
    EC: t`Signs, with short signatures`,
    'EC-HSM': t`EC in a hardware security module`,
  }
  return KEY_TYPES.map((keyType) => ({
    value: keyType,
    label: keyType,
    description: descriptions[keyType],
    isDisabled: isHsmKeyType(keyType) && !isHsmAvailable,
  }))
}

export function GenerationFields({ form, isHsmAvailable }: SourceFieldsProps): ReactNode {
  const { keyType, size, curve, operations } = form.values

  function changeKeyType(nextType: KeyType): void {
    const isSameFamily = getKeyFamily(nextType) === getKeyFamily(keyType)
    const nextOperations = isSameFamily ? operations : getSupportedOperations(nextType)
    void form.setValues({ ...form.values, keyType: nextType, operations: nextOperations })
  }

  return (
    <>
      <Field
        label={t`Type`}
        hint={isHsmAvailable ? undefined : t`HSM keys need a Premium vault. This one is Standard.`}
      >
        <RadioRows label={t`Type`} options={getTypeOptions(isHsmAvailable)} value={keyType} onChange={changeKeyType} />
      </Field>
      {getKeyFamily(keyType) === 'RSA' ? (
        <Field label={t`Size`}>
          <RadioChips
            label={t`Size`}
            options={RSA_KEY_SIZES.map((value) => ({ value, label: formatKeySize(value) }))}
            value={size}
            onChange={(value) => form.setFieldValue('size', value)}
          />
        </Field>
      ) : (
        <Field label={t`Curve`}>
          <RadioChips
            label={t`Curve`}
            options={EC_CURVES.map((value) => ({ value, label: value }))}
            value={curve}
            onChange={(value) => form.setFieldValue('curve', value)}
          />
        </Field>
      )}
      <OperationsField
        keyType={keyType}
        value={operations}
        error={getFieldError(form, 'operations')}
        onChange={(value) => form.setFieldValue('operations', value)}
      />
    </>
  )
}
