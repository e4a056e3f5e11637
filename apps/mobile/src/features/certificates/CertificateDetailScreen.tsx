import type { VaultItem } from '@keystow/core'
import { isPendingCertificate } from '@keystow/core'
import { getDisplayName } from '@keystow/core/certificates'
import { Button, type MenuAction, MessageBox, Section } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router, useNavigation } from 'expo-router'
import BanIcon from 'lucide-react-native/icons/ban'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import FileUpIcon from 'lucide-react-native/icons/file-up'
import HourglassIcon from 'lucide-react-native/icons/hourglass'
import type { ReactNode } from 'react'
import { ActionNotice, ErrorNotice, LoadingState } from '../../components/errors/ErrorViews'
import { DeleteItemButton } from '../../components/items/DeleteItemButton'
import { ItemDetailScreen } from '../../components/items/ItemDetailScreen'
import { ItemDetailsSection } from '../../components/items/ItemDetailsSection'
import { useDeleteItem } from '../../components/items/useDeleteItem'
import { VersionsRow } from '../../components/items/VersionsRow'
import { WriteButton } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref, getVaultHref } from '../../components/navigation/navigation'
import { useIsOffline } from '../../stores/useScope'
import { useAuthenticate } from '../security'
import { CertificateCard } from './components/CertificateCard'
import { CertificateRows, IssuedCard } from './components/CertificateRows'
import { ExportSection } from './components/ExportSection'
import { ManageSection } from './components/ManageSection'
import { ValidityBar } from './components/ValidityBar'
import { formatPolicyKey, getOperationLabel } from './labels'
import { type CertificateDetails, useCertificate } from './useCertificate'
import { useRenewal } from './useRenewal'
import { useToggleCertificate } from './useToggleCertificate'

interface DetailsProps {
  item: VaultItem
  details: CertificateDetails | undefined
}

function DetailCard({ item, details }: DetailsProps): ReactNode {
  if (!details) return <CertificateCard label={t`Certificate`} title={item.name} caption={item.vaultName} />
  const { x509, settings } = details
  if (x509) return <IssuedCard x509={x509} />
  return (
    <CertificateCard
      label={t`Not issued yet`}
      title={getDisplayName(settings.subject)}
      caption={formatPolicyKey(settings)}
    />
  )
}

function OperationNotice({ item, details }: DetailsProps): ReactNode {
  const operation = details?.operation
  if (operation?.status === 'inProgress') {
    return <MessageBox tone="certificate" icon={HourglassIcon} title={getOperationLabel(operation)} />
  }
  if (operation?.status !== 'failed') return null
  return (
    <MessageBox
      tone="danger"
      title={getOperationLabel(operation)}
      message={operation.failureReason ?? undefined}
      action={{ label: t`View request`, onPress: () => router.navigate(getItemHref(item, '/request')) }}
    />
  )
}

export function CertificateDetailScreen({ vault, item }: ItemScreenProps): ReactNode {
  const isOffline = useIsOffline()
  const navigation = useNavigation()
  const request = useCertificate({ vault, item })
  const openOperation = (): void => router.navigate(getItemHref(item, '/request'))
  const renewal = useRenewal({ vault, item }, () => (navigation.isFocused() ? openOperation() : request.reload()))
  const toggle = useToggleCertificate({ vault, item })
  const deletion = useDeleteItem({ vault, item }, useAuthenticate())
  const details = request.data
  const { notBefore, expires, enabled } = item
  const isIssued = !isPendingCertificate(item)
  const isPending = details?.operation?.status === 'inProgress'

  const menuActions: MenuAction[] = [
    {
      label: t`Import a new version`,
      icon: FileUpIcon,
      isDisabled: isOffline || isPending,
      onPress: () => router.navigate(getVaultHref(vault.name, `/import-certificate?name=${item.name}`)),
    },
    {
      label: enabled ? t`Disable` : t`Enable`,
      icon: enabled ? BanIcon : CircleCheckIcon,
      isDestructive: enabled,
      isDisabled: isOffline || !isIssued,
      onPress: () => toggle.run(!enabled),
    },
  ]
  const footer = [
    <DeleteItemButton key="delete" deletion={deletion} />,
    isPending ? (
      <Button key="open" label={t`View request`} onPress={openOperation} />
    ) : (
      <WriteButton
        key="renew"
        label={isIssued ? t`Renew now` : t`Request again`}
        isDisabled={!details}
        isLoading={renewal.isPending}
        onPress={() => details && renewal.run(details)}
      />
    ),
  ]

  return (
    <ItemDetailScreen
      vault={vault}
      item={item}
      menuActions={menuActions}
      accessory={
        <>
          <ActionNotice action={renewal} />
          <ActionNotice action={toggle} />
          <ActionNotice action={deletion} />
        </>
      }
      footer={footer}
      onRefresh={request.reload}
    >
      <DetailCard item={item} details={details} />
      <OperationNotice item={item} details={details} />
      {isIssued && !enabled && <MessageBox tone="neutral" icon={BanIcon} title={t`Disabled`} />}
      {isIssued && notBefore !== null && expires !== null && <ValidityBar notBefore={notBefore} notAfter={expires} />}
      {request.error && <ErrorNotice tone="warning" error={request.error} onRetry={request.reload} />}
      {!details && !request.error && <LoadingState rowCount={4} />}
      {details?.x509 && (
        <>
          <Section title={t`Certificate`}>
            <CertificateRows x509={details.x509} />
          </Section>
          <ExportSection item={item} x509={details.x509} isExportable={details.settings.isExportable} />
        </>
      )}
      {details && <ManageSection item={item} details={details} />}
      {isIssued && <ItemDetailsSection item={item} />}
      <VersionsRow vault={vault} item={item} />
    </ItemDetailScreen>
  )
}
