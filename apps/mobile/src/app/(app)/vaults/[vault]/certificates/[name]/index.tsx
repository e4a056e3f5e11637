import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { CertificateDetailScreen } from '../../../../../../features/certificates/CertificateDetailScreen'

export default function CertificateDetailRoute(): ReactNode {
  return <ItemRoute kind="certificate" screen={CertificateDetailScreen} />
}
