import type { Vault } from '@keystow/core'
import { type NetworkLinkInput, prepareLinkCreation } from '@keystow/core/dns'
import { getResourceName } from '@keystow/core/network'
import { RowGroup, SwitchRow, TextField, useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import { joinDetails } from '../../../components/format/labels'
import { formatRegion } from '../../../components/format/regions'
import { bindTextField, type FormErrors, getFieldError } from '../../../components/forms/formHelpers'
import { SearchableSelectField } from '../../../components/forms/SearchableSelectField'
import { useForm } from '../../../components/forms/useForm'
import { useAction } from '../../../components/hooks/useAction'
import { useWriteOnce } from '../../../components/hooks/useWriteOnce'
import { FormScreen } from '../../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useScope } from '../../../stores/useScope'
import { validateEndpointName } from '../endpoints/endpointForm'
import { useVirtualNetworks } from '../useVirtualNetworks'
import { useRouteZone } from './useRouteZone'

const INITIAL_VALUES: NetworkLinkInput = { name: '', networkId: '', isAutoRegistrationEnabled: false }

function validateLink({ name, networkId }: NetworkLinkInput): FormErrors<NetworkLinkInput> {
  return { name: validateEndpointName(name), networkId: networkId === '' ? t`Choose a virtual network.` : undefined }
}

export function NewLinkScreen({ vault }: { vault: Vault }): ReactNode {
  const { api } = useScope()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const zone = useRouteZone(vault)
  const networksRequest = useVirtualNetworks(vault)
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validate: validateLink,
    onSubmit: (values) => save.run(values),
  })
  const leaveScreen = useDiscardGuard(form.dirty)

  const save = useAction(async (values: NetworkLinkInput): Promise<void> => {
    const name = values.name.trim()
    await writeOnce(values, prepareLinkCreation(api, zone, { ...values, name }))
    showToast({ message: t`Created ${name}` })
    leaveScreen()
  })

  /** The name follows the network until the user types one. */
  function selectNetwork(networkId: string): void {
    const hasOwnName = form.values.name !== getResourceName(form.values.networkId)
    void form.setValues({ ...form.values, networkId, name: hasOwnName ? form.values.name : getResourceName(networkId) })
  }

  const options = (networksRequest.data?.networks ?? []).map(({ id, label, addressPrefixes, location }) => ({
    value: id,
    label,
    description: joinDetails(...addressPrefixes, formatRegion(location)),
  }))

  return (
    <FormScreen
      title={t`New network link`}
      subtitle={zone.name}
      submitLabel={t`Create`}
      save={save}
      onSubmit={form.submitForm}
    >
      {networksRequest.error && (
        <ErrorNotice tone="warning" error={networksRequest.error} onRetry={networksRequest.reload} />
      )}
      <SearchableSelectField
        label={t`Virtual network`}
        error={getFieldError(form, 'networkId')}
        emptyMessage={t`You can't see any virtual network in this organisation.`}
        isLoading={networksRequest.isLoading}
        options={options}
        value={form.values.networkId}
        onChange={selectNetwork}
      />
      <TextField label={t`Name`} {...bindTextField(form, 'name')} />
      <RowGroup>
        <SwitchRow
          label={t`Auto-registration`}
          description={t`Adds a record for each virtual machine. A network can do this in one zone only.`}
          value={form.values.isAutoRegistrationEnabled}
          onChange={(value) => form.setFieldValue('isAutoRegistrationEnabled', value)}
        />
      </RowGroup>
    </FormScreen>
  )
}
