import type { ReactNode } from 'react'
import { ServerScreen } from '../../../features/assistant/ServerScreen'

export default function HostedServerRoute(): ReactNode {
  return <ServerScreen kind="hosted" />
}
