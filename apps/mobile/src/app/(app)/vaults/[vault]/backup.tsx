import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../components/navigation/VaultRoute'
import { BackupScreen } from '../../../../features/backup/BackupScreen'

export default function BackupRoute(): ReactNode {
  return <VaultRoute screen={BackupScreen} />
}
