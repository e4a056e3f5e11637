import { isValidVaultName } from '@keystow/core'
import { findEnvironment, MAX_NAME_LENGTHS, type NameParts, parseNameParts, suggestNames } from '@keystow/core/naming'
import type { VaultNameStatus } from '@keystow/core/vaults'
import { Icon, ListRow, RowGroup, Section, Spinner, TextField, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import SparklesIcon from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import { describeComponents } from '../../../components/format/nameSuggestions'
import { bindTextField, type Form } from '../../../components/forms/formHelpers'
import type { Request } from '../../../components/hooks/useRequest'
import { useInventory } from '../../../stores/useInventory'
import type { VaultValues } from '../vaultForm'

interface NameStepProps {
  form: Form<VaultValues>
  subscriptionName: string
  nameStatus: Request<VaultNameStatus | null>
}

function describeNameConflict(status: VaultNameStatus | null | undefined): string | undefined {
  if (status === 'exists') return t`You already have this vault.`
  if (status === 'deleted') return t`A deleted vault has this name. Recover or purge it under Deleted vaults first.`
  return status === 'taken' ? t`This name is taken. Vault names are unique across Azure.` : undefined
}

/** What the user has typed comes first, then the resource group's name, then the subscription's. */
function inferNameParts({ name, resourceGroup, location }: VaultValues, subscriptionName: string): NameParts {
  const typedParts = parseNameParts(name, location)
  const groupParts = parseNameParts(resourceGroup, location)
  return {
    workload: typedParts.workload || groupParts.workload,
    environment: typedParts.environment ?? groupParts.environment ?? findEnvironment(subscriptionName),
    location,
  }
}

export function NameStep({ form, subscriptionName, nameStatus }: NameStepProps): ReactNode {
  const vaults = useInventory((state) => state.vaults)
  const name = form.values.name.trim()
  const binding = bindTextField(form, 'name')
  const conflict = describeNameConflict(nameStatus.data)
  const isChecking = nameStatus.isLoading && isValidVaultName(name)
  const isAvailable = nameStatus.data === 'available'
  const usedNames = [...vaults.keys(), ...(conflict ? [name] : [])]

  function getHint(): string | undefined {
    if (isChecking) return t`Checking…`
    if (isAvailable) return t`Available`
    if (nameStatus.data === 'unverified')
      return t`Your role can't check names. Azure checks it when you create the vault.`
    return t`Letters, digits and hyphens`
  }

  return (
    <>
      <TextField
        label={t`Name`}
        placeholder="kv-billing-prod"
        hint={getHint()}
        hintColor={isAvailable ? 'success' : undefined}
        counter={`${name.length} / ${MAX_NAME_LENGTHS.kv}`}
        trailing={
          <YStack pr="2.5">
            {isChecking && <Spinner />}
            {isAvailable && <Icon icon={CircleCheckIcon} color="success" />}
          </YStack>
        }
        {...binding}
        error={binding.error ?? conflict}
      />
      {nameStatus.error && <ErrorNotice tone="warning" error={nameStatus.error} onRetry={nameStatus.reload} />}
      <Section title={t`Suggested names`}>
        <RowGroup>
          {suggestNames('kv', inferNameParts(form.values, subscriptionName), usedNames).map((suggestion) => (
            <ListRow
              key={suggestion.name}
              icon={SparklesIcon}
              title={suggestion.name}
              subtitle={describeComponents(suggestion)}
              trailing={null}
              onPress={() => binding.onChangeText(suggestion.name)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  )
}
