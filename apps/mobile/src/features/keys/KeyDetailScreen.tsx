import { ITEM_COLLECTIONS } from '@keystow/core'
import { IconButton, InfoRow, type MenuAction } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import CopyIcon from 'lucide-react-native/icons/copy'
import ListChecksIcon from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'
import { ActionNotice, ErrorNotice, LoadingState } from '../../components/errors/ErrorViews'
import { formatDateTime } from '../../components/format/dates'
import { useCopyText } from '../../components/hooks/useCopyText'
import { useOnReturn } from '../../components/hooks/useOnReturn'
import { DeleteItemButton } from '../../components/items/DeleteItemButton'
import { ExpiryNotice, ItemDetailScreen } from '../../components/items/ItemDetailScreen'
import { ItemDetailsSection } from '../../components/items/ItemDetailsSection'
import { useDeleteItem } from '../../components/items/useDeleteItem'
import { VersionsRow } from '../../components/items/VersionsRow'
import { WriteButton } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref } from '../../components/navigation/navigation'
import { useIsOffline, useScope } from '../../stores/useScope'
import { useAuthenticate } from '../security'
import { KeyPanel } from './components/KeyPanel'
import { OperationBadges } from './components/OperationBadges'
import { RotationPolicyRow } from './components/RotationPolicyRow'
import { useKeyVersion, useRotationPolicy } from './keyRequests'
import { useRotateKey } from './useRotateKey'

export function KeyDetailScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const { inventory } = useScope()
  const isOffline = useIsOffline()
  const copyText = useCopyText()
  const keyRequest = useKeyVersion({ vault, item })
  const policyRequest = useRotationPolicy({ vault, item })
  const rotation = useRotateKey({ vault, item })
  const deletion = useDeleteItem({ vault, item }, useAuthenticate())
  const { data: keyVersion, error } = keyRequest
  const uri = `${vault.vaultUri}/${ITEM_COLLECTIONS.key}/${item.name}`

  const reloadRequests = (): Promise<unknown> => Promise.all([keyRequest.reload(), policyRequest.reload()])
  useOnReturn(reloadRequests)

  function startRotation(): Promise<void> {
    // The failure of an earlier deletion would hide the rotation's.
    deletion.clearError()
    return rotation.run()
  }

  const operationsAction: MenuAction = {
    label: t`Change permitted operations`,
    icon: ListChecksIcon,
    isDisabled: isOffline,
    onPress: () => router.navigate(getItemHref(item, '/operations')),
  }

  return (
    <ItemDetailScreen
      vault={vault}
      item={item}
      menuActions={[operationsAction]}
      accessory={<ActionNotice action={deletion.error || deletion.isPending ? deletion : rotation} />}
      onRefresh={() => Promise.all([inventory.syncVault(vault.name), reloadRequests()])}
      footer={[
        <DeleteItemButton key="delete" deletion={deletion} />,
        <WriteButton key="rotate" label={t`Rotate now`} isLoading={rotation.isPending} onPress={startRotation} />,
      ]}
    >
      {keyVersion && <KeyPanel keyVersion={keyVersion} />}
      {!keyVersion && !error && <LoadingState rowCount={2} />}
      {error && <ErrorNotice tone="warning" error={error} onRetry={reloadRequests} />}
      <ExpiryNotice item={item} />
      <RotationPolicyRow item={item} request={policyRequest} />
      <VersionsRow vault={vault} item={item} />
      <ItemDetailsSection item={item}>
        {keyVersion && (
          <InfoRow label={t`Operations`}>
            <OperationBadges operations={keyVersion.operations} />
          </InfoRow>
        )}
        <InfoRow
          isMonospace
          label={t`URI`}
          action={<IconButton variant="plain" icon={CopyIcon} label={t`Copy URI`} onPress={() => copyText(uri)} />}
        >
          {uri}
        </InfoRow>
        <InfoRow label={t`Created`}>{formatDateTime(item.createdAt)}</InfoRow>
      </ItemDetailsSection>
    </ItemDetailScreen>
  )
}
