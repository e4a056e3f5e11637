import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../components/navigation/VaultRoute'
import { NewSecretScreen } from '../../../../features/secrets/NewSecretScreen'

export default function NewSecretRoute(): ReactNode {
  return <VaultRoute screen={NewSecretScreen} />
}
