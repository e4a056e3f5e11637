import { type Vault, VaultError } from '@keystow/core'
import { RECORD_TYPES } from '@keystow/core/dns'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { RequestFallback } from '../../../components/errors/ErrorViews'
import { useRequest } from '../../../components/hooks/useRequest'
import { Screen } from '../../../components/navigation/Screen'
import { useScope } from '../../../stores/useScope'
import { RecordSetEditor } from './RecordSetEditor'
import { useRouteZone } from './useRouteZone'

export function RecordSetScreen({ vault }: { vault: Vault }): ReactNode {
  const { api } = useScope()
  const zone = useRouteZone(vault)
  const { type: requestedType, name = '' } = useLocalSearchParams<{ type?: string; name?: string }>()
  const type = RECORD_TYPES.find((candidate) => candidate === requestedType)
  const request = useRequest(`${zone.id} ${type} ${name}`, async (signal) => {
    if (!type || name === '') throw new VaultError('notFound')
    return api.dns.getRecordSet(zone, { type, name }, { signal })
  })

  if (request.data) return <RecordSetEditor zone={zone} recordSet={request.data} />
  return (
    <Screen title={name} subtitle={zone.name}>
      <RequestFallback request={request} rowCount={2} />
    </Screen>
  )
}
