import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { ExportPrivateKeyScreen } from '../../../../../../features/certificates/ExportPrivateKeyScreen'

export default function ExportPrivateKeyRoute(): ReactNode {
  return <ItemRoute kind="certificate" screen={ExportPrivateKeyScreen} />
}
