import type { ReactNode } from 'react'
import { SecuritySettingsScreen } from '../../../features/security/SecuritySettingsScreen'

export default function SecuritySettingsRoute(): ReactNode {
  return <SecuritySettingsScreen />
}
