import type { Vault } from '@keystow/core'
import { countFirewallChanges, diffNetworkRules, type NetworkRules } from '@keystow/core/network'
import { TabStrip, useToast } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { ActionNotice, RequestFallback } from '../../../components/errors/ErrorViews'
import { useRequest } from '../../../components/hooks/useRequest'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { Screen } from '../../../components/navigation/Screen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useScope } from '../../../stores/useScope'
import { AccessSettings } from './AccessSettings'
import { IpRuleList } from './IpRuleList'
import { SubnetRuleList } from './SubnetRuleList'
import { useFirewallSave } from './useFirewallSave'

type FirewallTab = 'access' | 'addresses' | 'subnets'

function FirewallEditor({ vault, savedRules }: { vault: Vault; savedRules: NetworkRules }): ReactNode {
  const showToast = useToast()
  const [tab, setTab] = useState<FirewallTab>('access')
  const [rules, setRules] = useState(savedRules)
  const [addressText, setAddressText] = useState('')
  const [serviceEndpointSubnetIds, setServiceEndpointSubnetIds] = useState<readonly string[]>([])
  const updateRules = (changes: Partial<NetworkRules>): void => setRules((current) => ({ ...current, ...changes }))

  const change = diffNetworkRules(savedRules, rules)
  const changeCount = countFirewallChanges(change) + serviceEndpointSubnetIds.length
  const leaveScreen = useDiscardGuard(changeCount > 0 || addressText !== '')
  const save = useFirewallSave(vault, { savedRules, change, serviceEndpointSubnetIds }, leaveScreen)

  function reviewChanges(): unknown {
    if (addressText.trim() === '') return save.review()
    setTab('addresses')
    return showToast({ message: t`You typed addresses under Add addresses. Add or clear them first.`, isError: true })
  }

  const ipRuleCount = rules.ipRules.length
  const subnetCount = rules.vnetRuleIds.length
  const tabs = [
    { value: 'access', label: t`Access` },
    { value: 'addresses', label: t`IP rules (${ipRuleCount})` },
    { value: 'subnets', label: t`Subnets (${subnetCount})` },
  ] as const

  return (
    <Screen
      title={t`Firewall`}
      subtitle={vault.name}
      isScrollable={false}
      isInert={save.isPending}
      accessory={
        <>
          <TabStrip<FirewallTab> tabs={tabs} value={tab} onChange={setTab} />
          <ActionNotice action={save} />
        </>
      }
      footer={
        <WriteButton
          label={
            changeCount === 0
              ? t`No changes`
              : plural(changeCount, { one: 'Review # change', other: 'Review # changes' })
          }
          isDisabled={changeCount === 0}
          isLoading={save.isPending}
          onPress={reviewChanges}
        />
      }
    >
      {tab === 'access' && <AccessSettings rules={rules} onChange={updateRules} />}
      {tab === 'addresses' && (
        <IpRuleList
          rules={rules}
          change={change.ipRules}
          savedIpRules={savedRules.ipRules}
          addressText={addressText}
          onAddressTextChange={setAddressText}
          onChange={(ipRules) => updateRules({ ipRules })}
        />
      )}
      {tab === 'subnets' && (
        <SubnetRuleList
          vault={vault}
          rules={rules}
          change={change.vnetRuleIds}
          savedSubnetIds={savedRules.vnetRuleIds}
          serviceEndpointSubnetIds={serviceEndpointSubnetIds}
          onServiceEndpointsChange={setServiceEndpointSubnetIds}
          onChange={(vnetRuleIds) => updateRules({ vnetRuleIds })}
        />
      )}
    </Screen>
  )
}

export function FirewallScreen({ vault }: { vault: Vault }): ReactNode {
  const { api } = useScope()
  const request = useRequest(vault.id, (signal) => api.network.getRules(vault, { signal }))
  if (request.data) return <FirewallEditor vault={vault} savedRules={request.data} />
  return (
    <Screen title={t`Firewall`} subtitle={vault.name}>
      <RequestFallback request={request} rowCount={4} />
    </Screen>
  )
}
