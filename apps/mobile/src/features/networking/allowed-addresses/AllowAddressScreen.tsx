import { type Vault, VaultError } from '@keystow/core'
import { findIpRuleProblem } from '@keystow/core/network'
import { Button, InfoRow, MessageBox, RowGroup, StageList, type StageStatus, StateView, Text } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert'
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { ErrorNotice, ErrorState, RequestFallback } from '../../../components/errors/ErrorViews'
import type { ActionStatus } from '../../../components/hooks/useAction'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { goBack } from '../../../components/navigation/navigation'
import { Screen } from '../../../components/navigation/Screen'
import { getNetworkingHref } from '../networkingHrefs'
import { useAllowAddress } from './useAllowAddress'

function UnusableAddressState({ vaultName, address }: { vaultName: string; address: string | undefined }): ReactNode {
  const message = address
    ? t`Azure sees this device at ${address}, but a rule needs a public IPv4 address. Switch to another network, or allow this one's subnet.`
    : t`Azure didn't say which address it blocked. If you know it, add it in the firewall.`
  return (
    <StateView icon={ShieldAlertIcon} tone="warning" title={t`This address can't be added`} message={message}>
      <Button label={t`Open the firewall`} onPress={() => router.replace(getNetworkingHref(vaultName, '/firewall'))} />
    </StateView>
  )
}

function AllowProgress({ allow, isSaved }: { allow: ActionStatus; isSaved: boolean }): ReactNode {
  const activeStatus: StageStatus = allow.isPending ? 'running' : 'failed'
  const waitingDetail = allow.isPending ? t`This can take a few minutes. You can leave this screen.` : t`No access yet`
  return (
    <StageList
      stages={[
        { title: t`Add the rule`, status: isSaved ? 'done' : activeStatus },
        {
          title: t`Wait for Azure to apply it`,
          status: isSaved ? activeStatus : 'waiting',
          detail: isSaved ? waitingDetail : undefined,
        },
      ]}
    />
  )
}

export function AllowAddressScreen({ vault }: { vault: Vault }): ReactNode {
  const vaultName = vault.name
  const { access, allow, savedAddress } = useAllowAddress(vault)
  const titleProps = { title: t`Allow my IP`, subtitle: vaultName }
  const status = access.data?.status
  const address = access.data?.clientAddress

  if (!address || findIpRuleProblem(address)) {
    return (
      <Screen {...titleProps}>
        {!status && <RequestFallback request={access} rowCount={2} />}
        {status === 'privateOnly' && <ErrorState error={new VaultError('privateOnly')} onRetry={access.reload} />}
        {status === 'blocked' && <UnusableAddressState vaultName={vaultName} address={address} />}
        {status === 'allowed' && (
          <StateView
            icon={ShieldCheckIcon}
            tone="success"
            title={t`This device is already allowed`}
            message={t`The firewall needs no new rule.`}
          >
            <Button label={t`Done`} onPress={goBack} />
          </StateView>
        )}
      </Screen>
    )
  }

  const isSaved = savedAddress === address
  return (
    <Screen
      {...titleProps}
      accessory={allow.error && <ErrorNotice error={allow.error} onRetry={allow.retry} />}
      footer={
        <WriteButton
          label={isSaved && !allow.isPending ? t`Keep waiting` : t`Allow ${address}`}
          isLoading={allow.isPending}
          onPress={() => allow.run(address)}
        />
      }
    >
      {savedAddress && !isSaved && (
        <MessageBox
          isAlert
          tone="warning"
          title={t`Your address has changed`}
          message={t`The rule for ${savedAddress} is saved, but this device no longer uses that address.`}
        />
      )}
      <Text color="secondary">
        {t`This adds one firewall rule, for the address that Azure saw. Keystow reminds you to remove it afterwards.`}
      </Text>
      <RowGroup>
        <InfoRow label={t`Your address`} isMonospace>
          {address}
        </InfoRow>
        <InfoRow label={t`New rule`} isMonospace>{`${address}/32`}</InfoRow>
      </RowGroup>
      {allow.isPending || isSaved ? (
        <AllowProgress allow={allow} isSaved={isSaved} />
      ) : (
        <MessageBox
          tone="warning"
          title={t`This address may be shared`}
          message={t`A mobile carrier or public Wi-Fi gives one address to many people. They would all pass the firewall, but would still need a role to read anything.`}
        />
      )}
    </Screen>
  )
}
