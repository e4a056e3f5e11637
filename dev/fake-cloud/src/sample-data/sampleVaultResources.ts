import { DAY_MS } from '@keystow/core'
import type { CloudState, FakeSubscription } from '../state/cloudState'
import { softDeleteVault } from '../vaults/deletedVaults'
import { addResourceGroup } from '../vaults/resourceGroups'
import { addSecret, addVault, getVault } from './builders'

function getSubscriptionOfVault(state: CloudState, vaultName: string): FakeSubscription {
  const { subscriptionId } = getVault(state, vaultName)
  const subscription = state.subscriptions.find(({ id }) => id === subscriptionId)
  if (!subscription) throw new Error(`The fake cloud has no subscription ${subscriptionId}`)
  return subscription
}

/** Adds resource groups without a vault, and two deleted vaults. */
export function seedSampleVaultResources(state: CloudState): void {
  const production = getSubscriptionOfVault(state, 'kv-payments-prod')
  const development = getSubscriptionOfVault(state, 'kv-payments-dev')

  addResourceGroup(state, { subscriptionId: production.id, name: 'rg-billing-prod', location: 'westeurope' })
  addResourceGroup(state, { subscriptionId: development.id, name: 'rg-billing-dev', location: 'westeurope' })

  const legacyVault = addVault(state, production, {
    name: 'kv-legacy-prod',
    resourceGroup: 'rg-payments-prod',
    enablePurgeProtection: true,
  })
  addSecret(state, legacyVault, { name: 'mainframe-password', values: ['sample-mainframe'], ageInDays: 500 })
  softDeleteVault(state, legacyVault, Date.now() - 20 * DAY_MS)

  const prototypeVault = addVault(state, development, {
    name: 'kv-prototype-dev',
    resourceGroup: 'rg-sandbox-dev',
    location: 'northeurope',
    softDeleteRetentionInDays: 30,
  })
  addSecret(state, prototypeVault, { name: 'maps-api-key', values: ['sample-maps'] })
  softDeleteVault(state, prototypeVault, Date.now() - 6 * DAY_MS)
}
