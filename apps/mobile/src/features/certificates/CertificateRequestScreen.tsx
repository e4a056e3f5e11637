import { isSameName } from '@keystow/core'
import { type CertificateOperation, SELF_ISSUER } from '@keystow/core/certificates'
import { Button, type MenuAction, MenuButton, MessageBox, StageList, StateView, useAnnouncement } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import BanIcon from 'lucide-react-native/icons/ban'
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line'
import HourglassIcon from 'lucide-react-native/icons/hourglass'
import TrashIcon from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { ActionNotice, ErrorNotice, RequestFallback } from '../../components/errors/ErrorViews'
import { WriteButton } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref } from '../../components/navigation/navigation'
import { Screen } from '../../components/navigation/Screen'
import { useIsOffline } from '../../stores/useScope'
import { IssuedCard } from './components/CertificateRows'
import { SigningSteps } from './components/SigningSteps'
import { ValidityBar } from './components/ValidityBar'
import { getIssuerLabel, getOperationLabel, isAwaitingReply } from './labels'
import { type CertificateDetails, useCertificate } from './useCertificate'
import { useOperationActions } from './useOperationActions'
import { useRenewal } from './useRenewal'

function IssuanceProgress({ operation }: { operation: CertificateOperation }): ReactNode {
  const isQuick = operation.isCancellationRequested || isSameName(operation.issuerName, SELF_ISSUER)
  const detail = operation.isCancellationRequested ? undefined : getIssuerLabel(operation.issuerName)
  const stages = [
    { title: t`Key and request created`, status: 'done' },
    { title: getOperationLabel(operation), status: 'running', detail },
  ] as const
  return (
    <>
      <StageList stages={stages} />
      <MessageBox
        tone="neutral"
        title={t`You can leave this screen`}
        message={
          isQuick
            ? t`Azure carries on.`
            : t`Azure carries on. An outside issuer can take hours if it checks your domain first.`
        }
      />
    </>
  )
}

function OperationStatus({
  name,
  details: { operation, x509 },
}: {
  name: string
  details: CertificateDetails
}): ReactNode {
  const title = operation ? getOperationLabel(operation) : t`No pending operation`
  useAnnouncement(title)

  if (!operation)
    return (
      <StateView
        icon={FilePenLineIcon}
        tone="certificate"
        title={title}
        message={t`A request for a new version shows its progress here.`}
      />
    )
  if (operation.status === 'failed') {
    return (
      <StateView
        icon={CircleAlertIcon}
        tone="danger"
        title={title}
        message={operation.failureReason ?? t`The issuer gave no reason.`}
      />
    )
  }
  if (operation.status === 'cancelled')
    return <StateView icon={BanIcon} tone="neutral" title={title} message={t`No certificate was issued for it.`} />
  if (operation.status === 'completed') {
    return (
      <>
        <MessageBox tone="success" title={title} />
        {x509 && <IssuedCard x509={x509} />}
        {x509 && <ValidityBar notBefore={x509.notBefore} notAfter={x509.notAfter} />}
      </>
    )
  }
  if (!isAwaitingReply(operation) || !operation.signingRequest) return <IssuanceProgress operation={operation} />
  return (
    <>
      <MessageBox tone="certificate" icon={HourglassIcon} title={title} />
      <SigningSteps name={name} signingRequest={operation.signingRequest} />
    </>
  )
}

export function CertificateRequestScreen({ vault, item }: ItemScreenProps): ReactNode {
  const isOffline = useIsOffline()
  const request = useCertificate({ vault, item })
  const { cancellation, deletion } = useOperationActions({ vault, item }, request.reload)
  const renewal = useRenewal({ vault, item }, request.reload)
  const details = request.data
  const operation = details?.operation
  const openSubpath = (subpath: string) => (): void => router.navigate(getItemHref(item, subpath))
  const deleteAction: MenuAction = {
    label: t`Delete request`,
    icon: TrashIcon,
    isDestructive: true,
    isDisabled: isOffline,
    onPress: deletion.run,
  }

  function renderFooter(loadedDetails: CertificateDetails): ReactNode {
    if (operation?.status === 'completed')
      return <Button label={t`Done`} onPress={() => router.dismissTo(getItemHref(item))} />
    if (operation?.status !== 'inProgress') {
      return [
        <Button key="policy" variant="secondary" label={t`Edit policy`} onPress={openSubpath('/policy')} />,
        <WriteButton
          key="renew"
          label={loadedDetails.x509 ? t`Renew now` : t`Request again`}
          isLoading={renewal.isPending}
          onPress={() => renewal.run(loadedDetails)}
        />,
      ]
    }
    return [
      <WriteButton
        key="cancel"
        variant="danger"
        label={t`Cancel request`}
        isDisabled={operation.isCancellationRequested}
        isLoading={cancellation.isPending}
        onPress={cancellation.run}
      />,
      isAwaitingReply(operation) && <WriteButton key="merge" label={t`Merge reply`} onPress={openSubpath('/merge')} />,
    ]
  }

  return (
    <Screen
      title={t`Certificate request`}
      subtitle={item.name}
      actions={operation && <MenuButton title={t`Certificate request`} actions={[deleteAction]} />}
      accessory={
        <>
          <ActionNotice action={cancellation} />
          <ActionNotice action={deletion} />
          <ActionNotice action={renewal} />
        </>
      }
      footer={details && renderFooter(details)}
      onRefresh={request.reload}
    >
      {details && request.error && <ErrorNotice tone="warning" error={request.error} onRetry={request.reload} />}
      {details ? (
        <OperationStatus name={item.name} details={details} />
      ) : (
        <RequestFallback request={request} rowCount={2} />
      )}
    </Screen>
  )
}
