import { useConfirm } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useSettings } from '../../stores/settings'
import { useScope } from '../../stores/useScope'
import { getAuthenticationGuard } from './authenticationGuard'

/** Returns the one function that guards every reveal, copy, compare and private export. It resolves to true on a pass. */
export function useAuthenticate(): (reason: string) => Promise<boolean> {
  const { t } = useLingui()
  const guard = getAuthenticationGuard(useScope())
  const { biometricTimeoutSec } = useSettings()
  const confirm = useConfirm()

  return async (reason) => {
    const result = await guard.authenticate(reason, biometricTimeoutSec)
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
