import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { CertificateVersionsScreen } from '../../../../../../features/certificates/CertificateVersionsScreen'

export default function CertificateVersionsRoute(): ReactNode {
  return <ItemRoute kind="certificate" screen={CertificateVersionsScreen} />
}
