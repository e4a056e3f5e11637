import { isSameName, type KnownVault } from '@keystow/core'
import { MANUAL_ISSUER, SELF_ISSUER } from '@keystow/core/certificates'
import { Field, type Option, RadioRows, TextButton } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import PlusIcon from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { summarizeError } from '../../../components/errors/describeError'
import { useReloadingRequest } from '../../../components/hooks/useReloadingRequest'
import { getVaultHref } from '../../../components/navigation/navigation'
import { useScope } from '../../../stores/useScope'
import { getIssuerLabel } from '../labels'
import type { PolicyFieldsProps } from './policyForm'

export function IssuerField({ vault, form }: PolicyFieldsProps & { vault: KnownVault }): ReactNode {
  const { api } = useScope()
  const issuers = useReloadingRequest(vault.name, (signal) => api.certificates.listIssuers(vault, { signal }))
  const { issuerName } = form.values
  const toOption = (value: string, description?: string): Option<string> => ({
    value,
    label: getIssuerLabel(value),
    description,
  })

  const options = [
    toOption(SELF_ISSUER, t`For tests and internal use`),
    toOption(MANUAL_ISSUER, t`You take a signing request to it`),
    ...(issuers.data ?? []).map(({ name, provider }) => toOption(name, t`Azure orders it from ${provider}`)),
  ]
  const selectedOption = options.find(({ value }) => isSameName(value, issuerName))
  const unlistedOptions = selectedOption
    ? []
    : [toOption(issuerName, issuers.data && t`Not among this vault's issuers`)]
  const loadFailure = issuers.error && summarizeError(issuers.error)

  function selectIssuer(name: string): void {
    // Azure cannot renew through an authority that it does not integrate.
    const isRenewalImpossible = name === MANUAL_ISSUER && form.values.renewalAction === 'autoRenew'
    void form.setValues({ ...form.values, issuerName: name, ...(isRenewalImpossible && { renewalAction: 'email' }) })
  }

  return (
    <Field
      label={t`Issuer`}
      hint={loadFailure ? t`This vault's issuers aren't shown: ${loadFailure}` : undefined}
      hintColor="warning"
    >
      <RadioRows
        label={t`Issuer`}
        options={[...options, ...unlistedOptions]}
        value={selectedOption?.value ?? issuerName}
        onChange={selectIssuer}
      />
      <TextButton
        icon={PlusIcon}
        label={t`Add DigiCert or GlobalSign`}
        onPress={() => router.navigate(getVaultHref(vault.name, '/issuers/edit'))}
      />
    </Field>
  )
}
