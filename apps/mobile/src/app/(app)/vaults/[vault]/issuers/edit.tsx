import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../../components/navigation/VaultRoute'
import { EditIssuerScreen } from '../../../../../features/certificates/issuers/EditIssuerScreen'

export default function EditIssuerRoute(): ReactNode {
  return <VaultRoute screen={EditIssuerScreen} />
}
