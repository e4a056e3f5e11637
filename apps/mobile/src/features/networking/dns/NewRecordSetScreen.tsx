import type { Vault } from '@keystow/core'
import type { ReactNode } from 'react'
import { RecordSetEditor } from './RecordSetEditor'
import { useRouteZone } from './useRouteZone'

export function NewRecordSetScreen({ vault }: { vault: Vault }): ReactNode {
  return <RecordSetEditor zone={useRouteZone(vault)} recordSet={null} />
}
