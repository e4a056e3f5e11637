import { fromTagEntries, isValidVaultName, type Subscription, type TagEntry } from '@keystow/core'
import { isValidResourceName } from '@keystow/core/naming'
import type { VaultInput } from '@keystow/core/vaults'
import { t } from '@lingui/core/macro'
import type { FormErrors } from '../../components/forms/formHelpers'
import { validateVaultTags } from '../../components/vaults/validateVaultTags'

const MIN_RETENTION_DAYS = 7
const MAX_RETENTION_DAYS = 90

export const STEPS = ['location', 'name', 'options', 'review'] as const
export type Step = (typeof STEPS)[number]

export interface VaultValues extends Omit<VaultInput, 'tenantId' | 'softDeleteDays' | 'tags'> {
  isNewResourceGroup: boolean
  softDeleteDays: string
  tags: TagEntry[]
}

export function getInitialValues(subscriptions: readonly Subscription[]): VaultValues {
  return {
    subscriptionId: subscriptions.length === 1 ? (subscriptions[0]?.id ?? '') : '',
    isNewResourceGroup: false,
    resourceGroup: '',
    location: '',
    name: '',
    sku: 'standard',
    softDeleteDays: String(MAX_RETENTION_DAYS),
    purgeProtection: false,
    permissionModel: 'rbac',
    tags: [],
  }
}

export function toVaultInput(values: VaultValues, { tenantId }: Subscription): VaultInput {
  const { isNewResourceGroup: _isNewResourceGroup, name, resourceGroup, softDeleteDays, tags, ...choices } = values
  return {
    ...choices,
    tenantId,
    name: name.trim().toLowerCase(),
    resourceGroup: resourceGroup.trim(),
    softDeleteDays: Number(softDeleteDays),
    tags: fromTagEntries(tags),
  }
}

function validateResourceGroup(name: string): string | undefined {
  if (name === '') return t`A vault needs a resource group.`
  if (isValidResourceName('rg', name)) return undefined
  return t`Use up to 90 letters, digits, hyphens, underscores, brackets and full stops, with no full stop at the end.`
}

function validateVaultName(name: string): string | undefined {
  if (isValidVaultName(name)) return undefined
  if (/[^a-z0-9-]/i.test(name)) return t`Use only the letters A to Z, digits and hyphens.`
  if (/^[^a-z]/i.test(name)) return t`Start with a letter.`
  if (name.includes('--')) return t`Don't use two hyphens in a row.`
  return name.endsWith('-') ? t`End with a letter or a digit.` : t`Use 3 to 24 characters.`
}

function validateRetention(text: string): string | undefined {
  const isValid = /^\d+$/.test(text) && Number(text) >= MIN_RETENTION_DAYS && Number(text) <= MAX_RETENTION_DAYS
  return isValid ? undefined : t`Enter a whole number from ${MIN_RETENTION_DAYS} to ${MAX_RETENTION_DAYS}.`
}

/** Checks only the fields that `step` shows. */
export function validateStep(step: Step, values: VaultValues): FormErrors<VaultValues> {
  switch (step) {
    case 'location':
      if (values.subscriptionId === '') return { subscriptionId: t`Choose a subscription.` }
      return {
        resourceGroup: validateResourceGroup(values.resourceGroup.trim()),
        location: values.location === '' ? t`Choose a region.` : undefined,
      }
    case 'name':
      return { name: validateVaultName(values.name.trim()) }
    case 'options':
      return { softDeleteDays: validateRetention(values.softDeleteDays), tags: validateVaultTags(values.tags) }
    case 'review':
      return {}
  }
}
