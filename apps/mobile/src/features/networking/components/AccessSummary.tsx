import { getNetworkAccess, type NetworkRules } from '@keystow/core/network'
import { Card, Text, useIsLargeText } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import CloudIcon from 'lucide-react-native/icons/cloud'
import GlobeIcon from 'lucide-react-native/icons/globe'
import NetworkIcon from 'lucide-react-native/icons/network'
import PlugIcon from 'lucide-react-native/icons/plug'
import type { ReactNode } from 'react'
import { AccessDiagram, type AccessSource } from './AccessDiagram'

interface AccessSummaryProps {
  rules: NetworkRules
  approvedEndpointCount: number
}

/** The rules that have an effect. While the vault is open to all networks, or private, none has. */
function countEffectiveRules(rules: NetworkRules): { ipRuleCount: number; subnetCount: number } {
  if (getNetworkAccess(rules) !== 'selected') return { ipRuleCount: 0, subnetCount: 0 }
  return { ipRuleCount: rules.ipRules.length, subnetCount: rules.vnetRuleIds.length }
}

function describeAccess({ rules, approvedEndpointCount }: AccessSummaryProps): string {
  if (getNetworkAccess(rules) === 'all') return t`Any network can reach this vault, including the internet.`
  const { ipRuleCount, subnetCount } = countEffectiveRules(rules)
  const sources = [
    ipRuleCount > 0 && plural(ipRuleCount, { one: '# address range', other: '# address ranges' }),
    subnetCount > 0 && plural(subnetCount, { one: '# subnet', other: '# subnets' }),
    approvedEndpointCount > 0 &&
      plural(approvedEndpointCount, { one: '# private endpoint', other: '# private endpoints' }),
    rules.allowsTrustedServices && t`trusted Microsoft services`,
  ].filter((source) => source !== false)

  const lastSource = sources.pop()
  if (!lastSource) return t`No network can reach this vault.`
  const otherSources = sources.join(', ')
  return otherSources
    ? t`Only ${otherSources} and ${lastSource} can reach this vault.`
    : t`Only ${lastSource} can reach this vault.`
}

function listSources({ rules, approvedEndpointCount }: AccessSummaryProps): AccessSource[] {
  const isOpen = getNetworkAccess(rules) === 'all'
  const { ipRuleCount, subnetCount } = countEffectiveRules(rules)
  const allowsServices = isOpen || rules.allowsTrustedServices

  function getRuleStatus(ruleCount: number): Pick<AccessSource, 'status' | 'tone'> {
    if (isOpen) return { status: t`All`, tone: 'success' }
    if (ruleCount === 0) return { status: t`Blocked`, tone: 'neutral' }
    return { status: plural(ruleCount, { one: '# rule', other: '# rules' }), tone: 'success' }
  }

  return [
    { label: t`Internet`, icon: GlobeIcon, ...getRuleStatus(ipRuleCount), ...(isOpen && { tone: 'warning' }) },
    { label: t`Subnets`, icon: NetworkIcon, ...getRuleStatus(subnetCount) },
    {
      label: t`Endpoints`,
      icon: PlugIcon,
      status: approvedEndpointCount > 0 ? t`${approvedEndpointCount} active` : t`None`,
      tone: approvedEndpointCount > 0 ? 'success' : 'neutral',
    },
    {
      label: t`Services`,
      icon: CloudIcon,
      status: allowsServices ? t`Allowed` : t`Blocked`,
      tone: allowsServices ? 'success' : 'neutral',
    },
  ]
}

export function AccessSummary(props: AccessSummaryProps): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <Card p="3.5" gap="3.5">
      <Text variant="strong">{describeAccess(props)}</Text>
      {!isLargeText && <AccessDiagram sources={listSources(props)} />}
    </Card>
  )
}
