import type { ReactNode } from 'react'
import { AppearanceScreen } from '../../../features/settings/AppearanceScreen'

export default function AppearanceRoute(): ReactNode {
  return <AppearanceScreen />
}
