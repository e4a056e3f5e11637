import { isSameName } from '@keystow/core'
import type { ResourceGroup, VaultInput } from '@keystow/core/vaults'
import { InfoRow, MessageBox, Section } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import LockIcon from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { VaultLocationRows, VaultOptionRows } from '../../../components/vaults/VaultProperties'

interface ReviewStepProps {
  input: VaultInput
  /** Undefined when they could not be listed. */
  resourceGroups: readonly ResourceGroup[] | undefined
}

export function ReviewStep({ input, resourceGroups }: ReviewStepProps): ReactNode {
  const { t } = useLingui()
  const isNewGroup = resourceGroups?.every(({ name }) => !isSameName(name, input.resourceGroup))
  const permanentChoices = input.purgeProtection
    ? t`The name, region, retention and purge protection are permanent`
    : t`The name, region and retention are permanent`
  const accessNote =
    input.permissionModel === 'rbac'
      ? t`You get the Key Vault Administrator role on this vault, if you may assign roles.`
      : t`You get an access policy with all permissions on this vault.`

  return (
    <>
      <MessageBox icon={LockIcon} title={permanentChoices} />
      <Section note={isNewGroup ? t`The resource group is new and is created too.` : undefined}>
        <VaultLocationRows vault={input}>
          <InfoRow label={t`Name`}>{input.name}</InfoRow>
        </VaultLocationRows>
      </Section>
      <Section note={accessNote}>
        <VaultOptionRows vault={input} />
      </Section>
    </>
  )
}
