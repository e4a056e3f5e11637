import { getResourceIdSegment, type Vault } from '@keystow/core'
import {
  type EndpointConnection,
  type EndpointDns,
  getNetworkResourceReference,
  getRecordAddresses,
  getResourceGroupAddress,
  getResourceName,
  getSubnetNetworkId,
  planEndpointDns,
} from '@keystow/core/network'
import { InfoRow, ListSkeleton, MessageBox, RowGroup, Section, StageList, useConfirm, useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { ErrorNotice } from '../../../components/errors/ErrorViews'
import { useIsOffline, useScope } from '../../../stores/useScope'
import { describeDnsProblem } from './ConnectionRow'
import { useEndpointDns } from './useEndpointDns'
import { useEndpointStages } from './useEndpointStages'

function describeRepair({ endpoint, vaultZone, hasRecord }: EndpointDns, zoneId: string): string {
  const zoneName = getResourceName(zoneId)
  const resourceGroup = getResourceIdSegment(zoneId, 'resourceGroups')
  const networkName = getResourceName(getSubnetNetworkId(endpoint.subnetId))
  const replacedAddresses = hasRecord ? '' : getRecordAddresses(vaultZone?.recordSet).join(', ')
  return [
    t`${networkName} will look up vaults that have a private endpoint in ${zoneName}, in ${resourceGroup}.`,
    !vaultZone && t`Keystow creates that zone.`,
    replacedAddresses && t`This vault's record there changes from ${replacedAddresses} to this endpoint.`,
  ]
    .filter(Boolean)
    .join(' ')
}

/** Says whether an approved endpoint's network resolves the vault to it, and repairs that. */
export function EndpointDnsSection({ vault, connection }: { vault: Vault; connection: EndpointConnection }): ReactNode {
  const { api, cloud } = useScope()
  const isOffline = useIsOffline()
  const confirm = useConfirm()
  const showToast = useToast()
  const request = useEndpointDns(vault, [connection])
  const dns = request.data?.get(connection.id)
  const stages = useEndpointStages(async () => {
    await request.reload()
    showToast({ message: t`DNS is set up` })
  })

  async function repairDns(current: EndpointDns): Promise<void> {
    const { endpoint, vaultZone } = current
    const zone =
      vaultZone?.zone ??
      getNetworkResourceReference(getResourceGroupAddress(endpoint), 'privateDnsZones', cloud.privateDnsZoneName)
    const isConfirmed = await confirm({
      title: t`Set up private DNS?`,
      message: describeRepair(current, zone.id),
      confirmLabel: t`Set up`,
    })
    if (isConfirmed)
      await stages.start(planEndpointDns(api, { endpoint, subnetId: endpoint.subnetId, vaultName: vault.name, zone }))
  }

  function renderStatus(): ReactNode {
    if (stages.isPending || stages.error) return <StageList stages={stages.rows} />
    if (request.error) return <ErrorNotice tone="warning" error={request.error} onRetry={request.reload} />
    if (dns === undefined) return <ListSkeleton rowCount={1} />
    if (dns === null) {
      return (
        <MessageBox
          tone="neutral"
          title={t`Not checked`}
          message={t`You can't read this endpoint, so its owner must set up DNS.`}
        />
      )
    }
    const problem = describeDnsProblem(dns)
    if (!problem) return <MessageBox tone="success" title={t`The DNS record and link are in place`} />
    return (
      <MessageBox
        tone="warning"
        title={problem}
        message={t`Apps in this network won't find the endpoint. Ignore this if your own DNS servers or another zone resolve it.`}
        action={isOffline ? undefined : { label: t`Set up DNS`, onPress: () => repairDns(dns) }}
      />
    )
  }

  return (
    <Section title={t`Network and DNS`}>
      {stages.error && <ErrorNotice error={stages.error} onRetry={stages.resume} />}
      {renderStatus()}
      {dns && (
        <RowGroup>
          <InfoRow label={t`Virtual network`}>{getResourceName(getSubnetNetworkId(dns.endpoint.subnetId))}</InfoRow>
          <InfoRow label={t`Subnet`}>{getResourceName(dns.endpoint.subnetId)}</InfoRow>
          {dns.hasRecord && (
            <InfoRow label={t`Address`} isMonospace>
              {getRecordAddresses(dns.vaultZone?.recordSet).join(', ')}
            </InfoRow>
          )}
        </RowGroup>
      )}
    </Section>
  )
}
