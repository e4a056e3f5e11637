import type { ReactNode } from 'react'
import { ServerScreen } from '../../../features/assistant/ServerScreen'

export default function LocalServerRoute(): ReactNode {
  return <ServerScreen kind="local" />
}
