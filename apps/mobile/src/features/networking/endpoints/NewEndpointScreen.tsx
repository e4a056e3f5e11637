import type { Vault } from '@keystow/core'
import { parseNameParts, suggestNames } from '@keystow/core/naming'
import { Button, MessageBox, StageList, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ErrorNotice, RequestFallback } from '../../../components/errors/ErrorViews'
import { useForm } from '../../../components/forms/useForm'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { Screen } from '../../../components/navigation/Screen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useScope } from '../../../stores/useScope'
import { useVirtualNetworks } from '../useVirtualNetworks'
import { EndpointFields } from './EndpointFields'
import { type EndpointValues, planEndpoint, validateEndpoint } from './endpointForm'
import { useVaultZones } from './useEndpointDns'
import { type EndpointStages, useEndpointStages } from './useEndpointStages'

function getInitialValues(vault: Vault): EndpointValues {
  const [suggestion] = suggestNames('pep', parseNameParts(vault.name))
  return { name: suggestion?.name ?? '', subnetId: '', isDnsEnabled: true, zoneId: '' }
}

function EndpointProgress({ stages }: { stages: EndpointStages }): ReactNode {
  const { t } = useLingui()
  return (
    <>
      {stages.error && <ErrorNotice error={stages.error} />}
      <StageList stages={stages.rows} />
      {stages.isPending && (
        <MessageBox
          tone="neutral"
          title={t`This can take a few minutes`}
          message={t`Keep Keystow open until it finishes.`}
        />
      )}
      {stages.error && stages.completedCount > 0 && (
        <MessageBox
          tone="neutral"
          title={t`The endpoint exists`}
          message={t`Continue now, or set up its DNS later from the Networking tab.`}
        />
      )}
    </>
  )
}

export function NewEndpointScreen({ vault }: { vault: Vault }): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const showToast = useToast()
  const networksRequest = useVirtualNetworks(vault)
  const zonesRequest = useVaultZones(vault)
  const subnets = networksRequest.data?.subnets
  const vaultName = vault.name

  const form = useForm({ initialValues: getInitialValues(vault), validate: validateEndpoint, onSubmit: createEndpoint })
  const stages = useEndpointStages(() => {
    const name = form.values.name.trim()
    showToast({ message: t`Created ${name}` })
    leaveScreen()
  })
  const leaveScreen = useDiscardGuard(form.dirty && !stages.isPending && stages.completedCount === 0)
  const titleProps = { title: t`New private endpoint`, subtitle: t`For ${vaultName}` }

  async function createEndpoint(values: EndpointValues): Promise<void> {
    const subnet = subnets?.find(({ id }) => id === values.subnetId)
    if (subnet) await stages.start(planEndpoint(api, vault, subnet, values))
  }

  if (stages.rows.length > 0) {
    const buttons = [
      stages.completedCount === 0 && <Button key="edit" variant="secondary" label={t`Edit`} onPress={stages.reset} />,
      <WriteButton key="continue" label={t`Continue`} onPress={stages.resume} />,
    ]
    return (
      <Screen {...titleProps} footer={stages.error && buttons}>
        <EndpointProgress stages={stages} />
      </Screen>
    )
  }

  if (!subnets || !zonesRequest.data) {
    return (
      <Screen {...titleProps}>
        <RequestFallback request={subnets ? zonesRequest : networksRequest} rowCount={3} />
      </Screen>
    )
  }

  return (
    <Screen {...titleProps} footer={<WriteButton label={t`Create`} onPress={form.submitForm} />}>
      <EndpointFields vault={vault} form={form} subnets={subnets} vaultZones={zonesRequest.data} />
    </Screen>
  )
}
