import type { ItemVersion, KnownVault } from '@keystow/core'
import { decodeCertificate } from '@keystow/core/certificates'
import { MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ErrorNotice, LoadingState } from '../../components/errors/ErrorViews'
import { useRequest } from '../../components/hooks/useRequest'
import { VersionListScreen } from '../../components/items/VersionListScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { ScopeContext, useScope } from '../../stores/useScope'
import { CertificateRows } from './components/CertificateRows'

function VersionDetails({ vault, version }: { vault: KnownVault; version: ItemVersion }): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const {
    data: x509,
    error,
    reload,
  } = useRequest(version.version, async (signal) => {
    const { encodedCertificate } = await api.certificates.get(vault, version, { signal })
    return encodedCertificate ? decodeCertificate(encodedCertificate) : null
  })

  if (error) return <ErrorNotice tone="warning" error={error} onRetry={reload} />
  if (x509 === undefined) return <LoadingState rowCount={3} />
  return x509 ? <CertificateRows x509={x509} /> : <MessageBox tone="neutral" title={t`This version was never issued`} />
}

export function CertificateVersionsScreen({ vault, item }: ItemScreenProps): ReactNode {
  const scope = useScope()
  return (
    <VersionListScreen
      vault={vault}
      item={item}
      renderDetails={(version) => (
        // A sheet's content is rendered outside the screen's contexts.
        <ScopeContext value={scope}>
          <VersionDetails vault={vault} version={version} />
        </ScopeContext>
      )}
    />
  )
}
