import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import type { UserAuthentication } from '../services/UserAuthentication'

export const deviceUserAuthentication: UserAuthentication = {
  async authenticate(reason) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable'
    const result = await authenticateAsync({
      promptMessage: reason,
      disableDeviceFallback: false,
      requireConfirmation: false,
    })
    return result.success ? 'passed' : 'cancelled'
  },
}
