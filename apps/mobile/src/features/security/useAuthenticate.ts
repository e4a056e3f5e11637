import { useConfirm } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useServices } from '../../services/Services'
import { getAppLock } from '../../stores/appLock'
import { getAuthenticationGuard } from '../../stores/authenticationGuard'
import { useSettings } from '../../stores/settings'
import { useScope } from '../../stores/useScope'

type Authenticate = (reason: string) => Promise<boolean>

export function useAuthenticateWithTimeout(timeoutSeconds: number): Authenticate {
  const { t } = useLingui()
  const guard = getAuthenticationGuard(useScope())
  const appLock = getAppLock(useServices())
  const confirm = useConfirm()

  return async (reason) => {
    // A deep link can open a screen that authenticates while the lock covers it.
    await appLock.waitUntilUnlocked()
    const result = await guard.authenticate(reason, timeoutSeconds)
    if (result === 'unavailable') {
      await confirm({
        title: t`Set up a screen lock first`,
        message: t`This device has no biometrics or passcode, so Keystow can't check that it's you. Add one in the device's settings to work with secret values.`,
        confirmLabel: t`OK`,
        cancelLabel: null,
      })
    }
    return result === 'passed'
  }
}

/** Returns the one function that guards every reveal, copy, compare and private export. It resolves to true on a pass. */
export function useAuthenticate(): Authenticate {
  return useAuthenticateWithTimeout(useSettings().biometricTimeoutSec)
}
