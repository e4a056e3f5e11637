import { collectPages, type KnownVault } from '@keystow/core'
import { GroupedList, ListRow } from '@keystow/ui'
import type { ReactNode } from 'react'
import { useRequest } from '../../components/hooks/useRequest'
import { ITEM_APPEARANCE } from '../../components/items/itemAppearance'
import { useScope } from '../../stores/useScope'

export function DeletedTab({ vault }: { vault: KnownVault }): ReactNode {
  const { api } = useScope()
  const { data = [] } = useRequest(vault.name, (signal) =>
    collectPages(api.items.listDeleted(vault, 'secret', { signal }))
  )
  return (
    <GroupedList
      groups={[{ key: 'secret', rows: data }]}
      getRowKey={(item) => item.name}
      renderRow={(item) => <ListRow {...ITEM_APPEARANCE[item.kind]} title={item.name} />}
    />
  )
}
