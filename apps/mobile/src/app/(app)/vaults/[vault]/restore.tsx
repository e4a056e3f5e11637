import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../components/navigation/VaultRoute'
import { RestoreScreen } from '../../../../features/backup/RestoreScreen'

export default function RestoreRoute(): ReactNode {
  return <VaultRoute screen={RestoreScreen} />
}
