import type { VaultSetupState } from '@keystow/core/vaults'
import type { Stage, StateViewProps } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import CheckIcon from 'lucide-react-native/icons/check'
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import LockIcon from 'lucide-react-native/icons/lock'
import VaultIcon from 'lucide-react-native/icons/vault'
import { getAccessWaitStage, getGrantLabel } from '../../components/vaults/vaultLabels'

function getGrantStage({ vault, grantResult }: VaultSetupState, currentStatus: Stage['status']): Stage {
  const title = t`Give you access`
  if (!vault) return { title, status: 'waiting' }
  if (!grantResult) return { title, status: currentStatus }
  if (grantResult === 'forbidden') return { title, status: 'skipped', detail: t`You may not assign roles` }
  const detail = grantResult === 'inherited' ? t`Your roles already allow it` : getGrantLabel(vault.permissionModel)
  return { title, status: 'done', detail }
}

export function getSetupStages(state: VaultSetupState, hasFailed: boolean): Stage[] {
  const { vault, grantResult, accessStatus, isCommitted } = state
  const currentStatus = hasFailed ? 'failed' : 'running'
  const waitStatus = grantResult === 'forbidden' ? 'skipped' : currentStatus
  return [
    {
      title: t`Create the vault`,
      status: vault ? 'done' : currentStatus,
      detail: !vault && hasFailed && isCommitted ? t`Not confirmed` : undefined,
    },
    getGrantStage(state, currentStatus),
    getAccessWaitStage(accessStatus ?? (grantResult ? waitStatus : 'waiting')),
  ]
}

export function getSetupSummary(name: string, state: VaultSetupState, hasFailed: boolean): StateViewProps {
  const { vault, grantResult, accessStatus, isCommitted } = state
  if (accessStatus === 'ready') {
    return {
      icon: CheckIcon,
      tone: 'success',
      title: t`${name} is ready`,
      message: t`Open it to add your first secret.`,
    }
  }
  if (grantResult === 'forbidden') {
    const message = t`To use it, ask an owner of the subscription for the Key Vault Administrator role on this vault.`
    return { icon: LockIcon, tone: 'warning', title: t`Created ${name}`, message }
  }
  if (vault) return { icon: VaultIcon, title: t`Created ${name}` }
  if (!hasFailed) return { icon: VaultIcon, title: t`Creating ${name}…` }
  const title = isCommitted ? t`${name} isn't confirmed yet` : t`${name} wasn't created`
  return { icon: CircleAlertIcon, tone: isCommitted ? 'warning' : 'danger', title }
}
