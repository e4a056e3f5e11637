import { memoizeByOwner } from '@keystow/core'
import { AppState } from 'react-native'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AuthenticationResult } from '../services/UserAuthentication'
import type { AccountScope } from './accountScope'

interface GuardState {
  /** True while the system prompt is up, which takes the app out of the foreground on some devices. */
  isPrompting: boolean
  /** How often the user has left the app. The system prompt does not count. */
  exitCount: number
}

export interface AuthenticationGuard {
  store: StoreApi<GuardState>
  /** Prompts unless the last pass is less than `timeoutSeconds` old. */
  authenticate(reason: string, timeoutSeconds: number): Promise<AuthenticationResult>
}

/** One guard per scope, so that an account switch ends the timeout. */
export const getAuthenticationGuard = memoizeByOwner(({ services, signal }: AccountScope): AuthenticationGuard => {
  const { userAuthentication, clock } = services
  const store = createStore<GuardState>(() => ({ isPrompting: false, exitCount: 0 }))
  let passedAt: number | null = null
  let isPromptInterrupted = false

  function recordExit(): void {
    passedAt = null
    store.setState(({ exitCount }) => ({ exitCount: exitCount + 1 }))
  }

  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'background') return
    if (store.getState().isPrompting) isPromptInterrupted = true
    else recordExit()
  })
  signal.addEventListener('abort', () => subscription.remove())

  async function authenticate(reason: string, timeoutSeconds: number): Promise<AuthenticationResult> {
    if (passedAt !== null && clock.getMonotonicTime() - passedAt < timeoutSeconds * 1000) return 'passed'
    // One prompt authorises one action.
    if (store.getState().isPrompting) return 'cancelled'
    isPromptInterrupted = false
    store.setState({ isPrompting: true })
    const result = await userAuthentication.authenticate(reason).finally(() => store.setState({ isPrompting: false }))
    if (result === 'passed') passedAt = clock.getMonotonicTime()
    // Without a pass, Android's passcode screen cannot be told apart from a switch to another app.
    else if (isPromptInterrupted) recordExit()
    return result
  }

  return { store, authenticate }
})
