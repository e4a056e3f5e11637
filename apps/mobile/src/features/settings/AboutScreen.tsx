import { DialArtwork, ListRow, RowGroup, Section, Text, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ChartNoAxesColumnIcon from 'lucide-react-native/icons/chart-no-axes-column'
import CloudIcon from 'lucide-react-native/icons/cloud'
import LockIcon from 'lucide-react-native/icons/lock'
import SparklesIcon from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { version } from '../../../package.json'
import { Screen } from '../../components/navigation/Screen'

export function AboutScreen(): ReactNode {
  const { t } = useLingui()
  return (
    <Screen title={t`About`} isBackHiddenWhenWide>
      <YStack items="center" pt="2" pb="4" rounded="card" backgroundColor="heroBottom">
        <DialArtwork size={148} />
        <Text variant="heading">Keystow</Text>
        <Text variant="caption" color="text">{t`Version ${version}`}</Text>
      </YStack>
      <Section
        title={t`Privacy`}
        note={t`Keystow is an independent app. Azure and Microsoft Entra are trademarks of Microsoft.`}
      >
        <RowGroup>
          <ListRow
            icon={CloudIcon}
            title={t`Straight to your cloud`}
            subtitle={t`Keystow has no server. It talks to Azure with your own sign-in.`}
          />
          <ListRow
            icon={LockIcon}
            tone="success"
            title={t`Values are never stored`}
            subtitle={t`Names and dates are kept on this device, encrypted.`}
          />
          <ListRow
            icon={SparklesIcon}
            tone="key"
            title={t`The assistant sees no values`}
            subtitle={t`Your chosen model gets names, dates, flags and tags.`}
          />
          <ListRow
            icon={ChartNoAxesColumnIcon}
            tone="neutral"
            title={t`No tracking`}
            subtitle={t`No analytics, adverts or crash reports.`}
          />
        </RowGroup>
      </Section>
    </Screen>
  )
}
