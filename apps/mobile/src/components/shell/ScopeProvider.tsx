import { OverlayProvider } from '@keystow/ui'
import { type ReactNode, useEffect } from 'react'
import { ScopeContext, useActiveScope } from '../../stores/useScope'

/** Provides the active scope. Another scope remounts `children`, so no screen, sheet or toast outlives its account. */
export function ScopeProvider({ children }: { children: ReactNode }): ReactNode {
  const scope = useActiveScope()

  useEffect(() => {
    void scope?.inventory.syncAll()
  }, [scope])

  if (!scope) return null
  return (
    <ScopeContext key={scope.account.id} value={scope}>
      <OverlayProvider>{children}</OverlayProvider>
    </ScopeContext>
  )
}
