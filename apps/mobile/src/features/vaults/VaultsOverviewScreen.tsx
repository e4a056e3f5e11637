import { PAGE_MARGIN, StateView, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useInventory } from '../../stores/useInventory'
import { VaultsHero } from './components/VaultListHeader'

/** A tablet's detail pane until a vault is selected. */
export function VaultsOverviewScreen({ accountButton }: { accountButton: ReactNode }): ReactNode {
  const { t } = useLingui()
  const hasVaults = useInventory((state) => state.vaults.size > 0)
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
      <VaultsHero accountButton={accountButton} />
      {hasVaults && (
        <YStack grow={1} px={PAGE_MARGIN}>
          <StateView
            icon={VaultIcon}
            title={t`Select a vault`}
            message={t`Its secrets, keys and certificates appear here.`}
          />
        </YStack>
      )}
    </ScrollView>
  )
}
