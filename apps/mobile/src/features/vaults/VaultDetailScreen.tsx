import {
  hasVaultResource,
  ITEM_COLLECTIONS,
  ITEM_KINDS,
  type ItemKind,
  type KnownVault,
  type Vault,
} from '@keystow/core'
import { type MenuAction, MenuButton, TabStrip } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router, useLocalSearchParams } from 'expo-router'
import ArchiveIcon from 'lucide-react-native/icons/archive'
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore'
import BuildingIcon from 'lucide-react-native/icons/building-2'
import ContactIcon from 'lucide-react-native/icons/contact'
import ListXIcon from 'lucide-react-native/icons/list-x'
import PlusIcon from 'lucide-react-native/icons/plus'
import SettingsIcon from 'lucide-react-native/icons/settings'
import type { ComponentType, ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { FavoriteButton } from '../../components/FavoriteButton'
import { getKindPluralLabel, getSkuLabel, joinDetails } from '../../components/format/labels'
import { formatRegion } from '../../components/format/regions'
import { WriteButton } from '../../components/navigation/FormScreen'
import { getVaultHref } from '../../components/navigation/navigation'
import { Screen } from '../../components/navigation/Screen'
import { NoResourceAccessState } from '../../components/navigation/VaultRoute'
import { useInventory, useItemList } from '../../stores/useInventory'
import { useIsOffline, useScope } from '../../stores/useScope'
import { ItemListTab } from './components/ItemListTab'

/** From this window width, the detail pane has room for the create button beside the title. */
const HEADER_BUTTON_MIN_WIDTH = 1100

interface VaultDetailScreenProps {
  vault: KnownVault
  networkingTab: ComponentType<{ vault: Vault }>
  deletedTab: ComponentType<{ vault: KnownVault }>
}

function NewItemButton({
  vault,
  kind,
  isCompact,
}: {
  vault: KnownVault
  kind: ItemKind
  isCompact: boolean
}): ReactNode {
  const label = { secret: t`New secret`, key: t`New key`, certificate: t`New certificate` }[kind]
  return (
    <WriteButton
      icon={PlusIcon}
      label={label}
      isCompact={isCompact}
      onPress={() => router.navigate(getVaultHref(vault.name, `/new-${kind}`))}
    />
  )
}

function VaultMenu({ vault }: { vault: KnownVault }): ReactNode {
  const { inventory } = useScope()
  const isDisabled = useIsOffline()
  const openSubpath = (subpath: string) => (): void => router.navigate(getVaultHref(vault.name, subpath))
  const actions: MenuAction[] = [
    { label: t`Back up`, icon: ArchiveIcon, isDisabled, onPress: openSubpath('/backup') },
    { label: t`Restore`, icon: ArchiveRestoreIcon, isDisabled, onPress: openSubpath('/restore') },
    { label: t`Certificate issuers`, icon: BuildingIcon, onPress: openSubpath('/issuers') },
    { label: t`Certificate contacts`, icon: ContactIcon, onPress: openSubpath('/contacts') },
    { label: t`Vault settings`, icon: SettingsIcon, onPress: openSubpath('/settings') },
  ]

  function forgetVault(): void {
    inventory.removeVault(vault.name)
    router.dismissTo('/')
  }

  // Discovery never removes a vault that was opened by its address.
  const forgetAction = { label: t`Remove from my list`, icon: ListXIcon, onPress: forgetVault }
  return <MenuButton title={vault.name} actions={hasVaultResource(vault) ? actions : [...actions, forgetAction]} />
}

function useVaultSubtitle(vault: KnownVault): string {
  const subscriptions = useInventory((state) => state.subscriptions)
  if (!hasVaultResource(vault)) return t`Opened by its address`
  const subscription = subscriptions.find(({ id }) => id === vault.subscriptionId)
  return joinDetails(subscription?.name, formatRegion(vault.location), getSkuLabel(vault.sku))
}

export function VaultDetailScreen({
  vault,
  networkingTab: NetworkingTab,
  deletedTab: DeletedTab,
}: VaultDetailScreenProps): ReactNode {
  const tabs = [
    ...ITEM_KINDS.map((kind) => ({ value: ITEM_COLLECTIONS[kind], label: getKindPluralLabel(kind) })),
    { value: 'networking', label: t`Networking` },
    { value: 'deleted', label: t`Deleted` },
  ]
  const requestedTab = useLocalSearchParams<{ tab?: string }>().tab
  const tab = tabs.find(({ value }) => value === requestedTab)?.value ?? 'secrets'
  const kind = ITEM_KINDS.find((candidate) => ITEM_COLLECTIONS[candidate] === tab)

  const { error, syncedAt } = useItemList(vault.name, kind ?? 'secret')
  const isUnreadable = error !== null && syncedAt === null
  const isButtonInHeader = useWindowDimensions().width >= HEADER_BUTTON_MIN_WIDTH
  const newItemButton = kind && !isUnreadable && (
    <NewItemButton vault={vault} kind={kind} isCompact={isButtonInHeader} />
  )

  return (
    <Screen
      title={vault.name}
      subtitle={useVaultSubtitle(vault)}
      isScrollable={false}
      isBackHiddenWhenWide
      actions={
        <>
          {isButtonInHeader && newItemButton}
          <FavoriteButton target={{ kind: 'vault', vaultName: vault.name }} />
          <VaultMenu vault={vault} />
        </>
      }
      accessory={<TabStrip tabs={tabs} value={tab} onChange={(nextTab) => router.setParams({ tab: nextTab })} />}
      footer={!isButtonInHeader && newItemButton}
    >
      {kind && <ItemListTab key={kind} vault={vault} kind={kind} />}
      {tab === 'networking' && (hasVaultResource(vault) ? <NetworkingTab vault={vault} /> : <NoResourceAccessState />)}
      {tab === 'deleted' && <DeletedTab vault={vault} />}
    </Screen>
  )
}
