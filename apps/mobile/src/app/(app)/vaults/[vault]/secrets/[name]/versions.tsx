import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { SecretVersionsScreen } from '../../../../../../features/secrets/SecretVersionsScreen'

export default function SecretVersionsRoute(): ReactNode {
  return <ItemRoute kind="secret" screen={SecretVersionsScreen} />
}
