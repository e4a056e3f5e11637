import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { CertificateRequestScreen } from '../../../../../../features/certificates/CertificateRequestScreen'

export default function CertificateRequestRoute(): ReactNode {
  return <ItemRoute kind="certificate" screen={CertificateRequestScreen} />
}
