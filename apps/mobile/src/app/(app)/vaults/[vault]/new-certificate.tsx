import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../components/navigation/VaultRoute'
import { NewCertificateScreen } from '../../../../features/certificates/NewCertificateScreen'

export default function NewCertificateRoute(): ReactNode {
  return <VaultRoute screen={NewCertificateScreen} />
}
