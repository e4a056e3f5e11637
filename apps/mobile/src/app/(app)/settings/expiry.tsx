import type { ReactNode } from 'react'
import { ExpirySettingsScreen } from '../../../features/expiry/ExpirySettingsScreen'

export default function ExpirySettingsRoute(): ReactNode {
  return <ExpirySettingsScreen />
}
