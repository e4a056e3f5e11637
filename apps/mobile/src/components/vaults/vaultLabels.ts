import type { Vault } from '@keystow/core'
import type { AccessStatus } from '@keystow/core/vaults'
import type { Stage } from '@keystow/ui'
import { t } from '@lingui/core/macro'

export function getPermissionModelLabel(permissionModel: Vault['permissionModel']): string {
  return permissionModel === 'rbac' ? t`Azure roles` : t`Access policies`
}

/** What the app gives a user who needs access to a vault. */
export function getGrantLabel(permissionModel: Vault['permissionModel']): string {
  return permissionModel === 'rbac' ? t`Key Vault Administrator` : t`All permissions`
}

/** `progress` is the result of the wait, or its status while there is none. */
export function getAccessWaitStage(progress: AccessStatus | Stage['status']): Stage {
  const title = t`Wait until access works`
  switch (progress) {
    case 'ready':
      return { title, status: 'done' }
    case 'pending':
      return { title, status: 'failed', detail: t`Not yet. Open the vault again in a few minutes.` }
    case 'blocked':
      return { title, status: 'skipped', detail: t`The vault's network rules block this device.` }
    case 'running':
      return { title, status: 'running', detail: t`Azure can take a few minutes. You don't need to stay here.` }
    default:
      return { title, status: progress }
  }
}
