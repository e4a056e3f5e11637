import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../../components/navigation/VaultRoute'
import { RecordSetScreen } from '../../../../../../features/networking/dns/RecordSetScreen'

export default function RecordSetRoute(): ReactNode {
  return <VaultResourceRoute screen={RecordSetScreen} />
}
