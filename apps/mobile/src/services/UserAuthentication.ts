/** `unavailable`: the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'passed' | 'cancelled' | 'unavailable'

export interface UserAuthentication {
  /** False when the device has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>
  /** Prompts for biometrics, with the device passcode as the fallback. */
  authenticate(reason: string): Promise<AuthenticationResult>
}
