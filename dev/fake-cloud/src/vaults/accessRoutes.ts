import { FakeHttpError } from '../http/responses'
import { defineManagementRoute, type ManagementRoute } from '../http/routing'
import { type FakeAccessPolicy, getVaultId } from '../state/cloudState'
import { getEffectiveAssignments, ROLE_IDS } from '../state/roles'
import { getRoutedVault, VAULT_PATH } from './vaultResource'

const AUTHORIZATION_PATH = `${VAULT_PATH}/providers/Microsoft.Authorization`

/** The parts of the built-in role definitions that concern vaults. */
const ROLE_PERMISSIONS: Record<string, object> = {
  [ROLE_IDS.owner]: { actions: ['*'] },
  [ROLE_IDS.contributor]: {
    actions: ['*'],
    notActions: ['Microsoft.Authorization/*/Delete', 'Microsoft.Authorization/*/Write'],
  },
  [ROLE_IDS.vaultAdministrator]: { dataActions: ['Microsoft.KeyVault/vaults/*'] },
  [ROLE_IDS.vaultReader]: {
    dataActions: ['Microsoft.KeyVault/vaults/*/read', 'Microsoft.KeyVault/vaults/secrets/readMetadata/action'],
  },
  [ROLE_IDS.secretsOfficer]: { dataActions: ['Microsoft.KeyVault/vaults/secrets/*'] },
  [ROLE_IDS.secretsUser]: { dataActions: ['Microsoft.KeyVault/vaults/secrets/getSecret/action'] },
  [ROLE_IDS.cryptoOfficer]: { dataActions: ['Microsoft.KeyVault/vaults/keys/*'] },
  [ROLE_IDS.certificatesOfficer]: { dataActions: ['Microsoft.KeyVault/vaults/certificates/*'] },
}
const DEFAULT_PERMISSION = {
  actions: ['Microsoft.KeyVault/*/read'],
  notActions: [],
  dataActions: [],
  notDataActions: [],
}

interface RoleAssignmentBody {
  properties: { roleDefinitionId: string; principalId: string }
}

export const accessRoutes: ManagementRoute[] = [
  defineManagementRoute('GET', `${AUTHORIZATION_PATH}/permissions`, null, (context) => {
    const assignments = getEffectiveAssignments(
      context.state,
      context.caller.objectId,
      getVaultId(getRoutedVault(context))
    )
    return {
      body: { value: assignments.map(({ roleId }) => ({ ...DEFAULT_PERMISSION, ...ROLE_PERMISSIONS[roleId] })) },
    }
  }),

  defineManagementRoute<RoleAssignmentBody>(
    'PUT',
    `${AUTHORIZATION_PATH}/roleAssignments/:assignmentId`,
    'assignRoles',
    (context) => {
      const { state, request, getParameter, body } = context
      const scope = getVaultId(getRoutedVault(context))
      const { principalId, roleDefinitionId } = body.properties
      const roleId = roleDefinitionId.split('/').at(-1) ?? ''
      const isAssigned = state.roleAssignments.some(
        (other) => other.scope === scope && other.principalId === principalId && other.roleId === roleId
      )
      if (isAssigned) throw new FakeHttpError(409, 'RoleAssignmentExists', 'The role assignment already exists.')

      const id = getParameter('assignmentId')
      state.roleAssignments.push({ id, scope, principalId, roleId, effectiveAt: Date.now() + state.transitionMs })
      return { status: 201, body: { id: request.url.pathname, name: id, properties: { ...body.properties, scope } } }
    }
  ),

  defineManagementRoute<{ properties: { accessPolicies: FakeAccessPolicy[] } }>(
    'PUT',
    `${VAULT_PATH}/accessPolicies/add`,
    'write',
    (context) => {
      const { properties } = getRoutedVault(context)
      const policies = [...properties.accessPolicies, ...context.body.properties.accessPolicies]
      properties.accessPolicies = [...new Map(policies.map((policy) => [policy.objectId, policy])).values()]
      return { body: { properties: { accessPolicies: properties.accessPolicies } } }
    }
  ),
]
