import type { Vault } from '@keystow/core'
import { isValidZoneName, prepareZoneCreation } from '@keystow/core/dns'
import { getNetworkResourceReference } from '@keystow/core/network'
import { Chip, TextField, useToast, XStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import { bindTextField, type FormErrors, getFieldError } from '../../../components/forms/formHelpers'
import { SearchableSelectField } from '../../../components/forms/SearchableSelectField'
import { useForm } from '../../../components/forms/useForm'
import { useAction } from '../../../components/hooks/useAction'
import { useRequest } from '../../../components/hooks/useRequest'
import { useWriteOnce } from '../../../components/hooks/useWriteOnce'
import { FormScreen } from '../../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useScope } from '../../../stores/useScope'
import { getZoneHref } from '../networkingHrefs'
import { useTenantSubscriptions } from '../useTenantSubscriptions'

interface ZoneValues {
  name: string
  subscriptionId: string
  resourceGroup: string
}

function validateZone({ name, resourceGroup }: ZoneValues): FormErrors<ZoneValues> {
  return {
    name: isValidZoneName(name.trim())
      ? undefined
      : t`Use a domain name with at least one dot, such as internal.example.com.`,
    resourceGroup: resourceGroup === '' ? t`Choose a resource group.` : undefined,
  }
}

export function NewZoneScreen({ vault }: { vault: Vault }): ReactNode {
  const { api, cloud } = useScope()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const { subscriptions } = useTenantSubscriptions(vault)
  const { tenantId } = vault
  const form = useForm<ZoneValues>({
    initialValues: { name: '', subscriptionId: vault.subscriptionId, resourceGroup: vault.resourceGroup },
    validate: validateZone,
    onSubmit: (values) => save.run(values),
  })
  const leaveScreen = useDiscardGuard(form.dirty)
  const { subscriptionId, resourceGroup } = form.values
  const groupsRequest = useRequest(subscriptionId, (signal) =>
    api.vaults.listResourceGroups({ id: subscriptionId, tenantId }, { signal })
  )
  const groupNames = groupsRequest.data?.map(({ name }) => name) ?? []

  const save = useAction(async (values: ZoneValues): Promise<void> => {
    const name = values.name.trim().toLowerCase()
    const zone = getNetworkResourceReference({ ...values, tenantId }, 'privateDnsZones', name)
    await writeOnce(zone, prepareZoneCreation(api, zone))
    showToast({ message: t`Created ${name}` })
    leaveScreen(() => router.replace(getZoneHref(vault.name, zone.id, 'zone')))
  })

  return (
    <FormScreen title={t`New private DNS zone`} submitLabel={t`Create`} save={save} onSubmit={form.submitForm}>
      <TextField
        label={t`Name`}
        placeholder="internal.example.com"
        keyboardType="url"
        {...bindTextField(form, 'name')}
      />
      <XStack mt={-8}>
        <Chip
          label={t`Use the Key Vault zone name`}
          onPress={() => form.setFieldValue('name', cloud.privateDnsZoneName)}
        />
      </XStack>
      <SearchableSelectField
        label={t`Subscription`}
        options={subscriptions.map(({ id, name }) => ({ value: id, label: name }))}
        value={subscriptionId}
        onChange={(id) =>
          id !== subscriptionId && form.setValues({ ...form.values, subscriptionId: id, resourceGroup: '' })
        }
      />
      {groupsRequest.error && <ErrorNotice tone="warning" error={groupsRequest.error} onRetry={groupsRequest.reload} />}
      <SearchableSelectField
        label={t`Resource group`}
        placeholder={resourceGroup || undefined}
        error={getFieldError(form, 'resourceGroup')}
        isLoading={groupsRequest.isLoading}
        options={groupNames.map((name) => ({ value: name, label: name }))}
        value={resourceGroup}
        onChange={(name) => form.setFieldValue('resourceGroup', name)}
      />
    </FormScreen>
  )
}
