import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../../components/navigation/VaultRoute'
import { NewLinkScreen } from '../../../../../../features/networking/dns/NewLinkScreen'

export default function NewLinkRoute(): ReactNode {
  return <VaultResourceRoute screen={NewLinkScreen} />
}
