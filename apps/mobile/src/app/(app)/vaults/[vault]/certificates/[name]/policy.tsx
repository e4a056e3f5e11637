import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { CertificatePolicyScreen } from '../../../../../../features/certificates/CertificatePolicyScreen'

export default function CertificatePolicyRoute(): ReactNode {
  return <ItemRoute kind="certificate" screen={CertificatePolicyScreen} />
}
