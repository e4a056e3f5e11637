import { Button, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CreditCardIcon from 'lucide-react-native/icons/credit-card'
import type { ReactNode } from 'react'
import { ErrorState, LoadingState } from '../../components/errors/ErrorViews'
import { Screen } from '../../components/navigation/Screen'
import { useLastDefined } from '../../components/navigation/VaultRoute'
import { useInventory } from '../../stores/useInventory'
import { useScope } from '../../stores/useScope'
import { VaultWizard } from './components/VaultWizard'

function MissingSubscriptions(): ReactNode {
  const { t } = useLingui()
  const { inventory } = useScope()
  const { isSyncing, syncedAt, error } = useInventory((state) => state.discovery)

  if (error && !isSyncing) return <ErrorState error={error} onRetry={inventory.syncAll} />
  if (isSyncing || syncedAt === null) return <LoadingState rowCount={3} />
  return (
    <StateView
      icon={CreditCardIcon}
      title={t`No subscription`}
      message={t`A vault belongs to an Azure subscription. Ask an owner of one for the Contributor role.`}
    >
      <Button label={t`Check again`} onPress={() => inventory.syncAll()} />
    </StateView>
  )
}

export function NewVaultScreen(): ReactNode {
  const { t } = useLingui()
  const subscriptions = useLastDefined(
    'subscriptions',
    useInventory((state) => (state.subscriptions.length > 0 ? state.subscriptions : undefined))
  )
  if (subscriptions) return <VaultWizard subscriptions={subscriptions} />
  return (
    <Screen title={t`New vault`}>
      <MissingSubscriptions />
    </Screen>
  )
}
