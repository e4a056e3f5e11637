import type { ReactNode } from 'react'
import { AssistantScreen } from '../../../features/assistant/AssistantScreen'

export default function AssistantRoute(): ReactNode {
  return <AssistantScreen />
}
