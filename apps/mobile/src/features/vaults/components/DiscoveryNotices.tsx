import type { TenantFailure } from '@keystow/core/inventory'
import { MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import { useErrorRecovery } from '../../../components/errors/useErrorRecovery'
import { useInventory } from '../../../stores/useInventory'
import { useIsOffline, useScope } from '../../../stores/useScope'

function TenantNotice({ tenant, error }: TenantFailure): ReactNode {
  const { t } = useLingui()
  const { title, icon, action } = useErrorRecovery({ error, onRetry: useScope().inventory.syncAll })
  const tenantName = tenant.name
  return error.kind === 'signInRequired' ? (
    <MessageBox
      tone="warning"
      icon={icon}
      title={t`${tenantName} needs its own sign-in`}
      message={t`Sign in to see its vaults.`}
      action={action}
    />
  ) : (
    <MessageBox
      tone="warning"
      icon={icon}
      title={t`Vaults in ${tenantName} may be missing`}
      message={title}
      action={action}
    />
  )
}

/** Says why the listed vaults may be incomplete or out of date. Offline, the banner says it. */
export function DiscoveryNotices(): ReactNode {
  const { inventory } = useScope()
  const error = useInventory(({ vaults, discovery }) =>
    vaults.size > 0 && !discovery.isSyncing ? discovery.error : null
  )
  const tenantFailures = useInventory((state) => state.tenantFailures)
  if (useIsOffline()) return null
  if (error) return <ErrorNotice tone="warning" error={error} onRetry={inventory.syncAll} />
  return tenantFailures.map((failure) => <TenantNotice key={failure.tenant.id} {...failure} />)
}

export function CacheFailureNotice(): ReactNode {
  const { t } = useLingui()
  return (
    useInventory((state) => state.hasCacheWriteFailed) && (
      <MessageBox
        tone="warning"
        title={t`Couldn't save your vaults for offline use`}
        message={t`Free some storage on this device, then refresh.`}
      />
    )
  )
}
