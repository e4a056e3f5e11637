import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../../components/navigation/VaultRoute'
import { NewRecordSetScreen } from '../../../../../../features/networking/dns/NewRecordSetScreen'

export default function NewRecordSetRoute(): ReactNode {
  return <VaultResourceRoute screen={NewRecordSetScreen} />
}
