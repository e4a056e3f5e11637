import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../../components/navigation/VaultRoute'
import { EditContactScreen } from '../../../../../features/certificates/contacts/EditContactScreen'

export default function EditContactRoute(): ReactNode {
  return <VaultRoute screen={EditContactScreen} />
}
