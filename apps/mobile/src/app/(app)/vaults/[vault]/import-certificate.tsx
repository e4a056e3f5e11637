import type { ReactNode } from 'react'
import { VaultRoute } from '../../../../components/navigation/VaultRoute'
import { ImportCertificateScreen } from '../../../../features/certificates/ImportCertificateScreen'

export default function ImportCertificateRoute(): ReactNode {
  return <VaultRoute screen={ImportCertificateScreen} />
}
