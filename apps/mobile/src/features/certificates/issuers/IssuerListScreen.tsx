import type { KnownVault } from '@keystow/core'
import { useLingui } from '@lingui/react/macro'
import BuildingIcon from 'lucide-react-native/icons/building-2'
import type { ReactNode } from 'react'
import { useReloadingRequest } from '../../../components/hooks/useReloadingRequest'
import { useScope } from '../../../stores/useScope'
import { EditableListScreen } from '../components/EditableListScreen'

export function IssuerListScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const request = useReloadingRequest(vault.name, async (signal) => {
    const issuers = await api.certificates.listIssuers(vault, { signal })
    return issuers.map(({ name, provider }) => ({ id: name, title: name, subtitle: provider }))
  })

  return (
    <EditableListScreen
      vault={vault}
      title={t`Certificate issuers`}
      icon={BuildingIcon}
      request={request}
      editorSubpath="/issuers/edit"
      addLabel={t`Add issuer`}
      emptyTexts={{
        title: t`No issuers`,
        message: t`Add a DigiCert or GlobalSign account, and Azure orders and renews certificates for you.`,
      }}
    />
  )
}
