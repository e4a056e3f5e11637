import { IconButton, ListRow, RowGroup, Section } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import AppWindowIcon from 'lucide-react-native/icons/app-window'
import CopyIcon from 'lucide-react-native/icons/copy'
import LinkIcon from 'lucide-react-native/icons/link'
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { useCopyText } from '../../../components/hooks/useCopyText'
import { useServices } from '../../../services/Services'

export function RegistrationSteps(): ReactNode {
  const { t } = useLingui()
  const copyText = useCopyText()
  const { redirectUri } = useServices().authorization
  return (
    <Section title={t`How to get a client ID`}>
      <RowGroup>
        <ListRow
          icon={AppWindowIcon}
          title={t`1. Register an app`}
          subtitle={t`In Microsoft Entra, open App registrations and add one. It needs no secret.`}
        />
        <ListRow
          icon={LinkIcon}
          title={t`2. Add the redirect URI`}
          subtitle={t`For mobile and desktop applications: ${redirectUri}`}
          action={
            <IconButton
              variant="plain"
              icon={CopyIcon}
              label={t`Copy redirect URI`}
              onPress={() => copyText(redirectUri)}
            />
          }
        />
        <ListRow
          icon={ShieldCheckIcon}
          title={t`3. Grant two permissions`}
          subtitle={t`Delegated user_impersonation, on Azure Key Vault and on Azure Service Management.`}
        />
      </RowGroup>
    </Section>
  )
}
