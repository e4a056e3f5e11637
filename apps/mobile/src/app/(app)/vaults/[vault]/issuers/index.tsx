import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../../components/navigation/VaultRoute'
import { IssuerListScreen } from '../../../../../features/certificates/issuers/IssuerListScreen'

export default function IssuerListRoute(): ReactNode {
  return <VaultRoute screen={IssuerListScreen} />
}
