import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { EditSecretScreen } from '../../../../../../features/secrets/EditSecretScreen'

export default function EditSecretRoute(): ReactNode {
  return <ItemRoute kind="secret" screen={EditSecretScreen} />
}
