import type { KnownVault } from '@keystow/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { RequestFallback } from '../../../components/errors/ErrorViews'
import { useRequest } from '../../../components/hooks/useRequest'
import { Screen } from '../../../components/navigation/Screen'
import { useScope } from '../../../stores/useScope'
import { IssuerForm } from './IssuerForm'

function SavedIssuerForm({ vault, name }: { vault: KnownVault; name: string }): ReactNode {
  const { api } = useScope()
  const request = useRequest(name, (signal) => api.certificates.getIssuer(vault, name, { signal }))
  if (request.data) return <IssuerForm vault={vault} issuer={request.data} />
  return (
    <Screen title={name} subtitle={vault.name}>
      <RequestFallback request={request} />
    </Screen>
  )
}

/** Without the `id` parameter, the issuer's name, it creates an issuer. */
export function EditIssuerScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>()
  return id ? <SavedIssuerForm vault={vault} name={id} /> : <IssuerForm vault={vault} />
}
