import { InfoRow } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ActionNotice } from '../../components/errors/ErrorViews'
import { getContentTypeLabel } from '../../components/format/labels'
import { DeleteItemButton } from '../../components/items/DeleteItemButton'
import { ExpiryNotice, ItemDetailScreen } from '../../components/items/ItemDetailScreen'
import { ItemDetailsSection } from '../../components/items/ItemDetailsSection'
import { useDeleteItem } from '../../components/items/useDeleteItem'
import { VersionsRow } from '../../components/items/VersionsRow'
import { WriteButton } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref } from '../../components/navigation/navigation'
import { useAuthenticate } from '../security'
import { ValuePanel } from './components/ValuePanel'

export function SecretDetailScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const deletion = useDeleteItem({ vault, item }, useAuthenticate())

  return (
    <ItemDetailScreen
      vault={vault}
      item={item}
      accessory={deletion.error && <ActionNotice action={deletion} />}
      footer={[
        <DeleteItemButton key="delete" deletion={deletion} />,
        <WriteButton key="edit" label={t`Edit`} onPress={() => router.navigate(getItemHref(item, '/edit'))} />,
      ]}
    >
      <ValuePanel vault={vault} item={item} />
      <ExpiryNotice item={item} />
      <ItemDetailsSection item={item}>
        {item.contentType && <InfoRow label={t`Content type`}>{getContentTypeLabel(item.contentType)}</InfoRow>}
      </ItemDetailsSection>
      <VersionsRow vault={vault} item={item} hint={t`compare or roll back`} />
    </ItemDetailScreen>
  )
}
