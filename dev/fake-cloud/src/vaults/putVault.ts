import { isValidVaultName } from '@keystow/core'
import { FakeHttpError, type FakeResponse } from '../http/responses'
import type { RouteContext } from '../http/routing'
import type { CloudState, FakeVault, FakeVaultProperties } from '../state/cloudState'
import { getDeletedVaults, recoverVault } from './deletedVaults'
import { mergeVaultProperties, type VaultPatchBody } from './patchVault'
import { findPolicyDenial } from './policies'
import { getRoutedGroup } from './resourceGroups'
import { assertProviderIsAvailable } from './subscriptionRoutes'
import { getDnsRegistration, toVaultResource } from './vaultResource'

export interface VaultPutBody extends VaultPatchBody {
  location: string
  properties: VaultPatchBody['properties'] & Pick<FakeVaultProperties, 'tenantId' | 'sku'> & { createMode?: string }
}

export function isVaultNameInUse(state: CloudState, name: string): boolean {
  return state.vaults.has(name.toLowerCase()) || getDeletedVaults(state).has(name.toLowerCase())
}

function toNewVaultProperties({ createMode: _createMode, ...input }: VaultPutBody['properties']): FakeVaultProperties {
  const defaults = {
    tenantId: input.tenantId,
    sku: input.sku,
    accessPolicies: [],
    enableRbacAuthorization: true,
    softDeleteRetentionInDays: 90,
    publicNetworkAccess: 'Enabled',
    provisioningState: 'Succeeded',
  }
  const properties = mergeVaultProperties(defaults, input)
  if (properties.softDeleteRetentionInDays < 7 || properties.softDeleteRetentionInDays > 90) {
    throw new FakeHttpError(400, 'BadRequest', 'The property "softDeleteRetentionInDays" must be between 7 and 90.')
  }
  return properties
}

/** As in Azure, a PUT on an existing vault replaces its properties, access policies included, without notice. */
export function handleVaultPut(context: RouteContext<VaultPutBody>): FakeResponse {
  const { state, getParameter, body } = context
  const { location, tags = {} } = body
  const name = getParameter('vaultName')
  const { subscriptionId, name: resourceGroup } = getRoutedGroup(context)
  assertProviderIsAvailable(context, location)
  if (!isValidVaultName(name)) throw new FakeHttpError(400, 'VaultNameNotValid', `The vault name '${name}' is invalid.`)
  if (body.properties.createMode === 'recover') return { body: toVaultResource(state, recoverVault(context, location)) }

  const definition = {
    name,
    subscriptionId,
    resourceGroup,
    location,
    tags,
    properties: toNewVaultProperties(body.properties),
  }
  const policyDenial = findPolicyDenial(state, definition)
  if (policyDenial) return policyDenial

  const existingVault = state.vaults.get(name.toLowerCase())
  if (existingVault?.subscriptionId === subscriptionId && existingVault.resourceGroup === resourceGroup) {
    return { body: toVaultResource(state, Object.assign(existingVault, definition)) }
  }
  if (isVaultNameInUse(state, name)) {
    throw new FakeHttpError(409, 'VaultAlreadyExists', `The vault name '${name}' is already in use.`)
  }

  const vault: FakeVault = { ...definition, items: { secret: new Map(), key: new Map(), certificate: new Map() } }
  state.vaults.set(name.toLowerCase(), vault)
  getDnsRegistration(vault).endsAt = Date.now() + state.transitionMs
  return { body: toVaultResource(state, vault) }
}
