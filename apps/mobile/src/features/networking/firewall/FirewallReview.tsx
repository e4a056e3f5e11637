import { type FirewallChange, type FirewallPreview, getResourceName } from '@keystow/core/network'
import { MessageBox } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { ChangeList, type ChangeRow } from '../components/ChangeList'

const MAX_LISTED_NAME_COUNT = 20

function summarizeNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT
  return unlistedCount > 0 ? t`${listedNames} and ${unlistedCount} more` : listedNames
}

function listSettingChanges({ settings }: FirewallChange): ChangeRow[] {
  const { isPublicAccessEnabled, defaultAction, allowsTrustedServices } = settings
  const describeSwitch = (isOn: boolean): string => (isOn ? t`From off to on` : t`From on to off`)
  return [
    isPublicAccessEnabled !== undefined && { title: t`Public access`, detail: describeSwitch(isPublicAccessEnabled) },
    defaultAction !== undefined && {
      title: t`Default action`,
      detail: defaultAction === 'Deny' ? t`From Allow to Deny` : t`From Deny to Allow`,
    },
    allowsTrustedServices !== undefined && {
      title: t`Trusted Microsoft services`,
      detail: describeSwitch(allowsTrustedServices),
    },
  ].flatMap((row) => (row ? [{ type: 'edited', ...row }] : []))
}

/** One row per kind of change, so that a pasted list of 1,000 rules does not make 1,000 rows. */
function listRuleChanges(
  { ipRules, vnetRuleIds }: FirewallChange,
  serviceEndpointSubnetIds: readonly string[]
): ChangeRow[] {
  const groups = [
    { type: 'added', title: t`Add IP rules`, names: ipRules.added },
    { type: 'removed', title: t`Remove IP rules`, names: ipRules.removed },
    { type: 'added', title: t`Add subnets`, names: vnetRuleIds.added.map(getResourceName) },
    { type: 'removed', title: t`Remove subnets`, names: vnetRuleIds.removed.map(getResourceName) },
    {
      type: 'added',
      title: t`Add the Key Vault service endpoint`,
      names: serviceEndpointSubnetIds.map(getResourceName),
    },
  ] as const
  return groups
    .filter(({ names }) => names.length > 0)
    .map(({ names, ...row }) => ({ ...row, detail: summarizeNames(names) }))
}

function FirewallWarningBox({ warning, clientAddress = '' }: FirewallPreview): ReactNode {
  if (!warning) return null
  const texts = {
    opensToAllNetworks: {
      title: t`This opens the vault to all networks`,
      message: t`Anyone on the internet could connect. Only roles and access policies would protect it.`,
    },
    disablesPublicAccess: {
      title: t`This blocks this device, unless it is on the private network`,
      message: t`Every IP rule and subnet rule stops applying. You can still undo it here.`,
    },
    blocksClient: {
      title: t`This blocks this device`,
      message: t`No rule would cover your address, ${clientAddress}. You can still undo it here.`,
    },
    mayBlockClient: {
      title: t`This may block this device`,
      message: t`Keystow can't tell whether the remaining rules cover it. If they don't, use Allow my IP.`,
    },
  }
  return <MessageBox tone="warning" {...texts[warning]} />
}

interface FirewallReviewProps {
  preview: FirewallPreview
  serviceEndpointSubnetIds: readonly string[]
  hasConcurrentChange: boolean
}

export function FirewallReview({
  preview,
  serviceEndpointSubnetIds,
  hasConcurrentChange,
}: FirewallReviewProps): ReactNode {
  const change = preview.remainingChange
  return (
    <>
      <FirewallWarningBox {...preview} />
      <ChangeList changes={[...listSettingChanges(change), ...listRuleChanges(change, serviceEndpointSubnetIds)]} />
      {hasConcurrentChange && (
        <MessageBox title={t`The firewall has changed since you opened it`} message={t`Those changes are kept.`} />
      )}
    </>
  )
}
