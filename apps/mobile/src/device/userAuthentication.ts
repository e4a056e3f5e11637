import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import type { UserAuthentication } from '../services/UserAuthentication'

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE
}

export const deviceUserAuthentication: UserAuthentication = {
  isAvailable,
  async authenticate(reason) {
    if (!(await isAvailable())) return 'unavailable'
    const result = await authenticateAsync({
      promptMessage: reason,
      disableDeviceFallback: false,
      requireConfirmation: false,
    })
    return result.success ? 'passed' : 'cancelled'
  },
}
