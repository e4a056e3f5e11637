import { OverlayProvider } from '@keystow/ui'
import type { ReactNode } from 'react'
import { ScopeContext, useActiveScope } from '../../stores/useScope'
import { SyncTriggers } from './SyncTriggers'

/** Provides the active scope. Another scope remounts `children`, so no screen, sheet or toast outlives its account. */
export function ScopeProvider({ children }: { children: ReactNode }): ReactNode {
  const scope = useActiveScope()
  if (!scope) return null
  return (
    <ScopeContext key={scope.account.id} value={scope}>
      <SyncTriggers />
      <OverlayProvider>{children}</OverlayProvider>
    </ScopeContext>
  )
}
