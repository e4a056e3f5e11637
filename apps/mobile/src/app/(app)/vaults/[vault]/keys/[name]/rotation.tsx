import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { RotationPolicyScreen } from '../../../../../../features/keys/RotationPolicyScreen'

export default function RotationPolicyRoute(): ReactNode {
  return <ItemRoute kind="key" screen={RotationPolicyScreen} />
}
