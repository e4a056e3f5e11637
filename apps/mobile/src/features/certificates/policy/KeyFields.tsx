import { hasVaultResource, type KnownVault } from '@keystow/core'
import { CERTIFICATE_CURVES, CERTIFICATE_KEY_SIZES } from '@keystow/core/certificates'
import { type Option, RowGroup, SwitchRow } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ChipsField } from '../components/ChipsField'
import { FORMAT_OPTIONS } from '../labels'
import type { PolicyFieldsProps, PolicyValues } from './policyForm'

/** `initialValue` is added when it is not one of `values`, so that a policy made elsewhere shows what it has. */
function toOptions<Value extends string | number>(values: readonly Value[], initialValue: Value): Option<Value>[] {
  return [...new Set([...values, initialValue])].map((value) => ({ value, label: String(value) }))
}

export function KeyFields({ vault, form }: PolicyFieldsProps & { vault: KnownVault }): ReactNode {
  const { t } = useLingui()
  const { values, initialValues } = form
  const { keyType, isHardwareProtected } = values
  const lacksHardware = hasVaultResource(vault) && vault.sku !== 'premium'
  const bindChoice = <Name extends keyof PolicyValues>(
    name: Name
  ): { value: PolicyValues[Name]; onChange(value: PolicyValues[Name]): void } => ({
    value: values[name],
    onChange: (value) => void form.setFieldValue(name, value),
  })

  return (
    <>
      <ChipsField label={t`Key type`} options={toOptions(['RSA', 'EC'], keyType)} {...bindChoice('keyType')} />
      {keyType === 'RSA' ? (
        <ChipsField
          label={t`Key size`}
          options={toOptions(CERTIFICATE_KEY_SIZES, initialValues.keySize)}
          {...bindChoice('keySize')}
        />
      ) : (
        <ChipsField
          label={t`Curve`}
          options={toOptions(CERTIFICATE_CURVES, initialValues.curve)}
          {...bindChoice('curve')}
        />
      )}
      <ChipsField label={t`Store as`} options={FORMAT_OPTIONS} {...bindChoice('format')} />
      <RowGroup>
        <SwitchRow
          label={t`Exportable`}
          description={
            isHardwareProtected
              ? t`A key in hardware can't be exported.`
              : t`Apps and people can fetch the private key.`
          }
          isDisabled={isHardwareProtected}
          {...bindChoice('isExportable')}
          value={values.isExportable && !isHardwareProtected}
        />
        <SwitchRow
          label={t`Keep the key in hardware`}
          description={lacksHardware ? t`Needs a Premium vault.` : t`In a hardware security module.`}
          isDisabled={lacksHardware && !isHardwareProtected}
          {...bindChoice('isHardwareProtected')}
        />
        <SwitchRow label={t`Reuse the key on renewal`} {...bindChoice('reusesKey')} />
      </RowGroup>
    </>
  )
}
