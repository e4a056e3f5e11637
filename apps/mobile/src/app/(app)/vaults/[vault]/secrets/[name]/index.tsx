import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { SecretDetailScreen } from '../../../../../../features/secrets/SecretDetailScreen'

export default function SecretDetailRoute(): ReactNode {
  return <ItemRoute kind="secret" screen={SecretDetailScreen} />
}
