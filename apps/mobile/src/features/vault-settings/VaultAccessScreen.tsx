import type { Vault } from '@keystow/core'
import { type AccessStatus, waitForAccess } from '@keystow/core/vaults'
import { Button, InfoRow, MessageBox, RowGroup, StageList, Text } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ReactNode, useState } from 'react'
import { ActionNotice, ErrorNotice } from '../../components/errors/ErrorViews'
import { useAction } from '../../components/hooks/useAction'
import { WriteButton } from '../../components/navigation/FormScreen'
import { goBack } from '../../components/navigation/navigation'
import { Screen } from '../../components/navigation/Screen'
import { getAccessWaitStage, getGrantLabel } from '../../components/vaults/vaultLabels'
import { useScope } from '../../stores/useScope'
import { useAuthenticate } from '../security'

/** "Give me access": shows what the user will get, and grants it on confirmation. */
export function VaultAccessScreen({ vault }: { vault: Vault }): ReactNode {
  const { t } = useLingui()
  const { api, inventory, account, services, signal } = useScope()
  const authenticate = useAuthenticate()
  const [isGranted, setIsGranted] = useState(false)
  const [accessStatus, setAccessStatus] = useState<AccessStatus | null>(null)
  const { name, permissionModel } = vault
  const usesRoles = permissionModel === 'rbac'
  const actionLabel = usesRoles ? t`Assign the role` : t`Add the access policy`

  const grant = useAction(async () => {
    if (!isGranted) {
      if (!(await authenticate(t`Get access to ${name}`))) return
      await api.vaults.grantOwnAccess(vault, services.crypto.randomUUID())
      setIsGranted(true)
    }
    setAccessStatus(await waitForAccess(api, vault, signal))
    void inventory.syncVault(name)
  })

  const footer = isGranted ? (
    <Button
      variant={accessStatus ? 'primary' : 'secondary'}
      label={accessStatus ? t`Done` : t`Close`}
      onPress={goBack}
    />
  ) : (
    <WriteButton label={actionLabel} isLoading={grant.isPending} onPress={() => grant.run()} />
  )

  return (
    <Screen
      title={t`Give me access`}
      subtitle={name}
      footer={footer}
      accessory={!isGranted && <ActionNotice action={grant} />}
    >
      {accessStatus === 'ready' && <MessageBox isAlert tone="success" title={t`You have access now`} />}
      {isGranted && grant.error && <ErrorNotice error={grant.error} onRetry={grant.retry} />}
      {isGranted ? (
        <StageList
          stages={[
            { title: actionLabel, status: 'done' },
            getAccessWaitStage(accessStatus ?? (grant.error ? 'failed' : 'running')),
          ]}
        />
      ) : (
        <Text color="secondary">
          {t`You will be able to read, change, delete and purge every secret, key and certificate in this vault. Azure records the change in its activity log.`}
        </Text>
      )}
      <RowGroup>
        <InfoRow label={usesRoles ? t`Role` : t`Access policy`}>{getGrantLabel(permissionModel)}</InfoRow>
        <InfoRow label={t`For`}>{account.username}</InfoRow>
        <InfoRow label={t`Applies to`}>{t`This vault only`}</InfoRow>
        <InfoRow label={t`Lasts`}>{t`Until removed in Azure`}</InfoRow>
      </RowGroup>
    </Screen>
  )
}
