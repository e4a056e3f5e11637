import { encodePath, type Vault } from '@keystow/core'
import { type ConnectionDecision, type EndpointConnection, getChildReference } from '@keystow/core/network'
import { IconButton, MessageBox, TextField, useConfirm, useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { useLocalSearchParams } from 'expo-router'
import TrashIcon from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { ActionNotice, RequestFallback } from '../../../components/errors/ErrorViews'
import { useAction } from '../../../components/hooks/useAction'
import { useRequest } from '../../../components/hooks/useRequest'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { Screen } from '../../../components/navigation/Screen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useIsOffline, useScope } from '../../../stores/useScope'
import { ConnectionDetails } from './ConnectionDetails'
import { getEndpointName } from './ConnectionRow'
import { EndpointDnsSection } from './EndpointDnsSection'

/** Azure limits a request's message to this length, so the answer keeps to it too. */
const MAX_REASON_LENGTH = 140

type ConnectionChange = ConnectionDecision['status'] | 'Removed'

function ConnectionEditor({ vault, connection }: { vault: Vault; connection: EndpointConnection }): ReactNode {
  const { api } = useScope()
  const isOffline = useIsOffline()
  const confirm = useConfirm()
  const showToast = useToast()
  const [reason, setReason] = useState('')
  const [lastChange, setLastChange] = useState<ConnectionChange | null>(null)
  const leaveScreen = useDiscardGuard(reason !== '')
  const name = getEndpointName(connection)
  const vaultName = vault.name
  const description = reason.trim()
  const canApprove = connection.status === 'Pending'
  const canReject = connection.status === 'Pending' || connection.status === 'Approved'

  const save = useAction(async (change: ConnectionChange) => {
    setLastChange(change)
    if (change === 'Removed') await api.network.deleteConnection(connection)
    else await api.network.decideConnection(connection, { status: change, description })
    const messages = { Approved: t`Approved ${name}`, Rejected: t`Rejected ${name}`, Removed: t`Removed ${name}` }
    showToast({ message: messages[change] })
    leaveScreen()
  })

  async function rejectConnection(): Promise<void> {
    if (description === '') {
      setLastChange('Rejected')
      // The field may be scrolled out of view.
      return showToast({ message: t`Enter a reason first`, isError: true })
    }
    const isConfirmed = await confirm({
      title: t`Reject ${name}?`,
      message: canApprove
        ? t`A rejected connection can't be approved later.`
        : t`Apps that reach ${vaultName} through this endpoint will stop working. It can't be approved again.`,
      confirmLabel: t`Reject`,
      isDestructive: true,
    })
    if (isConfirmed) await save.run('Rejected')
  }

  async function removeConnection(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Remove ${name}?`,
      message: t`The endpoint is disconnected from ${vaultName} for good. It stays in its resource group until its owner deletes it.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    })
    if (isConfirmed) await save.run('Removed')
  }

  const getButtonState = (change: ConnectionChange): { isLoading: boolean; isDisabled: boolean } => ({
    isLoading: save.isPending && lastChange === change,
    isDisabled: save.isPending && lastChange !== change,
  })
  const buttons = [
    canReject && (
      <WriteButton
        key="reject"
        variant="danger"
        label={t`Reject`}
        {...getButtonState('Rejected')}
        onPress={rejectConnection}
      />
    ),
    canApprove && (
      <WriteButton
        key="approve"
        label={t`Approve`}
        {...getButtonState('Approved')}
        onPress={() => save.run('Approved')}
      />
    ),
  ].filter(Boolean)

  return (
    <Screen
      title={name}
      subtitle={t`Private endpoint of ${vaultName}`}
      isInert={save.isPending}
      actions={
        <IconButton
          icon={TrashIcon}
          label={t`Remove connection`}
          isDisabled={isOffline || save.isPending}
          onPress={removeConnection}
        />
      }
      accessory={<ActionNotice action={save} />}
      footer={buttons.length > 0 && buttons}
    >
      <ConnectionDetails vault={vault} connection={connection} />
      {connection.status === 'Approved' && <EndpointDnsSection vault={vault} connection={connection} />}
      {(connection.status === 'Rejected' || connection.status === 'Disconnected') && (
        <MessageBox
          tone="neutral"
          title={t`This connection can't be used again`}
          message={t`Remove it. If its owner needs access, they must create a new endpoint.`}
          action={isOffline || save.isPending ? undefined : { label: t`Remove`, onPress: removeConnection }}
        />
      )}
      {buttons.length > 0 && (
        <TextField
          label={canApprove ? t`Reason` : t`Reason to reject`}
          hint={t`The endpoint's owner sees it.`}
          error={lastChange === 'Rejected' && description === '' ? t`Say why you reject it.` : undefined}
          counter={`${reason.length} / ${MAX_REASON_LENGTH}`}
          maxLength={MAX_REASON_LENGTH}
          autoCapitalize="sentences"
          autoCorrect
          value={reason}
          onChangeText={setReason}
        />
      )}
    </Screen>
  )
}

export function ConnectionScreen({ vault }: { vault: Vault }): ReactNode {
  const { api } = useScope()
  const name = useLocalSearchParams<{ connection: string }>().connection
  const reference = getChildReference(vault, encodePath`/privateEndpointConnections/${name}`)
  const request = useRequest(reference.id, (signal) => api.network.getConnection(reference, { signal }))
  if (request.data) return <ConnectionEditor vault={vault} connection={request.data} />
  return (
    <Screen title={name}>
      <RequestFallback request={request} rowCount={3} />
    </Screen>
  )
}
