import { memoizeByOwner } from '@keystow/core'
import { AppState } from 'react-native'
import type { AuthenticationResult } from '../../services/UserAuthentication'
import type { AccountScope } from '../../stores/accountScope'

export interface AuthenticationGuard {
  /** Prompts unless the last pass is less than `timeoutSeconds` old. */
  authenticate(reason: string, timeoutSeconds: number): Promise<AuthenticationResult>
  /** True while the system prompt is up, which takes the app out of the foreground on some devices. */
  isPrompting(): boolean
}

/** One guard per scope, so that an account switch ends the timeout. */
export const getAuthenticationGuard = memoizeByOwner(({ services, signal }: AccountScope): AuthenticationGuard => {
  const { userAuthentication, clock } = services
  let passedAt: number | null = null
  let isPrompting = false

  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'background' && !isPrompting) passedAt = null
  })
  signal.addEventListener('abort', () => subscription.remove())

  async function authenticate(reason: string, timeoutSeconds: number): Promise<AuthenticationResult> {
    if (passedAt !== null && clock.getMonotonicTime() - passedAt < timeoutSeconds * 1000) return 'passed'
    // One prompt authorises one action.
    if (isPrompting) return 'cancelled'
    isPrompting = true
    try {
      const result = await userAuthentication.authenticate(reason)
      if (result === 'passed') passedAt = clock.getMonotonicTime()
      return result
    } finally {
      isPrompting = false
    }
  }

  return { authenticate, isPrompting: () => isPrompting }
})
