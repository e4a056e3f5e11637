import { isSameName, type Subscription } from '@keystow/core'
import { type Option, RadioChips, TextField, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import { formatRegion } from '../../../components/format/regions'
import { bindTextField, type Form, getFieldError } from '../../../components/forms/formHelpers'
import { SearchableSelectField } from '../../../components/forms/SearchableSelectField'
import type { LocationChoices } from '../useWizardRequests'
import type { VaultValues } from '../vaultForm'

interface LocationStepProps extends LocationChoices {
  form: Form<VaultValues>
  subscriptions: readonly Subscription[]
}

function sortByLabel(options: Option<string>[]): Option<string>[] {
  return options.sort((first, second) => (first.label.toLowerCase() < second.label.toLowerCase() ? -1 : 1))
}

/** Several subscriptions can have one name, which their ids then tell apart. */
function toSubscriptionOptions(subscriptions: readonly Subscription[]): Option<string>[] {
  const counts = new Map<string, number>()
  for (const { name } of subscriptions) counts.set(name, (counts.get(name) ?? 0) + 1)
  return sortByLabel(
    subscriptions.map(({ id, name }) => ({ value: id, label: counts.get(name) === 1 ? name : `${name} (${id})` }))
  )
}

function ResourceGroupField({ form, resourceGroups, regions }: Omit<LocationStepProps, 'subscriptions'>): ReactNode {
  const { t } = useLingui()
  const { values } = form
  const groups = resourceGroups.data ?? []
  const hasNoGroups = resourceGroups.data?.length === 0
  const isExistingName = groups.some(({ name }) => isSameName(name, values.resourceGroup.trim()))

  /** The group's region is the likeliest one for the vault. */
  function selectGroup(resourceGroup: string): void {
    const groupLocation = groups.find(({ name }) => name === resourceGroup)?.location
    const groupRegion = regions.data?.find(({ location }) => location === groupLocation)
    void form.setValues({ ...values, resourceGroup, location: values.location || (groupRegion?.location ?? '') })
  }

  return (
    <YStack gap="1">
      {values.isNewResourceGroup || hasNoGroups ? (
        <TextField
          label={t`New resource group`}
          placeholder="rg-billing-prod"
          hint={isExistingName ? t`This group exists, so the vault is added to it.` : undefined}
          {...bindTextField(form, 'resourceGroup')}
        />
      ) : (
        <SearchableSelectField
          label={t`Resource group`}
          options={sortByLabel(
            groups.map(({ name, location }) => ({ value: name, label: name, description: formatRegion(location) }))
          )}
          value={values.resourceGroup}
          isLoading={resourceGroups.isLoading}
          error={getFieldError(form, 'resourceGroup')}
          onChange={selectGroup}
        />
      )}
      {!hasNoGroups && (
        <RadioChips
          label={t`Kind of resource group`}
          options={[
            { value: false, label: t`Use existing` },
            { value: true, label: t`Create new` },
          ]}
          value={values.isNewResourceGroup}
          onChange={(isNewResourceGroup) =>
            isNewResourceGroup !== values.isNewResourceGroup &&
            form.setValues({ ...values, isNewResourceGroup, resourceGroup: '' })
          }
        />
      )}
    </YStack>
  )
}

export function LocationStep({ form, subscriptions, resourceGroups, regions }: LocationStepProps): ReactNode {
  const { t } = useLingui()
  const { values } = form
  const failedRequests = [resourceGroups, regions].filter(({ error }) => error)
  const error = failedRequests[0]?.error
  const regionOptions = (regions.data ?? []).map(({ location, displayName, geography }) => ({
    value: location,
    label: displayName,
    description: geography ?? undefined,
  }))

  function selectSubscription(subscriptionId: string): void {
    if (subscriptionId === values.subscriptionId) return
    void form.setValues({ ...values, subscriptionId, isNewResourceGroup: false, resourceGroup: '', location: '' })
  }

  return (
    <>
      <SearchableSelectField
        label={t`Subscription`}
        options={toSubscriptionOptions(subscriptions)}
        value={values.subscriptionId}
        error={getFieldError(form, 'subscriptionId')}
        onChange={selectSubscription}
      />
      {error && <ErrorNotice error={error} onRetry={() => Promise.all(failedRequests.map(({ reload }) => reload()))} />}
      {values.subscriptionId !== '' && (
        <>
          <ResourceGroupField form={form} resourceGroups={resourceGroups} regions={regions} />
          <SearchableSelectField
            label={t`Region`}
            options={sortByLabel(regionOptions)}
            value={values.location}
            isLoading={regions.isLoading}
            error={getFieldError(form, 'location')}
            onChange={(location) => form.setFieldValue('location', location)}
          />
        </>
      )}
    </>
  )
}
