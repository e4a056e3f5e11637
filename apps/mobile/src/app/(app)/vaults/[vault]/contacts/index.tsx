import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../../components/navigation/VaultRoute'
import { ContactListScreen } from '../../../../../features/certificates/contacts/ContactListScreen'

export default function ContactListRoute(): ReactNode {
  return <VaultRoute screen={ContactListScreen} />
}
