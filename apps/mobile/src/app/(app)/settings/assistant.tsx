import type { ReactNode } from 'react'
import { AssistantSettingsScreen } from '../../../features/assistant/AssistantSettingsScreen'

export default function AssistantSettingsRoute(): ReactNode {
  return <AssistantSettingsScreen />
}
