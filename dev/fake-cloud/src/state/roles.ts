import { ITEM_COLLECTIONS, type ItemKind } from '@keystow/core'
import { type CloudState, type FakeRoleAssignment, type FakeVault, getVaultId } from './cloudState'

export const ROLE_IDS = {
  owner: '8e3af657-a8ff-443c-a75c-2fe8c4bcb635',
  contributor: 'b24988ac-6180-42a0-ab88-20f7382dd24c',
  reader: 'acdd72a7-3385-48ef-bd42-f606fba81ae7',
  vaultAdministrator: '00482a5a-887f-4fb3-b363-3b7fe8e74483',
  vaultReader: '21090545-7ca7-4776-b22c-e363652d74d2',
  secretsOfficer: 'b86a8fe4-44ce-4948-aee5-eccb2c155cd7',
  secretsUser: '4633458b-17de-408a-b874-0445c86b69e6',
  cryptoOfficer: '14b46e9e-c2b7-41b4-b07b-48a6ebf60603',
  certificatesOfficer: 'a4417e6f-fecd-4de8-b567-7b0420556985',
} as const

export type RoleName = keyof typeof ROLE_IDS

/** `action` is the name of the permission in an access policy, such as `list`, `set` or `purge`. */
export interface DataPermission {
  kind: ItemKind
  action: string
}

export type ManagementPermission = 'read' | 'write' | 'assignRoles'

const DATA_ROLE_RULES: Record<string, (permission: DataPermission) => boolean> = {
  [ROLE_IDS.vaultAdministrator]: () => true,
  [ROLE_IDS.vaultReader]: ({ kind, action }) => action === 'list' || (action.startsWith('get') && kind !== 'secret'),
  [ROLE_IDS.secretsOfficer]: ({ kind }) => kind === 'secret',
  [ROLE_IDS.secretsUser]: ({ kind, action }) => kind === 'secret' && (action === 'get' || action === 'list'),
  [ROLE_IDS.cryptoOfficer]: ({ kind }) => kind === 'key',
  [ROLE_IDS.certificatesOfficer]: ({ kind }) => kind === 'certificate',
}

const MANAGEMENT_ROLE_IDS: Record<ManagementPermission, readonly string[]> = {
  read: [ROLE_IDS.owner, ROLE_IDS.contributor, ROLE_IDS.reader, ROLE_IDS.vaultAdministrator, ROLE_IDS.vaultReader],
  write: [ROLE_IDS.owner, ROLE_IDS.contributor],
  assignRoles: [ROLE_IDS.owner],
}

export function getEffectiveAssignments(
  state: CloudState,
  principalId: string,
  resourceId: string
): FakeRoleAssignment[] {
  const resourcePath = `${resourceId.toLowerCase()}/`
  return state.roleAssignments.filter(
    (assignment) =>
      assignment.principalId === principalId &&
      assignment.effectiveAt <= Date.now() &&
      resourcePath.startsWith(`${assignment.scope.toLowerCase()}/`)
  )
}

export function hasManagementPermission(
  state: CloudState,
  principalId: string,
  resourceId: string,
  permission: ManagementPermission
): boolean {
  return getEffectiveAssignments(state, principalId, resourceId).some(({ roleId }) =>
    MANAGEMENT_ROLE_IDS[permission].includes(roleId)
  )
}

export function hasDataPermission(
  state: CloudState,
  principalId: string,
  vault: FakeVault,
  permission: DataPermission
): boolean {
  if (vault.properties.enableRbacAuthorization) {
    return getEffectiveAssignments(state, principalId, getVaultId(vault)).some(({ roleId }) =>
      DATA_ROLE_RULES[roleId]?.(permission)
    )
  }
  const policy = vault.properties.accessPolicies.find(({ objectId }) => objectId === principalId)
  const actions = policy?.permissions[ITEM_COLLECTIONS[permission.kind]]?.map((action) => action.toLowerCase()) ?? []
  // `all` does not include `purge`.
  return actions.includes(permission.action) || (actions.includes('all') && permission.action !== 'purge')
}

export function assignRole(state: CloudState, principalId: string, role: RoleName, scope: string): void {
  state.roleAssignments.push({
    id: state.crypto.randomUUID(),
    scope,
    principalId,
    roleId: ROLE_IDS[role],
    effectiveAt: 0,
  })
}
