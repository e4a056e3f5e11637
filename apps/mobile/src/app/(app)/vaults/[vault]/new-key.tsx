import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../components/navigation/VaultRoute'
import { NewKeyScreen } from '../../../../features/keys/NewKeyScreen'

export default function NewKeyRoute(): ReactNode {
  return <VaultRoute screen={NewKeyScreen} />
}
