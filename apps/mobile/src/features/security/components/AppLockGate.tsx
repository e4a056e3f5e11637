import { type ReactNode, useEffect } from 'react'
import { AppState, type AppStateStatus, View } from 'react-native'
import { useStore } from 'zustand'
import { useServices } from '../../../services/Services'
import { getAppLock } from '../../../stores/appLock'
import { getAuthenticationGuard } from '../../../stores/authenticationGuard'
import { useActiveScope } from '../../../stores/useScope'
import { LockScreen, PrivacyCover } from './LockScreen'

/** Draws the app switcher's cover and the lock over `children`, which stay mounted so that drafts survive. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const appLock = getAppLock(useServices())
  const scope = useActiveScope()
  const { status } = useStore(appLock.store)
  const isLocked = status === 'locked' && scope !== null

  useEffect(() => {
    function applyAppState(appState: AppStateStatus | null | undefined): void {
      // iOS reports `inactive` for the app switcher and for the authentication prompt alike.
      const isPrompting = scope !== null && getAuthenticationGuard(scope).store.getState().isPrompting
      if (appState !== 'background' && appState !== 'inactive') appLock.resume()
      else if (scope !== null && (appState === 'background' || !isPrompting)) appLock.suspend()
    }

    // iOS also mounts the app for a background task, which must not count as the user's return.
    applyAppState(AppState.currentState)
    const subscription = AppState.addEventListener('change', applyAppState)
    return () => subscription.remove()
  }, [appLock, scope])

  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={{ flex: 1, pointerEvents: isLocked ? 'none' : 'auto' }}>
        {children}
      </View>
      {status === 'suspended' && <PrivacyCover />}
      {isLocked && <LockScreen scope={scope} />}
    </>
  )
}
